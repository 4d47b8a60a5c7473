import hmac
import re
import secrets
import string

from tillstead.core.settings import get_settings

# Without 0, 1, I, L, O and U, which are misread as other characters.
INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_LENGTH = 4


def generate_code(alphabet: str, group_count: int) -> str:
    return "-".join(
        "".join(secrets.choice(alphabet) for _ in range(GROUP_LENGTH)) for _ in range(group_count)
    )


def generate_invite_code() -> str:
    """Return a code of 58 random bits, such as "K7QM-2XWD-9RTB"."""
    return generate_code(INVITE_ALPHABET, group_count=3)


def generate_reset_code() -> str:
    return generate_code(string.digits, group_count=2)


def normalize_code(code: str) -> str:
    """Remove the differences of case, spaces and dashes from a typed or pasted code."""
    return re.sub(r"[^A-Za-z0-9]", "", code).upper()


def compute_digest(value: str) -> str:
    """Return a hash keyed with SECRET_KEY, so that a database dump alone can't be searched."""
    key = get_settings().secret_key.get_secret_value()
    # The prefix separates these digests from token signatures, which use the same key.
    return hmac.digest(key.encode(), f"digest:{value}".encode(), "sha256").hex()


def hash_invite_code(code: str) -> str:
    return compute_digest(normalize_code(code))

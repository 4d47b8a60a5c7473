import secrets
from functools import cache

import bcrypt

from tillstead.core.settings import get_settings

# bcrypt raises ValueError for longer input.
MAX_PASSWORD_BYTES = 72


def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(get_settings().password_hash_rounds)
    return bcrypt.hashpw(password.encode(), salt).decode()


@cache
def get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A missing hash takes the same time, so timing reveals no account."""
    return bcrypt.checkpw(password.encode(), (password_hash or get_dummy_hash()).encode())

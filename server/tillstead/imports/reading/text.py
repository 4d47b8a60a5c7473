import re
from decimal import Decimal
from unicodedata import normalize

# Control characters, surrogates, the soft hyphen, the zero-width space, direction marks and the
# byte order mark. Zero-width joiners stay, because emoji and some scripts need them.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)
NON_ALPHANUMERIC = re.compile(r"[\W_]+")
MAX_ECHO_LENGTH = 200


def clean_text(text: str) -> str:
    """Return `text` as it looks: composed accents, single spaces, no invisible characters."""
    return " ".join(normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def normalize_key(text: str) -> str:
    """Return the form in which names and SKUs are compared."""
    return normalize("NFKC", clean_text(text)).casefold()


def normalize_keyword(text: str) -> str:
    """Return the form in which headings and listed values are compared: "E-Mail:" is "email"."""
    return NON_ALPHANUMERIC.sub("", normalize("NFKD", text).casefold())


def parse_keywords(comma_separated_text: str) -> frozenset[str]:
    return frozenset(map(normalize_keyword, comma_separated_text.split(",")))


def truncate_text(text: str) -> str:
    """Limit the length of text from the file that a reply repeats."""
    return text if len(text) <= MAX_ECHO_LENGTH else f"{text[: MAX_ECHO_LENGTH - 1]}…"


def format_number(number: Decimal) -> str:
    """Format without an exponent or trailing zeros."""
    return f"{number.normalize():zf}"

"""Fixed-window attempt counters, kept in PostgreSQL so that all API processes share them."""

import math
from datetime import timedelta
from enum import StrEnum
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tillstead.auth.codes import compute_digest
from tillstead.auth.models import RateLimitCounter
from tillstead.core.clock import get_now
from tillstead.core.database import begin_transaction
from tillstead.core.errors import AppError
from tillstead.core.settings import get_settings


class LimitedAction(StrEnum):
    LOGIN = "login"
    REGISTRATION = "registration"
    INVITE_ISSUE = "invite_issue"
    INVITE_USE = "invite_use"
    RESET_REQUEST = "reset_request"
    RESET_CONFIRMATION = "reset_confirmation"
    PASSWORD_CONFIRMATION = "password_confirmation"


class RateLimitedError(AppError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        message = f"the attempt limit is exceeded; retry after {retry_after_seconds} seconds"
        super().__init__("rate_limited", message, retry_after_seconds=retry_after_seconds)


def normalize_address(address: str) -> str:
    """Reduce an IPv6 address to its /64 network, all of which one client can use."""
    try:
        ipv6_address = IPv6Address(address)
    except AddressValueError:
        return address
    return str(ipv6_address.ipv4_mapped or IPv6Network((int(ipv6_address), 64), strict=False))


def build_account_key(action: LimitedAction, account: str) -> str:
    return compute_digest(f"{action}:account:{account}")


def count_attempt(key: str, limit: int) -> None:
    now = get_now()
    expires_at = now + timedelta(seconds=get_settings().rate_limit_window_seconds)
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key=key, attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=["key"],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    # A separate transaction keeps the count when the request rolls back. Requests hold at most
    # the pool's base size, so its overflow connections remain available for this one.
    with begin_transaction() as session:
        counter = session.execute(statement).one()
    if counter.attempt_count > limit:
        raise RateLimitedError(math.ceil((counter.expires_at - now).total_seconds()))


def enforce_rate_limit(action: LimitedAction, address: str, account: str | None = None) -> None:
    """Count one attempt at `action`, and raise 429 if `address` or `account` is over its limit.

    Call it before checking the secret, so that concurrent attempts can't exceed the limit.
    `account` is counted whether or not it exists, so a 429 reveals no account.
    """
    settings = get_settings()
    address_key = compute_digest(f"{action}:address:{normalize_address(address)}")
    count_attempt(address_key, settings.rate_limit_per_address)
    if account is not None:
        count_attempt(build_account_key(action, account), settings.rate_limit_per_account)


def clear_account_attempts(session: Session, action: LimitedAction, account: str) -> None:
    key = build_account_key(action, account)
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))

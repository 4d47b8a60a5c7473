from datetime import timedelta
from functools import cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy.orm import Session

from tillstead.auth.models import AuthSession
from tillstead.core.clock import get_now
from tillstead.core.errors import UnauthorizedError
from tillstead.core.settings import get_settings
from tillstead.members.models import Member

ALGORITHM = "HS256"


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "the bearer token is missing, expired or revoked")


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def issue_token(session: Session, member: Member) -> str:
    auth_session = AuthSession(
        id=uuid4(),
        business_id=member.business_id,
        member_id=member.id,
        expires_at=get_now() + timedelta(days=get_settings().session_lifetime_days),
    )
    session.add(auth_session)
    claims = {"jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, get_signing_key(), ALGORITHM)


def decode_auth_session_id(token: str) -> UUID:
    try:
        claims = jwt.decode(token, get_signing_key(), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return UUID(claims["jti"])

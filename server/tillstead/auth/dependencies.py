"""Route parameters that authenticate the request and enforce the role table."""

from collections.abc import Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tillstead.auth.principals import load_session_principal
from tillstead.auth.tokens import InvalidTokenError, decode_auth_session_id
from tillstead.core.database import RequestSession
from tillstead.core.errors import ForbiddenError
from tillstead.core.principal import Principal, Role

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session_id(credentials: Credentials) -> UUID:
    if credentials is None:
        raise InvalidTokenError
    return decode_auth_session_id(credentials.credentials)


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_client_address(request: Request) -> str:
    """Behind a proxy in FORWARDED_ALLOW_IPS, uvicorn takes the client from X-Forwarded-For."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


def require_roles(*roles: Role) -> Callable[..., Principal]:
    def authorize_request(auth_session_id: AuthSessionId, session: RequestSession) -> Principal:
        principal = load_session_principal(session, auth_session_id)
        if principal.role not in roles:
            raise ForbiddenError(f"role={principal.role} may not use this route")
        return principal

    return authorize_request


AnyPrincipal = Annotated[Principal, Depends(require_roles(*Role))]
SellerPrincipal = Annotated[Principal, Depends(require_roles(Role.ADMIN, Role.MANAGER, Role.AGENT))]
ManagerPrincipal = Annotated[Principal, Depends(require_roles(Role.ADMIN, Role.MANAGER))]
AdminPrincipal = Annotated[Principal, Depends(require_roles(Role.ADMIN))]

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy import select

from tillstead.auth import invites
from tillstead.auth.dependencies import AdminPrincipal, ClientAddress
from tillstead.auth.models import Invite
from tillstead.auth.rate_limits import LimitedAction, enforce_rate_limit
from tillstead.auth.schemas import (
    InviteAcceptance,
    InviteCreate,
    InviteLookup,
    InvitePreview,
    InviteResponse,
    IssuedInvite,
    LoginResponse,
)
from tillstead.auth.sessions import start_session
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page, PageQuery, fetch_record_page
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter

router = APIRouter(tags=["auth"])


@router.get("/invites")
def list_invites(
    session: RequestSession, principal: AdminPrincipal, page: Annotated[PageQuery, Query()]
) -> Page[InviteResponse]:
    """List the pending invites, newest first, without their codes."""
    query = select(Invite).where(
        build_scope_filter(principal, Invite), invites.build_pending_filter()
    )
    return fetch_record_page(
        session, query, page, [Invite.created_at, Invite.id], InviteResponse, is_descending=True
    )


@router.post("/invites", status_code=201)
def create_invite(
    session: RequestSession, principal: AdminPrincipal, address: ClientAddress, body: InviteCreate
) -> IssuedInvite:
    """Create an invite and return its code. A repeated `id` renews that invite."""
    enforce_rate_limit(LimitedAction.INVITE_ISSUE, address)
    return invites.create_invite(session, principal, body)


@router.get("/invites/{id}")
def get_invite(session: RequestSession, principal: AdminPrincipal, id: UUID) -> InviteResponse:
    invite = get_record(session, principal, Invite, id, invites.build_pending_filter())
    return InviteResponse.model_validate(invite)


@router.post("/invites/{id}/renew")
def renew_invite(
    session: RequestSession, principal: AdminPrincipal, address: ClientAddress, id: UUID
) -> IssuedInvite:
    """Replace the invite's code and restart its 7 days."""
    enforce_rate_limit(LimitedAction.INVITE_ISSUE, address)
    return invites.renew_invite(session, principal, id)


@router.delete("/invites/{id}", status_code=204)
def revoke_invite(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    invite = get_record(session, principal, Invite, id, for_update=True)
    invites.delete_invite(session, principal, invite)


@router.post("/auth/invite/preview")
def preview_invite(
    session: RequestSession, address: ClientAddress, body: InviteLookup
) -> InvitePreview:
    """Describe an invite without using it. This is a POST so that no URL holds the code."""
    enforce_rate_limit(LimitedAction.INVITE_USE, address)
    return invites.preview_invite(session, body.code)


@router.post("/auth/invite/accept", status_code=201)
def accept_invite(
    session: RequestSession, address: ClientAddress, body: InviteAcceptance
) -> LoginResponse:
    enforce_rate_limit(LimitedAction.INVITE_USE, address, body.email)
    return start_session(session, invites.accept_invite(session, body))

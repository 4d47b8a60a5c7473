from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tillstead.accounting import accounts
from tillstead.accounting.models import Account
from tillstead.accounting.schemas import AccountCreate, AccountQuery, AccountResponse, AccountUpdate
from tillstead.auth.dependencies import AdminPrincipal, ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.core.pagination import Page
from tillstead.core.records import get_record
from tillstead.reports.ledger import LedgerQuery, build_ledger
from tillstead.reports.table import Table

router = APIRouter(prefix="/accounts", tags=["accounting"])


@router.get("")
def list_ledger_accounts(
    session: RequestSession, principal: ManagerPrincipal, filters: Annotated[AccountQuery, Query()]
) -> Page[AccountResponse]:
    return accounts.list_accounts(session, principal, filters)


@router.post("", status_code=201)
def create_ledger_account(
    session: RequestSession, principal: AdminPrincipal, body: AccountCreate
) -> AccountResponse:
    account = accounts.create_account(session, principal, body)
    return accounts.serialize_account(session, principal, account)


@router.get("/{id}")
def get_ledger_account(
    session: RequestSession, principal: ManagerPrincipal, id: UUID
) -> AccountResponse:
    account = get_record(session, principal, Account, id)
    return accounts.serialize_account(session, principal, account)


@router.patch("/{id}")
def update_ledger_account(
    session: RequestSession, principal: AdminPrincipal, id: UUID, body: AccountUpdate
) -> AccountResponse:
    account = accounts.update_account(session, principal, id, body)
    return accounts.serialize_account(session, principal, account)


@router.delete("/{id}", status_code=204)
def deactivate_ledger_account(session: RequestSession, principal: AdminPrincipal, id: UUID) -> None:
    accounts.update_account(session, principal, id, AccountUpdate(active=False))


@router.get("/{id}/ledger")
def get_account_ledger(
    session: RequestSession,
    principal: ManagerPrincipal,
    id: UUID,
    filters: Annotated[LedgerQuery, Query()],
) -> Table:
    """Return the opening balance, then each line with the running balance after it."""
    return build_ledger(session, principal, get_record(session, principal, Account, id), filters)

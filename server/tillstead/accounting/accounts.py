from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.accounting.default_chart import get_default_cash_flow_category
from tillstead.accounting.models import Account, AccountClass, AccountTotal
from tillstead.accounting.schemas import AccountCreate, AccountQuery, AccountResponse, AccountUpdate
from tillstead.audit.log import audit_changes, insert_with_audit
from tillstead.core.database import build_id_filter
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.money import ZERO
from tillstead.core.pagination import Page, fetch_page
from tillstead.core.periods import Period
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record, get_record, reject_duplicates
from tillstead.core.schemas import assign_fields, require_unchanged_fields
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_search_filter
from tillstead.events.publishing import LiveEvent, publish_events

UNIQUE_FIELDS = {"uq_accounts_business_id_code": "code"}


def list_accounts(
    session: Session, principal: Principal, filters: AccountQuery
) -> Page[AccountResponse]:
    query = select(Account).where(
        build_scope_filter(principal, Account),
        build_search_filter(filters.search, Account.code, Account.name),
    )
    if filters.account_class:
        query = query.where(Account.account_class == filters.account_class)
    if filters.active is not None:
        query = query.where(Account.active == filters.active)
    rows, next_cursor = fetch_page(session, query, filters, [Account.code])
    items = serialize_accounts(session, principal, [row.Account for row in rows], filters.pos_id)
    return Page(items=items, next_cursor=next_cursor)


def serialize_accounts(
    session: Session, principal: Principal, accounts: Sequence[Account], pos_id: UUID | None = None
) -> list[AccountResponse]:
    net_debit = func.sum(AccountTotal.debit - AccountTotal.credit).label("net_debit")
    rows = session.execute(
        select(AccountTotal.account_id, net_debit)
        .where(
            build_scope_filter(principal, AccountTotal, pos_id),
            build_id_filter(AccountTotal.account_id, [account.id for account in accounts]),
            AccountTotal.period == Period.MONTH,
        )
        .group_by(AccountTotal.account_id)
    )
    net_debits = {row.account_id: row.net_debit for row in rows}
    responses = []
    for account in accounts:
        response = AccountResponse.model_validate(account)
        response.balance = account.normal_sign * net_debits.get(account.id, ZERO)
        responses.append(response)
    return responses


def serialize_account(session: Session, principal: Principal, account: Account) -> AccountResponse:
    return serialize_accounts(session, principal, [account])[0]


def create_account(session: Session, principal: Principal, body: AccountCreate) -> Account:
    if existing_account := find_created_record(session, principal, Account, body.id):
        return existing_account
    if body.is_cash and body.account_class is not AccountClass.ASSET:
        message = f"isCash requires accountClass=asset, not {body.account_class}"
        raise InvalidRequestError("cash_account_not_asset", message, field="isCash")
    category = body.cash_flow_category or get_default_cash_flow_category(body.account_class)
    fields = body.model_dump() | {"cash_flow_category": category}
    account = Account(business_id=principal.business_id, **fields)
    with reject_duplicates(UNIQUE_FIELDS):
        insert_with_audit(session, principal, account)
    publish_account_change(session, account)
    return account


def update_account(
    session: Session, principal: Principal, account_id: UUID, body: AccountUpdate
) -> Account:
    account = get_record(session, principal, Account, account_id, for_update=True)
    require_unchanged_fields(account, body, "account_class", "is_cash")
    if account.key:
        validate_keyed_account_update(account, body)
    with reject_duplicates(UNIQUE_FIELDS), audit_changes(session, principal, account):
        assign_fields(account, body)
    publish_account_change(session, account)
    return account


def validate_keyed_account_update(account: Account, body: AccountUpdate) -> None:
    if body.active is False:
        message = f"the account with key={account.key} cannot be deactivated"
        raise ConflictError("account_used_by_posting", message, field="active")
    # The cash flow statement classifies automatic entries by their source, without reading lines.
    if body.cash_flow_category not in (None, account.cash_flow_category):
        message = f"cashFlowCategory of the account with key={account.key} cannot change"
        raise ConflictError("account_used_by_posting", message, field="cashFlowCategory")


def publish_account_change(session: Session, account: Account) -> None:
    event = LiveEvent(business_id=account.business_id, entity="account", entity_id=account.id)
    publish_events(session, event)

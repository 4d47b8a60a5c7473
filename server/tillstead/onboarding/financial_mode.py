from collections.abc import Sequence
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tillstead.accounting.automatic_entries import balance_with_opening_equity
from tillstead.accounting.entries import (
    PendingEntry,
    debit_account,
    write_entries,
)
from tillstead.accounting.models import EntrySource, JournalEntry
from tillstead.audit.log import audit_changes
from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.business.periods import clamp_to_open_period, require_open_date
from tillstead.business.settings import publish_business_change
from tillstead.core.clock import get_today
from tillstead.core.errors import ConflictError
from tillstead.core.fields import MIN_DATE
from tillstead.core.principal import Principal
from tillstead.core.scope import require_pos_in_scope
from tillstead.documents.enums import DocumentStatus
from tillstead.documents.journal import build_deferred_reversals
from tillstead.documents.models import Document
from tillstead.onboarding.opening_balances import (
    CONFIRMED_ACCOUNT_KEYS,
    OPENING_ACCOUNT_SIGNS,
    Balances,
    load_ledger_balances,
    load_proposed_balances,
    store_ledger_offsets,
)
from tillstead.onboarding.schemas import (
    ConfirmedBalances,
    FinancialModeUpdate,
    OpeningFigures,
    OpeningPreview,
    PosOpeningBalances,
)
from tillstead.pos.models import Pos
from tillstead.pos.units import list_pos_units
from tillstead.staff.models import CompensationEntry


def set_financial_mode(
    session: Session, principal: Principal, body: FinancialModeUpdate
) -> Business:
    business = lock_business(session, principal.business_id, is_shared=False)
    if body.enabled == business.financial_mode:
        if body.enabled and body.start_date not in (None, business.financial_start_date):
            message = f"financial mode is already on from {business.financial_start_date}"
            raise ConflictError("financial_mode_already_on", message, field="startDate")
        return business
    with audit_changes(session, principal, business):
        if body.enabled:
            start_date = body.start_date or get_today(business.time_zone)
            validate_start_date(session, business, start_date)
            write_opening_entries(session, principal, business, start_date, body.opening_balances)
            business.financial_start_date = start_date
        else:
            store_ledger_offsets(session, principal)
            business.financial_start_date = None
    publish_business_change(session, business)
    return business


def get_earliest_start_date(session: Session, business: Business) -> date:
    latest_dates = [
        select(func.max(Document.date)).where(
            Document.business_id == business.id, Document.status == DocumentStatus.POSTED
        ),
        select(func.max(CompensationEntry.date)).where(
            CompensationEntry.business_id == business.id
        ),
        select(func.max(JournalEntry.date)).where(JournalEntry.business_id == business.id),
    ]
    latest_date = max(session.scalar(query) or MIN_DATE for query in latest_dates)
    return clamp_to_open_period(business, latest_date)


def validate_start_date(session: Session, business: Business, start_date: date) -> None:
    require_open_date(business, start_date, "startDate")
    earliest_date = get_earliest_start_date(session, business)
    if start_date < earliest_date:
        raise ConflictError(
            "start_date_too_early",
            f"startDate {start_date} is before the latest recorded date {earliest_date}",
            field="startDate",
            earliest_date=earliest_date,
        )


def write_opening_entries(
    session: Session,
    principal: Principal,
    business: Business,
    start_date: date,
    confirmed_balances: Sequence[ConfirmedBalances],
) -> None:
    targets = load_proposed_balances(session, principal)
    for index, confirmed in enumerate(confirmed_balances):
        require_pos_in_scope(principal, confirmed.pos_id, f"openingBalances.{index}.posId")
        for key in CONFIRMED_ACCOUNT_KEYS:
            if (amount := getattr(confirmed, key)) is not None:
                targets[confirmed.pos_id, key] = OPENING_ACCOUNT_SIGNS[key] * amount

    entries = build_deferred_reversals(session, business)
    ledger = load_ledger_balances(session, principal, entries)
    for pos in list_pos_units(session, principal):
        differences = [
            debit_account(key, targets[pos.id, key] - ledger[pos.id, key])
            for key in OPENING_ACCOUNT_SIGNS
        ]
        lines = balance_with_opening_equity(differences)
        entries.append(
            PendingEntry(pos_id=pos.id, date=start_date, source=EntrySource.OPENING, lines=lines)
        )
    write_entries(session, principal, entries)


def preview_opening_balances(session: Session, principal: Principal) -> OpeningPreview:
    business = session.get_one(Business, principal.business_id)
    proposed = load_proposed_balances(session, principal)
    ledger = load_ledger_balances(session, principal, build_deferred_reversals(session, business))
    items = [
        PosOpeningBalances(
            pos_id=pos.id,
            pos_name=pos.name,
            proposed=extract_opening_figures(proposed, pos),
            booked=extract_opening_figures(ledger, pos),
        )
        for pos in list_pos_units(session, principal)
    ]
    earliest_start_date = get_earliest_start_date(session, business)
    return OpeningPreview(earliest_start_date=earliest_start_date, items=items)


def extract_opening_figures(balances: Balances, pos: Pos) -> OpeningFigures:
    figures = {key: sign * balances[pos.id, key] for key, sign in OPENING_ACCOUNT_SIGNS.items()}
    return OpeningFigures.model_validate(figures)

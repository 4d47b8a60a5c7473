"""Receivables and payables, by age."""

import datetime as dt

from sqlalchemy import Subquery, case, func, null, select, union_all

from tillstead.balances.contact_balances import IS_OPEN_BALANCE
from tillstead.balances.models import BalanceMovement
from tillstead.balances.totals_models import ContactBalance
from tillstead.contacts.models import Contact, ContactType
from tillstead.core.pagination import Expression
from tillstead.dashboards.columns import AGE_KEYS, AGED_DEBT_KEYS, label_columns
from tillstead.dashboards.context import ReportContext
from tillstead.dashboards.figures import RANKING_ROW_COUNT, Figures
from tillstead.dashboards.queries import group_by_record
from tillstead.dashboards.tables import Report, Values, load_report

# The upper limit of each of AGE_KEYS but the last.
MAX_AGES_IN_DAYS = (30, 60, 90)
KEYS_BY_CONTACT_TYPE = {ContactType.CUSTOMER: "receivables", ContactType.SUPPLIER: "payables"}
BALANCE_KEY_COLUMNS = ("contact_id", "pos_id", "contact_type")
# Also matches the reversal of a charge, which takes it out on its original date.
IS_CHARGE = (BalanceMovement.amount > 0) != BalanceMovement.is_reversal


def select_aging_rows(context: ReportContext) -> Subquery:
    """Select rows whose `balance` sums to the balance on the last day, and the recent charges.

    They are the current balances less later movements, so older movements are never read.
    """
    balances = select(
        *ContactBalance.__table__.columns[BALANCE_KEY_COLUMNS],
        *label_columns(balance=ContactBalance.balance, charge=null(), date=null()),
    ).where(context.match_scope(ContactBalance), IS_OPEN_BALANCE)
    is_later = BalanceMovement.date > context.end_date
    first_date = context.balance_date - dt.timedelta(days=MAX_AGES_IN_DAYS[-1])
    movements = select(
        *BalanceMovement.__table__.columns[BALANCE_KEY_COLUMNS],
        case((is_later, -BalanceMovement.amount)),
        case((IS_CHARGE & ~is_later, BalanceMovement.amount)),
        BalanceMovement.date,
    ).where(context.match_scope(BalanceMovement), BalanceMovement.date >= first_date)
    return union_all(balances, movements).subquery()


def select_aged_balances(context: ReportContext) -> Subquery:
    """Select each non-zero balance per contact and POS, split into AGE_KEYS.

    Credits settle the oldest charges first, so what remains is the newest charges: the part of a
    balance up to an age is the lesser of the balance and the charges up to that age. A credit
    balance thus falls in the first group.
    """
    rows = select_aging_rows(context).columns
    balance = func.sum(rows.balance)

    def sum_outstanding(max_age_in_days: int) -> Expression:
        first_date = context.balance_date - dt.timedelta(days=max_age_in_days)
        charges = func.sum(rows.charge).filter(rows.date >= first_date)
        return func.least(balance, func.coalesce(charges, 0))

    up_to_30, up_to_60, up_to_90 = map(sum_outstanding, MAX_AGES_IN_DAYS)
    amounts = (up_to_30, up_to_60 - up_to_30, up_to_90 - up_to_60, balance - up_to_90)
    key = rows[BALANCE_KEY_COLUMNS]
    return (
        select(*key, *label_columns(balance=balance, **dict(zip(AGE_KEYS, amounts, strict=True))))
        .group_by(*key)
        .having(balance != 0)
        .subquery()
    )


def sum_by_contact_type(contact_type: Expression, amount: Expression) -> dict[str, Expression]:
    return {
        key: func.coalesce(func.sum(amount).filter(contact_type == expected_type), 0)
        for expected_type, key in KEYS_BY_CONTACT_TYPE.items()
    }


def build_debt_report(context: ReportContext) -> Report:
    aged = select_aged_balances(context)
    sums = sum_by_contact_type(aged.c.contact_type, aged.c.balance)
    for age_key in AGE_KEYS:
        amounts = sum_by_contact_type(aged.c.contact_type, aged.c[age_key])
        sums[f"{age_key}Receivables"] = amounts["receivables"]
        sums[f"{age_key}Payables"] = amounts["payables"]
    query = group_by_record(select(*label_columns(**sums)), aged.c.contact_id, Contact)
    return Report(query, ("name", "receivables", "payables", *AGED_DEBT_KEYS), "receivables")


def load_debt_totals(context: ReportContext) -> Values:
    sums = sum_by_contact_type(BalanceMovement.contact_type, BalanceMovement.amount)
    query = select(*label_columns(**sums)).where(
        context.match_scope(BalanceMovement), BalanceMovement.date <= context.end_date
    )
    return context.session.execute(query).one()._asdict()


def load_debt_figures(context: ReportContext) -> Figures:
    report = build_debt_report(context)
    rows, totals, _ = load_report(context.session, report, limit=RANKING_ROW_COUNT)
    aging_rows = [
        {
            "id": age_key,
            "receivables": totals[f"{age_key}Receivables"],
            "payables": totals[f"{age_key}Payables"],
        }
        for age_key in AGE_KEYS
    ]
    debtors = [row for row in rows if row["receivables"] > 0]
    return Figures(totals, load_debt_totals(context.previous), aging_rows, ranking=debtors)

from typing import Annotated

from fastapi import APIRouter, Query

from tillstead.auth.dependencies import ManagerPrincipal
from tillstead.core.database import RequestSession
from tillstead.reports.statements.balance_sheet import build_balance_sheet
from tillstead.reports.statements.cash_flow import build_cash_flow
from tillstead.reports.statements.filters import BalanceQuery, StatementQuery
from tillstead.reports.statements.income_statement import build_income_statement
from tillstead.reports.statements.tax_summary import build_tax_summary
from tillstead.reports.statements.trial_balance import build_trial_balance
from tillstead.reports.table import Table

router = APIRouter(prefix="/reports", tags=["reports"])

BalanceFilters = Annotated[BalanceQuery, Query()]
PeriodFilters = Annotated[StatementQuery, Query()]


@router.get("/trial-balance")
def get_trial_balance(
    session: RequestSession, principal: ManagerPrincipal, filters: BalanceFilters
) -> Table:
    """Return each account's net balance. With `groupBy=pos`, a credit balance is negative."""
    return build_trial_balance(session, principal, filters)


@router.get("/balance-sheet")
def get_balance_sheet(
    session: RequestSession, principal: ManagerPrincipal, filters: BalanceFilters
) -> Table:
    """In `totals`, assets = liabilities + equity + currentEarnings."""
    return build_balance_sheet(session, principal, filters)


@router.get("/income-statement")
def get_income_statement(
    session: RequestSession, principal: ManagerPrincipal, filters: PeriodFilters
) -> Table:
    return build_income_statement(session, principal, filters)


@router.get("/cash-flow")
def get_cash_flow(
    session: RequestSession, principal: ManagerPrincipal, filters: PeriodFilters
) -> Table:
    return build_cash_flow(session, principal, filters)


@router.get("/tax-summary")
def get_tax_summary(
    session: RequestSession, principal: ManagerPrincipal, filters: PeriodFilters
) -> Table:
    """Return the tax on sales and purchases by rate. With `groupBy=pos`, only the net tax."""
    return build_tax_summary(session, principal, filters)

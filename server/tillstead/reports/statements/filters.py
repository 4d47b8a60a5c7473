from typing import Annotated, Literal

from pydantic import Field

from tillstead.accounting.scope import BookQuery
from tillstead.core.fields import MIN_DATE, DateInput
from tillstead.reports.filters import TableQuery


class BookRangeQuery(TableQuery, BookQuery):
    """The books and the dates of a statement or a ledger."""


class StatementQuery(BookRangeQuery):
    """A statement is never paged. It accepts `cursor` and `limit` like every other table."""

    group_by: Literal["pos"] | None = None


class BalanceQuery(StatementQuery):
    """For a statement of the balances as of `to`. `from` is optional and has no effect."""

    start_date: Annotated[DateInput, Field(alias="from")] = MIN_DATE

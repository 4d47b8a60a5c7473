from collections.abc import Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import ColumnElement, func, literal, or_, select, union_all
from sqlalchemy.orm import Session

from tillstead.core.models import BusinessRow
from tillstead.core.money import ZERO
from tillstead.core.pagination import AnySelect


@dataclass(frozen=True)
class Comparison:
    """Two sets of queries whose amounts must have equal sums for every key.

    Each query selects `key_count` key columns and then the same number of amount columns.
    """

    key_count: int
    expected: Sequence[AnySelect]
    actual: Sequence[AnySelect]


ScopeFilter = Callable[[type[BusinessRow]], ColumnElement[bool]]
# A check passes when all its comparisons do, and shows the figures of the first that fails.
Checks = dict[str, list[Comparison]]


def compare_queries(key_count: int, expected: AnySelect, actual: AnySelect) -> list[Comparison]:
    return [Comparison(key_count, [expected], [actual])]


def select_differences(query: AnySelect, key_count: int, *, is_expected: bool) -> AnySelect:
    """Select (keys, amounts as differences from the expected, the first expected amount)."""
    columns = list(query.subquery().columns)
    keys, amounts = columns[:key_count], columns[key_count:]
    if is_expected:
        return select(*keys, *(-amount for amount in amounts), amounts[0].label("expected"))
    return select(*keys, *amounts, literal(0).label("expected"))


def run_comparison(session: Session, comparison: Comparison) -> tuple[Decimal, Decimal]:
    """Return (expected, actual), which are equal only if every amount agrees for every key.

    When all agree, both are the sum of the first amount. Otherwise they are of one differing key.
    """
    key_count = comparison.key_count
    rows = union_all(
        *(select_differences(query, key_count, is_expected=False) for query in comparison.actual),
        *(select_differences(query, key_count, is_expected=True) for query in comparison.expected),
    ).subquery()
    keys = list(rows.columns)[:key_count]
    differences = [func.sum(amount) for amount in list(rows.columns)[key_count:-1]]
    is_different = or_(*(difference != 0 for difference in differences))
    expected_total = func.sum(func.sum(rows.columns.expected)).over()
    query = select(expected_total, *keys, *differences).group_by(*keys)
    row = session.execute(query.order_by(is_different.desc()).limit(1)).first()
    if row is None:
        return ZERO, ZERO
    key_values = row[1 : key_count + 1]
    for index, difference in enumerate(row[key_count + 1 :]):
        if difference:
            expected = sum_amount(session, comparison.expected, key_values, key_count + index)
            return expected, expected + difference
    return row[0], row[0]


def sum_amount(
    session: Session, queries: Sequence[AnySelect], key_values: Sequence[object], column_index: int
) -> Decimal:
    total = ZERO
    for query in queries:
        columns = list(query.subquery().columns)
        conditions = [column == value for column, value in zip(columns, key_values, strict=False)]
        total += session.scalar(select(func.sum(columns[column_index])).where(*conditions)) or ZERO
    return total

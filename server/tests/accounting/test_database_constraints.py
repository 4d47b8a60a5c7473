from decimal import Decimal
from uuid import UUID

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.factories import create_stocked_product
from tillstead.accounting.entries import PendingEntry, credit_account, debit_account, write_entries
from tillstead.accounting.models import AccountKey, EntrySource
from tillstead.audit.log import SystemActor
from tillstead.core.clock import get_today
from tillstead.core.database import begin_transaction


def test_database_refuses_to_commit_an_unbalanced_entry(admin):
    lines = [
        debit_account(AccountKey.CASH, Decimal("10.00")),
        credit_account(AccountKey.OWNER_CAPITAL, Decimal("9.99")),
    ]
    entry = PendingEntry(pos_id=None, date=get_today("UTC"), source=EntrySource.MANUAL, lines=lines)

    with pytest.raises(IntegrityError, match="is unbalanced"), begin_transaction() as session:
        write_entries(session, SystemActor(UUID(admin.business_id)), [entry])


@pytest.mark.parametrize(
    "table", ["journal_entries", "journal_lines", "stock_movements", "audit_events"]
)
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE {table} SET business_id = business_id WHERE business_id = :business_id",
        "DELETE FROM {table} WHERE business_id = :business_id",
        "TRUNCATE {table} CASCADE",
    ],
)
def test_database_refuses_to_change_an_immutable_table(admin, table, statement):
    create_stocked_product(admin)

    with (
        pytest.raises(IntegrityError, match=f"not allowed on immutable table {table}"),
        begin_transaction() as session,
    ):
        session.execute(text(statement.format(table=table)), {"business_id": admin.business_id})

import pytest
from sqlalchemy import text

from tests.support.books import post_entry
from tests.support.factories import (
    build_line,
    build_tender,
    create_member,
    create_pos,
    create_stocked_product,
    enable_financial_mode,
    post_document,
    post_sale,
)
from tests.support.invariants import list_failed_checks
from tillstead.core.database import begin_transaction

IS_CLEARING = "account_id IN (SELECT id FROM accounts WHERE key = 'clearing')"


@pytest.fixture
def trading_admin(admin):
    enable_financial_mode(admin)
    product = create_stocked_product(admin, "100", "4.00")
    post_sale(admin, product, tenders=[build_tender("10.00")])
    post_sale(create_member(admin, "agent", commissionPercent="5"), product)
    post_document(
        admin, "transfer", destinationPosId=create_pos(admin)["id"], lines=[build_line(product)]
    )
    post_entry(admin, {"1010": "500", "2500": "-500"})
    post_entry(admin, {"1500": "300", "2500": "-300"})
    return admin


def corrupt_rows(admin, table, assignment, condition="true"):
    statement = f"UPDATE {table} SET {assignment} WHERE business_id = :id AND {condition}"
    with begin_transaction() as session:
        session.execute(text(f"ALTER TABLE {table} DISABLE TRIGGER USER"))
        session.execute(text(statement), {"id": admin.business_id})
        session.execute(text(f"ALTER TABLE {table} ENABLE TRIGGER USER"))


def get_figures(client, check):
    (row,) = (row for row in client.get("/reports/reconciliation")["rows"] if row["check"] == check)
    return row["expected"], row["actual"]


def test_every_check_passes_on_consistent_books(trading_admin):
    assert trading_admin.get("/reports/reconciliation")["totals"] == {"failedCount": 0}


@pytest.mark.parametrize(
    ("check", "table", "assignment", "condition"),
    [
        ("entries_balanced", "journal_lines", "debit = debit + 1", "debit > 0"),
        ("inventory_ledger", "stock_levels", "value = value + 1", "true"),
        ("receivable_ledger", "balance_movements", "amount = 1", "contact_type = 'customer'"),
        ("payable_ledger", "balance_movements", "amount = 1", "contact_type = 'supplier'"),
        ("wages_ledger", "compensation_entries", "amount = amount + 1", "true"),
        ("clearing_zero", "journal_lines", "debit = 9", f"debit > 0 AND {IS_CLEARING}"),
        ("stock_quantities", "stock_levels", "quantity = quantity + 1", "true"),
        ("stock_quantities", "stock_levels", "is_at_reorder_level = true", "true"),
        ("stock_values", "business_stock_levels", "value = value + 1", "true"),
        ("stock_values", "stock_movements", "value = value + 1", "true"),
        ("account_totals", "account_totals", "credit = credit + 1", "period = 'day'"),
        ("account_totals", "account_totals", "debit = debit + 1", "period = 'month'"),
        ("manual_flow_totals", "manual_flow_totals", "inflow = inflow + 1", "true"),
        ("sales_totals", "sales_totals", "cogs = cogs + 1", "true"),
        ("product_totals", "product_totals", "quantity = quantity + 1", "true"),
        ("product_totals", "business_product_totals", "cogs = cogs + 1", "true"),
        ("product_totals", "business_product_totals", "cogs = 1", "period = 'quarter'"),
        ("product_totals", "product_totals", "stock_value = 1", "true"),
        ("customer_totals", "customer_totals", "sale_count = 7", "contact_id IS NULL"),
        ("tax_totals", "tax_totals", "purchase_tax = 1", "true"),
        ("movement_totals", "cash_totals", "cash_in = cash_in + 1", "true"),
        ("movement_totals", "warehouse_totals", "value = value + 1", "true"),
        ("movement_totals", "contact_balances", "balance = balance + 1", "true"),
        ("document_totals", "documents", "tax = 1", "true"),
        ("document_numbers", "documents", "sequence_number = 3", "sequence_number = 2"),
    ],
)
def test_check_fails_when_a_row_is_corrupt(trading_admin, check, table, assignment, condition):
    corrupt_rows(trading_admin, table, assignment, condition)

    assert check in list_failed_checks(trading_admin)


def test_passed_check_shows_the_totals_that_it_compared(trading_admin):
    assert get_figures(trading_admin, "inventory_ledger") == ("392.00", "392.00")


def test_failed_check_shows_the_figures_of_the_differing_row(trading_admin):
    corrupt_rows(trading_admin, "stock_levels", "quantity = 5", "quantity = 1")

    assert get_figures(trading_admin, "stock_quantities") == ("1.000", "5.000")


def test_check_fails_when_two_errors_cancel_out_in_the_total(trading_admin):
    corrupt_rows(trading_admin, "stock_levels", "quantity = 49")

    assert list_failed_checks(trading_admin) == ["stock_quantities"]


def test_manager_gets_the_figures_of_own_pos(trading_admin):
    manager = create_member(trading_admin, "manager")

    assert get_figures(manager, "inventory_ledger") == ("388.00", "388.00")

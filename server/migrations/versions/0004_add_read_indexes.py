"""Index the date ranges of stored totals, and the few rows that a list's filter selects."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def create_partial_index(table: str, suffix: str, columns: list[str], condition: str) -> None:
    op.create_index(f"ix_{table}_{suffix}", table, columns, postgresql_where=sa.text(condition))


def upgrade() -> None:
    for table in ("account_totals", "business_product_totals", "customer_totals"):
        name = f"ix_{table}_business_id_period_date"
        op.create_index(name, table, ["business_id", "period", "date"])
    op.create_index(
        "ix_account_totals_account_id_period_date",
        "account_totals",
        ["account_id", "period", "date"],
    )
    op.create_index(
        "ix_contacts_type_name", "contacts", ["business_id", "type", sa.text("lower(name)"), "id"]
    )
    op.drop_index("ix_documents_agent_id_date")
    op.create_index(
        "ix_documents_agent_id_date_recorded_at_id",
        "documents",
        ["agent_id", "date", "recorded_at", "id"],
    )
    # An agent works in few POS units. Without this, the planner expects far too few documents.
    op.execute(
        "CREATE STATISTICS st_documents_agent_id_pos_id (mcv) ON agent_id, pos_id FROM documents"
    )
    op.drop_index("ix_document_lines_product_id")
    op.create_index(
        "ix_document_lines_product_id_document_id", "document_lines", ["product_id", "document_id"]
    )
    create_partial_index(
        "contact_balances", "business_id_pos_id", ["business_id", "pos_id"], "balance <> 0"
    )
    create_partial_index(
        "stock_levels",
        "at_reorder_level",
        ["business_id", "product_id", "pos_id"],
        "is_at_reorder_level",
    )
    create_partial_index(
        "attendance_records",
        "flagged",
        ["business_id", "date", "clock_in"],
        "cardinality(flags) > 0",
    )
    create_partial_index("compensation_entries", "paid", ["member_id", "date"], "type = 'paid'")

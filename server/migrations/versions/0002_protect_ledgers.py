"""Make PostgreSQL refuse unbalanced entries and changes to immutable records."""

from alembic import op

revision = "0002"
down_revision = "0001"

IMMUTABLE_TABLES = (
    "audit_events",
    "balance_movements",
    "cash_movements",
    "compensation_entries",
    "journal_entries",
    "journal_lines",
    "stock_movements",
)

REJECT_CHANGE_FUNCTION = """
CREATE FUNCTION reject_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = TG_OP || ' is not allowed on immutable table ' || TG_TABLE_NAME;
END $$
"""

CHECK_ENTRY_BALANCE_FUNCTION = """
CREATE FUNCTION check_entry_balance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF (SELECT sum(debit - credit) FROM journal_lines WHERE entry_id = NEW.entry_id) <> 0 THEN
        RAISE check_violation USING MESSAGE = 'entry_id=' || NEW.entry_id || ' is unbalanced';
    END IF;
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.execute(REJECT_CHANGE_FUNCTION)
    for table in IMMUTABLE_TABLES:
        op.execute(
            f"CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE OR TRUNCATE ON {table} "
            "FOR EACH STATEMENT EXECUTE FUNCTION reject_change()"
        )
    op.execute(CHECK_ENTRY_BALANCE_FUNCTION)
    op.execute(
        "CREATE CONSTRAINT TRIGGER check_entry_balance AFTER INSERT ON journal_lines "
        "DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_entry_balance()"
    )

"""Store totals per warehouse and quarter, stock changes per product, contact balances and
reorder flags. Each is filled from the existing rows."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

MONEY = sa.Numeric(20, 2)
QUANTITY = sa.Numeric(18, 3)
MOVEMENTS_BY_PERIOD = """
    stock_movements, unnest(ARRAY['day', 'month']) AS period,
    CAST(date_trunc(period, CAST(date AS timestamp)) AS date) AS start_date
"""


def define_column(name: str, *arguments: sa.types.TypeEngine | sa.ForeignKey) -> sa.Column:
    return sa.Column(name, *arguments, nullable=False)


def split_movement_totals() -> None:
    op.create_table(
        "warehouse_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(), primary_key=True),
        define_column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id")),
        define_column("pos_id", sa.Uuid()),
        define_column("warehouse_id", sa.Uuid()),
        define_column("value", MONEY),
        define_column("period", sa.String(32)),
        define_column("date", sa.Date()),
        sa.UniqueConstraint(
            *("business_id", "period", "date", "pos_id", "warehouse_id"),
            name="uq_warehouse_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.execute(f"""
        INSERT INTO warehouse_totals (business_id, period, date, pos_id, warehouse_id, value)
        SELECT business_id, period, start_date, pos_id, warehouse_id, sum(value)
        FROM {MOVEMENTS_BY_PERIOD}
        GROUP BY business_id, period, start_date, pos_id, warehouse_id
        ORDER BY business_id, period, start_date
    """)

    op.drop_column("movement_totals", "stock_value")
    op.rename_table("movement_totals", "cash_totals")
    op.execute("ALTER SEQUENCE movement_totals_id_seq RENAME TO cash_totals_id_seq")
    for pattern in ("pk_{}", "uq_{}", "fk_{}_business_id"):
        old_name, new_name = pattern.format("movement_totals"), pattern.format("cash_totals")
        op.execute(f"ALTER TABLE cash_totals RENAME CONSTRAINT {old_name} TO {new_name}")


def add_stock_changes(table: str, keys: str) -> None:
    for name, column_type in (("stock_quantity", QUANTITY), ("stock_value", MONEY)):
        op.add_column(table, sa.Column(name, column_type, nullable=False, server_default="0"))
        op.alter_column(table, name, server_default=None)
    op.execute(f"""
        INSERT INTO {table} (business_id, period, date, {keys}, stock_quantity, stock_value,
            net_revenue, cogs, quantity, line_count)
        SELECT business_id, period, start_date, {keys}, sum(quantity), sum(value), 0, 0, 0, 0
        FROM {MOVEMENTS_BY_PERIOD}
        GROUP BY business_id, period, start_date, {keys}
        ORDER BY business_id, period, start_date, {keys}
        ON CONFLICT ON CONSTRAINT uq_{table} DO UPDATE
        SET stock_quantity = excluded.stock_quantity, stock_value = excluded.stock_value
    """)


def add_quarter_totals() -> None:
    op.execute("""
        INSERT INTO business_product_totals (business_id, period, date, product_id,
            net_revenue, cogs, quantity, line_count, stock_quantity, stock_value)
        SELECT business_id, 'quarter', start_date, product_id, sum(net_revenue), sum(cogs),
            sum(quantity), sum(line_count), sum(stock_quantity), sum(stock_value)
        FROM business_product_totals,
            CAST(date_trunc('quarter', CAST(date AS timestamp)) AS date) AS start_date
        WHERE period = 'month'
        GROUP BY business_id, start_date, product_id
        ORDER BY business_id, start_date
    """)


def add_contact_balances() -> None:
    op.create_table(
        "contact_balances",
        define_column("business_id", sa.Uuid(), sa.ForeignKey("businesses.id")),
        define_column("contact_id", sa.Uuid(), sa.ForeignKey("contacts.id")),
        define_column("pos_id", sa.Uuid()),
        define_column("contact_type", sa.String(32)),
        define_column("balance", MONEY),
        sa.PrimaryKeyConstraint("contact_id", "pos_id"),
    )
    op.execute("""
        INSERT INTO contact_balances (business_id, contact_id, pos_id, contact_type, balance)
        SELECT business_id, contact_id, pos_id, contact_type, sum(amount)
        FROM balance_movements
        GROUP BY business_id, contact_id, pos_id, contact_type
    """)


def add_reorder_flags() -> None:
    flag = sa.Column("is_at_reorder_level", sa.Boolean(), nullable=False, server_default="false")
    op.add_column("stock_levels", flag)
    op.execute("""
        UPDATE stock_levels SET is_at_reorder_level = true
        FROM products WHERE products.id = product_id AND quantity <= reorder_level
    """)


def upgrade() -> None:
    split_movement_totals()
    add_stock_changes("product_totals", "pos_id, product_id")
    add_stock_changes("business_product_totals", "product_id")
    add_quarter_totals()
    add_contact_balances()
    add_reorder_flags()

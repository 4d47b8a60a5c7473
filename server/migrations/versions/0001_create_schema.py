"""Create schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("fiscal_start_month", sa.Integer(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("prices_include_tax", sa.Boolean(), nullable=False),
        sa.Column("lock_date", sa.Date(), nullable=True),
        sa.Column("financial_start_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
    )
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_outbox")),
    )
    op.create_index(op.f("ix_mail_outbox_source_id"), "mail_outbox", ["source_id"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "account_class",
            sa.Enum(
                "asset",
                "liability",
                "equity",
                "income",
                "expense",
                name="accountclass",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "key",
            sa.Enum(
                "cash",
                "bank",
                "receivable",
                "inventory",
                "clearing",
                "payable",
                "tax_payable",
                "wages_payable",
                "owner_capital",
                "opening_equity",
                "retained_earnings",
                "sales_revenue",
                "sales_returns",
                "sales_discounts",
                "cogs",
                "inventory_adjustments",
                "wages",
                "commissions",
                "purchased_services",
                "write_offs",
                name="accountkey",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_cash", sa.Boolean(), nullable=False),
        sa.Column(
            "cash_flow_category",
            sa.Enum(
                "operating",
                "investing",
                "financing",
                name="cashflowcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_accounts_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("business_id", "code", name=op.f("uq_accounts_business_id_code")),
        sa.UniqueConstraint("business_id", "key", name=op.f("uq_accounts_business_id_key")),
    )
    op.create_table(
        "business_product_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("net_revenue", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cogs", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_business_product_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_business_product_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "product_id",
            name="uq_business_product_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "catalog_changes",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "product",
                "tax_rate",
                "price_override",
                "contact",
                name="catalogentity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_catalog_changes_business_id")
        ),
        sa.PrimaryKeyConstraint("revision", name=op.f("pk_catalog_changes")),
    )
    op.create_index(
        op.f("ix_catalog_changes_business_id_entity_entity_id"),
        "catalog_changes",
        ["business_id", "entity", "entity_id"],
        unique=True,
    )
    op.create_index(
        op.f("ix_catalog_changes_business_id_revision"),
        "catalog_changes",
        ["business_id", "revision"],
        unique=False,
    )
    op.create_table(
        "customer_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("net_revenue", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customer_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customer_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            "contact_id",
            name="uq_customer_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "import_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "entity",
            sa.Enum(
                "customers",
                "suppliers",
                "products",
                "price-overrides",
                "opening-stock",
                name="importentity",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("create_count", sa.Integer(), nullable=False),
        sa.Column("update_count", sa.Integer(), nullable=False),
        sa.Column("skip_count", sa.Integer(), nullable=False),
        sa.Column("error_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_import_runs_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_runs")),
    )
    op.create_index(
        op.f("ix_import_runs_business_id"), "import_runs", ["business_id"], unique=False
    )
    op.create_table(
        "manual_flow_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("inflow", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_manual_flow_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_manual_flow_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            "account_id",
            name="uq_manual_flow_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "manager", "agent", "employee", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("pos_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("track_location", sa.Boolean(), nullable=False),
        sa.Column("can_override_price", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "pay_type",
            sa.Enum("none", "hourly", "monthly", name="paytype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pay_rate", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("pay_start_date", sa.Date(), nullable=True),
        sa.Column("commission_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_members_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("email", name=op.f("uq_members_email")),
    )
    op.create_index(op.f("ix_members_business_id"), "members", ["business_id"], unique=False)
    op.create_table(
        "movement_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("stock_value", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cash_in", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cash_out", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_movement_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_movement_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            name="uq_movement_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "pos_units",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("allow_negative_stock", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_pos_units_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pos_units")),
        sa.UniqueConstraint("business_id", "code", name=op.f("uq_pos_units_business_id_code")),
    )
    op.create_table(
        "product_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("net_revenue", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cogs", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("line_count", sa.Integer(), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_product_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_product_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            "product_id",
            name="uq_product_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_product_totals_pos_id_period_date"),
        "product_totals",
        ["pos_id", "period", "date"],
        unique=False,
    )
    op.create_table(
        "sales_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("gross_revenue", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("discounts", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("returns", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cogs", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("commission", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("sale_count", sa.Integer(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_sales_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            "agent_id",
            name="uq_sales_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "tax_rates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_tax_rates_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tax_rates")),
    )
    op.create_index(op.f("ix_tax_rates_business_id"), "tax_rates", ["business_id"], unique=False)
    op.create_table(
        "tax_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("tax_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("sales_tax", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("sales_amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("purchase_tax", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("purchase_amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_tax_totals_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tax_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            "tax_percent",
            name="uq_tax_totals",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "account_totals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "sale",
                "sale_return",
                "purchase",
                "purchase_return",
                "transfer",
                "adjustment",
                "customer_payment",
                "supplier_payment",
                "balance_adjustment",
                "cash_adjustment",
                "opening_cash",
                "compensation",
                "revaluation",
                "opening",
                "manual",
                name="entrysource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_reversal", sa.Boolean(), nullable=False),
        sa.Column("debit", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("credit", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "period",
            sa.Enum("day", "month", name="period", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_account_totals_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_account_totals_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_account_totals_pos_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_totals")),
        sa.UniqueConstraint(
            "business_id",
            "period",
            "date",
            "pos_id",
            "account_id",
            "source",
            "is_reversal",
            name="uq_account_totals_key",
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_table(
        "attendance_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("clock_in", sa.DateTime(timezone=True), nullable=False),
        sa.Column("clock_out", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hours", sa.Numeric(precision=5, scale=2), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=True),
        sa.Column("longitude", sa.Double(), nullable=True),
        sa.Column("clock_out_id", sa.Uuid(), nullable=True),
        sa.Column("hourly_rate", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("correction_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("clock_out >= clock_in", name=op.f("ck_attendance_records_time_order")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_attendance_records_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_attendance_records_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_attendance_records_pos_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendance_records")),
        sa.UniqueConstraint(
            "member_id", "clock_out_id", name=op.f("uq_attendance_records_member_id_clock_out_id")
        ),
    )
    op.create_index(
        op.f("ix_attendance_records_business_id_date_clock_in"),
        "attendance_records",
        ["business_id", "date", "clock_in"],
        unique=False,
    )
    op.create_index(
        op.f("ix_attendance_records_member_id"),
        "attendance_records",
        ["member_id"],
        unique=True,
        postgresql_where=sa.text("clock_out IS NULL"),
    )
    op.create_index(
        op.f("ix_attendance_records_member_id_clock_in"),
        "attendance_records",
        ["member_id", "clock_in"],
        unique=False,
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column(
            "before", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "after", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_audit_events_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_audit_events_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(
        op.f("ix_audit_events_business_id_created_at_sequence"),
        "audit_events",
        ["business_id", "created_at", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_business_id_entity_created_at"),
        "audit_events",
        ["business_id", "entity", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_events_entity_id"), "audit_events", ["entity_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_member_id_created_at"),
        "audit_events",
        ["member_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_auth_sessions_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_auth_sessions_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_member_id"), "auth_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("customer", "supplier", name="contacttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("tax_number", sa.Text(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(coalesce(name, '') || ' ' || coalesce(phone, '') || ' ' || coalesce(email, ''), NFD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["agent_id"], ["members.id"], name=op.f("fk_contacts_agent_id")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_contacts_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(op.f("ix_contacts_agent_id"), "contacts", ["agent_id"], unique=False)
    op.create_index(
        "ix_contacts_name",
        "contacts",
        ["business_id", sa.literal_column("lower(name)"), "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_search_text"),
        "contacts",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "document_counters",
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sale",
                "sale_return",
                "purchase",
                "purchase_return",
                "transfer",
                "adjustment",
                "manufacturing",
                "payment",
                "balance_adjustment",
                "cash_adjustment",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_document_counters_pos_id")
        ),
        sa.PrimaryKeyConstraint("pos_id", "type", name=op.f("pk_document_counters")),
    )
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "admin", "manager", "agent", "employee", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("pos_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("issued_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_invites_business_id")
        ),
        sa.ForeignKeyConstraint(["issued_by"], ["members.id"], name=op.f("fk_invites_issued_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invites_code_hash")),
    )
    op.create_index(op.f("ix_invites_business_id"), "invites", ["business_id"], unique=False)
    op.create_table(
        "ledger_offsets",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column(
            "account_key",
            sa.Enum(
                "cash",
                "bank",
                "receivable",
                "inventory",
                "clearing",
                "payable",
                "tax_payable",
                "wages_payable",
                "owner_capital",
                "opening_equity",
                "retained_earnings",
                "sales_revenue",
                "sales_returns",
                "sales_discounts",
                "cogs",
                "inventory_adjustments",
                "wages",
                "commissions",
                "purchased_services",
                "write_offs",
                name="accountkey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_ledger_offsets_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_ledger_offsets_pos_id")
        ),
        sa.PrimaryKeyConstraint("pos_id", "account_key", name=op.f("pk_ledger_offsets")),
    )
    op.create_table(
        "password_resets",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_password_resets_member_id")
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sku", sa.Text(), nullable=True),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=True),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "good", "service", "material", name="productkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("base_price", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tax_rate_id", sa.Uuid(), nullable=True),
        sa.Column("reorder_level", sa.Numeric(precision=18, scale=3), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(regexp_replace(normalize(coalesce(name, '') || ' ' || coalesce(sku, '') || ' ' || coalesce(barcode, ''), NFD), '[\\u0300-\\u036f]', '', 'g'))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_products_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["tax_rate_id"], ["tax_rates.id"], name=op.f("fk_products_tax_rate_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        "ix_products_name",
        "products",
        ["business_id", sa.literal_column("lower(name)"), "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_products_search_text"),
        "products",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index("uq_products_barcode", "products", ["business_id", "barcode"], unique=True)
    op.create_index(
        "uq_products_sku", "products", ["business_id", sa.literal_column("lower(sku)")], unique=True
    )
    op.create_table(
        "salary_periods",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("monthly_rate", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("pay_start_date", sa.Date(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_salary_periods_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_salary_periods_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_salary_periods")),
    )
    op.create_index(
        op.f("ix_salary_periods_member_id"), "salary_periods", ["member_id"], unique=False
    )
    op.create_table(
        "warehouses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_warehouses_business_id")
        ),
        sa.ForeignKeyConstraint(["pos_id"], ["pos_units.id"], name=op.f("fk_warehouses_pos_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_warehouses")),
        sa.UniqueConstraint("pos_id", "position", name=op.f("uq_warehouses_pos_id_position")),
    )
    op.create_table(
        "business_stock_levels",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("value", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("last_movement_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_business_stock_levels_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_business_stock_levels_product_id")
        ),
        sa.PrimaryKeyConstraint("product_id", name=op.f("pk_business_stock_levels")),
    )
    op.create_index(
        op.f("ix_business_stock_levels_business_id"),
        "business_stock_levels",
        ["business_id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sale",
                "sale_return",
                "purchase",
                "purchase_return",
                "transfer",
                "adjustment",
                "manufacturing",
                "payment",
                "balance_adjustment",
                "cash_adjustment",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "posted", "cancelled", name="documentstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("sequence_number", sa.Integer(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_date_manual", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "opening",
                "count",
                "damage",
                "other",
                "write_off",
                "expense",
                "owner",
                "transfer",
                name="reason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="direction", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("warehouse_id", sa.Uuid(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("agent_id", sa.Uuid(), nullable=True),
        sa.Column("original_document_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("destination_pos_id", sa.Uuid(), nullable=True),
        sa.Column("destination_warehouse_id", sa.Uuid(), nullable=True),
        sa.Column(
            "destination_method",
            sa.Enum(
                "cash", "card", "bank_transfer", name="tendermethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("fixed_discount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("prices_include_tax", sa.Boolean(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("total_cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("commission_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("commission", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("posted_by", sa.Uuid(), nullable=True),
        sa.Column("posted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_by", sa.Uuid(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancellation_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (sequence_number IS NULL)",
            name=op.f("ck_documents_numbered_when_posted"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_documents_account_id")
        ),
        sa.ForeignKeyConstraint(["agent_id"], ["members.id"], name=op.f("fk_documents_agent_id")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_documents_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["cancelled_by"], ["members.id"], name=op.f("fk_documents_cancelled_by")
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_documents_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_documents_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["destination_pos_id"], ["pos_units.id"], name=op.f("fk_documents_destination_pos_id")
        ),
        sa.ForeignKeyConstraint(
            ["destination_warehouse_id"],
            ["warehouses.id"],
            name=op.f("fk_documents_destination_warehouse_id"),
        ),
        sa.ForeignKeyConstraint(
            ["original_document_id"],
            ["documents.id"],
            name=op.f("fk_documents_original_document_id"),
        ),
        sa.ForeignKeyConstraint(["pos_id"], ["pos_units.id"], name=op.f("fk_documents_pos_id")),
        sa.ForeignKeyConstraint(["posted_by"], ["members.id"], name=op.f("fk_documents_posted_by")),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_documents_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint(
            "pos_id",
            "type",
            "sequence_number",
            name=op.f("uq_documents_pos_id_type_sequence_number"),
        ),
    )
    op.create_index(
        op.f("ix_documents_agent_id_date"), "documents", ["agent_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_documents_business_id_date_recorded_at_id"),
        "documents",
        ["business_id", "date", "recorded_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_sequence_number"),
        "documents",
        ["business_id", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_business_id_status_date"),
        "documents",
        ["business_id", "status", "date"],
        unique=False,
        postgresql_where=sa.text("status <> 'posted'"),
    )
    op.create_index(
        op.f("ix_documents_business_id_type_date"),
        "documents",
        ["business_id", "type", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_contact_id_date"), "documents", ["contact_id", "date"], unique=False
    )
    op.create_index(
        op.f("ix_documents_original_document_id"),
        "documents",
        ["original_document_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_pos_id_date_recorded_at_id"),
        "documents",
        ["pos_id", "date", "recorded_at", "id"],
        unique=False,
    )
    op.create_table(
        "location_pings",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("attendance_record_id", sa.Uuid(), nullable=False),
        sa.Column("latitude", sa.Double(), nullable=False),
        sa.Column("longitude", sa.Double(), nullable=False),
        sa.Column("accuracy", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["attendance_record_id"],
            ["attendance_records.id"],
            name=op.f("fk_location_pings_attendance_record_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_location_pings_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_location_pings_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_location_pings_pos_id")
        ),
        sa.PrimaryKeyConstraint("member_id", "recorded_at", name=op.f("pk_location_pings")),
    )
    op.create_index(
        op.f("ix_location_pings_attendance_record_id_recorded_at"),
        "location_pings",
        ["attendance_record_id", "recorded_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_location_pings_recorded_at"), "location_pings", ["recorded_at"], unique=False
    )
    op.create_table(
        "price_overrides",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum("agent", "customer", "pos", name="pricescope", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("scope_id", sa.Uuid(), nullable=False),
        sa.Column("price", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("valid_from", sa.Date(), nullable=False),
        sa.Column(
            "scope_agent_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN scope = 'agent' THEN scope_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "scope_customer_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN scope = 'customer' THEN scope_id END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "scope_pos_id",
            sa.Uuid(),
            sa.Computed("CASE WHEN scope = 'pos' THEN scope_id END", persisted=True),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_price_overrides_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_price_overrides_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["scope_agent_id"], ["members.id"], name=op.f("fk_price_overrides_scope_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["scope_customer_id"],
            ["contacts.id"],
            name=op.f("fk_price_overrides_scope_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["scope_pos_id"], ["pos_units.id"], name=op.f("fk_price_overrides_scope_pos_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_overrides")),
        sa.UniqueConstraint(
            "scope_id", "product_id", "valid_from", name="uq_price_overrides_start"
        ),
    )
    op.create_index(
        op.f("ix_price_overrides_business_id"), "price_overrides", ["business_id"], unique=False
    )
    op.create_index(
        op.f("ix_price_overrides_product_id"), "price_overrides", ["product_id"], unique=False
    )
    op.create_index(
        op.f("ix_price_overrides_scope_agent_id"),
        "price_overrides",
        ["scope_agent_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_overrides_scope_customer_id"),
        "price_overrides",
        ["scope_customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_overrides_scope_pos_id"), "price_overrides", ["scope_pos_id"], unique=False
    )
    op.create_table(
        "stock_levels",
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column(
            "quantity", sa.Numeric(precision=18, scale=3), server_default="0", nullable=False
        ),
        sa.Column("value", sa.Numeric(precision=20, scale=2), server_default="0", nullable=False),
        sa.Column(
            "receipt_quantity",
            sa.Numeric(precision=18, scale=3),
            server_default="0",
            nullable=False,
        ),
        sa.Column(
            "receipt_value", sa.Numeric(precision=20, scale=2), server_default="0", nullable=False
        ),
        sa.Column("last_movement_date", sa.Date(), nullable=True),
        sa.Column(
            "transaction_id",
            sa.BigInteger(),
            server_default=sa.text("pg_current_xact_id()::text::bigint"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_levels_business_id")
        ),
        sa.ForeignKeyConstraint(["pos_id"], ["pos_units.id"], name=op.f("fk_stock_levels_pos_id")),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_stock_levels_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id"], ["warehouses.id"], name=op.f("fk_stock_levels_warehouse_id")
        ),
        sa.PrimaryKeyConstraint("warehouse_id", "product_id", name=op.f("pk_stock_levels")),
    )
    op.create_index(
        op.f("ix_stock_levels_business_id"), "stock_levels", ["business_id"], unique=False
    )
    op.create_index(op.f("ix_stock_levels_pos_id"), "stock_levels", ["pos_id"], unique=False)
    op.create_index(
        op.f("ix_stock_levels_product_id_pos_id"),
        "stock_levels",
        ["product_id", "pos_id"],
        unique=False,
    )
    op.create_table(
        "balance_movements",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("contact_id", sa.Uuid(), nullable=False),
        sa.Column(
            "contact_type",
            sa.Enum("customer", "supplier", name="contacttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("is_reversal", sa.Boolean(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_balance_movements_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_balance_movements_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_balance_movements_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_balance_movements_pos_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_balance_movements")),
    )
    op.create_index(
        op.f("ix_balance_movements_business_id_date"),
        "balance_movements",
        ["business_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_balance_movements_contact_id_date_id"),
        "balance_movements",
        ["contact_id", "date", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_balance_movements_document_id"), "balance_movements", ["document_id"], unique=False
    )
    op.create_table(
        "compensation_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "earned",
                "commission",
                "paid",
                "advance",
                name="compensationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash", "card", "bank_transfer", name="tendermethod", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("source_document_id", sa.Uuid(), nullable=True),
        sa.Column("attendance_record_id", sa.Uuid(), nullable=True),
        sa.Column("salary_end_date", sa.Date(), nullable=True),
        sa.Column("reversed_entry_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attendance_record_id"],
            ["attendance_records.id"],
            name=op.f("fk_compensation_entries_attendance_record_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_compensation_entries_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_compensation_entries_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_compensation_entries_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_compensation_entries_pos_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_entry_id"],
            ["compensation_entries.id"],
            name=op.f("fk_compensation_entries_reversed_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["source_document_id"],
            ["documents.id"],
            name=op.f("fk_compensation_entries_source_document_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compensation_entries")),
        sa.UniqueConstraint(
            "member_id",
            "salary_end_date",
            name=op.f("uq_compensation_entries_member_id_salary_end_date"),
        ),
        sa.UniqueConstraint(
            "reversed_entry_id", name=op.f("uq_compensation_entries_reversed_entry_id")
        ),
    )
    op.create_index(
        op.f("ix_compensation_entries_attendance_record_id"),
        "compensation_entries",
        ["attendance_record_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compensation_entries_business_id_date"),
        "compensation_entries",
        ["business_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compensation_entries_member_id_date"),
        "compensation_entries",
        ["member_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_compensation_entries_source_document_id"),
        "compensation_entries",
        ["source_document_id"],
        unique=False,
    )
    op.create_table(
        "document_lines",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("product_name", sa.Text(), nullable=False),
        sa.Column(
            "product_kind",
            sa.Enum(
                "good", "service", "material", name="productkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("unit", sa.Text(), nullable=True),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="direction", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("original_line_id", sa.Uuid(), nullable=True),
        sa.Column("unit_price", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "price_source",
            sa.Enum(
                "agent",
                "customer",
                "pos",
                "base",
                "manual",
                "cost",
                "original",
                name="pricesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("discount_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("tax_rate_id", sa.Uuid(), nullable=True),
        sa.Column("tax_percent", sa.Numeric(precision=7, scale=4), nullable=False),
        sa.Column("is_tax_manual", sa.Boolean(), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("tax", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("total_cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("is_opening", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_document_lines_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["original_line_id"],
            ["document_lines.id"],
            name=op.f("fk_document_lines_original_line_id"),
        ),
        sa.ForeignKeyConstraint(
            ["product_id"], ["products.id"], name=op.f("fk_document_lines_product_id")
        ),
        sa.ForeignKeyConstraint(
            ["tax_rate_id"], ["tax_rates.id"], name=op.f("fk_document_lines_tax_rate_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_lines")),
    )
    op.create_index(
        op.f("ix_document_lines_document_id"), "document_lines", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_document_lines_original_line_id"),
        "document_lines",
        ["original_line_id"],
        unique=False,
        postgresql_where=sa.text("original_line_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_document_lines_product_id"), "document_lines", ["product_id"], unique=False
    )
    op.create_table(
        "journal_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "sale",
                "sale_return",
                "purchase",
                "purchase_return",
                "transfer",
                "adjustment",
                "customer_payment",
                "supplier_payment",
                "balance_adjustment",
                "cash_adjustment",
                "opening_cash",
                "compensation",
                "revaluation",
                "opening",
                "manual",
                name="entrysource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("memo", sa.Text(), nullable=False),
        sa.Column("source_document_id", sa.Uuid(), nullable=True),
        sa.Column("reversed_entry_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_journal_entries_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["created_by"], ["members.id"], name=op.f("fk_journal_entries_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_journal_entries_pos_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_entry_id"],
            ["journal_entries.id"],
            name=op.f("fk_journal_entries_reversed_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["source_document_id"],
            ["documents.id"],
            name=op.f("fk_journal_entries_source_document_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_journal_entries")),
        sa.UniqueConstraint("reversed_entry_id", name=op.f("uq_journal_entries_reversed_entry_id")),
    )
    op.create_index(
        op.f("ix_journal_entries_business_id_date_sequence"),
        "journal_entries",
        ["business_id", "date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_journal_entries_business_id_source_date_sequence"),
        "journal_entries",
        ["business_id", "source", "date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_journal_entries_memo"),
        "journal_entries",
        ["memo"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"memo": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_journal_entries_pos_id_date_sequence"),
        "journal_entries",
        ["pos_id", "date", "sequence"],
        unique=False,
    )
    op.create_index(
        op.f("ix_journal_entries_source_document_id"),
        "journal_entries",
        ["source_document_id"],
        unique=False,
    )
    op.create_table(
        "stock_movements",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("warehouse_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "receipt",
                "issue",
                "return",
                "cancellation",
                "revaluation",
                name="movementkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("value", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("running_quantity", sa.Numeric(precision=18, scale=3), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_stock_movements_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_stock_movements_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["warehouse_id", "product_id"],
            ["stock_levels.warehouse_id", "stock_levels.product_id"],
            name=op.f("fk_stock_movements_warehouse_id_product_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_movements")),
    )
    op.create_index(
        op.f("ix_stock_movements_business_id_date"),
        "stock_movements",
        ["business_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_business_id_id"),
        "stock_movements",
        ["business_id", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_movements_document_id"), "stock_movements", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_pos_id_id"), "stock_movements", ["pos_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_stock_movements_product_id_id"),
        "stock_movements",
        ["product_id", "id"],
        unique=False,
    )
    op.create_index(
        "ix_stock_movements_receipts",
        "stock_movements",
        ["warehouse_id", "product_id", "id"],
        unique=False,
        postgresql_where=sa.text("kind = 'receipt'"),
    )
    op.create_table(
        "tenders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash", "card", "bank_transfer", name="tendermethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("received_amount", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_tenders_document_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenders")),
    )
    op.create_index(op.f("ix_tenders_document_id"), "tenders", ["document_id"], unique=False)
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "cash", "card", "bank_transfer", name="tendermethod", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("is_reversal", sa.Boolean(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("compensation_entry_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(document_id, compensation_entry_id) = 1",
            name=op.f("ck_cash_movements_one_source"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_cash_movements_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["compensation_entry_id"],
            ["compensation_entries.id"],
            name=op.f("fk_cash_movements_compensation_entry_id"),
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_cash_movements_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["pos_id"], ["pos_units.id"], name=op.f("fk_cash_movements_pos_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_business_id_date"),
        "cash_movements",
        ["business_id", "date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_cash_movements_document_id"), "cash_movements", ["document_id"], unique=False
    )
    op.create_index(
        op.f("ix_cash_movements_pos_id_date"), "cash_movements", ["pos_id", "date"], unique=False
    )
    op.create_table(
        "journal_lines",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("entry_id", sa.Uuid(), nullable=False),
        sa.Column("pos_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("debit", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("credit", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.CheckConstraint(
            "least(debit, credit) = 0 AND greatest(debit, credit) > 0",
            name=op.f("ck_journal_lines_one_side"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_journal_lines_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_journal_lines_business_id")
        ),
        sa.ForeignKeyConstraint(
            ["entry_id"], ["journal_entries.id"], name=op.f("fk_journal_lines_entry_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_journal_lines")),
    )
    op.create_index(
        op.f("ix_journal_lines_account_id_date_id"),
        "journal_lines",
        ["account_id", "date", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_journal_lines_entry_id"), "journal_lines", ["entry_id"], unique=False)

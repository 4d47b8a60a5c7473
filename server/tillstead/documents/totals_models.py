"""Sums of posted documents, net of returns. A cancellation can leave a row of zeros."""

from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tillstead.core.models import MoneyColumn, PercentColumn, QuantityColumn
from tillstead.core.periods import Period
from tillstead.core.totals import PeriodTotal, define_period_index, define_total_key


class SalesTotal(PeriodTotal):
    __tablename__ = "sales_totals"
    key_columns = ("pos_id", "agent_id")
    amount_columns = (
        *("gross_revenue", "discounts", "returns", "cogs", "commission"),
        *("sale_count", "quantity"),
    )
    __table_args__ = (define_total_key(__tablename__, key_columns),)

    pos_id: Mapped[UUID]
    agent_id: Mapped[UUID | None]
    gross_revenue: Mapped[MoneyColumn]
    discounts: Mapped[MoneyColumn]
    returns: Mapped[MoneyColumn]
    # Includes revaluations, which belong to no agent.
    cogs: Mapped[MoneyColumn]
    commission: Mapped[MoneyColumn]
    sale_count: Mapped[int]
    quantity: Mapped[QuantityColumn]


class ProductAmounts(PeriodTotal):
    __abstract__ = True
    sales_columns = ("net_revenue", "cogs", "quantity", "line_count")
    amount_columns = (*sales_columns, "stock_quantity", "stock_value")

    product_id: Mapped[UUID]
    net_revenue: Mapped[MoneyColumn]
    # Includes revaluations.
    cogs: Mapped[MoneyColumn]
    quantity: Mapped[QuantityColumn]
    # Of sales only.
    line_count: Mapped[int]
    # The change in stock, from the movements of every document type.
    stock_quantity: Mapped[QuantityColumn]
    stock_value: Mapped[MoneyColumn]


class ProductTotal(ProductAmounts):
    __tablename__ = "product_totals"
    key_columns = ("pos_id", "product_id")
    __table_args__ = (
        define_total_key(__tablename__, key_columns),
        Index(None, "pos_id", "period", "date"),
    )

    pos_id: Mapped[UUID]


class BusinessProductTotal(ProductAmounts):
    """`ProductTotal` over all POS units. It has no scope, so only an admin's query may read it."""

    __tablename__ = "business_product_totals"
    periods = (Period.QUARTER, Period.MONTH, Period.DAY)
    key_columns = ("product_id",)
    __table_args__ = (define_total_key(__tablename__, key_columns), define_period_index())


class CustomerTotal(PeriodTotal):
    __tablename__ = "customer_totals"
    key_columns = ("pos_id", "contact_id")
    amount_columns = ("net_revenue", "sale_count")
    __table_args__ = (define_total_key(__tablename__, key_columns), define_period_index())

    pos_id: Mapped[UUID]
    # NULL for walk-in sales.
    contact_id: Mapped[UUID | None]
    net_revenue: Mapped[MoneyColumn]
    sale_count: Mapped[int]


class TaxTotal(PeriodTotal):
    __tablename__ = "tax_totals"
    key_columns = ("pos_id", "tax_percent")
    amount_columns = ("sales_tax", "sales_amount", "purchase_tax", "purchase_amount")
    __table_args__ = (define_total_key(__tablename__, key_columns),)

    pos_id: Mapped[UUID]
    tax_percent: Mapped[PercentColumn]
    sales_tax: Mapped[MoneyColumn]
    sales_amount: Mapped[MoneyColumn]
    purchase_tax: Mapped[MoneyColumn]
    purchase_amount: Mapped[MoneyColumn]

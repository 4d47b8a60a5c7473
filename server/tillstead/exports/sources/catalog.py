"""The lists that can be imported again. Their headings are ones that the import proposes."""

from sqlalchemy import func, join, select

from tillstead.balances.models import BalanceMovement
from tillstead.catalog.models import PriceOverride, Product, TaxRate
from tillstead.catalog.price_overrides import build_override_filter
from tillstead.contacts.models import Contact, ContactType
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.core.search import build_name_key
from tillstead.exports.schemas import ExportQuery
from tillstead.exports.source import (
    ExportColumn,
    ExportSource,
    define_code,
    define_lookup,
    define_money,
)
from tillstead.members.models import Member
from tillstead.members.visibility import build_member_filter
from tillstead.pos.models import Pos
from tillstead.reports.table import ValueType


def build_product_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    tax_percent = define_lookup(TaxRate.percent, Product.tax_rate_id, value_type=ValueType.PERCENT)
    return ExportSource(
        table=Product,
        conditions=[build_scope_filter(principal, Product)],
        sort_keys=(build_name_key(Product.name), Product.id),
        columns={
            "name": ExportColumn(Product.name),
            "sku": ExportColumn(Product.sku),
            "barcode": ExportColumn(Product.barcode),
            "category": ExportColumn(Product.category),
            "unit": ExportColumn(Product.unit),
            "kind": define_code(Product.kind),
            "price": define_money(Product.base_price),
            "cost": define_money(Product.cost),
            "taxRate": tax_percent,
            "reorderLevel": ExportColumn(Product.reorder_level, ValueType.QUANTITY),
            "active": ExportColumn(Product.active, ValueType.BOOLEAN),
        },
    )


def build_price_override_source(principal: Principal, filters: ExportQuery) -> ExportSource:
    conditions = [build_scope_filter(principal, Product), build_override_filter(principal)]
    if pos_id := filters.pos_id:
        conditions.append(func.coalesce(PriceOverride.scope_pos_id, pos_id) == pos_id)
    return ExportSource(
        table=join(Product, PriceOverride),
        conditions=conditions,
        sort_keys=(build_name_key(Product.name), PriceOverride.valid_from, PriceOverride.id),
        columns={
            "product": ExportColumn(Product.name),
            "sku": ExportColumn(Product.sku),
            "price": define_money(PriceOverride.price),
            "customer": define_lookup(Contact.name, PriceOverride.scope_customer_id),
            "agent": define_lookup(Member.display_name, PriceOverride.scope_agent_id),
            "pos": define_lookup(Pos.name, PriceOverride.scope_pos_id),
            "validFrom": ExportColumn(PriceOverride.valid_from, ValueType.DATE),
        },
    )


def build_contact_source(
    contact_type: ContactType, principal: Principal, filters: ExportQuery
) -> ExportSource:
    balance = select(func.coalesce(func.sum(BalanceMovement.amount), 0)).where(
        BalanceMovement.contact_id == Contact.id,
        build_scope_filter(principal, BalanceMovement, filters.pos_id),
    )
    agent = define_lookup(Member.display_name, Contact.agent_id, build_member_filter(principal))
    return ExportSource(
        table=Contact,
        conditions=[build_scope_filter(principal, Contact), Contact.type == contact_type],
        sort_keys=(build_name_key(Contact.name), Contact.id),
        columns={
            "name": ExportColumn(Contact.name),
            "phone": ExportColumn(Contact.phone),
            "email": ExportColumn(Contact.email),
            "taxNumber": ExportColumn(Contact.tax_number),
            **({"agent": agent} if contact_type is ContactType.CUSTOMER else {}),
            "balance": define_money(balance.scalar_subquery()),
            "active": ExportColumn(Contact.active, ValueType.BOOLEAN),
        },
    )

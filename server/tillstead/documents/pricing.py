"""Resolves the unit prices and tax rates of sale and purchase lines."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.catalog.models import PriceScope, TaxRate
from tillstead.catalog.pricing import find_applicable_override, load_price_overrides
from tillstead.core.errors import InactiveRecordError, InvalidRequestError, NotFoundError
from tillstead.core.money import ZERO
from tillstead.core.principal import Principal
from tillstead.core.scope import build_scope_filter
from tillstead.documents.enums import PriceSource
from tillstead.documents.models import Document
from tillstead.documents.totals import calculate_line_totals
from tillstead.inventory.levels import load_receipt_unit_costs


def price_sale(session: Session, principal: Principal, document: Document) -> None:
    scope_ids = {
        PriceScope.AGENT: document.agent_id,
        PriceScope.CUSTOMER: document.contact_id,
        PriceScope.POS: document.pos_id,
    }
    product_ids = [line.product_id for line in document.lines]
    overrides = load_price_overrides(session, product_ids, scope_ids)
    for line in document.lines:
        override = find_applicable_override(overrides[line.product_id], scope_ids, document.date)
        list_price = override.price if override else line.product.base_price
        if line.price_source is not PriceSource.MANUAL:
            line.unit_price = list_price
            line.price_source = PriceSource(override.scope) if override else PriceSource.BASE
        if line.unit_price != list_price:
            require_price_right(principal, f"lines.{line.position}.unitPrice")
        if line.discount_percent:
            require_price_right(principal, f"lines.{line.position}.discountPercent")
        if line.is_tax_manual and line.tax_rate_id != line.product.tax_rate_id:
            require_price_right(principal, f"lines.{line.position}.taxRateId")
    if document.fixed_discount:
        require_price_right(principal, "fixedDiscount")
    resolve_tax_rates(session, principal, document)
    assign_line_totals(document)


def price_purchase(session: Session, principal: Principal, document: Document) -> None:
    product_ids = [line.product_id for line in document.lines]
    receipt_costs = load_receipt_unit_costs(session, document.warehouse_id, product_ids)
    for line in document.lines:
        if line.price_source is not PriceSource.MANUAL:
            line.unit_price = receipt_costs.get(line.product_id, line.product.cost)
    resolve_tax_rates(session, principal, document)
    assign_line_totals(document)


def require_price_right(principal: Principal, field: str) -> None:
    if not principal.can_override_price:
        message = f"changing {field} requires canOverridePrice"
        raise InvalidRequestError("price_override_forbidden", message, field=field)


def resolve_tax_rates(session: Session, principal: Principal, document: Document) -> None:
    rates_by_id = {}
    if any(line.is_tax_manual for line in document.lines):
        rates = session.scalars(select(TaxRate).where(build_scope_filter(principal, TaxRate)))
        rates_by_id = {rate.id: rate for rate in rates}
    for line in document.lines:
        tax_rate = None if line.is_tax_manual else line.product.tax_rate
        if line.is_tax_manual and line.tax_rate_id:
            field = f"lines.{line.position}.taxRateId"
            tax_rate = rates_by_id.get(line.tax_rate_id)
            if tax_rate is None:
                raise NotFoundError("tax_rate", line.tax_rate_id, field)
            if not tax_rate.active:
                raise InactiveRecordError("tax_rate", tax_rate.name, field)
        line.tax_rate_id = tax_rate.id if tax_rate else None
        line.tax_percent = tax_rate.percent if tax_rate else ZERO


def assign_line_totals(document: Document) -> None:
    line_totals = calculate_line_totals(
        document.lines,
        fixed_discount=document.fixed_discount,
        prices_include_tax=document.prices_include_tax,
    )
    for line, totals in zip(document.lines, line_totals, strict=True):
        line.subtotal, line.discount, line.tax, line.total = totals

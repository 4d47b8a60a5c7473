"""Line amounts. The app repeats this calculation in src/utils/totals.js."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple, Protocol

from tillstead.core.errors import InvalidRequestError
from tillstead.core.money import HUNDRED, allocate_amount, prorate_amount, round_money, sum_amounts


class PricedLine(Protocol):
    @property
    def quantity(self) -> Decimal: ...
    @property
    def unit_price(self) -> Decimal: ...
    @property
    def discount_percent(self) -> Decimal: ...
    @property
    def tax_percent(self) -> Decimal: ...


class LineTotals(NamedTuple):
    subtotal: Decimal
    discount: Decimal
    tax: Decimal
    total: Decimal


def calculate_line_totals(
    lines: Sequence[PricedLine], *, fixed_discount: Decimal, prices_include_tax: bool
) -> list[LineTotals]:
    gross_amounts = [round_money(line.quantity * line.unit_price) for line in lines]
    discounted_amounts = [
        gross_amount - prorate_amount(gross_amount, line.discount_percent, HUNDRED)
        for line, gross_amount in zip(lines, gross_amounts, strict=True)
    ]
    max_discount = sum_amounts(discounted_amounts)
    if fixed_discount > max_discount:
        message = f"fixedDiscount {fixed_discount} exceeds the lines' amount {max_discount}"
        raise InvalidRequestError("discount_exceeds_amount", message, field="fixedDiscount")
    shares = allocate_amount(fixed_discount, discounted_amounts)
    apply_tax = extract_tax if prices_include_tax else add_tax
    return [
        apply_tax(gross_amount, discounted_amount - share, line.tax_percent)
        for line, gross_amount, discounted_amount, share in zip(
            lines, gross_amounts, discounted_amounts, shares, strict=True
        )
    ]


def add_tax(gross_amount: Decimal, net_amount: Decimal, tax_percent: Decimal) -> LineTotals:
    tax = prorate_amount(net_amount, tax_percent, HUNDRED)
    return LineTotals(gross_amount, gross_amount - net_amount, tax, net_amount + tax)


def extract_tax(gross_amount: Decimal, total: Decimal, tax_percent: Decimal) -> LineTotals:
    tax = prorate_amount(total, tax_percent, HUNDRED + tax_percent)
    subtotal = gross_amount - prorate_amount(gross_amount, tax_percent, HUNDRED + tax_percent)
    return LineTotals(subtotal, subtotal + tax - total, tax, total)

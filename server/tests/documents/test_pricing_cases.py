"""Runs the cases that the app runs in src/utils/pricing.test.js, so that both give one result."""

from datetime import date
from decimal import Decimal

import pytest

from tests.support.repository import read_repository_json
from tillstead.catalog.models import PriceOverride, PriceScope
from tillstead.catalog.pricing import find_applicable_override
from tillstead.core.money import format_money, sum_amounts
from tillstead.documents.models import DocumentLine
from tillstead.documents.totals import calculate_line_totals

CASES = read_repository_json("dev/testing/pricingCases.json")


def parametrize_cases(group):
    return pytest.mark.parametrize("case", CASES[group], ids=lambda case: case["name"])


def build_override(fields):
    return PriceOverride(
        scope=PriceScope(fields["scope"]),
        scope_id=fields["scopeId"],
        price=Decimal(fields["price"]),
        valid_from=date.fromisoformat(fields["validFrom"]),
    )


def build_line(fields):
    return DocumentLine(
        quantity=Decimal(fields["quantity"]),
        unit_price=Decimal(fields["unitPrice"]),
        discount_percent=Decimal(fields.get("discountPercent", 0)),
        tax_percent=Decimal(fields.get("taxPercent", 0)),
    )


@parametrize_cases("prices")
def test_resolved_price_matches_the_shared_case(case):
    overrides = [build_override(fields) for fields in case["overrides"]]
    sale_date = date.fromisoformat(case["date"])

    override = find_applicable_override(overrides, case["scopeIds"], sale_date)

    assert case["expected"] == {
        "unitPrice": format_money(override.price) if override else case["basePrice"],
        "priceSource": override.scope if override else "base",
    }


@parametrize_cases("totals")
def test_line_totals_match_the_shared_case(case):
    line_totals = calculate_line_totals(
        [build_line(fields) for fields in case["lines"]],
        fixed_discount=Decimal(case.get("fixedDiscount", 0)),
        prices_include_tax=case.get("pricesIncludeTax", False),
    )

    assert [totals._asdict() for totals in line_totals] == [
        {name: Decimal(amount) for name, amount in line.items()} for line in case["expectedLines"]
    ]
    assert sum_amounts(totals.total for totals in line_totals) == Decimal(case["expectedTotal"])

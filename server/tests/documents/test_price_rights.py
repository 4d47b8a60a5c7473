import pytest

from tests.support.documents import get_save_error
from tests.support.factories import (
    build_line,
    create_customer,
    create_draft,
    create_member,
    create_product,
    create_tax_rate,
)
from tests.support.prices import create_override


@pytest.fixture
def product(admin):
    return create_product(admin, taxRateId=create_tax_rate(admin, "20")["id"])


def get_line_price(document):
    (line,) = document["lines"]
    return line["unitPrice"], line["priceSource"]


def test_agent_price_wins_over_the_customer_price(admin, agent, product):
    customer = create_customer(agent)
    create_override(admin, product, "customer", customer["id"], price="9.00")
    create_override(admin, product, "agent", agent.member_id, price="8.00")

    draft = create_draft(agent, "sale", contactId=customer["id"], lines=[build_line(product)])

    assert get_line_price(draft) == ("8.00", "agent")


@pytest.mark.parametrize(
    ("field", "value"), [("unitPrice", "1.00"), ("discountPercent", "5"), ("taxRateId", None)]
)
def test_line_change_needs_the_price_right(agent, product, field, value):
    error = get_save_error(agent, "sale", lines=[build_line(product, **{field: value})])

    assert error == (422, "price_override_forbidden", f"lines.0.{field}")


def test_fixed_discount_needs_the_price_right(agent, product):
    error = get_save_error(agent, "sale", lines=[build_line(product)], fixedDiscount="1.00")

    assert error == (422, "price_override_forbidden", "fixedDiscount")


def test_agent_with_the_price_right_can_set_a_price(admin, product):
    agent = create_member(admin, "agent", canOverridePrice=True)

    draft = create_draft(agent, "sale", lines=[build_line(product, unitPrice="7.50")])

    assert get_line_price(draft) == ("7.50", "manual")


def test_null_tax_rate_means_no_tax(admin, product):
    assert create_draft(admin, "sale", lines=[build_line(product, taxRateId=None)])["tax"] == "0.00"

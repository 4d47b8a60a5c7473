import pytest

from tests.support.factories import (
    cancel_document,
    create_member,
    create_stocked_product,
    create_tax_rate,
    enable_financial_mode,
    post_return,
    post_sale,
    update_member,
)
from tests.support.queries import get_ledger_balances
from tests.support.staff import get_compensation_balance, list_dated_amounts


@pytest.fixture
def agent(admin):
    return create_member(admin, "agent", commissionPercent="5")


@pytest.fixture
def sale(admin, agent):
    """3 units at 10.00, less 10.00, plus 20% tax."""
    product = create_stocked_product(admin, taxRateId=create_tax_rate(admin, "20")["id"])
    enable_financial_mode(admin)
    return post_sale(admin, product, "3", agentId=agent.member_id, fixedDiscount="10.00")


def test_commission_is_earned_on_the_subtotal_less_the_discount(agent, sale):
    assert list_dated_amounts(agent, agent) == [("2027-03-15", "1.00")]


def test_commission_reaches_the_ledger(admin, sale):
    balances = get_ledger_balances(admin)

    assert (balances["6010"], balances["2200"]) == ("1.00", "-1.00")


def test_return_takes_back_commission_at_the_original_rate(admin, agent, sale):
    update_member(admin, agent, commissionPercent="50")

    post_return(admin, sale)

    assert get_compensation_balance(agent, agent) == "0.67"


def test_returning_each_unit_separately_takes_back_the_whole_commission(admin, agent, sale):
    for _ in range(3):
        post_return(admin, sale)

    assert get_compensation_balance(agent, agent) == "0.00"


def test_cancellation_adds_a_negative_entry(admin, agent, sale):
    cancel_document(admin, sale)

    assert list_dated_amounts(agent, agent) == [("2027-03-15", "1.00"), ("2027-03-15", "-1.00")]


def test_commission_entry_names_its_sale(agent, sale):
    (entry,) = agent.list_items("/compensation")

    assert entry["note"] == sale["number"]

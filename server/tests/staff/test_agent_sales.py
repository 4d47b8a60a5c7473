import pytest

from tests.support.factories import create_stocked_product, post_return, post_sale


@pytest.fixture
def product(admin):
    return create_stocked_product(admin)


def test_agent_sales_are_net_of_returns(admin, agent, product):
    sale = post_sale(admin, product, "3", agentId=agent.member_id)

    post_return(admin, sale, "1")

    assert agent.get("/agent-sales", date="2027-03-15") == {"netRevenue": "20.00", "saleCount": 1}


def test_agent_sales_omit_the_sales_of_other_members(admin, agent, product):
    post_sale(admin, product, "3")

    assert agent.get("/agent-sales", date="2027-03-15") == {"netRevenue": "0.00", "saleCount": 0}


def test_agent_sales_omit_other_days(admin, agent, product):
    post_sale(admin, product, "3", agentId=agent.member_id)

    assert agent.get("/agent-sales", date="2027-03-14") == {"netRevenue": "0.00", "saleCount": 0}

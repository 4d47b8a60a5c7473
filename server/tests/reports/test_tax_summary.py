import pytest

from tests.support.books import get_statement
from tests.support.factories import (
    cancel_document,
    create_member,
    create_pos,
    create_product,
    create_tax_rate,
    post_purchase,
    post_return,
    post_sale,
)


def create_taxed_service(admin, percent):
    tax_rate = create_tax_rate(admin, percent)
    return create_product(admin, f"Service {percent}", kind="service", taxRateId=tax_rate["id"])


@pytest.fixture
def second_pos_id(admin):
    """Tax on sales is 2.00 in the first POS and 18.00 in the second."""
    pos_id = create_pos(admin)["id"]
    service = create_taxed_service(admin, "20")
    post_sale(admin, service, "1")
    post_sale(admin, service, "9", posId=pos_id)
    return pos_id


def test_tax_is_listed_by_rate_net_of_returns(admin):
    standard, reduced = create_taxed_service(admin, "20"), create_taxed_service(admin, "5.5")
    post_return(admin, post_sale(admin, standard, "10"))
    post_return(admin, post_purchase(admin, standard, "6", "5.00"))
    post_sale(admin, reduced, "20")

    table = get_statement(admin, "tax-summary")

    assert [[row[column["key"]] for column in table["columns"]] for row in table["rows"]] == [
        ["20.00", "90.00", "18.00", "25.00", "5.00", "13.00"],
        ["5.50", "200.00", "11.00", "0.00", "0.00", "11.00"],
    ]


def test_cancelled_sale_leaves_no_row(admin):
    cancel_document(admin, post_sale(admin, create_taxed_service(admin, "20")))

    assert get_statement(admin, "tax-summary")["rows"] == []


def test_aggregated_summary_shows_net_tax_per_pos(admin, second_pos_id):
    totals = get_statement(admin, "tax-summary", groupBy="pos")["totals"]

    assert totals == {admin.pos_id: "2.00", second_pos_id: "18.00", "total": "20.00"}


@pytest.mark.usefixtures("second_pos_id")
def test_manager_summary_covers_only_own_pos(admin):
    manager = create_member(admin, "manager")

    assert get_statement(manager, "tax-summary")["totals"]["netTax"] == "2.00"

import pytest

from tests.support.dashboards import TODAY_RANGE, get_dashboard
from tests.support.factories import cancel_document, create_customer, post_payment, post_sale


def get_receivable_ages(client, date_range=TODAY_RANGE):
    rows = get_dashboard(client, "receivables-payables", date_range)["chart"]["rows"]
    return [row["receivables"] for row in rows]


@pytest.mark.parametrize(
    ("sale_date", "expected"),
    [
        pytest.param("2027-02-13", ["10.00", "0.00", "0.00", "0.00"], id="30 days"),
        pytest.param("2027-02-12", ["0.00", "10.00", "0.00", "0.00"], id="31 days"),
        pytest.param("2027-01-14", ["0.00", "10.00", "0.00", "0.00"], id="60 days"),
        pytest.param("2027-01-13", ["0.00", "0.00", "10.00", "0.00"], id="61 days"),
        pytest.param("2026-12-15", ["0.00", "0.00", "10.00", "0.00"], id="90 days"),
        pytest.param("2026-12-14", ["0.00", "0.00", "0.00", "10.00"], id="91 days"),
    ],
)
def test_debt_falls_in_the_group_of_its_age(admin, service, sale_date, expected):
    post_sale(admin, service, date=sale_date)

    assert get_receivable_ages(admin) == expected


def test_range_that_ends_after_today_makes_no_debt_older(admin, service):
    post_sale(admin, service)

    ages = get_receivable_ages(admin, {"from": "2027-01-01", "to": "2027-12-31"})

    assert ages == ["10.00", "0.00", "0.00", "0.00"]


def test_payment_settles_the_oldest_charges_first(admin, service):
    customer = create_customer(admin)
    for date in ("2026-11-01", "2027-02-01", "2027-03-10"):
        post_sale(admin, service, "10", date=date, contactId=customer["id"])

    post_payment(admin, customer["id"], "in", "130.00")

    assert get_receivable_ages(admin) == ["100.00", "70.00", "0.00", "0.00"]


def test_cancelled_payment_leaves_the_debt_at_its_age(admin, service):
    customer = create_customer(admin)
    post_sale(admin, service, date="2026-11-01", contactId=customer["id"])

    cancel_document(admin, post_payment(admin, customer["id"], "in", "10.00"))

    assert get_receivable_ages(admin) == ["0.00", "0.00", "0.00", "10.00"]


def test_credit_balance_reduces_the_first_age_group(admin):
    post_payment(admin, create_customer(admin)["id"], "in", "25.00")

    assert get_receivable_ages(admin) == ["-25.00", "0.00", "0.00", "0.00"]

from tests.support.dashboards import TODAY_RANGE, get_dashboard
from tests.support.factories import create_customer, create_stocked_product, post_payment, post_sale


def test_setup_shows_the_steps_that_are_done(admin):
    create_stocked_product(admin)

    setup = get_dashboard(admin, "sales-overview", TODAY_RANGE)["setup"]

    assert setup == {"hasDocuments": True, "hasProducts": True, "hasStock": True, "hasTeam": False}


def test_empty_period_has_no_setup_after_the_first_sale(admin, service):
    post_sale(admin, service, date="2027-01-10")

    dashboard = get_dashboard(admin, "sales-overview", TODAY_RANGE)

    assert (dashboard["isEmpty"], dashboard["setup"]) == (True, None)


def test_dashboard_is_not_empty_when_a_debt_and_a_credit_cancel_out(admin, service):
    post_sale(admin, service)
    post_payment(admin, create_customer(admin, "Corner Deli")["id"], "in", "10.00")

    assert get_dashboard(admin, "receivables-payables", TODAY_RANGE)["isEmpty"] is False

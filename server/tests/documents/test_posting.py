import pytest

from tests.support.client import get_error
from tests.support.database import record_statements
from tests.support.documents import get_post_error, send_post
from tests.support.factories import (
    allow_negative_stock,
    build_line,
    create_cash_sale_draft,
    create_customer,
    create_pos,
    create_product,
    create_stocked_product,
    create_tax_rate,
    enable_financial_mode,
    post_document,
    post_draft,
    post_sale,
    register_business,
)
from tests.support.queries import get_stock


@pytest.fixture
def product(admin):
    return create_stocked_product(admin, "2")


def test_post_sale_returns_409_when_stock_is_insufficient(admin, product):
    draft = create_cash_sale_draft(admin, product, "3", "30.00")

    assert get_error(send_post(admin, draft)) == (409, "insufficient_stock", None)


def test_refused_sale_stays_a_draft(admin, product):
    draft = create_cash_sale_draft(admin, product, "3", "30.00")

    send_post(admin, draft)

    assert admin.get(f"/documents/{draft['id']}") == draft


def test_stock_check_sums_the_lines_of_one_product(admin, product):
    lines = [build_line(product, "2"), build_line(product, "0.001")]

    error = get_post_error(admin, "sale", lines=lines, contactId=create_customer(admin)["id"])

    assert error == (409, "insufficient_stock", None)


def test_pos_with_allow_negative_stock_can_oversell(admin, product):
    allow_negative_stock(admin)

    post_sale(admin, product, "3")

    assert get_stock(admin, product) == ("-1.000", "-4.00")


def test_number_holds_the_pos_code_and_the_type_code(admin):
    admin.patch(f"/pos/{admin.pos_id}", code="OT")

    assert post_sale(admin, create_stocked_product(admin))["number"] == "OT-S-000001"


def test_each_pos_has_its_own_number_sequence(admin, service):
    post_sale(admin, service)

    sale = post_sale(admin, service, posId=create_pos(admin, code="RS")["id"])

    assert sale["number"] == "RS-S-000001"


def test_repeated_post_returns_the_same_document(admin, product):
    sale = post_sale(admin, product)

    assert post_draft(admin, sale) == sale


def test_post_returns_409_when_the_total_differs_from_the_expected_total(admin, product):
    draft = create_cash_sale_draft(admin, product)
    admin.patch(f"/products/{product['id']}", basePrice="12.00")

    response = send_post(admin, draft, expectedTotal="10.00")

    assert get_error(response) == (409, "total_changed", None)


def test_catalog_changes_leave_a_posted_line_unchanged(admin):
    tax_rate = create_tax_rate(admin, "20")
    product = create_stocked_product(admin, taxRateId=tax_rate["id"])
    sale = post_sale(admin, product)

    admin.patch(f"/products/{product['id']}", name="Renamed", basePrice="99.00", cost="50.00")
    admin.patch(f"/tax-rates/{tax_rate['id']}", percent="5")

    assert admin.get(f"/documents/{sale['id']}")["lines"] == sale["lines"]


def test_document_dated_after_today_is_refused(admin, product):
    draft = create_cash_sale_draft(admin, product, date="2027-03-16")

    assert get_error(send_post(admin, draft)) == (422, "future_date", "date")


def test_document_dated_on_the_lock_date_is_refused(admin, product):
    admin.patch("/business", lockDate="2027-03-10")
    draft = create_cash_sale_draft(admin, product, date="2027-03-10")

    assert get_error(send_post(admin, draft)) == (409, "period_locked", "date")


def test_default_date_is_today_in_the_business_time_zone(http, clock):
    clock.move_to("2027-02-01T05:30:00+00:00")
    admin = register_business(http, timeZone="America/Mexico_City")

    assert post_sale(admin, create_stocked_product(admin))["date"] == "2027-01-31"


def test_undated_draft_takes_the_day_of_posting(admin, product, clock):
    draft = create_cash_sale_draft(admin, product)
    clock.move_to("2027-03-17T09:00:00+00:00")

    assert post_draft(admin, draft)["date"] == "2027-03-17"


@pytest.mark.parametrize(
    ("document_type", "expected_field"),
    [
        ("sale", "lines"),
        ("purchase", "contactId"),
        ("transfer", "destinationWarehouseId"),
        ("adjustment", "reason"),
        ("payment", "contactId"),
    ],
)
def test_incomplete_draft_is_refused_on_post(admin, document_type, expected_field):
    assert get_post_error(admin, document_type) == (422, "field_required", expected_field)


def count_sale_statements(admin, products):
    lines = [build_line(product) for product in products]
    contact_id = create_customer(admin)["id"]
    with record_statements() as statements:
        post_document(admin, "sale", lines=lines, contactId=contact_id)
    return len(statements)


def test_statement_count_is_equal_for_5_and_100_lines(admin):
    enable_financial_mode(admin)
    products = [create_product(admin, f"Product {index}", cost="4.00") for index in range(100)]
    lines = [build_line(product, "9", direction="in") for product in products]
    post_document(admin, "adjustment", reason="opening", lines=lines)

    assert count_sale_statements(admin, products[:5]) == count_sale_statements(admin, products)

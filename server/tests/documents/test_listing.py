import pytest

from tests.support.client import get_error
from tests.support.factories import (
    cancel_document,
    create_customer,
    create_product,
    post_purchase,
    post_sale,
)
from tests.support.lists import list_values
from tillstead.documents import listing


@pytest.fixture(autouse=True)
def product(admin):
    """Post OT-P-000001 on 1 March, OT-S-000001 on 3 March, and cancel OT-S-000002 of 2 March."""
    admin.patch(f"/pos/{admin.pos_id}", code="OT")
    product = create_product(admin)
    post_purchase(admin, product, "9", "4.00", date="2027-03-01")
    post_sale(admin, product, date="2027-03-03")
    hotel = create_customer(admin, "Hotel Meridian")
    cancel_document(admin, post_sale(admin, product, date="2027-03-02", contactId=hotel["id"]))
    return product


def list_numbers(client, **query):
    return list_values(client, "/documents", "number", **query)


def test_documents_are_listed_newest_first(admin):
    assert list_numbers(admin) == ["OT-S-000001", "OT-S-000002", "OT-P-000001"]


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({"type": ["purchase", "transfer"]}, ["OT-P-000001"]),
        ({"status": "cancelled"}, ["OT-S-000002"]),
        ({"from": "2027-03-02", "to": "2027-03-02"}, ["OT-S-000002"]),
        ({"search": "meridian"}, ["OT-S-000002"]),
        ({"search": "cafe"}, ["OT-S-000001"]),
        ({"search": "ot-s-000002"}, ["OT-S-000002"]),
        ({"search": "2"}, ["OT-S-000002"]),
        ({"search": "%"}, []),
    ],
)
def test_filter_selects_the_matching_documents(admin, query, expected_numbers):
    assert list_numbers(admin, **query) == expected_numbers


@pytest.mark.parametrize(
    ("search", "expected"), [("meridian", ["OT-S-000002"]), ("cafe", ["OT-S-000001"])]
)
def test_search_for_a_common_name_selects_its_documents(admin, monkeypatch, search, expected):
    monkeypatch.setattr(listing, "COMMON_NAME_MATCH_COUNT", 1)

    assert list_numbers(admin, search=search) == expected


def test_product_filter_selects_documents_with_that_line(admin):
    service = create_product(admin, "Catering", kind="service")
    post_sale(admin, service)

    assert list_numbers(admin, productId=service["id"]) == ["OT-S-000003"]


def test_cursor_continues_after_the_first_page(admin):
    cursor = admin.get("/documents", limit=2)["nextCursor"]

    assert list_numbers(admin, cursor=cursor) == ["OT-P-000001"]


def test_limit_above_500_returns_422(admin):
    assert get_error(admin.send("GET", "/documents", limit=501)) == (
        422,
        "validation_error",
        "limit",
    )

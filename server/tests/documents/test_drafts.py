from uuid import uuid4

import pytest

from tests.support.client import get_error
from tests.support.documents import get_save_error
from tests.support.factories import (
    build_line,
    build_tender,
    create_customer,
    create_draft,
    create_product,
    create_stocked_product,
    create_supplier,
    post_sale,
)
from tests.support.lists import list_values


def send_update(client, document, **fields):
    body = {name: document[name] for name in ("type", "posId", "version")}
    return client.send("PUT", f"/documents/{document['id']}", **body | fields)


def test_repeated_create_makes_one_draft(admin):
    document_id = str(uuid4())

    create_draft(admin, "sale", id=document_id)
    create_draft(admin, "sale", id=document_id)

    assert list_values(admin, "/documents", "version") == [1]


def test_repeated_create_returns_409_when_the_content_differs(admin):
    draft = create_draft(admin, "sale")

    error = get_save_error(admin, "sale", id=draft["id"], note="Changed")

    assert error == (409, "version_conflict", None)


def test_update_returns_409_when_the_version_is_stale(admin):
    draft = create_draft(admin, "sale")
    send_update(admin, draft, note="First phone")

    response = send_update(admin, draft, note="Second phone")

    assert get_error(response) == (409, "version_conflict", None)


def test_repeated_update_keeps_the_version(admin):
    draft = create_draft(admin, "sale")
    send_update(admin, draft, note="Same content")

    assert send_update(admin, draft, note="Same content").json()["version"] == 2


def test_update_replaces_the_lines(admin):
    draft = create_draft(admin, "sale", lines=[build_line(create_product(admin))])

    send_update(admin, draft, lines=[build_line(create_product(admin, "Green tea"))])

    lines = admin.get(f"/documents/{draft['id']}")["lines"]
    assert [line["productName"] for line in lines] == ["Green tea"]


def test_update_removes_an_omitted_contact(admin):
    draft = create_draft(admin, "sale", contactId=create_customer(admin)["id"])

    updated_draft = send_update(admin, draft).json()

    assert (updated_draft["contactId"], updated_draft["contactName"]) == (None, None)


def test_posted_document_cannot_be_updated(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    assert get_error(send_update(admin, sale)) == (409, "document_not_draft", None)


def test_posted_document_cannot_be_deleted(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    response = admin.send("DELETE", f"/documents/{sale['id']}")

    assert get_error(response) == (409, "document_not_draft", None)


def test_delete_removes_a_draft(admin):
    draft = create_draft(admin, "sale", lines=[build_line(create_product(admin))])

    admin.delete(f"/documents/{draft['id']}")

    assert admin.list_items("/documents") == []


def test_inactive_product_is_refused_on_its_line(admin):
    product = create_product(admin, "Green tea")
    admin.patch(f"/products/{product['id']}", active=False)
    lines = [build_line(create_product(admin)), build_line(product)]

    error = get_save_error(admin, "sale", lines=lines)

    assert error == (409, "inactive_record", "lines.1.productId")


def test_inactive_contact_is_refused(admin):
    customer = create_customer(admin)
    admin.patch(f"/contacts/{customer['id']}", active=False)

    error = get_save_error(admin, "sale", contactId=customer["id"])

    assert error == (409, "inactive_record", "contactId")


def test_sale_to_a_supplier_is_refused(admin):
    error = get_save_error(admin, "sale", contactId=create_supplier(admin)["id"])

    assert error == (422, "contact_type_mismatch", "contactId")


def test_service_is_refused_on_a_stock_document(admin):
    lines = [build_line(create_product(admin, kind="service"), direction="in")]

    error = get_save_error(admin, "adjustment", lines=lines)

    assert error == (422, "service_holds_no_stock", "lines.0.productId")


@pytest.mark.parametrize(
    ("document_type", "field", "value"),
    [
        ("transfer", "tenders", [build_tender("1.00")]),
        ("sale", "reason", "damage"),
        ("adjustment", "reason", "write_off"),
        ("payment", "fixedDiscount", "1.00"),
    ],
)
def test_field_of_another_type_is_refused(admin, document_type, field, value):
    error = get_save_error(admin, document_type, **{field: value})

    assert error == (422, "field_not_applicable", field)


def test_more_than_500_lines_are_refused(admin):
    lines = [build_line(create_product(admin))] * 501

    assert get_save_error(admin, "sale", lines=lines) == (422, "validation_error", "lines")


def test_total_beyond_the_amount_limit_is_refused(admin):
    lines = [build_line(create_product(admin), "999999999", unitPrice="999999999999.99")]

    assert get_save_error(admin, "sale", lines=lines) == (422, "amount_too_large", None)


def test_fixed_discount_above_the_line_amounts_is_refused(admin, service):
    error = get_save_error(admin, "sale", lines=[build_line(service)], fixedDiscount="10.01")

    assert error == (422, "discount_exceeds_amount", "fixedDiscount")

from tests.support.documents import get_save_error
from tests.support.factories import (
    build_return_fields,
    cancel_document,
    create_customer,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_tax_rate,
    create_warehouse,
    post_purchase,
    post_return,
    post_sale,
)
from tests.support.queries import get_contact_balance


def get_return_error(client, sale, quantity="1", **fields):
    return get_save_error(client, "sale_return", **build_return_fields(sale, quantity) | fields)


def test_partial_returns_sum_to_the_discounted_total(admin):
    sale = post_sale(admin, create_stocked_product(admin), "3", fixedDiscount="10.00")

    refunds = [post_return(admin, sale)["total"] for _ in range(3)]

    assert refunds == ["6.67", "6.66", "6.67"]


def test_full_return_has_the_tax_of_the_sale(admin):
    tax_rate = create_tax_rate(admin, "19")
    product = create_stocked_product(admin, basePrice="317.50", taxRateId=tax_rate["id"])
    sale = post_sale(admin, product)

    assert (sale["tax"], post_return(admin, sale)["tax"]) == ("60.33", "60.33")


def test_tax_inclusive_units_are_refunded_at_their_price(admin):
    admin.patch("/business", pricesIncludeTax=True)
    product = create_stocked_product(admin, taxRateId=create_tax_rate(admin, "21")["id"])
    sale = post_sale(admin, product, "2")

    assert [post_return(admin, sale)["total"] for _ in range(2)] == ["10.00", "10.00"]


def test_return_without_tenders_lowers_the_balance(admin):
    sale = post_sale(admin, create_stocked_product(admin), "3")

    post_return(admin, sale)

    assert get_contact_balance(admin, sale["contactId"]) == "20.00"


def test_return_takes_the_contact_and_agent_of_the_original(admin):
    agent = create_member(admin, "agent")
    sale = post_sale(agent, create_stocked_product(admin))

    sale_return = post_return(admin, sale)

    assert (sale_return["contactName"], sale_return["agentName"]) == ("Café Lumen", "Agent")


def test_return_may_repeat_the_contact_of_the_original(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    assert post_return(admin, sale, contactId=sale["contactId"])["status"] == "posted"


def test_return_for_another_contact_is_refused(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    error = get_return_error(admin, sale, contactId=create_customer(admin)["id"])

    assert error == (422, "field_not_applicable", "contactId")


def test_return_defaults_to_the_warehouse_of_the_original(admin):
    warehouse = create_warehouse(admin)
    purchase = post_purchase(admin, create_product(admin), "2", "4.00", warehouseId=warehouse["id"])

    assert post_return(admin, purchase)["warehouseName"] == "Back room"


def test_return_accepts_an_inactive_product_and_contact(admin):
    product = create_stocked_product(admin)
    sale = post_sale(admin, product)
    admin.delete(f"/products/{product['id']}")
    admin.delete(f"/contacts/{sale['contactId']}")

    assert post_return(admin, sale)["status"] == "posted"


def test_cancelled_return_frees_its_quantity(admin):
    sale = post_sale(admin, create_stocked_product(admin))
    cancel_document(admin, post_return(admin, sale))

    assert post_return(admin, sale)["total"] == "10.00"


def test_return_beyond_the_unreturned_quantity_is_refused(admin):
    sale = post_sale(admin, create_stocked_product(admin), "2")
    post_return(admin, sale)

    error = get_return_error(admin, sale, "1.001")

    assert error == (409, "return_quantity_exceeded", "lines.0.quantity")


def test_return_dated_before_the_original_is_refused(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    error = get_return_error(admin, sale, date="2027-03-14")

    assert error == (422, "return_before_original", "date")


def test_return_in_another_pos_is_refused(admin):
    sale = post_sale(admin, create_stocked_product(admin))

    error = get_return_error(admin, sale, posId=create_pos(admin)["id"])

    assert error == (422, "pos_mismatch", "posId")


def test_return_of_a_cancelled_sale_is_refused(admin):
    sale = cancel_document(admin, post_sale(admin, create_stocked_product(admin)))

    assert get_return_error(admin, sale) == (409, "original_not_posted", "originalDocumentId")


def test_line_of_another_sale_is_refused(admin):
    product = create_stocked_product(admin)
    sale, other_sale = post_sale(admin, product), post_sale(admin, product)

    error = get_return_error(admin, sale, originalDocumentId=other_sale["id"])

    assert error == (404, "not_found", "lines.0.originalLineId")

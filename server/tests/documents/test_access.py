import pytest

from tests.support.client import get_error
from tests.support.documents import get_save_error, send_cancel
from tests.support.factories import (
    build_line,
    create_customer,
    create_draft,
    create_member,
    create_stocked_product,
    post_document,
    post_payment,
    post_sale,
)
from tests.support.lists import list_values


@pytest.fixture
def transfer(admin, other_manager):
    lines = [build_line(create_stocked_product(admin))]
    return post_document(admin, "transfer", destinationPosId=other_manager.pos_id, lines=lines)


def list_document_ids(client):
    return list_values(client, "/documents", "id")


def test_manager_lists_only_documents_of_own_pos(admin, other_manager):
    create_draft(admin, "sale")
    own_draft = create_draft(other_manager, "sale")

    assert list_document_ids(other_manager) == [own_draft["id"]]


@pytest.mark.parametrize("field", ["warehouseId", "destinationWarehouseId"])
def test_warehouse_outside_the_scope_returns_404(admin, other_manager, field):
    error = get_save_error(other_manager, "transfer", **{field: admin.warehouse_id})

    assert error == (404, "not_found", field)


def test_product_of_another_business_returns_404(admin, other_admin):
    lines = [build_line(create_stocked_product(other_admin))]

    assert get_save_error(admin, "sale", lines=lines) == (404, "not_found", "lines.0.productId")


def test_receiving_pos_reads_a_transfer_without_the_source_warehouse(other_manager, transfer):
    document = other_manager.get(f"/documents/{transfer['id']}")

    assert (document["warehouseName"], document["destinationWarehouseName"]) == (None, "Shop floor")


def test_receiving_pos_cannot_cancel_a_transfer(other_manager, transfer):
    assert get_error(send_cancel(other_manager, transfer)) == (404, "not_found", None)


def test_agent_lists_only_own_sales(admin):
    agent, product = create_member(admin, "agent"), create_stocked_product(admin)
    post_sale(create_member(admin, "agent"), product)
    own_sale = post_sale(agent, product)

    assert list_document_ids(agent) == [own_sale["id"]]


def test_agent_reads_no_cost(admin):
    sale = post_sale(create_member(admin, "agent"), create_stocked_product(admin))

    assert (sale["totalCost"], sale["lines"][0]["totalCost"]) == (None, None)


def test_agent_cannot_credit_another_agent(admin):
    agent, other_agent = create_member(admin, "agent"), create_member(admin, "agent")

    error = get_save_error(agent, "sale", agentId=other_agent.member_id)

    assert error == (404, "not_found", "agentId")


@pytest.mark.parametrize(
    ("document_type", "fields"),
    [("purchase", {}), ("sale_return", {}), ("payment", {"direction": "out"})],
)
def test_agent_records_only_sales_and_incoming_payments(admin, document_type, fields):
    agent = create_member(admin, "agent")

    assert get_save_error(agent, document_type, **fields) == (403, "forbidden", None)


def test_agent_sells_to_an_unassigned_customer(admin, agent, service):
    sale = post_sale(agent, service, contactId=create_customer(admin)["id"])

    assert sale["contactName"] == "Café Lumen"


def test_sale_to_the_customer_of_another_agent_returns_404(admin, agent):
    customer = create_customer(create_member(admin, "agent"))

    assert get_save_error(agent, "sale", contactId=customer["id"]) == (
        404,
        "not_found",
        "contactId",
    )


def test_agent_payment_from_an_unassigned_customer_returns_404(admin, agent):
    fields = {"direction": "in", "contactId": create_customer(admin)["id"]}

    assert get_save_error(agent, "payment", **fields) == (404, "not_found", "contactId")


def test_agent_lists_own_incoming_payment(agent):
    payment = post_payment(agent, create_customer(agent)["id"], "in", "5.00")

    assert list_document_ids(agent) == [payment["id"]]


def test_transfer_is_not_listed_under_the_receiving_pos(other_manager, transfer):
    assert list_document_ids(other_manager) == []

from tests.support.factories import (
    create_customer,
    create_member,
    create_pos,
    create_product,
    create_supplier,
    create_tax_rate,
    update_member,
)
from tests.support.prices import create_override

COLLECTIONS = ("products", "taxRates", "priceOverrides", "contacts")


def get_changes(client, since=0):
    return client.get("/catalog/changes", since=since)


def get_revision(client):
    return get_changes(client)["revision"]


def list_changed_ids(changes):
    return [record["id"] for collection in COLLECTIONS for record in changes[collection]]


def test_first_request_returns_every_kind_of_record(admin):
    product = create_product(admin)
    tax_rate = create_tax_rate(admin, "20")
    override = create_override(admin, product, "pos", admin.pos_id)
    supplier = create_supplier(admin)

    changed_ids = list_changed_ids(get_changes(admin))

    assert changed_ids == [product["id"], tax_rate["id"], override["id"], supplier["id"]]


def test_product_with_opening_stock_is_a_change(admin):
    stock = {"warehouseId": admin.warehouse_id, "quantity": "1"}

    product = create_product(admin, openingStock=stock)

    assert get_changes(admin)["products"] == [product]


def test_later_request_returns_only_what_changed(admin):
    product = create_product(admin)
    create_product(admin, "Tea")
    revision = get_revision(admin)

    renamed_product = admin.patch(f"/products/{product['id']}", name="Decaf")

    assert get_changes(admin, revision)["products"] == [renamed_product]


def test_change_in_another_business_keeps_the_revision(admin, other_admin):
    create_product(admin)
    revision = get_revision(admin)
    create_product(other_admin)

    changes = get_changes(admin, revision)

    assert (changes["revision"], list_changed_ids(changes)) == (revision, [])


def test_deleted_product_is_removed_with_its_overrides(admin):
    product = create_product(admin)
    override = create_override(admin, product, "pos", admin.pos_id)
    revision = get_revision(admin)

    admin.delete(f"/products/{product['id']}")

    assert get_changes(admin, revision)["removedIds"] == [product["id"], override["id"]]


def test_full_page_continues_from_its_revision(admin, monkeypatch):
    monkeypatch.setattr("tillstead.catalog.changes.CHANGE_PAGE_SIZE", 2)
    products = [create_product(admin) for _ in range(3)]

    first_page = get_changes(admin)
    last_page = get_changes(admin, first_page["revision"])

    assert (len(first_page["products"]), first_page["hasMore"]) == (2, True)
    assert (last_page["products"], last_page["hasMore"]) == ([products[2]], False)


def test_agent_receives_no_cost(admin):
    create_product(admin, cost="4.00")

    assert get_changes(create_member(admin, "agent"))["products"][0]["cost"] is None


def test_agent_receives_own_customers_and_only_the_names_of_unassigned_ones(admin):
    agent = create_member(admin, "agent")
    create_customer(agent, "Own", phone="555 0101")
    create_customer(admin, "Unassigned", phone="555 0102")
    create_customer(create_member(admin, "agent"), "Assigned to another agent")
    create_supplier(admin)

    phones = {contact["name"]: contact["phone"] for contact in get_changes(agent)["contacts"]}

    assert phones == {"Own": "555 0101", "Unassigned": None}


def test_reassigned_customer_moves_to_the_new_agent_with_their_prices(admin):
    old_agent, new_agent = create_member(admin, "agent"), create_member(admin, "agent")
    customer = create_customer(old_agent)
    override = create_override(admin, create_product(admin), "customer", customer["id"])
    revision = get_revision(admin)

    admin.patch(f"/contacts/{customer['id']}", agentId=new_agent.member_id)

    assert get_changes(old_agent, revision)["removedIds"] == [customer["id"], override["id"]]
    assert list_changed_ids(get_changes(new_agent, revision)) == [override["id"], customer["id"]]


def test_manager_receives_the_prices_of_an_agent_who_joins_the_pos(admin):
    manager = create_member(admin, "manager")
    agent = create_member(admin, "agent", [create_pos(admin)["id"]])
    override = create_override(admin, create_product(admin), "agent", agent.member_id)
    revision = get_revision(manager)

    update_member(admin, agent, posIds=[admin.pos_id])

    assert get_changes(manager, revision)["priceOverrides"] == [override]

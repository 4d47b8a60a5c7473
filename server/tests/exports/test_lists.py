import pytest

from tests.support.client import get_error
from tests.support.factories import (
    create_customer,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_tax_rate,
    enable_financial_mode,
    post_purchase,
    post_sale,
    register_business,
)
from tests.support.lists import list_export_cells
from tests.support.prices import create_override
from tests.support.staff import record_compensation, record_shift
from tillstead.exports.schemas import ExportEntity


@pytest.fixture
def riverside(admin):
    """The first POS sells 100 and Riverside sells 900 to one customer, on credit."""
    pos, customer, product = create_pos(admin), create_customer(admin), create_product(admin)
    enable_financial_mode(admin)
    for pos_id, quantity in ((admin.pos_id, "10"), (pos["id"], "90")):
        post_purchase(admin, product, "100", "4.00", posId=pos_id)
        post_sale(admin, product, quantity, posId=pos_id, contactId=customer["id"])
        employee = create_member(admin, "employee", [pos_id])
        record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z")
        record_compensation(admin, employee, "earned", "30.00")
        create_override(admin, product, "pos", pos_id, validFrom="2027-04-01")
    return pos


POS_ENTITIES = (
    *("sales", "purchases", "document-lines", "stock-levels", "stock-movements"),
    *("price-overrides", "journal", "attendance", "compensation"),
)


def list_pos_names(client, **query):
    return {
        entity: {name for (name,) in list_export_cells(client, entity, "pos", **query)}
        for entity in POS_ENTITIES
    }


def test_manager_exports_only_rows_in_scope(admin, riverside):
    manager = create_member(admin, "manager", [riverside["id"]])

    assert list_pos_names(manager) == {entity: {"Riverside"} for entity in POS_ENTITIES}


def test_pos_filter_limits_the_rows(admin, riverside):
    pos_names = list_pos_names(admin, posId=riverside["id"])

    assert pos_names == {entity: {"Riverside"} for entity in POS_ENTITIES}


@pytest.mark.usefixtures("riverside")
def test_customer_balance_is_summed_over_the_scope(admin):
    manager = create_member(admin, "manager")

    assert list_export_cells(manager, "customers", "balance") == [("100.00",)]


@pytest.mark.usefixtures("riverside")
def test_another_business_exports_none_of_the_rows(other_admin):
    entities = set(ExportEntity) - {ExportEntity.AUDIT_EVENTS}

    assert {other_admin.get(f"/export/{entity}")["rowCount"] for entity in entities} == {0}


@pytest.mark.usefixtures("riverside")
def test_second_page_continues_after_the_first(admin):
    for entity in (*POS_ENTITIES, "suppliers", "audit-events"):
        first_page = admin.get(f"/export/{entity}", limit=1)
        last_page = admin.get(f"/export/{entity}", cursor=first_page["nextCursor"])

        assert first_page["rows"] + last_page["rows"] == admin.get(f"/export/{entity}")["rows"]


def test_pos_outside_the_scope_is_not_found(admin):
    manager = create_member(admin, "manager")

    response = manager.send("GET", "/export/products", posId=create_pos(admin)["id"])

    assert get_error(response) == (404, "not_found", "posId")


@pytest.mark.parametrize(
    ("role", "entity"),
    [("agent", "sales"), ("employee", "attendance"), ("manager", "audit-events")],
)
def test_export_is_forbidden_by_role(admin, role, entity):
    assert create_member(admin, role).send("GET", f"/export/{entity}").status_code == 403


def test_product_has_the_percentage_of_its_tax_rate(admin):
    create_product(admin, taxRateId=create_tax_rate(admin, "8.875")["id"])

    assert list_export_cells(admin, "products", "price", "taxRate") == [("10.00", "8.875")]


def test_stock_level_has_its_average_cost(admin):
    post_purchase(admin, create_stocked_product(admin, "2", "1.00"), "1", "2.00")

    cells = list_export_cells(admin, "stock-levels", "quantity", "unitCost", "value")

    assert cells == [("3.000", "1.33", "4.00")]


def test_stock_movements_are_signed(admin):
    post_sale(admin, create_stocked_product(admin, "5"), "2")

    cells = list_export_cells(admin, "stock-movements", "type", "quantity", "value")

    assert cells == [("purchase", "5.000", "20.00"), ("sale", "-2.000", "-8.00")]


def test_journal_has_one_row_for_each_line(admin):
    enable_financial_mode(admin)
    create_stocked_product(admin, "5")

    cells = list_export_cells(admin, "journal", "code", "debit", "credit")

    assert cells == [("1200", "20.00", "0.00"), ("2000", "0.00", "20.00")]


def test_attendance_has_hours_and_flags(admin):
    record_shift(create_member(admin, "agent"), "2027-03-15T08:00:00Z", "2027-03-15T10:30:00Z")

    cells = list_export_cells(admin, "attendance", "member", "hours", "noLocation", "autoClosed")

    assert cells == [("Agent", "2.50", True, False)]


def test_audit_log_lists_only_the_changed_values(admin):
    admin.patch(f"/products/{create_product(admin)['id']}", basePrice="12.00", sku="E-1")

    cells = list_export_cells(admin, "audit-events", "name", "before", "after")

    assert cells[-1] == ("Espresso beans", "basePrice: 10.00", "basePrice: 12.00; sku: E-1")


def test_audit_log_range_is_in_the_business_time_zone(http, clock):
    admin = register_business(http, timeZone="America/Mexico_City")
    clock.move_to("2027-04-01T05:30:00+00:00")
    create_product(admin)

    query = {"from": "2027-03-31", "to": "2027-03-31"}
    assert list_export_cells(admin, "audit-events", "name", **query) == [("Espresso beans",)]

import pytest

from tests.support.client import get_error
from tests.support.dashboards import TODAY_RANGE, get_kpis
from tests.support.factories import (
    build_tender,
    cancel_document,
    create_customer,
    create_member,
    create_pos,
    create_product,
    post_payment,
    post_purchase,
    post_return,
    post_sale,
)
from tests.support.lists import list_page_values, list_values
from tests.support.queries import get_contact_balance


@pytest.fixture
def customer(admin):
    return create_customer(admin)


def post_credit_sale(admin, customer, amount, **fields):
    service = create_product(admin, "Catering", kind="service", basePrice=amount)
    return post_sale(admin, service, contactId=customer["id"], **fields)


def get_statement_path(contact):
    return f"/contacts/{contact['id']}/statement"


def list_statement_amounts(client, contact, **query):
    """Return (amount, running balance) of each line, newest first."""
    lines = client.list_items(get_statement_path(contact), **query)
    return [(line["amount"], line["runningBalance"]) for line in lines]


@pytest.fixture
def other_pos_id(admin, customer):
    """A second POS. The customer owes 100.00 in the first and 900.00 in this one."""
    pos_id = create_pos(admin)["id"]
    post_credit_sale(admin, customer, "100.00")
    post_credit_sale(admin, customer, "900.00", posId=pos_id)
    return pos_id


def test_statement_holds_the_unpaid_part_of_a_sale_and_its_payment(admin, customer):
    post_credit_sale(admin, customer, "1500.00", tenders=[build_tender("500.00")])
    post_payment(admin, customer["id"], "in", "400.00")

    amounts = list_statement_amounts(admin, customer)

    assert amounts == [("-400.00", "600.00"), ("1000.00", "1000.00")]


def test_fully_paid_sale_is_not_on_the_statement(admin, customer):
    post_credit_sale(admin, customer, "60.00", tenders=[build_tender("60.00")])

    assert list_statement_amounts(admin, customer) == []


def test_return_on_credit_lowers_the_running_balance(admin, customer):
    post_return(admin, post_credit_sale(admin, customer, "60.00"))

    assert list_statement_amounts(admin, customer) == [("-60.00", "0.00"), ("60.00", "60.00")]


def test_purchase_return_lowers_the_running_balance_of_the_supplier(admin):
    purchase = post_purchase(admin, create_product(admin), "10", "4.00")
    post_return(admin, purchase)

    amounts = list_statement_amounts(admin, {"id": purchase["contactId"]})

    assert amounts == [("-4.00", "36.00"), ("40.00", "40.00")]


def test_backdated_document_is_ordered_by_its_date(admin, customer):
    post_credit_sale(admin, customer, "10.00")
    post_credit_sale(admin, customer, "5.00", date="2027-03-01")

    assert list_statement_amounts(admin, customer) == [("10.00", "15.00"), ("5.00", "5.00")]


def test_cancelled_document_is_one_line_that_changes_no_balance(admin, customer):
    cancel_document(admin, post_credit_sale(admin, customer, "10.00"))

    (line,) = admin.list_items(get_statement_path(customer))

    assert (line["isCancelled"], line["amount"], line["runningBalance"]) == (True, "10.00", "0.00")


def test_running_balance_continues_across_pages(admin, customer):
    sales = [post_credit_sale(admin, customer, amount) for amount in ("1", "2", "4", "8", "16")]
    cancel_document(admin, sales[2])

    pages = list_page_values(admin, get_statement_path(customer), "runningBalance", limit=2)

    assert pages == [["27.00", "11.00"], ["3.00", "3.00"], ["1.00"]]


def test_statement_filters_by_pos(admin, customer, other_pos_id):
    assert list_statement_amounts(admin, customer, posId=other_pos_id) == [("900.00", "900.00")]


def test_admin_reads_the_balance_of_each_pos_largest_first(admin, customer, other_pos_id):
    contact = admin.get(f"/contacts/{customer['id']}")

    assert contact["balance"] == "1000.00"
    assert contact["posBalances"] == [
        {"posId": other_pos_id, "balance": "900.00"},
        {"posId": admin.pos_id, "balance": "100.00"},
    ]


def test_manager_reads_only_the_contact_balance_in_scope(manager, customer, other_pos_id):
    assert get_contact_balance(manager, customer["id"]) == "100.00"


def test_manager_summary_covers_only_the_scope(manager, other_pos_id):
    assert manager.get("/balances/summary", type="customer")["balance"] == "100.00"


def test_manager_statement_covers_only_the_scope(manager, customer, other_pos_id):
    assert list_statement_amounts(manager, customer) == [("100.00", "100.00")]


def test_manager_receivables_cover_only_the_scope(manager, other_pos_id):
    assert get_kpis(manager, "receivables-payables", TODAY_RANGE)["receivables"] == "100.00"


def test_statement_of_a_pos_outside_the_scope_returns_404(admin, customer, other_pos_id):
    manager = create_member(admin, "manager")

    response = manager.send("GET", get_statement_path(customer), posId=other_pos_id)

    assert get_error(response) == (404, "not_found", "posId")


def test_agent_reads_the_amount_but_not_the_document_of_another_member(admin):
    agent = create_member(admin, "agent")
    own_customer = create_customer(agent)
    post_credit_sale(admin, own_customer, "10.00")

    (line,) = agent.list_items(get_statement_path(own_customer))

    assert line["amount"] == "10.00"
    assert (line["documentId"], line["documentNumber"], line["documentTotal"]) == (None, None, None)


def test_agent_gets_404_for_the_statement_of_an_unassigned_customer(admin, customer):
    agent = create_member(admin, "agent")

    assert agent.send("GET", get_statement_path(customer)).status_code == 404


def test_summary_is_net_of_credit_balances(admin, customer):
    post_credit_sale(admin, customer, "100.00")
    post_payment(admin, create_customer(admin, "Prepaid")["id"], "in", "30.00")

    summary = admin.get("/balances/summary", type="customer")

    assert summary == {"balance": "70.00", "contactCount": 2}


def test_supplier_summary_excludes_customers(admin, customer):
    post_credit_sale(admin, customer, "100.00")
    post_purchase(admin, create_product(admin), "10", "4.00")

    summary = admin.get("/balances/summary", type="supplier")

    assert summary == {"balance": "40.00", "contactCount": 1}


def test_agent_summary_covers_own_customers_only(admin, customer):
    agent = create_member(admin, "agent")
    post_credit_sale(admin, customer, "100.00")
    post_credit_sale(admin, create_customer(agent), "7.00")

    assert agent.get("/balances/summary", type="customer") == {"balance": "7.00", "contactCount": 1}


def test_has_balance_filter_excludes_settled_contacts(admin, customer):
    post_credit_sale(admin, customer, "100.00")
    post_payment(admin, customer["id"], "in", "100.00")
    post_credit_sale(admin, create_customer(admin, "Anchor Inn"), "5.00")

    assert list_values(admin, "/contacts", "name", hasBalance=True) == ["Anchor Inn"]


def test_has_balance_filter_nets_the_balances_of_all_pos_units(admin, customer, other_pos_id):
    post_payment(admin, customer["id"], "in", "1000.00")

    assert admin.list_items("/contacts", hasBalance=True) == []

from tests.support.books import get_account, get_statement, get_statement_amounts, post_entry
from tests.support.factories import (
    build_tender,
    cancel_document,
    create_pos,
    create_product,
    create_supplier,
    post_cash_adjustment,
    post_document,
    post_sale,
)


def post_cash_sale(admin, amount):
    service = create_product(admin, kind="service", basePrice=amount)
    return post_sale(admin, service, tenders=[build_tender(amount)])


def list_flows(admin):
    rows = get_statement(admin, "cash-flow")["rows"]
    return [
        (row["section"], row["name"] or row["nameCode"], row["amount"])
        for row in rows
        if not row["isTotal"]
    ]


def test_flows_by_category_lead_from_opening_to_closing_cash(admin):
    post_cash_adjustment(admin, "opening", "in", "1000")
    post_entry(admin, {"1010": "500", "2500": "-500"})
    post_entry(admin, {"1500": "300", "1010": "-300"})
    post_cash_sale(admin, "120")
    post_cash_adjustment(admin, "transfer", "out", "200", destinationMethod="bank_transfer")

    assert get_statement(admin, "cash-flow")["totals"] == {
        "opening": "1000.00",
        "operating": "120.00",
        "investing": "-300.00",
        "financing": "500.00",
        "closing": "1320.00",
    }


def test_document_flows_are_named_by_source(admin):
    post_cash_sale(admin, "120")
    payment = {"direction": "out", "tenders": [build_tender("45")]}
    post_document(admin, "payment", contactId=create_supplier(admin)["id"], **payment)

    assert list_flows(admin) == [
        ("operating", "sale_flow", "120.00"),
        ("operating", "supplier_payment_flow", "-45.00"),
    ]


def test_cash_adjustments_are_named_by_account(admin):
    post_cash_adjustment(admin, "expense", "out", "80", accountId=get_account(admin, "6200")["id"])
    post_cash_adjustment(admin, "owner", "in", "300")

    assert list_flows(admin) == [
        ("operating", "Rent", "-80.00"),
        ("financing", "Owner's capital", "300.00"),
    ]


def test_each_line_of_a_manual_entry_counts_under_its_own_category(admin):
    post_entry(admin, {"2500": "400", "6900": "55", "1010": "-455"})

    assert list_flows(admin) == [
        ("operating", "Other expenses", "-55.00"),
        ("financing", "Loans", "-400.00"),
    ]


def test_entries_without_a_cash_line_are_omitted(admin):
    post_entry(admin, {"1500": "300", "2500": "-300"})
    post_sale(admin, create_product(admin, kind="service"))

    assert list_flows(admin) == []


def test_reversed_and_cancelled_flows_are_omitted(admin):
    entry = post_entry(admin, {"1010": "500", "2500": "-500"})
    admin.post(f"/journals/{entry['id']}/reverse")
    cancel_document(admin, post_cash_sale(admin, "120"))

    assert list_flows(admin) == []


def test_move_to_an_added_cash_account_is_not_a_flow(admin):
    admin.post("/accounts", code="1020", name="Savings", accountClass="asset", isCash=True)
    post_entry(admin, {"1020": "200", "1010": "-200"})

    assert list_flows(admin) == []


def test_flow_before_the_period_is_opening_cash(admin):
    post_entry(admin, {"1010": "500", "2500": "-500"}, date="2027-02-28")

    totals = get_statement(admin, "cash-flow")["totals"]

    assert (totals["opening"], totals["financing"]) == ("500.00", "0.00")


def test_money_moved_between_pos_units_cancels_in_the_total(admin):
    destination_id = create_pos(admin)["id"]
    post_cash_adjustment(admin, "transfer", "out", "25", destinationPosId=destination_id)

    statement = get_statement(admin, "cash-flow", groupBy="pos")

    assert [
        get_statement_amounts(statement, column)["net_cash_flow"]
        for column in (admin.pos_id, destination_id, "total")
    ] == ["-25.00", "25.00", "0.00"]

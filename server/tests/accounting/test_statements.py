import pytest

from tests.support.books import (
    get_statement,
    get_statement_amounts,
    post_entry,
)
from tests.support.database import record_statements
from tests.support.factories import (
    build_line,
    create_member,
    create_pos,
    create_stocked_product,
    post_document,
    post_return,
    post_sale,
)

STATEMENT_NAMES = ["trial-balance", "balance-sheet", "income-statement", "cash-flow", "tax-summary"]


@pytest.fixture
def second_pos_id(admin):
    """Net profit is 45 in the first POS, 12 in the second and -30 in the head office."""
    pos_id = create_pos(admin)["id"]
    product = create_stocked_product(admin, "100", "4.00")
    post_return(admin, post_sale(admin, product, "10", fixedDiscount="10"))
    post_document(admin, "transfer", destinationPosId=pos_id, lines=[build_line(product, "5")])
    post_sale(admin, product, "2", posId=pos_id)
    post_entry(admin, {"6200": "37", "4900": "-7", "1010": "-30"}, posId=None)
    return pos_id


@pytest.mark.usefixtures("second_pos_id")
def test_trial_balance_lists_each_net_balance_on_its_side(admin):
    statement = get_statement(admin, "trial-balance")

    assert [(row["code"], row["debit"], row["credit"]) for row in statement["rows"]] == [
        ("1010", "0.00", "30.00"),
        ("1100", "101.00", "0.00"),
        ("1200", "356.00", "0.00"),
        ("2000", "0.00", "400.00"),
        ("4000", "0.00", "120.00"),
        ("4100", "9.00", "0.00"),
        ("4200", "10.00", "0.00"),
        ("4900", "0.00", "7.00"),
        ("5000", "44.00", "0.00"),
        ("6200", "37.00", "0.00"),
    ]
    assert statement["totals"] == {"debit": "557.00", "credit": "557.00"}


def test_trial_balance_covers_every_entry_up_to_the_end_date(admin):
    for date, amount in [("2026-12-31", "1"), ("2027-02-10", "20"), ("2027-02-11", "300")]:
        post_entry(admin, {"1010": amount, "2500": f"-{amount}"}, date=date)

    statement = admin.get("/reports/trial-balance", to="2027-02-10")

    assert statement["totals"] == {"debit": "21.00", "credit": "21.00"}


@pytest.mark.usefixtures("second_pos_id")
def test_assets_equal_liabilities_plus_equity_plus_current_earnings(admin):
    assert get_statement(admin, "balance-sheet")["totals"] == {
        "assets": "427.00",
        "liabilities": "400.00",
        "equity": "0.00",
        "retainedEarnings": "0.00",
        "currentEarnings": "27.00",
    }


def test_profit_of_an_earlier_fiscal_year_is_retained_earnings(admin, clock):
    admin.patch("/business", fiscalStartMonth=4)
    clock.move_to("2027-04-02T12:00:00+00:00")
    post_entry(admin, {"1000": "500", "4900": "-500"}, date="2027-03-31")
    post_entry(admin, {"1000": "200", "4900": "-200"}, date="2027-04-01")

    totals = admin.get("/reports/balance-sheet", to="2027-04-02")["totals"]

    assert (totals["retainedEarnings"], totals["currentEarnings"]) == ("500.00", "200.00")


@pytest.mark.usefixtures("second_pos_id")
def test_income_statement_leads_from_revenue_to_net_profit(admin):
    amounts = get_statement_amounts(get_statement(admin, "income-statement"))

    assert list(amounts.items()) == [
        ("4000", "120.00"),
        ("4100", "-9.00"),
        ("4200", "-10.00"),
        ("sales_revenue_total", "101.00"),
        ("5000", "44.00"),
        ("cost_of_sales_total", "44.00"),
        ("gross_profit", "57.00"),
        ("4900", "7.00"),
        ("other_income_total", "7.00"),
        ("6200", "37.00"),
        ("operating_expenses_total", "37.00"),
        ("net_profit", "27.00"),
    ]


def test_income_statement_counts_each_day_of_an_unaligned_period_once(admin):
    dates = ["2027-01-19", "2027-01-20", "2027-02-14", "2027-03-05", "2027-03-06"]
    for index, date in enumerate(dates):
        post_entry(admin, {"1000": f"{10**index}", "4900": f"-{10**index}"}, date=date)

    period = {"from": "2027-01-20", "to": "2027-03-05"}

    assert get_statement(admin, "income-statement", **period)["totals"]["netProfit"] == "1110.00"


def test_aggregated_statement_has_a_column_per_pos_and_their_total(admin, second_pos_id):
    statement = get_statement(admin, "income-statement", groupBy="pos")

    net_profit_row = statement["rows"][-1]
    amount_keys = [column["key"] for column in statement["columns"][1:]]
    assert {key: net_profit_row[key] for key in amount_keys} == {
        admin.pos_id: "45.00",
        second_pos_id: "12.00",
        "headOffice": "-30.00",
        "total": "27.00",
    }


def test_books_of_one_pos_balance_alone(admin, second_pos_id):
    amounts = get_statement_amounts(get_statement(admin, "balance-sheet", posId=second_pos_id))

    assert (amounts["assets_total"], amounts["liabilities_and_equity"]) == ("12.00", "12.00")


@pytest.mark.usefixtures("second_pos_id")
def test_manager_statement_covers_only_own_pos(admin):
    statement = get_statement(create_member(admin, "manager"), "income-statement", groupBy="pos")

    assert [column["key"] for column in statement["columns"]] == ["name", admin.pos_id, "total"]
    assert statement["totals"]["netProfit"] == "45.00"


@pytest.mark.parametrize("name", STATEMENT_NAMES)
def test_statement_reads_stored_totals_and_no_lines(admin, name):
    with record_statements() as statements:
        get_statement(admin, name)

    sql = " ".join(statements)
    assert "_totals" in sql
    assert "journal_" not in sql
    assert "document" not in sql

import pytest

from tests.support.books import (
    get_statement,
    list_document_lines,
    list_entries,
    list_entry_lines,
    post_entry,
)
from tests.support.client import get_error, run_concurrently
from tests.support.factories import (
    build_tender,
    cancel_document,
    create_customer,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_tax_rate,
    enable_financial_mode,
    post_cash_adjustment,
    post_sale,
)
from tests.support.queries import get_ledger_balances
from tests.support.staff import record_compensation


def disable_financial_mode(admin):
    return admin.put("/business/financial-mode", enabled=False)


def send_start_date(admin, start_date):
    return admin.send("PUT", "/business/financial-mode", enabled=True, startDate=start_date)


@pytest.fixture
def trading_admin(admin):
    """Buys 100 at 4.00 plus 20% tax on credit. An agent sells 10 at 10.00, partly on credit."""
    product = create_stocked_product(admin, taxRateId=create_tax_rate(admin, "20")["id"])
    agent = create_member(admin, "agent", commissionPercent="5")
    tenders = [build_tender("50"), build_tender("30", "card")]
    post_sale(agent, product, "10", contactId=create_customer(agent)["id"], tenders=tenders)
    return admin


def test_no_entry_is_written_while_the_mode_is_off(trading_admin):
    assert list_entries(trading_admin) == []


def test_preview_proposes_the_operational_figures(trading_admin):
    (item,) = trading_admin.get("/business/opening-balances")["items"]

    assert item["proposed"] == {
        "cash": "50.00",
        "bank": "30.00",
        "receivable": "40.00",
        "inventory": "360.00",
        "payable": "480.00",
        "taxPayable": "-60.00",
        "wagesPayable": "5.00",
    }


def test_opening_entry_books_the_operational_figures_against_opening_equity(trading_admin):
    enable_financial_mode(trading_admin)

    assert list_entry_lines(trading_admin) == [
        {
            "1000": "50.00",
            "1010": "30.00",
            "1100": "40.00",
            "1200": "360.00",
            "2100": "60.00",
            "2000": "-480.00",
            "2200": "-5.00",
            "3100": "-55.00",
        }
    ]


def test_each_pos_gets_its_own_opening_entry(admin):
    pos_id = create_pos(admin)["id"]
    post_cash_adjustment(admin, "owner", "in", "100")
    post_cash_adjustment(admin, "owner", "in", "900", posId=pos_id)

    enable_financial_mode(admin)

    totals = {entry["posId"]: entry["total"] for entry in list_entries(admin, source="opening")}
    assert totals == {admin.pos_id: "100.00", pos_id: "900.00"}


def test_confirmed_amounts_replace_the_proposed_ones(admin):
    post_cash_adjustment(admin, "owner", "in", "100")
    confirmed = {"posId": admin.pos_id, "cash": "0", "bank": "-250", "taxPayable": "40"}

    enable_financial_mode(admin, openingBalances=[confirmed])

    assert get_ledger_balances(admin) == {"1010": "-250.00", "2100": "-40.00", "3100": "290.00"}


def test_opening_entry_counts_as_opening_cash(admin):
    enable_financial_mode(admin, openingBalances=[{"posId": admin.pos_id, "cash": "1000"}])

    totals = get_statement(admin, "cash-flow")["totals"]

    assert (totals["opening"], totals["financing"]) == ("1000.00", "0.00")


def test_start_date_defaults_to_today(admin):
    assert enable_financial_mode(admin)["financialStartDate"] == "2027-03-15"


def test_start_date_cannot_be_in_the_future(admin):
    assert get_error(send_start_date(admin, "2027-03-16")) == (422, "future_date", "startDate")


def test_start_date_cannot_be_locked(admin):
    admin.patch("/business", lockDate="2027-02-28")

    assert get_error(send_start_date(admin, "2027-02-28")) == (409, "period_locked", "startDate")


def test_start_date_cannot_precede_the_latest_document(admin):
    post_cash_adjustment(admin, "owner", "in", "100", date="2027-03-10")

    response = send_start_date(admin, "2027-03-09")

    assert get_error(response) == (409, "start_date_too_early", "startDate")


def test_start_date_cannot_precede_the_latest_compensation_entry(admin):
    record_compensation(admin, create_member(admin, "employee"), "earned", "40", date="2027-03-10")

    assert send_start_date(admin, "2027-03-09").json()["details"]["earliestDate"] == "2027-03-10"


def test_start_date_cannot_precede_the_latest_journal_entry(admin):
    enable_financial_mode(admin, startDate="2027-03-01")
    post_entry(admin, {"1010": "500", "2500": "-500"}, date="2027-03-10")
    disable_financial_mode(admin)

    assert send_start_date(admin, "2027-03-09").json()["details"]["earliestDate"] == "2027-03-10"


def test_repeated_switch_writes_no_second_entry(trading_admin):
    run_concurrently(*[lambda: enable_financial_mode(trading_admin)] * 3)

    assert len(list_entries(trading_admin)) == 1


def test_cash_is_unchanged_after_off_and_on_again(admin):
    enable_financial_mode(admin, openingBalances=[{"posId": admin.pos_id, "cash": "1000"}])
    disable_financial_mode(admin)

    enable_financial_mode(admin)

    assert list_entry_lines(admin) == [{"1000": "1000.00", "3100": "-1000.00"}]


def test_second_opening_entry_books_only_what_was_recorded_while_off(admin):
    product = create_stocked_product(admin)
    enable_financial_mode(admin, openingBalances=[{"posId": admin.pos_id, "cash": "1000"}])
    post_entry(admin, {"6200": "80", "1000": "-80"})
    disable_financial_mode(admin)
    post_sale(admin, product, tenders=[build_tender("10")])

    enable_financial_mode(admin)

    assert list_entry_lines(admin)[-1] == {"1000": "10.00", "1200": "-4.00", "3100": "-6.00"}


@pytest.fixture
def sale_cancelled_while_off(admin):
    enable_financial_mode(admin, startDate="2027-02-01")
    service = create_product(admin, kind="service")
    sale = post_sale(admin, service, tenders=[build_tender("10")], date="2027-02-10")
    disable_financial_mode(admin)
    return cancel_document(admin, sale)


def test_cancellation_while_off_writes_no_entry(admin, sale_cancelled_while_off):
    assert len(list_document_lines(admin, sale_cancelled_while_off)) == 1


@pytest.mark.usefixtures("sale_cancelled_while_off")
def test_switch_reverses_a_document_that_was_cancelled_while_off(admin):
    enable_financial_mode(admin)

    assert list_entry_lines(admin) == [
        {"1000": "10.00", "4000": "-10.00"},
        {"4000": "10.00", "1000": "-10.00"},
    ]


@pytest.mark.usefixtures("sale_cancelled_while_off")
@pytest.mark.parametrize(
    ("lock_date", "expected_date"), [(None, "2027-02-10"), ("2027-02-28", "2027-03-01")]
)
def test_deferred_reversal_has_the_first_open_date(admin, lock_date, expected_date):
    admin.patch("/business", lockDate=lock_date)

    enable_financial_mode(admin)

    assert list_entries(admin)[-1]["date"] == expected_date

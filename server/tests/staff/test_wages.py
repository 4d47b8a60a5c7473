from tests.support.factories import create_member, enable_financial_mode, update_member
from tests.support.queries import get_ledger_balances
from tests.support.staff import get_compensation_balance, list_dated_amounts, record_shift


def record_two_hours(client, date="2027-03-15", **clock_in_fields):
    return record_shift(client, f"{date}T08:00:00Z", f"{date}T10:00:00Z", **clock_in_fields)


def shorten_to_one_hour(client, record):
    clock_out = f"{record['date']}T09:00:00Z"
    client.patch(f"/attendance/{record['id']}", clockOut=clock_out, reason="Left early")


def test_closing_a_record_earns_the_rounded_hours_times_the_rate(admin, employee):
    update_member(admin, employee, payRate="14.50")

    record_shift(employee, "2027-03-15T08:00:00Z", "2027-03-15T09:20:00Z")

    assert list_dated_amounts(admin, employee) == [("2027-03-15", "19.29")]


def test_record_before_the_pay_start_date_earns_nothing(admin):
    terms = {"payType": "hourly", "payRate": "15.00", "payStartDate": "2027-03-16"}
    employee = create_member(admin, "employee", **terms)

    record_two_hours(employee)

    assert list_dated_amounts(admin, employee) == []


def test_salaried_member_earns_nothing_by_the_hour(admin):
    member = create_member(admin, "employee", payType="monthly", payRate="3100.00")

    record_two_hours(member)

    assert list_dated_amounts(admin, member) == []


def test_wages_belong_to_the_pos_of_the_shift(admin, employee, other_manager):
    update_member(admin, employee, posIds=[admin.pos_id, other_manager.pos_id])

    record_two_hours(employee, posId=other_manager.pos_id)

    assert get_compensation_balance(other_manager, employee) == "30.00"


def test_correction_adds_an_entry_at_the_original_rate(admin, employee):
    record = record_two_hours(employee)
    update_member(admin, employee, payRate="99.00")

    shorten_to_one_hour(admin, record)

    expected_amounts = [("2027-03-15", "30.00"), ("2027-03-15", "-15.00")]
    assert list_dated_amounts(admin, employee) == expected_amounts


def test_repeated_correction_changes_the_balance_once(admin, employee):
    record = record_two_hours(employee)
    shorten_to_one_hour(admin, record)

    shorten_to_one_hour(admin, record)

    assert get_compensation_balance(admin, employee) == "15.00"


def test_wages_in_a_locked_period_are_dated_the_first_open_day(admin, employee):
    admin.patch("/business", lockDate="2027-03-12")

    record_two_hours(employee, "2027-03-10")

    assert list_dated_amounts(admin, employee) == [("2027-03-13", "30.00")]


def test_wages_reach_the_ledger_in_financial_mode(admin, employee):
    enable_financial_mode(admin)

    record_two_hours(employee)

    assert get_ledger_balances(admin) == {"2200": "-30.00", "6000": "30.00"}


def test_wages_before_the_financial_start_date_correct_the_opening_balance(admin, employee):
    enable_financial_mode(admin)

    record_two_hours(employee, "2027-03-14")

    assert get_ledger_balances(admin) == {"2200": "-30.00", "3100": "30.00"}


def test_wages_write_no_journal_entry_in_operational_mode(admin, employee):
    record_two_hours(employee)

    assert get_ledger_balances(admin) == {}

import pytest

from tests.support.client import run_concurrently
from tests.support.factories import create_member, enable_financial_mode, update_member
from tests.support.queries import get_ledger_balances
from tests.support.staff import list_dated_amounts, record_shift
from tillstead.staff.jobs import accrue_salaries

APRIL_FIRST = "2027-04-01T00:30:00+00:00"


@pytest.fixture
def member(admin):
    """Earns 100.00 for each day of March."""
    terms = {"payType": "monthly", "payRate": "3100.00", "payStartDate": "2027-03-01"}
    return create_member(admin, "employee", **terms)


def accrue_march(clock):
    clock.move_to(APRIL_FIRST)
    accrue_salaries()


def test_salary_does_not_accrue_before_the_month_ends(admin, member, clock):
    clock.move_to("2027-03-31T23:00:00+00:00")

    accrue_salaries()

    assert list_dated_amounts(admin, member) == []


def test_salary_accrues_once_when_the_job_runs_twice(admin, member, clock):
    accrue_march(clock)

    accrue_salaries()

    assert list_dated_amounts(admin, member) == [("2027-03-31", "3100.00")]


def test_salary_accrues_once_when_the_job_runs_concurrently(admin, member, clock, caplog):
    clock.move_to(APRIL_FIRST)

    run_concurrently(accrue_salaries, accrue_salaries)

    assert list_dated_amounts(admin, member) == [("2027-03-31", "3100.00")]
    assert caplog.messages == []


def test_salary_is_prorated_from_the_start_date(admin, clock):
    terms = {"payType": "monthly", "payRate": "1000.00", "payStartDate": "2027-03-22"}
    member = create_member(admin, "employee", **terms)

    accrue_march(clock)

    assert list_dated_amounts(admin, member) == [("2027-03-31", "322.58")]


def test_earlier_start_date_accrues_each_finished_month(admin, member):
    update_member(admin, member, payStartDate="2027-01-22")

    expected_amounts = [("2027-01-31", "1000.00"), ("2027-02-28", "3100.00")]
    assert list_dated_amounts(admin, member) == expected_amounts


def test_new_rate_with_a_new_start_date_splits_the_month(admin, member, clock):
    update_member(admin, member, payRate="6200.00", payStartDate="2027-03-21")

    accrue_march(clock)

    assert list_dated_amounts(admin, member) == [("2027-03-31", "4200.00")]


def test_new_rate_with_the_same_start_date_covers_the_whole_month(admin, member, clock):
    update_member(admin, member, payRate="2000.00")

    accrue_march(clock)

    assert list_dated_amounts(admin, member) == [("2027-03-31", "2000.00")]


def test_new_rate_leaves_an_accrued_month_unchanged(admin, member, clock):
    accrue_march(clock)

    update_member(admin, member, payRate="2000.00", payStartDate="2027-03-10")

    assert list_dated_amounts(admin, member) == [("2027-03-31", "3100.00")]


def test_change_to_hourly_pay_ends_the_salary_the_day_before(admin, member, clock):
    update_member(admin, member, payType="hourly", payRate="15.00")

    accrue_march(clock)

    assert list_dated_amounts(admin, member) == [("2027-03-14", "1400.00")]


def test_change_to_monthly_pay_skips_the_days_paid_by_the_hour(admin, employee, clock):
    record_shift(employee, "2027-03-14T08:00:00Z", "2027-03-14T10:00:00Z")
    update_member(admin, employee, payType="monthly", payRate="3100.00")

    accrue_march(clock)

    expected_amounts = [("2027-03-14", "30.00"), ("2027-03-31", "1700.00")]
    assert list_dated_amounts(admin, employee) == expected_amounts


def test_deactivation_accrues_the_salary_through_that_day(admin, member):
    update_member(admin, member, active=False)

    assert list_dated_amounts(admin, member) == [("2027-03-15", "1500.00")]


def test_reactivated_member_earns_nothing_for_the_inactive_days(admin, member, clock):
    update_member(admin, member, active=False)
    clock.move_to("2027-03-27T12:00:00+00:00")
    update_member(admin, member, active=True)

    accrue_march(clock)

    expected_amounts = [("2027-03-15", "1500.00"), ("2027-03-31", "500.00")]
    assert list_dated_amounts(admin, member) == expected_amounts


def test_salary_in_a_locked_period_is_dated_the_first_open_day(admin, member, clock):
    clock.move_to(APRIL_FIRST)
    admin.patch("/business", lockDate="2027-03-31")

    accrue_salaries()

    assert list_dated_amounts(admin, member) == [("2027-04-01", "3100.00")]


def test_salary_reaches_the_ledger_of_the_members_first_pos(admin, member, clock):
    enable_financial_mode(admin)

    accrue_march(clock)

    assert get_ledger_balances(admin, member.pos_id) == {"2200": "-3100.00", "6000": "3100.00"}

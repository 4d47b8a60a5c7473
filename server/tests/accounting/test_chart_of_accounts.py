import pytest

from tests.support.books import get_account, post_entry
from tests.support.client import get_error
from tests.support.factories import create_member, create_pos
from tests.support.lists import list_values


def send_account(client, **fields):
    body = {"code": "6400", "name": "Insurance", "accountClass": "expense", **fields}
    return client.send("POST", "/accounts", **body)


def send_account_update(admin, code, /, **fields):
    return admin.send("PATCH", f"/accounts/{get_account(admin, code)['id']}", **fields)


@pytest.mark.parametrize(
    ("field", "value", "expected_codes"),
    [
        ("accountClass", "asset", "1000 1010 1100 1200 1500 1900"),
        ("accountClass", "liability", "2000 2100 2200 2500"),
        ("accountClass", "equity", "3000 3100 3200"),
        ("accountClass", "income", "4000 4100 4200 4900"),
        ("accountClass", "expense", "5000 5100 6000 6010 6100 6200 6300 6800 6900"),
        ("isControl", True, "1100 1200 1900 2000 2200"),
        ("isCash", True, "1000 1010"),
        ("cashFlowCategory", "investing", "1500"),
        ("cashFlowCategory", "financing", "2500 3000 3100 3200"),
    ],
)
def test_registration_creates_the_default_chart(admin, field, value, expected_codes):
    accounts = admin.list_items("/accounts")

    codes = [account["code"] for account in accounts if account[field] == value]
    assert codes == expected_codes.split()


def test_added_account_is_listed_in_code_order(admin):
    send_account(admin, code="4500", accountClass="income")

    accounts = admin.list_items("/accounts", accountClass="income")

    assert [account["code"] for account in accounts] == ["4000", "4100", "4200", "4500", "4900"]


def test_duplicate_code_returns_409(admin):
    assert get_error(send_account(admin, code="1000")) == (409, "duplicate_value", "code")


def test_cash_account_must_be_an_asset(admin):
    assert get_error(send_account(admin, isCash=True)) == (422, "cash_account_not_asset", "isCash")


def test_renamed_account_keeps_its_balance(admin):
    post_entry(admin, {"6200": "80", "1000": "-80"})

    account = send_account_update(admin, "6200", name="Lease").json()

    assert (account["name"], account["balance"]) == ("Lease", "80.00")


def test_delete_deactivates_an_account(admin):
    admin.delete(f"/accounts/{get_account(admin, '6200')['id']}")

    assert list_values(admin, "/accounts", "code", active=False) == ["6200"]


@pytest.mark.parametrize(("field", "value"), [("active", False), ("cashFlowCategory", "investing")])
def test_account_used_by_posting_keeps_its_role(admin, field, value):
    response = send_account_update(admin, "4000", **{field: value})

    assert get_error(response) == (409, "account_used_by_posting", field)


def test_balance_is_positive_on_the_normal_side(admin):
    post_entry(admin, {"1010": "500", "2500": "-500"})

    assert [get_account(admin, code)["balance"] for code in ("1010", "2500")] == ["500.00"] * 2


def test_manager_balance_covers_only_own_pos(admin):
    post_entry(admin, {"1010": "100", "2500": "-100"})
    post_entry(admin, {"1010": "900", "2500": "-900"}, posId=create_pos(admin)["id"])
    post_entry(admin, {"1010": "50", "2500": "-50"}, posId=None)

    assert get_account(create_member(admin, "manager"), "1010")["balance"] == "100.00"

import pytest

from tests.support.books import get_account, post_entry
from tests.support.factories import create_member, create_pos, post_cash_adjustment
from tests.support.lists import list_values


@pytest.fixture(autouse=True)
def entries_by_memo(admin):
    other_pos_id = create_pos(admin)["id"]
    entries = [
        post_entry(admin, {"6200": "80", "1010": "-80"}, memo="Rent", date="2027-03-01"),
        post_entry(admin, {"1010": "500", "2500": "-500"}, memo="Loan", date="2027-02-10"),
        post_entry(admin, {"6900": "40", "1010": "-40"}, memo="Audit fee", posId=None),
        post_entry(admin, {"6300": "9", "1010": "-9"}, memo="Power", posId=other_pos_id),
    ]
    return {entry["memo"]: entry for entry in entries}


def list_memos(client, **query):
    return list_values(client, "/journals", "memo", **query)


@pytest.mark.parametrize(
    ("query", "expected_memos"),
    [
        ({}, ["Power", "Audit fee", "Rent", "Loan"]),
        ({"from": "2027-02-10", "to": "2027-03-01"}, ["Rent", "Loan"]),
        ({"search": "FEE"}, ["Audit fee"]),
        ({"isHeadOffice": True}, ["Audit fee"]),
        ({"source": "sale"}, []),
    ],
)
def test_journal_lists_matching_entries_newest_first(admin, query, expected_memos):
    assert list_memos(admin, **query) == expected_memos


def test_journal_filters_by_account(admin):
    assert list_memos(admin, accountId=get_account(admin, "2500")["id"]) == ["Loan"]


def test_second_page_continues_after_the_first(admin):
    cursor = admin.get("/journals", limit=1)["nextCursor"]

    assert list_memos(admin, cursor=cursor) == ["Audit fee", "Rent", "Loan"]


def test_manager_lists_only_entries_of_own_pos(admin):
    assert list_memos(create_member(admin, "manager")) == ["Rent", "Loan"]


def test_head_office_filter_gives_a_manager_nothing(admin):
    assert list_memos(create_member(admin, "manager"), isHeadOffice=True) == []


@pytest.mark.parametrize("memo", ["Audit fee", "Power"])
def test_entry_outside_the_scope_returns_404(admin, entries_by_memo, memo):
    manager = create_member(admin, "manager")

    assert manager.send("GET", f"/journals/{entries_by_memo[memo]['id']}").status_code == 404


def test_manager_sees_only_own_side_of_a_transfer(admin, entries_by_memo):
    destination_id = entries_by_memo["Power"]["posId"]
    transfer = post_cash_adjustment(admin, "transfer", "out", "25", destinationPosId=destination_id)
    manager = create_member(admin, "manager")

    entries = manager.list_items("/journals", sourceDocumentId=transfer["id"])

    assert [entry["posId"] for entry in entries] == [admin.pos_id]

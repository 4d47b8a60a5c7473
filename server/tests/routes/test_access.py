import pytest

from tests.routes.expectations import EXPECTATIONS, Owner
from tests.routes.openapi import (
    OPERATIONS,
    get_query_schemas,
)
from tests.routes.requests import send_route_request

CALLERS = ("admin", "manager", "agent", "employee", "other_manager", "other_admin", "anonymous")
HIDDEN_OWNERS = {"other_manager": {Owner.POS}, "other_admin": {Owner.POS, Owner.BUSINESS}}
POS_RECORD_NAMES = (
    *("warehouse", "priceOverride", "draft", "sale"),
    *("journalEntry", "attendance", "compensation"),
)
MANAGER_READ_ROUTES = [
    route
    for route, expectation in EXPECTATIONS.items()
    if route.startswith("GET") and "manager" in expectation.roles
]


def get_expected_status(route, caller):
    expectation = EXPECTATIONS[route]
    if caller in expectation.statuses:
        return expectation.statuses[caller]
    if caller.removeprefix("other_") not in expectation.roles:
        return 401 if caller == "anonymous" else 403
    if expectation.owner in HIDDEN_OWNERS.get(caller, ()):
        return 404
    return int(min(OPERATIONS[route]["responses"]))


def list_exposed_records(response, record_ids):
    body = response.text if response.is_success else ""
    return [name for name, record_id in record_ids.items() if record_id in body]


def test_every_route_has_an_expectation():
    assert set(EXPECTATIONS) == set(OPERATIONS)


@pytest.mark.parametrize("route", EXPECTATIONS)
def test_status_follows_role_and_scope(callers, records, route):
    statuses = {
        caller: send_route_request(callers[caller], route, records).status_code
        for caller in CALLERS
    }

    assert statuses == {caller: get_expected_status(route, caller) for caller in CALLERS}


@pytest.mark.parametrize(
    "route", [route for route in MANAGER_READ_ROUTES if "posId" in get_query_schemas(route)]
)
def test_pos_filter_outside_the_scope_returns_404(callers, records, route):
    response = send_route_request(callers["other_manager"], route, records, posId=records["pos"])

    assert response.status_code == 404


@pytest.mark.parametrize("route", MANAGER_READ_ROUTES)
def test_reply_holds_no_record_of_another_pos(callers, records, route):
    response = send_route_request(callers["other_manager"], route, records)

    assert list_exposed_records(response, {name: records[name] for name in POS_RECORD_NAMES}) == []


@pytest.mark.parametrize("route", [route for route in EXPECTATIONS if route.startswith("GET")])
def test_reply_holds_no_record_of_another_business(callers, records, record_ids, route):
    response = send_route_request(callers["other_admin"], route, records)

    assert list_exposed_records(response, record_ids) == []

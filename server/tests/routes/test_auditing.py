import pytest

from tests.routes.expectations import EXPECTATIONS
from tests.routes.openapi import (
    OPERATIONS,
)
from tests.routes.requests import send_route_request

UNAUDITED_ROUTES = {
    # These change no business data.
    *("POST /auth/login", "POST /auth/logout", "POST /auth/password-reset"),
    *("POST /auth/invite/preview", "POST /stock-counts/preview"),
    # Coordinates never enter the audit log.
    "POST /locations",
}
# These need a mailed code or a file. The tests of their features check the audit event.
SEPARATELY_TESTED_ROUTES = {"POST /auth/password-reset/confirm", "POST /import/{entity}"}
WRITE_ROUTES = {route for route in OPERATIONS if not route.startswith("GET")}


@pytest.mark.parametrize(
    "route", sorted(WRITE_ROUTES - UNAUDITED_ROUTES - SEPARATELY_TESTED_ROUTES)
)
def test_route_writes_an_audit_event(callers, records, audit_event_counts, route):
    caller = "agent" if "admin" in EXPECTATIONS[route].statuses else "admin"

    send_route_request(callers[caller], route, records).raise_for_status()

    assert audit_event_counts[-1] > 0

import pytest

from tests.routes.openapi import (
    get_field_schemas,
)
from tests.routes.requests import send_route_request, substitute_records
from tests.support.client import get_error

PATHS = [
    *("/pos", "/warehouses", "/tax-rates", "/products"),
    *("/price-overrides", "/contacts", "/accounts"),
]
CREATION_ONLY_FIELDS = {"id", "openingStock"}


@pytest.mark.parametrize("path", PATHS)
def test_update_accepts_every_creation_field_with_its_current_value(callers, records, path):
    record = send_route_request(callers["admin"], f"GET {path}/{{id}}", records).json()
    names = get_field_schemas(f"POST {path}").keys() - CREATION_ONLY_FIELDS

    reply = callers["admin"].patch(
        f"{path}/{record['id']}", **{name: record[name] for name in names}
    )

    assert reply == record


@pytest.mark.parametrize(
    ("path", "field", "value"),
    [
        ("/warehouses", "posId", "$emptyPos"),
        ("/contacts", "type", "supplier"),
        ("/price-overrides", "scopeId", "$emptyPos"),
        ("/accounts", "accountClass", "asset"),
        ("/accounts", "isCash", True),
    ],
)
def test_update_refuses_to_change_an_immutable_field(callers, records, path, field, value):
    body = substitute_records({field: value}, records)

    response = send_route_request(callers["admin"], f"PATCH {path}/{{id}}", records, **body)

    assert get_error(response) == (422, "validation_error", field)

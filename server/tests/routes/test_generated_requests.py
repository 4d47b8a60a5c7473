"""Changes fields of each route's valid request, by the schemas of the OpenAPI file."""

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema

from tests.routes.expectations import EXPECTATIONS
from tests.routes.openapi import (
    OPERATIONS,
    get_field_schemas,
    remove_null_option,
)
from tests.routes.requests import build_valid_fields, send_route_request

INVALID_VALUES_BY_KIND = {
    "text": ["a\x00b", "x" * 5000],
    "number": ["NaN", "Infinity", "9" * 400],
    "date": ["9999-12-31", "0001-01-01"],
    "date-time": ["9999-12-31T23:59:59-12:00", "0001-01-01T00:00:00+12:00"],
}
# Unconstrained text would almost never pass validation and reach the route's logic.
DECIMALS = st.sampled_from(["0", "0.01", "-1", "999999999.99"]) | st.decimals(0, 100, places=2)
TIME_FORMATS = {
    "date": st.sampled_from(["1970-01-01", "2027-02-28", "2027-03-15", "2099-12-31"]),
    "date-time": st.sampled_from(["1970-01-01T00:00:00+14:00", "2027-03-15T11:30:00Z"]),
}


def generate_invalid_values(schema, valid_value):
    """Yield copies of `valid_value` in which one field, at any depth, is out of range."""
    schema = remove_null_option(schema)
    if schema.get("type") == "array":
        valid_items = valid_value or [None]
        for item in generate_invalid_values(schema["items"], valid_items[0]):
            yield [item, *valid_items[1:]]
    elif schema.get("type") == "object":
        valid_fields = valid_value or {}
        for name, field_schema in schema["properties"].items():
            for value in generate_invalid_values(field_schema, valid_fields.get(name)):
                yield {**valid_fields, name: value}
    elif schema.get("type") in ("integer", "number") or schema.get("format") == "decimal":
        yield from INVALID_VALUES_BY_KIND["number"]
    elif schema.get("type") == "string":
        yield from INVALID_VALUES_BY_KIND.get(schema.get("format"), INVALID_VALUES_BY_KIND["text"])


ROUTES_WITH_FIELDS = [route for route in OPERATIONS if get_field_schemas(route)]


@pytest.mark.parametrize("route", ROUTES_WITH_FIELDS)
def test_out_of_range_value_returns_422(callers, records, route):
    client = callers[EXPECTATIONS[route].roles[0]]
    schema = {"type": "object", "properties": get_field_schemas(route)}

    accepted_requests = [
        str(fields)[:300]
        for fields in generate_invalid_values(schema, build_valid_fields(route, records))
        if send_route_request(client, route, records, **fields).status_code != 422
    ]

    assert accepted_requests == []


@pytest.mark.filterwarnings("ignore:Overriding standard format")
@pytest.mark.parametrize("route", ROUTES_WITH_FIELDS)
def test_generated_request_causes_no_server_error(callers, records, record_ids, route):
    client = callers[EXPECTATIONS[route].roles[0]]
    record_id_strategy = st.sampled_from(list(record_ids.values()))
    formats = {**TIME_FORMATS, "decimal": DECIMALS.map(str), "uuid": record_id_strategy}
    strategies = {
        name: from_schema(schema, custom_formats=formats)
        for name, schema in get_field_schemas(route).items()
    }

    @given(st.data())
    @settings(
        max_examples=5 * len(strategies),
        derandomize=True,
        phases=[Phase.generate],
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    def check_request(data):
        names = data.draw(st.lists(st.sampled_from(list(strategies)), min_size=1, max_size=3))
        fields = {name: data.draw(strategies[name]) for name in names}
        assert send_route_request(client, route, records, **fields).status_code < 500

    check_request()

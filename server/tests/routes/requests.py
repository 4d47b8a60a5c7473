import json
import re
from pathlib import Path
from string import Template

from tests.routes.expectations import EXPECTATIONS

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def get_query_schemas(route):
    parameters = OPERATIONS[route].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}


def substitute_records(value, records):
    return json.loads(Template(json.dumps(value)).substitute(records))


def build_valid_fields(route, records):
    return substitute_records(EXPECTATIONS[route].fields, records)


def send_route_request(client, route, records, /, **field_overrides):
    path_value = substitute_records(EXPECTATIONS[route].path_value, records)
    method, path = re.sub(r"{\w+}", str(path_value), route).split()
    return client.send(method, path, **build_valid_fields(route, records) | field_overrides)

import json
import re
from string import Template

from tests.routes.expectations import EXPECTATIONS


def substitute_records(value, records):
    return json.loads(Template(json.dumps(value)).substitute(records))


def build_valid_fields(route, records):
    return substitute_records(EXPECTATIONS[route].fields, records)


def send_route_request(client, route, records, /, **field_overrides):
    path_value = substitute_records(EXPECTATIONS[route].path_value, records)
    method, path = re.sub(r"{\w+}", str(path_value), route).split()
    return client.send(method, path, **build_valid_fields(route, records) | field_overrides)

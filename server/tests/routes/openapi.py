"""Reads the routes and their field schemas from the OpenAPI file."""

from tests.support.repository import read_repository_json

OPENAPI = read_repository_json("server/openapi.json")
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def get_query_schemas(route):
    parameters = OPERATIONS[route].get("parameters", [])
    return {item["name"]: item["schema"] for item in parameters if item["in"] == "query"}


def expand_schema(node):
    """Inline each $ref, and give decimal strings the format "decimal" in place of a pattern."""
    if isinstance(node, list):
        return [expand_schema(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return expand_schema(OPENAPI["components"]["schemas"][node["$ref"].split("/")[-1]])
    if str(node.get("pattern")).startswith("^-?[0-9]"):
        return {"type": "string", "format": "decimal"}
    return {key: expand_schema(value) for key, value in node.items()}


def remove_null_option(schema):
    return schema.get("anyOf", [schema])[0]


def get_field_schemas(route):
    body = OPERATIONS[route].get("requestBody", {}).get("content", {}).get("application/json")
    if body:
        return remove_null_option(expand_schema(body["schema"]))["properties"]
    return expand_schema(get_query_schemas(route))

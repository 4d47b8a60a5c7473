import json

import pytest

from tests.support.client import get_error
from tillstead.core.request_limits import exceeds_json_depth

MEBIBYTE = 1024 * 1024
TOO_LARGE = (413, "body_too_large", None)


def send_json(client, content):
    headers = {**client.headers, "Content-Type": "application/json"}
    return client.http.patch("/business", content=content, headers=headers)


def build_padded_body(byte_count):
    return b'{"name": "Quay Stores"}'.ljust(byte_count)


def send_upload(client, path, byte_count):
    files = {"file": ("customers.xlsx", b"[" * byte_count)}
    return client.http.post(path, files=files, headers=client.headers)


def test_body_of_two_mebibytes_is_accepted(admin):
    assert send_json(admin, build_padded_body(2 * MEBIBYTE)).json()["name"] == "Quay Stores"


def test_larger_body_is_refused_in_the_error_shape(admin):
    response = send_json(admin, build_padded_body(2 * MEBIBYTE + 1))

    assert response.status_code == 413
    assert response.json() == {
        "code": "body_too_large",
        "message": "the request body exceeds 2097152 bytes",
        "details": {"maxBytes": 2097152},
    }


def test_chunked_body_within_the_limit_is_accepted(admin):
    chunks = iter([b'{"name": ', b'"Quay Stores"}'])

    assert send_json(admin, chunks).json()["name"] == "Quay Stores"


def test_chunked_body_over_the_limit_is_refused(admin):
    response = send_json(admin, iter([build_padded_body(2 * MEBIBYTE), b" "]))

    assert "content-length" not in response.request.headers
    assert get_error(response) == TOO_LARGE


def test_import_upload_of_five_megabytes_reaches_the_workbook_reader(admin):
    response = send_upload(admin, "/import/customers", 5_000_000)

    assert response.json()["code"] == "unsupported_file"


def test_import_upload_over_six_mebibytes_is_refused(admin):
    assert get_error(send_upload(admin, "/import/customers", 6 * MEBIBYTE)) == TOO_LARGE


def test_upload_limit_applies_only_to_imports(admin):
    assert get_error(send_upload(admin, "/products", 3 * MEBIBYTE)) == TOO_LARGE


@pytest.mark.parametrize(
    ("depth", "expected_code"),
    [(16, "validation_error"), (17, "body_too_deep"), (100_000, "body_too_deep")],
)
def test_json_is_refused_before_parsing_above_sixteen_levels(admin, depth, expected_code):
    response = send_json(admin, b"[" * depth + b"]" * depth)

    assert get_error(response)[:2] == (422, expected_code)


@pytest.mark.parametrize(
    ("value", "expected_depth"),
    [
        ({"lines": [{"quantity": "1"}, {"quantity": "2"}]}, 3),
        ({"name": "[[[[{{{{"}, 1),
        ({"name": 'quote " [[[['}, 1),
        (["backslash \\", [[]]], 3),
        (["]]]]", [[]]], 3),
    ],
)
def test_json_depth_counts_only_structural_brackets(value, expected_depth):
    body = json.dumps(value).encode()

    assert exceeds_json_depth(body, expected_depth - 1)
    assert not exceeds_json_depth(body, expected_depth)

"""Sends document requests that a test expects to be refused, and returns (status, code, field)."""

from tests.support.client import get_error
from tests.support.factories import create_draft


def get_save_error(client, document_type, **fields):
    body = {"type": document_type, "posId": client.pos_id, **fields}
    return get_error(client.send("POST", "/documents", **body))


def send_post(client, draft, **body):
    return client.send("POST", f"/documents/{draft['id']}/post", **body)


def send_cancel(client, document):
    return client.send("POST", f"/documents/{document['id']}/cancel")


def get_post_error(client, document_type, **fields):
    return get_error(send_post(client, create_draft(client, document_type, **fields)))

"""Sends the requests that create, open and recover accounts."""

from tests.support.client import ApiClient
from tests.support.factories import PASSWORD, generate_email

NEW_PASSWORD = "correct horse"
NEW_BUSINESS = {"name": "Quay Stores", "currency": "USD", "timeZone": "UTC"}


def get_email(client):
    return client.login["member"]["email"]


def send_login(client, password=PASSWORD):
    return client.send("POST", "/auth/login", email=get_email(client), password=password)


def open_second_session(client):
    return ApiClient(client.http, send_login(client).json())


def get_session_status(client):
    return client.send("GET", "/auth/session").status_code


def create_invite(admin, role="employee", **fields):
    return admin.post("/invites", **{"role": role, "posIds": [admin.pos_id], **fields})


def send_invite_acceptance(client, code, **fields):
    account = {"email": generate_email(), "password": PASSWORD, "displayName": "Sam Lee", **fields}
    return client.send("POST", "/auth/invite/accept", code=code, **account)

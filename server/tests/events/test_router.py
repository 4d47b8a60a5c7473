from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from tests.support.factories import (
    build_tender,
    create_draft,
    create_member,
    create_pos,
    create_product,
    post_document,
    update_member,
)
from tillstead.core.database import begin_transaction


@contextmanager
def connect_socket(client):
    with client.http.websocket_connect("/events") as socket:
        socket.send_json({"token": client.login["token"]})
        assert socket.receive_json()["entity"] == "ready"
        yield socket


def receive_pending_events(admin, socket):
    """Return the events up to a business change, which reaches every member."""
    admin.patch("/business", name="Renamed")
    events = []
    while (event := socket.receive_json())["entity"] != "business":
        events.append(event)
    return events


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


def test_manager_receives_a_document_of_own_pos(admin):
    with connect_socket(create_member(admin, "manager")) as socket:
        draft = create_draft(admin, "sale")

        assert receive_pending_events(admin, socket) == [
            {"entity": "document", "entityId": draft["id"]}
        ]


def test_manager_receives_no_document_of_another_pos(admin):
    with connect_socket(create_member(admin, "manager", [create_pos(admin)["id"]])) as socket:
        create_draft(admin, "sale")

        assert receive_pending_events(admin, socket) == []


def test_manager_receives_no_shift_that_a_shared_member_works_at_another_pos(admin):
    other_pos_id = create_pos(admin)["id"]
    agent = create_member(admin, "agent", [admin.pos_id, other_pos_id])
    with connect_socket(create_member(admin, "manager")) as socket:
        agent.post("/attendance/clock-in", posId=other_pos_id)

        assert receive_pending_events(admin, socket) == []


def test_agent_receives_no_sale_of_another_member(admin):
    with connect_socket(create_member(admin, "agent")) as socket:
        create_draft(admin, "sale")

        assert receive_pending_events(admin, socket) == []


def test_agent_receives_a_catalog_change(admin):
    with connect_socket(create_member(admin, "agent")) as socket:
        create_product(admin)

        assert receive_pending_events(admin, socket) == [{"entity": "product", "entityId": None}]


def test_employee_receives_no_catalog_change(admin):
    with connect_socket(create_member(admin, "employee")) as socket:
        create_product(admin)

        assert receive_pending_events(admin, socket) == []


def test_admin_receives_nothing_from_another_business(admin, other_admin):
    with connect_socket(admin) as socket:
        create_product(other_admin)

        assert receive_pending_events(admin, socket) == []


def test_manager_receives_a_cash_transfer_to_own_pos(admin):
    manager = create_member(admin, "manager", [create_pos(admin)["id"]])
    content = {"reason": "transfer", "direction": "out", "destinationPosId": manager.pos_id}
    with connect_socket(manager) as socket:
        post_document(admin, "cash_adjustment", **content, tenders=[build_tender("5.00")])

        assert [event["entity"] for event in receive_pending_events(admin, socket)] == ["document"]


def test_scope_change_applies_to_an_open_connection(admin):
    manager, other_pos = create_member(admin, "manager"), create_pos(admin)
    with connect_socket(manager) as socket:
        update_member(admin, manager, posIds=[other_pos["id"]])
        create_draft(admin, "sale")

        assert [event["entity"] for event in receive_pending_events(admin, socket)] == ["member"]


def test_connection_closes_with_4401_when_the_token_is_revoked(admin):
    manager = create_member(admin, "manager")
    with connect_socket(manager) as socket:
        manager.post("/auth/logout")
        create_draft(admin, "sale")

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "not json"])
def test_connection_closes_with_4401_when_the_handshake_is_invalid(http, message):
    with http.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_connection_closes_with_1013_when_the_listener_loses_the_database(admin):
    with connect_socket(admin) as socket, begin_transaction() as session:
        session.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
            )
        )

        assert receive_close_code(socket) == 1013

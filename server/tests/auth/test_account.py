from concurrent.futures import ThreadPoolExecutor, wait

from tests.support.accounts import (
    NEW_PASSWORD,
    get_session_status,
    open_second_session,
    send_login,
)
from tests.support.client import get_error
from tests.support.factories import (
    PASSWORD,
)
from tillstead.auth import sessions


def send_password_change(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.send("POST", "/auth/password", **body)


def test_member_changes_their_own_name(agent):
    agent.patch("/auth/account", displayName="Jonas Berg")

    assert agent.get("/auth/session")["member"]["displayName"] == "Jonas Berg"


def test_member_cannot_change_their_own_role(agent):
    response = agent.send("PATCH", "/auth/account", role="admin")

    assert get_error(response) == (422, "validation_error", "role")


def test_password_change_replaces_the_password(agent):
    send_password_change(agent)

    assert send_login(agent, NEW_PASSWORD).status_code == 200
    assert send_login(agent, PASSWORD).status_code == 401


def test_password_change_revokes_only_the_other_sessions(agent):
    other_session = open_second_session(agent)

    send_password_change(agent)

    assert (get_session_status(agent), get_session_status(other_session)) == (200, 401)


def test_password_change_revokes_a_login_that_is_in_flight(agent, monkeypatch):
    with ThreadPoolExecutor() as executor:

        def verify_during_password_change(*_):
            wait([executor.submit(send_password_change, agent)], timeout=0.5)
            return True

        monkeypatch.setattr(sessions, "verify_password", verify_during_password_change)
        concurrent_session = open_second_session(agent)

    assert get_session_status(concurrent_session) == 401


def test_password_change_requires_the_current_password(agent):
    response = send_password_change(agent, "wrong password")

    assert get_error(response) == (422, "incorrect_password", "currentPassword")


def test_password_change_is_audited_without_values(admin, agent):
    send_password_change(agent)

    (event,) = admin.list_items("/audit-events", entityId=agent.member_id)

    assert (event["action"], event["before"], event["after"]) == ("change_password", None, None)

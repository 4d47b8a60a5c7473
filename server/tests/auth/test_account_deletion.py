from sqlalchemy import select, text

from tests.support.accounts import (
    create_invite,
    get_email,
    get_session_status,
    open_second_session,
    send_invite_acceptance,
    send_login,
)
from tests.support.client import ApiClient, get_error, run_concurrently
from tests.support.factories import (
    PASSWORD,
    create_member,
    create_stocked_product,
    generate_email,
    post_sale,
)
from tests.support.staff import POSITION, build_ping
from tillstead.core.clock import get_now
from tillstead.core.database import begin_transaction
from tillstead.core.models import Base
from tillstead.staff.models import AttendanceRecord, LocationPing


def send_deletion(client, password=PASSWORD):
    return client.send("POST", "/auth/account/delete", password=password)


def record_positions(client):
    client.post("/attendance/clock-in", **POSITION)
    client.post("/locations", pings=[build_ping(get_now().isoformat())])


def list_stored_positions(client):
    """Return the member's clock-in positions, followed by those of their pings."""
    queries = [
        select(model.latitude, model.longitude).filter_by(member_id=client.member_id)
        for model in (AttendanceRecord, LocationPing)
    ]
    with begin_transaction() as session:
        return [tuple(row) for query in queries for row in session.execute(query)]


def list_tables_containing(value):
    query = "SELECT 1 FROM {table} AS record WHERE strpos(record::text, :value) > 0"
    with begin_transaction() as session:
        return [
            table
            for table in Base.metadata.tables
            if session.scalar(text(query.format(table=table)), {"value": value})
        ]


def test_deletion_requires_the_password(agent):
    response = send_deletion(agent, "wrong password")

    assert get_error(response) == (422, "incorrect_password", "password")


def test_deletion_revokes_all_sessions(agent):
    other_session = open_second_session(agent)

    send_deletion(agent)

    assert (get_session_status(agent), get_session_status(other_session)) == (401, 401)


def test_deletion_removes_the_login(agent):
    send_deletion(agent)

    assert get_error(send_login(agent)) == (401, "invalid_credentials", None)


def test_deletion_frees_the_email(admin, agent, anonymous):
    send_deletion(agent)
    code = create_invite(admin)["code"]

    assert send_invite_acceptance(anonymous, code, email=get_email(agent)).status_code == 201


def test_deletion_leaves_the_email_in_no_table(admin, anonymous, smtp_server):
    email = generate_email()
    used_invite, _ = (create_invite(admin, email=email) for _ in range(2))
    login = send_invite_acceptance(anonymous, used_invite["code"], email=email).json()
    anonymous.post("/auth/password-reset", email=email)

    send_deletion(ApiClient(admin.http, login))

    assert list_tables_containing(email) == []


def test_deletion_keeps_the_invite_of_another_business_usable(agent, other_admin, anonymous):
    code = create_invite(other_admin, email=get_email(agent))["code"]

    send_deletion(agent)

    assert send_invite_acceptance(anonymous, code, email=get_email(agent)).status_code == 201


def test_deletion_removes_pings_and_clock_in_positions(agent):
    record_positions(agent)

    send_deletion(agent)

    assert list_stored_positions(agent) == [(None, None)]


def test_deletion_keeps_the_positions_of_other_members(admin, agent):
    record_positions(agent)

    send_deletion(create_member(admin, "agent"))

    assert list_stored_positions(agent) == [(51.4501, -2.5987), (51.4501, -2.5987)]


def test_deletion_keeps_the_documents_of_the_member(admin, agent):
    sale = post_sale(agent, create_stocked_product(admin))

    send_deletion(agent)

    assert admin.get(f"/documents/{sale['id']}")["createdBy"] == agent.member_id


def test_deleted_account_cannot_be_reactivated(admin, agent):
    send_deletion(agent)

    response = admin.send("PATCH", f"/members/{agent.member_id}", active=True)

    assert get_error(response) == (409, "account_deleted", "active")


def test_last_admin_cannot_leave_active_members_without_an_admin(admin, agent):
    assert get_error(send_deletion(admin)) == (409, "last_admin", None)


def test_only_member_of_a_business_can_delete_the_account(admin):
    assert send_deletion(admin).status_code == 204


def test_one_of_two_admins_remains_after_concurrent_deletions(admin, agent):
    second_admin = create_member(admin, "admin")

    responses = run_concurrently(lambda: send_deletion(admin), lambda: send_deletion(second_admin))

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_deletion_closes_the_open_attendance_record(admin, agent):
    record = agent.post("/attendance/clock-in", occurredAt="2027-03-15T08:00:00Z")

    send_deletion(agent)

    assert admin.get(f"/attendance/{record['id']}")["hours"] == "4.00"

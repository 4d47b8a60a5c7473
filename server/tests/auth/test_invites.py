import re
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select, text

from tests.support.accounts import create_invite, get_email, send_invite_acceptance
from tests.support.client import get_error, run_concurrently
from tests.support.factories import create_member, create_pos, update_member
from tests.support.lists import list_values
from tillstead.audit.models import AuditEvent
from tillstead.core.database import begin_transaction

INVALID_CODE = (422, "invalid_invite_code", "code")


def test_invite_code_has_three_groups_without_ambiguous_characters(admin):
    code = create_invite(admin)["code"]

    assert re.fullmatch(r"([2-9A-HJKMNP-TV-Z]{4}-){2}[2-9A-HJKMNP-TV-Z]{4}", code)


def test_accepting_gives_the_role_and_pos_units_of_the_invite(admin, anonymous):
    riverside = create_pos(admin)
    invite = create_invite(admin, "manager", posIds=[riverside["id"]])

    login = send_invite_acceptance(anonymous, invite["code"]).json()

    assert login["member"]["role"] == "manager"
    assert [pos["name"] for pos in login["posUnits"]] == ["Riverside"]


@pytest.mark.parametrize(
    ("role", "can_override_price", "track_location"),
    [
        ("admin", True, False),
        ("manager", True, False),
        ("agent", False, True),
        ("employee", False, False),
    ],
)
def test_accepting_gives_the_default_rights_of_the_role(
    admin, anonymous, role, can_override_price, track_location
):
    invite = create_invite(admin, role)

    member = send_invite_acceptance(anonymous, invite["code"]).json()["member"]

    assert member["canOverridePrice"] is can_override_price
    assert member["trackLocation"] is track_location


@pytest.mark.parametrize("separator", ["", " ", " - ", "\N{EN DASH}"])
def test_accepting_ignores_case_and_separators(admin, anonymous, separator):
    code = create_invite(admin)["code"].lower().replace("-", separator)

    assert send_invite_acceptance(anonymous, code).status_code == 201


def test_accepting_is_refused_for_an_unknown_code(anonymous):
    assert get_error(send_invite_acceptance(anonymous, "AAAA-BBBB-CCCC")) == INVALID_CODE


def test_accepting_is_refused_for_a_used_code(admin, anonymous):
    code = create_invite(admin)["code"]
    send_invite_acceptance(anonymous, code)

    assert get_error(send_invite_acceptance(anonymous, code)) == INVALID_CODE


def test_one_of_five_concurrent_acceptances_succeeds(admin, anonymous):
    accept_invite = partial(send_invite_acceptance, anonymous, create_invite(admin)["code"])

    responses = run_concurrently(*[accept_invite] * 5)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=6, hours=23), 201), (timedelta(days=7), 422)]
)
def test_invite_expires_after_seven_days(admin, anonymous, clock, age, expected_status):
    code = create_invite(admin)["code"]
    clock.shift(age)

    assert send_invite_acceptance(anonymous, code).status_code == expected_status


def test_accepting_is_refused_for_a_duplicate_email(admin, anonymous):
    code = create_invite(admin)["code"]

    response = send_invite_acceptance(anonymous, code, email=get_email(admin))

    assert get_error(response) == (409, "duplicate_value", "email")


def test_invite_stays_usable_after_a_refusal(admin, anonymous):
    code = create_invite(admin)["code"]
    send_invite_acceptance(anonymous, code, email=get_email(admin))

    assert send_invite_acceptance(anonymous, code).status_code == 201


def test_accepting_is_refused_for_a_revoked_invite(admin, anonymous):
    invite = create_invite(admin)
    admin.delete(f"/invites/{invite['id']}")

    assert get_error(send_invite_acceptance(anonymous, invite["code"])) == INVALID_CODE


@pytest.mark.parametrize("change", [{"role": "manager"}, {"active": False}])
def test_accepting_is_refused_when_the_issuer_is_no_longer_an_admin(admin, anonymous, change):
    issuer = create_member(admin, "admin")
    code = create_invite(issuer, "admin")["code"]
    update_member(admin, issuer, **change)

    assert get_error(send_invite_acceptance(anonymous, code)) == INVALID_CODE


def test_renewing_replaces_the_code(admin, anonymous):
    invite = create_invite(admin)

    renewed_invite = admin.post(f"/invites/{invite['id']}/renew")

    assert get_error(send_invite_acceptance(anonymous, invite["code"])) == INVALID_CODE
    assert send_invite_acceptance(anonymous, renewed_invite["code"]).status_code == 201


def test_renewing_restarts_the_seven_days(admin, clock):
    invite = create_invite(admin)
    clock.shift(timedelta(days=5))

    assert admin.post(f"/invites/{invite['id']}/renew")["expiresAt"].startswith("2027-03-27")


def test_repeated_create_keeps_one_invite(admin):
    invite_id = str(uuid4())
    create_invite(admin, id=invite_id)

    create_invite(admin, id=invite_id)

    assert list_values(admin, "/invites", "id") == [invite_id]


def test_list_holds_only_pending_invites(admin, anonymous, clock):
    create_invite(admin, email="expired@example.com")
    clock.shift(timedelta(days=8))
    send_invite_acceptance(anonymous, create_invite(admin, email="used@example.com")["code"])
    create_invite(admin, email="pending@example.com")

    assert list_values(admin, "/invites", "email") == ["pending@example.com"]


def test_list_omits_the_invites_of_another_business(admin, other_admin):
    create_invite(other_admin)

    assert admin.list_items("/invites") == []


def test_preview_describes_the_invite(admin, anonymous):
    code = create_invite(admin, "agent", email="sam@example.com")["code"]

    assert anonymous.post("/auth/invite/preview", code=code) == {
        "businessName": "Harbor Provisions",
        "issuerName": "Ada Admin",
        "role": "agent",
        "posNames": ["Main store"],
        "email": "sam@example.com",
    }


def test_create_is_refused_for_a_pos_of_another_business(admin, other_admin):
    response = admin.send("POST", "/invites", role="agent", posIds=[other_admin.pos_id])

    assert get_error(response) == (404, "not_found", "posIds")


def test_create_is_refused_for_a_manager_without_a_pos(admin):
    response = admin.send("POST", "/invites", role="manager", posIds=[])

    assert get_error(response) == (422, "member_pos_required", "posIds")


def test_admin_invite_without_a_pos_defaults_to_the_first_pos(admin):
    create_pos(admin)

    assert create_invite(admin, "admin", posIds=[])["posIds"] == [admin.pos_id]


def test_stored_invite_does_not_contain_the_code(admin):
    invite = create_invite(admin)

    with begin_transaction() as session:
        query = text("SELECT invites::text FROM invites WHERE id = :id")
        row_text = session.scalar(query, {"id": invite["id"]})

    assert invite["code"].replace("-", "") not in row_text.replace("-", "")


def test_audit_event_omits_the_code_hash_and_the_email(admin):
    invite = create_invite(admin, email="sam@example.com")

    with begin_transaction() as session:
        after = session.scalar(select(AuditEvent.after).where(AuditEvent.entity_id == invite["id"]))

    assert sorted(after) == ["expiresAt", "id", "issuedBy", "posIds", "role"]

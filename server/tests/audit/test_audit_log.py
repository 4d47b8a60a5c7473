import json

import pytest

from tests.support.accounts import create_invite, send_invite_acceptance
from tests.support.books import get_account
from tests.support.client import get_error
from tests.support.factories import (
    create_customer,
    create_member,
    create_product,
    create_tax_rate,
    register_business,
)
from tests.support.staff import POSITION, build_ping, record_shift


def list_actions(admin, **query):
    events = admin.list_items("/audit-events", **query)
    return [(event["action"], event["entity"]) for event in events]


def test_update_holds_the_values_before_and_after(admin):
    product = create_product(admin, basePrice="10.00")
    admin.patch(f"/products/{product['id']}", basePrice="12.50")

    event = admin.list_items("/audit-events")[0]

    assert (event["before"]["basePrice"], event["after"]["basePrice"]) == ("10.00", "12.50")


def test_update_without_a_change_is_not_logged(admin):
    product = create_product(admin, basePrice="10.00")
    admin.patch(f"/products/{product['id']}", basePrice="10")

    assert list_actions(admin, entityId=product["id"]) == [("create", "product")]


def test_event_names_the_records_that_it_refers_to(admin):
    create_product(admin, taxRateId=create_tax_rate(admin, "20")["id"])

    (event,) = admin.list_items("/audit-events", entity="product")

    assert sorted(event["names"].values()) == ["Ada Admin", "Espresso beans", "Tax 20%"]


def test_log_outlives_a_deleted_record(admin):
    product_id = create_product(admin)["id"]

    admin.delete(f"/products/{product_id}")

    assert list_actions(admin, entityId=product_id) == [
        ("delete", "product"),
        ("create", "product"),
    ]


def test_log_filters_by_member(admin):
    manager = create_member(admin, "manager")
    create_customer(manager)

    assert list_actions(admin, memberId=manager.member_id) == [("create", "contact")]


@pytest.mark.parametrize(("date", "expected_count"), [("2027-03-15", 1), ("2027-03-16", 0)])
def test_date_filter_uses_the_business_time_zone(http, clock, date, expected_count):
    admin = register_business(http, timeZone="America/Mexico_City")
    clock.move_to("2027-03-16T05:30:00+00:00")
    create_product(admin)

    actions = list_actions(admin, entity="product", **{"from": date, "to": date})

    assert len(actions) == expected_count


def test_entity_filter_returns_404_for_a_record_of_another_business(admin, other_admin):
    response = admin.send("GET", "/audit-events", entityId=create_product(other_admin)["id"])

    assert get_error(response) == (404, "not_found", "entityId")


def test_entity_filter_accepts_a_record_without_events(admin):
    assert list_actions(admin, entityId=get_account(admin, "1000")["id"]) == []


def test_log_holds_no_password_hash_token_or_invite_code(admin, anonymous):
    code = create_invite(admin)["code"]
    login = send_invite_acceptance(anonymous, code, password="correct horse").json()

    log = json.dumps(admin.list_items("/audit-events"))

    assert login["member"]["id"] in log
    secrets = [code, "correct horse", "$2b$", "Hash", login["token"], admin.login["token"]]
    assert [secret for secret in secrets if secret in log] == []


def test_log_holds_no_coordinate(admin):
    agent = create_member(admin, "agent")
    record_shift(agent, "2027-03-15T08:00:00Z", "2027-03-15T10:00:00Z", **POSITION)
    agent.post("/locations", pings=[build_ping("2027-03-15T09:00:00Z")])

    log = json.dumps(admin.list_items("/audit-events", memberId=agent.member_id))

    assert "clockOut" in log
    assert [text for text in ("latitude", "longitude", "-2.5987") if text in log] == []

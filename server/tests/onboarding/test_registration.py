from functools import partial

import pytest
from sqlalchemy import select

from tests.support.accounts import NEW_BUSINESS, get_email
from tests.support.client import get_error, run_concurrently
from tests.support.factories import PASSWORD, generate_email, register_business
from tillstead.business.models import Business
from tillstead.core.database import begin_transaction
from tillstead.members.models import Member


def send_registration(client, **fields):
    account = {"email": generate_email(), "password": PASSWORD, "displayName": "Ada Admin"}
    return client.send("POST", "/auth/register", **{**account, "business": NEW_BUSINESS, **fields})


def test_registration_stores_the_business_settings(http):
    admin = register_business(http, currency="mxn", fiscalStartMonth=4, timeZone="America/Merida")

    business = admin.get("/business")

    assert business["currency"] == "MXN"
    assert business["fiscalStartMonth"] == 4
    assert business["timeZone"] == "America/Merida"


def test_registration_signs_in_an_admin(admin):
    assert admin.get("/auth/session")["member"]["role"] == "admin"


def test_registration_creates_one_pos_with_one_warehouse(admin):
    (pos,) = admin.list_items("/pos")

    assert (pos["name"], len(pos["warehouseIds"])) == ("Main store", 1)


def test_registration_creates_the_chart_of_accounts(admin):
    assert len(admin.list_items("/accounts")) == 26


def test_new_business_is_in_operational_mode(admin):
    assert admin.get("/business")["financialMode"] is False


def test_password_is_stored_as_a_bcrypt_hash(admin):
    with begin_transaction() as session:
        assert session.get_one(Member, admin.member_id).password_hash.startswith("$2b$")


@pytest.mark.parametrize("time_zone", ["Asia/Calcutta", "Europe/Kiev", "US/Pacific", "GMT"])
def test_registration_accepts_the_legacy_zone_names_that_phones_report(anonymous, time_zone):
    response = send_registration(anonymous, business=NEW_BUSINESS | {"timeZone": time_zone})

    assert response.status_code == 201


def test_duplicate_email_is_refused_in_any_case(admin, anonymous):
    response = send_registration(anonymous, email=get_email(admin).upper())

    assert get_error(response) == (409, "duplicate_value", "email")


def test_refused_registration_leaves_no_business(admin, anonymous):
    send_registration(
        anonymous, email=get_email(admin), business=NEW_BUSINESS | {"name": "Refused"}
    )

    with begin_transaction() as session:
        assert session.scalar(select(Business).filter_by(name="Refused")) is None


def test_one_of_three_concurrent_registrations_of_an_email_succeeds(anonymous):
    register = partial(send_registration, anonymous, email=generate_email())

    responses = run_concurrently(*[register] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "nora"), ("password", "1234567"), ("password", "é" * 37), ("displayName", " ")],
)
def test_invalid_account_field_is_refused(anonymous, field, value):
    response = send_registration(anonymous, **{field: value})

    assert get_error(response) == (422, "validation_error", field)


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "a\0b"), ("currency", "US"), ("fiscalStartMonth", 0), ("timeZone", "Mars/Gale")],
)
def test_invalid_business_field_is_refused(anonymous, field, value):
    response = send_registration(anonymous, business=NEW_BUSINESS | {field: value})

    assert get_error(response) == (422, "validation_error", f"business.{field}")

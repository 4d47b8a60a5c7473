"""One business serves every route test, because each request is rolled back."""

import pytest
import time_machine
from sqlalchemy import func, select, text

from tests.support import factories
from tests.support.accounts import create_invite, get_email
from tests.support.books import post_entry
from tests.support.client import ApiClient
from tests.support.prices import create_override
from tests.support.staff import build_ping, record_compensation
from tillstead.audit.models import AuditEvent
from tillstead.core.database import begin_transaction, open_request_session

SETUP_TIME = "2027-03-15T11:00:00+00:00"


@pytest.fixture(scope="session")
def callers(http):
    with time_machine.travel(SETUP_TIME):
        owner = factories.register_business(http)
        roles = ("admin", "manager", "agent", "employee")
        other_pos_id = factories.create_pos(owner)["id"]
        return {
            **{role: factories.create_member(owner, role) for role in roles},
            "other_manager": factories.create_member(owner, "manager", [other_pos_id]),
            "other_admin": factories.register_business(http),
            "anonymous": ApiClient(http),
        }


def create_records(admin, agent):
    factories.enable_financial_mode(admin)
    product, contact = factories.create_stocked_product(admin), factories.create_customer(agent)
    cash, *_, expense_account = admin.list_items("/accounts")
    attendance = agent.post("/attendance/clock-in", occurredAt="2027-03-15T09:00:00Z")
    agent.post("/locations", pings=[build_ping("2027-03-15T10:00:00Z")])
    return {
        "product": product,
        "contact": contact,
        "account": cash,
        "expenseAccount": expense_account,
        "attendance": attendance,
        "emptyPos": factories.create_pos(admin, "Market Hall"),
        "emptyWarehouse": factories.create_warehouse(admin),
        "taxRate": factories.create_tax_rate(admin, "20"),
        "invite": create_invite(admin, "agent"),
        "priceOverride": create_override(admin, product, "pos", admin.pos_id, price="10"),
        "draft": factories.create_cash_sale_draft(agent, product),
        "sale": factories.post_sale(agent, product, contactId=contact["id"]),
        "journalEntry": post_entry(admin, {"1000": "5", "1010": "-5"}),
        "auditEvent": admin.list_items("/audit-events")[0],
        "compensation": record_compensation(admin, agent, "advance", "20.00"),
    }


@pytest.fixture(scope="session")
def record_ids(callers):
    admin, agent = callers["admin"], callers["agent"]
    with time_machine.travel(SETUP_TIME):
        ids = {name: record["id"] for name, record in create_records(admin, agent).items()}
    return ids | {"pos": admin.pos_id, "warehouse": admin.warehouse_id, "agent": agent.member_id}


@pytest.fixture(scope="session")
def records(callers, record_ids):
    with time_machine.travel(SETUP_TIME):
        invite = callers["admin"].post("/invites", role="admin")
    return record_ids | {
        "email": get_email(callers["admin"]),
        "password": factories.PASSWORD,
        "newEmail": factories.generate_email(),
        "inviteCode": invite["code"],
    }


@pytest.fixture(autouse=True)
def audit_event_counts(http, records):
    """Roll back each request, and list how many audit events each successful one wrote."""
    counts = []
    count_query = select(func.count()).select_from(AuditEvent)

    def open_discarded_session():
        with begin_transaction() as session:
            initial_count = session.scalar(count_query)
            yield session
            session.flush()
            session.execute(text("SET CONSTRAINTS ALL IMMEDIATE"))
            counts.append(session.scalar(count_query) - initial_count)
            session.rollback()

    http.app.dependency_overrides[open_request_session] = open_discarded_session
    yield counts
    http.app.dependency_overrides.clear()

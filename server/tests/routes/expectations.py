"""A valid request for each route, and who may send it.

"$name" stands for a value of the `records` fixture, all of which belong to the first POS.
"""

from dataclasses import dataclass, field
from enum import Enum, auto

from tests.support.accounts import NEW_BUSINESS
from tests.support.books import CURRENT_MONTH, TODAY

ADMINS = ("admin",)
MANAGERS = (*ADMINS, "manager")
SELLERS = (*MANAGERS, "agent")
MEMBERS = (*SELLERS, "employee")
PUBLIC = (*MEMBERS, "anonymous")


class Owner(Enum):
    """What the records that a request names belong to."""

    NONE = auto()
    BUSINESS = auto()
    POS = auto()


@dataclass(frozen=True)
class Expectation:
    roles: tuple[str, ...]
    owner: Owner = Owner.NONE
    path_value: str | None = None
    # The query of a GET, or else the body.
    fields: dict = field(default_factory=dict)
    # For a caller whose status the roles and the owner do not determine.
    statuses: dict[str, int] = field(default_factory=dict)


NONE, BUSINESS, POS = Owner
NEW_NAME = {"name": "Renamed"}
NEW_ACCOUNT = {"email": "$newEmail", "password": "$password", "displayName": "Sam Lee"}
LINES = [{"productId": "$product", "quantity": "1"}]
SALE = {"type": "sale", "posId": "$pos", "lines": LINES}
COUNT = {"warehouseId": "$warehouse", "lines": LINES}
PRICE = {"productId": "$product", "scope": "pos", "scopeId": "$pos", "price": "9.00"}
JOURNAL_LINES = [
    {"accountId": "$account", "debit": "5.00", "credit": "0"},
    {"accountId": "$expenseAccount", "debit": "0", "credit": "5.00"},
]
PING = {"recordedAt": f"{TODAY}T11:59:00Z", "latitude": 51.45, "longitude": -2.59}
BONUS = {"memberId": "$agent", "type": "earned", "amount": "5.00", "date": TODAY}
# The staff records are the agent's.
EMPLOYEE_404 = {"employee": 404}


def define_resource(path, record, owner, readers, writers, *, create, update=NEW_NAME):
    creation_owner = owner if "$" in str(create) else NONE
    return {
        f"GET {path}": Expectation(readers),
        f"POST {path}": Expectation(writers, creation_owner, fields=create),
        f"GET {path}/{{id}}": Expectation(readers, owner, record),
        f"PATCH {path}/{{id}}": Expectation(writers, owner, record, update),
        f"DELETE {path}/{{id}}": Expectation(writers, owner, record),
    }


ACCOUNT_ROUTES = {
    "GET /health": Expectation(PUBLIC),
    "POST /auth/register": Expectation(PUBLIC, fields={**NEW_ACCOUNT, "business": NEW_BUSINESS}),
    "POST /auth/login": Expectation(PUBLIC, fields={"email": "$email", "password": "$password"}),
    "POST /auth/logout": Expectation(MEMBERS),
    "GET /auth/session": Expectation(MEMBERS),
    "PATCH /auth/account": Expectation(MEMBERS, fields={"displayName": "Renamed"}),
    "POST /auth/account/delete": Expectation(MEMBERS, fields={"password": "$password"}),
    "POST /auth/password": Expectation(
        MEMBERS, fields={"currentPassword": "$password", "newPassword": "another password"}
    ),
    "POST /auth/password-reset": Expectation(PUBLIC, fields={"email": "$email"}),
    "POST /auth/password-reset/confirm": Expectation(
        PUBLIC,
        fields={"email": "$email", "code": "WRONG", "password": "$password"},
        statuses=dict.fromkeys((*PUBLIC, "other_manager", "other_admin"), 422),
    ),
    "GET /invites": Expectation(ADMINS),
    "POST /invites": Expectation(ADMINS, POS, fields={"role": "agent", "posIds": ["$pos"]}),
    "GET /invites/{id}": Expectation(ADMINS, BUSINESS, "$invite"),
    "POST /invites/{id}/renew": Expectation(ADMINS, BUSINESS, "$invite"),
    "DELETE /invites/{id}": Expectation(ADMINS, BUSINESS, "$invite"),
    "POST /auth/invite/preview": Expectation(PUBLIC, fields={"code": "$inviteCode"}),
    "POST /auth/invite/accept": Expectation(PUBLIC, fields={**NEW_ACCOUNT, "code": "$inviteCode"}),
}

SETTINGS_ROUTES = {
    "GET /business": Expectation(MEMBERS),
    "PATCH /business": Expectation(ADMINS, fields=NEW_NAME),
    "GET /business/opening-balances": Expectation(ADMINS),
    "PUT /business/financial-mode": Expectation(ADMINS, fields={"enabled": False}),
    "GET /members": Expectation(MANAGERS),
    "GET /members/{id}": Expectation(MEMBERS, POS, "$agent", statuses=EMPLOYEE_404),
    "PATCH /members/{id}": Expectation(ADMINS, POS, "$agent", {"commissionPercent": "2"}),
    "DELETE /members/{id}": Expectation(ADMINS, POS, "$agent"),
    **define_resource("/pos", "$pos", POS, MEMBERS, ADMINS, create=NEW_NAME),
    "DELETE /pos/{id}": Expectation(ADMINS, POS, "$emptyPos"),
    "GET /pos/destinations": Expectation(MANAGERS),
    **define_resource(
        "/warehouses", "$emptyWarehouse", POS, SELLERS, ADMINS, create={**NEW_NAME, "posId": "$pos"}
    ),
    **define_resource(
        "/tax-rates", "$taxRate", BUSINESS, SELLERS, ADMINS, create={**NEW_NAME, "percent": "5"}
    ),
}

TRADE_ROUTES = {
    **define_resource(
        "/contacts", "$contact", BUSINESS, SELLERS, SELLERS, create={**NEW_NAME, "type": "customer"}
    ),
    "GET /contacts/{id}/statement": Expectation(SELLERS, BUSINESS, "$contact"),
    "GET /balances/summary": Expectation(SELLERS, fields={"type": "customer"}),
    **define_resource(
        "/products", "$product", BUSINESS, SELLERS, ADMINS, create={**NEW_NAME, "basePrice": "1"}
    ),
    **define_resource(
        *("/price-overrides", "$priceOverride", POS, SELLERS, ADMINS),
        create={**PRICE, "validFrom": TODAY},
        update={"price": "8.00"},
    ),
    "GET /catalog/changes": Expectation(SELLERS),
    "GET /stock-levels": Expectation(SELLERS),
    "GET /stock-levels/summary": Expectation(MANAGERS),
    "GET /stock-levels/quantities": Expectation(SELLERS),
    "GET /stock-movements": Expectation(MANAGERS),
    "POST /stock-counts/preview": Expectation(MANAGERS, POS, fields=COUNT),
    "POST /stock-counts": Expectation(MANAGERS, POS, fields=COUNT),
    "GET /documents": Expectation(SELLERS),
    "POST /documents": Expectation(SELLERS, POS, fields=SALE),
    "POST /documents/post": Expectation(SELLERS, POS, fields={**SALE, "contactId": "$contact"}),
    "GET /documents/{id}": Expectation(SELLERS, POS, "$sale"),
    "PUT /documents/{id}": Expectation(SELLERS, POS, "$draft", {**SALE, "version": 1}),
    "DELETE /documents/{id}": Expectation(SELLERS, POS, "$draft"),
    "POST /documents/{id}/post": Expectation(SELLERS, POS, "$draft"),
    "POST /documents/{id}/cancel": Expectation(MANAGERS, POS, "$sale"),
}

REPORT_ROUTES = {
    **define_resource(
        *("/accounts", "$expenseAccount", BUSINESS, MANAGERS, ADMINS),
        create={**NEW_NAME, "code": "7000", "accountClass": "expense"},
    ),
    "GET /accounts/{id}/ledger": Expectation(MANAGERS, BUSINESS, "$account", CURRENT_MONTH),
    "GET /journals": Expectation(MANAGERS),
    "POST /journals": Expectation(
        ADMINS, BUSINESS, fields={"date": TODAY, "memo": "Refund", "lines": JOURNAL_LINES}
    ),
    "GET /journals/{id}": Expectation(MANAGERS, POS, "$journalEntry"),
    "POST /journals/{id}/reverse": Expectation(ADMINS, POS, "$journalEntry"),
    "GET /audit-events": Expectation(ADMINS),
    "GET /audit-events/{id}": Expectation(ADMINS, BUSINESS, "$auditEvent"),
    "GET /reports/trial-balance": Expectation(MANAGERS, fields=CURRENT_MONTH),
    "GET /reports/balance-sheet": Expectation(MANAGERS, fields=CURRENT_MONTH),
    "GET /reports/income-statement": Expectation(MANAGERS, fields=CURRENT_MONTH),
    "GET /reports/cash-flow": Expectation(MANAGERS, fields=CURRENT_MONTH),
    "GET /reports/tax-summary": Expectation(MANAGERS, fields=CURRENT_MONTH),
    "GET /reports/reconciliation": Expectation(MANAGERS, fields=CURRENT_MONTH),
    "GET /reports/{name}": Expectation(MANAGERS, NONE, "agent-performance", CURRENT_MONTH),
    "GET /dashboards/{name}": Expectation(MANAGERS, NONE, "inventory-value", CURRENT_MONTH),
    "GET /pos/tender-totals": Expectation(MANAGERS),
    "GET /pos/{id}/day": Expectation(MANAGERS, POS, "$pos"),
    "GET /pos/{id}/warehouses": Expectation(MANAGERS, POS, "$pos"),
    "GET /export/{entity}": Expectation(MANAGERS, NONE, "sales", CURRENT_MONTH),
    # Without a file, an allowed request fails validation.
    "POST /import/{entity}": Expectation(
        ADMINS, NONE, "customers", statuses={"admin": 422, "other_admin": 422}
    ),
}

STAFF_ROUTES = {
    "GET /attendance": Expectation(MEMBERS),
    "POST /attendance/clock-in": Expectation(MEMBERS, statuses={"agent": 409}),
    "POST /attendance/clock-out": Expectation(
        MEMBERS,
        statuses=dict.fromkeys((*MANAGERS, "employee", "other_manager", "other_admin"), 409),
    ),
    "GET /attendance/{id}": Expectation(MEMBERS, POS, "$attendance", statuses=EMPLOYEE_404),
    "PATCH /attendance/{id}": Expectation(
        MANAGERS, POS, "$attendance", {"reason": "Forgot", "clockIn": f"{TODAY}T08:00:00Z"}
    ),
    "POST /locations": Expectation(MEMBERS, fields={"pings": [PING]}),
    "GET /locations": Expectation(
        MEMBERS, POS, fields={"memberId": "$agent", "date": TODAY}, statuses=EMPLOYEE_404
    ),
    "GET /locations/latest": Expectation(MEMBERS),
    "GET /compensation": Expectation(MEMBERS),
    "POST /compensation": Expectation(MANAGERS, POS, fields=BONUS),
    "GET /compensation/balances": Expectation(
        MEMBERS, POS, fields={"memberId": "$agent"}, statuses=EMPLOYEE_404
    ),
    "GET /compensation/{id}": Expectation(MEMBERS, POS, "$compensation", statuses=EMPLOYEE_404),
    "POST /compensation/{id}/reverse": Expectation(MANAGERS, POS, "$compensation"),
    "GET /agent-sales": Expectation(("agent",), fields={"date": TODAY}),
}

EXPECTATIONS = ACCOUNT_ROUTES | SETTINGS_ROUTES | TRADE_ROUTES | REPORT_ROUTES | STAFF_ROUTES

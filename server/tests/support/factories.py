"""Arranges test data through the API. Keyword arguments are request fields."""

from uuid import UUID, uuid4

from tests.support.client import ApiClient
from tillstead.auth.passwords import hash_password
from tillstead.core.database import begin_transaction
from tillstead.core.principal import Role
from tillstead.members import administration

PASSWORD = uuid4().hex


def generate_email():
    return f"{uuid4().hex}@example.com"


def register_business(http, **business):
    business = {"name": "Harbor Provisions", "currency": "USD", "timeZone": "UTC", **business}
    login = ApiClient(http).post(
        "/auth/register",
        email=generate_email(),
        password=PASSWORD,
        displayName="Ada Admin",
        business=business,
    )
    return ApiClient(http, login)


def create_member(admin, role, pos_ids=None, **fields):
    """Return a signed-in client for a new member, by default of the admin's first POS."""
    email = generate_email()
    with begin_transaction() as session:
        member = administration.create_member(
            session,
            business_id=UUID(admin.business_id),
            email=email,
            password_hash=hash_password(PASSWORD),
            display_name=role.title(),
            role=Role(role),
            pos_ids=[UUID(pos_id) for pos_id in pos_ids or [admin.pos_id]],
        )
    if fields:
        admin.patch(f"/members/{member.id}", **fields)
    login = ApiClient(admin.http).post("/auth/login", email=email, password=PASSWORD)
    return ApiClient(admin.http, login)


def update_member(admin, member, **fields):
    return admin.patch(f"/members/{member.member_id}", **fields)


def create_pos(admin, name="Riverside", **fields):
    return admin.post("/pos", name=name, **fields)


def allow_negative_stock(admin):
    admin.patch(f"/pos/{admin.pos_id}", allowNegativeStock=True)


def create_warehouse(admin, name="Back room", **fields):
    return admin.post("/warehouses", **{"name": name, "posId": admin.pos_id, **fields})


def create_tax_rate(admin, percent):
    return admin.post("/tax-rates", name=f"Tax {percent}%", percent=percent)


def create_product(admin, name="Espresso beans", **fields):
    return admin.post("/products", **{"name": name, "basePrice": "10.00", **fields})


def create_customer(client, name="Café Lumen", **fields):
    return client.post("/contacts", type="customer", name=name, **fields)


def create_supplier(client, name="Highland Roasters", **fields):
    return client.post("/contacts", type="supplier", name=name, **fields)


def enable_financial_mode(admin, **fields):
    return admin.put("/business/financial-mode", enabled=True, **fields)


def build_line(product, quantity="1", **fields):
    return {"productId": product["id"], "quantity": quantity, **fields}


def build_tender(amount, method="cash", **fields):
    return {"method": method, "amount": amount, **fields}


def create_draft(client, document_type, **fields):
    return client.post("/documents", **{"type": document_type, "posId": client.pos_id, **fields})


def create_cash_sale_draft(client, product, quantity="1", amount="10.00", **fields):
    lines = [build_line(product, quantity)]
    return create_draft(client, "sale", lines=lines, tenders=[build_tender(amount)], **fields)


def post_draft(client, draft):
    return client.post(f"/documents/{draft['id']}/post")


def post_document(client, document_type, **fields):
    return post_draft(client, create_draft(client, document_type, **fields))


def cancel_document(client, document):
    return client.post(f"/documents/{document['id']}/cancel")


def post_purchase(client, product, quantity, unit_price, **fields):
    """Buy on credit, from a new supplier unless `contactId` is given."""
    fields["contactId"] = fields.get("contactId") or create_supplier(client)["id"]
    lines = [build_line(product, quantity, unitPrice=unit_price)]
    return post_document(client, "purchase", lines=lines, **fields)


def post_sale(client, product, quantity="1", **fields):
    """Sell on credit to a new customer, unless `contactId` or `tenders` is given."""
    if "contactId" not in fields and "tenders" not in fields:
        fields["contactId"] = create_customer(client)["id"]
    return post_document(client, "sale", lines=[build_line(product, quantity)], **fields)


def build_return_fields(original, quantity="1"):
    """Describe a return of `quantity` of the first line of a posted sale or purchase."""
    lines = [{"originalLineId": original["lines"][0]["id"], "quantity": quantity}]
    return {"posId": original["posId"], "originalDocumentId": original["id"], "lines": lines}


def create_return_draft(client, original, quantity="1", **fields):
    fields |= build_return_fields(original, quantity)
    return create_draft(client, f"{original['type']}_return", **fields)


def post_return(client, original, quantity="1", **fields):
    return post_draft(client, create_return_draft(client, original, quantity, **fields))


def post_payment(client, contact_id, direction, amount, method="cash", **fields):
    fields |= {"contactId": contact_id, "direction": direction}
    return post_document(client, "payment", tenders=[build_tender(amount, method)], **fields)


def post_cash_adjustment(client, reason, direction, amount, **fields):
    fields |= {"reason": reason, "direction": direction, "tenders": [build_tender(amount)]}
    return post_document(client, "cash_adjustment", **fields)


def create_stocked_product(admin, quantity="100", unit_cost="4.00", **fields):
    product = create_product(admin, **fields)
    post_purchase(admin, product, quantity, unit_cost)
    return product

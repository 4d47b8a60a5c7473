"""Arranges and reads prices, contacts' payments and lists."""

from tests.support.factories import build_tender, post_document


def build_override(product, scope, scope_id, **fields):
    defaults = {"price": "9.00", "validFrom": "2027-03-01"}
    return {"productId": product["id"], "scope": scope, "scopeId": scope_id, **defaults, **fields}


def create_override(admin, product, scope, scope_id, **fields):
    return admin.post("/price-overrides", **build_override(product, scope, scope_id, **fields))


def post_customer_payment(client, customer, amount, **fields):
    fields = {"contactId": customer["id"], "tenders": [build_tender(amount)], **fields}
    return post_document(client, "payment", direction="in", **fields)


def list_values(client, path, field, **query):
    return [item[field] for item in client.list_items(path, **query)]


def list_page_values(client, path, field, **query):
    """Follow `nextCursor` to the end, and return the values of `field` on each page."""
    page = client.get(path, **query)
    values = [item[field] for item in page["items"]]
    if page["nextCursor"] is None:
        return [values]
    return [
        values,
        *list_page_values(client, path, field, **query | {"cursor": page["nextCursor"]}),
    ]


def list_audit_actions(admin, record):
    return sorted(list_values(admin, "/audit-events", "action", entityId=record["id"]))

"""The business that the state machine starts with, and a plain model of its stock."""

from collections import Counter
from decimal import Decimal

from tests.properties.strategies import Records
from tests.support import factories
from tests.support.lists import list_values

LINE_SIGNS = {"purchase": 1, "sale_return": 1, "in": 1}


def create_records(admin):
    """Create three POS units, the second with negative stock. Return (records, agent client)."""
    factories.create_warehouse(admin)
    factories.create_pos(admin, "Riverside", allowNegativeStock=True)
    factories.create_pos(admin, "Market Hall")
    pay_terms = {"payType": "hourly", "payRate": "12.35", "commissionPercent": "3.5"}
    pos_ids = list_values(admin, "/pos", "id")
    agent = factories.create_member(admin, "agent", pos_ids, **pay_terms)
    goods = [
        factories.create_product(admin, cost="2.50", reorderLevel="3", taxRateId=tax_rate["id"])
        for tax_rate in (factories.create_tax_rate(admin, percent) for percent in ("21", "8.875"))
    ]
    records = Records(
        warehouses=admin.list_items("/warehouses"),
        good_ids=[product["id"] for product in goods],
        service_id=factories.create_product(admin, kind="service", cost="1.00")["id"],
        customer_id=factories.create_customer(admin)["id"],
        supplier_id=factories.create_supplier(admin)["id"],
        agent_id=agent.member_id,
        expense_account_id=admin.list_items("/accounts")[-1]["id"],
    )
    return records, agent


def post_opening_stock(admin, records):
    lines = [
        {"productId": product_id, "quantity": "20", "direction": "in"}
        for product_id in records.good_ids
    ]
    return [
        factories.post_document(admin, "adjustment", posId=pos_id, reason="opening", lines=lines)
        for pos_id in records.pos_ids
    ]


def calculate_quantities(posted_documents):
    """Return the non-zero {(warehouse id, product id): quantity} that the documents leave."""
    quantities = Counter()
    for document in posted_documents:
        for line in document["lines"]:
            if line["productKind"] == "service":
                continue
            quantity = Decimal(line["quantity"])
            sign = LINE_SIGNS.get(line["direction"] or document["type"], -1)
            quantities[document["warehouseId"], line["productId"]] += sign * quantity
            if document["type"] == "transfer":
                quantities[document["destinationWarehouseId"], line["productId"]] += quantity
    return {key: quantity for key, quantity in quantities.items() if quantity}

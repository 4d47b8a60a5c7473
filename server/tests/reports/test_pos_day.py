from tests.support.factories import (
    build_tender,
    cancel_document,
    create_customer,
    create_member,
    create_pos,
    create_product,
    create_stocked_product,
    create_tax_rate,
    create_warehouse,
    post_document,
    post_return,
    post_sale,
    register_business,
)
from tests.support.queries import get_pos_day


def list_amounts(rows, key):
    return [(row[key], row["amount"]) for row in rows]


def test_tendered_amount_is_net_of_refunds(admin, service):
    sale = post_sale(admin, service, "3", tenders=[build_tender("30.00")])
    post_return(admin, sale, tenders=[build_tender("10.00")])

    assert get_pos_day(admin)["tendered"] == {"amount": "20.00", "saleCount": 1, "returnCount": 1}


def test_split_payment_counts_under_each_method(admin, service):
    post_sale(admin, service, tenders=[build_tender("4.00"), build_tender("6.00", "card")])

    methods = get_pos_day(admin)["methods"]

    assert list_amounts(methods, "method") == [("card", "6.00"), ("cash", "4.00")]


def test_unpaid_amount_is_the_part_without_tenders(admin, service):
    customer = create_customer(admin)
    post_sale(admin, service, contactId=customer["id"], tenders=[build_tender("4.00")])

    assert get_pos_day(admin)["unpaid"] == {"amount": "6.00", "saleCount": 1, "returnCount": 0}


def test_tenders_count_under_the_member_who_posted(admin, service):
    post_sale(admin, service, tenders=[build_tender("10.00")])
    post_sale(create_member(admin, "manager"), service, "2", tenders=[build_tender("20.00")])

    members = get_pos_day(admin)["members"]

    assert list_amounts(members, "displayName") == [("Ada Admin", "10.00"), ("Manager", "20.00")]


def test_hours_are_in_the_business_time_zone(http):
    admin = register_business(http, timeZone="America/Mexico_City")
    post_sale(admin, create_product(admin, kind="service"), tenders=[build_tender("10.00")])

    assert list_amounts(get_pos_day(admin)["hours"], "hour") == [(6, "10.00")]


def test_totals_separate_discounts_returns_and_tax(admin):
    product = create_stocked_product(admin, taxRateId=create_tax_rate(admin, "10")["id"])
    post_return(admin, post_sale(admin, product, "4", fixedDiscount="8.00"))

    assert get_pos_day(admin)["totals"] == {
        "grossRevenue": "40.00",
        "discounts": "8.00",
        "returns": "8.00",
        "tax": "2.40",
        "total": "26.40",
    }


def test_cancelled_sale_leaves_the_day(admin, service):
    cancel_document(admin, post_sale(admin, service, tenders=[build_tender("10.00")]))

    assert get_pos_day(admin)["tendered"] == {"amount": "0.00", "saleCount": 0, "returnCount": 0}


def test_cash_summary_carries_earlier_days_forward(admin, service):
    post_sale(admin, service, "5", date="2027-03-14", tenders=[build_tender("50.00")])
    post_sale(admin, service, "2", tenders=[build_tender("10.00"), build_tender("10.00", "card")])
    tenders = [build_tender("15.00")]
    post_document(admin, "cash_adjustment", reason="owner", direction="out", tenders=tenders)

    assert get_pos_day(admin)["cash"] == {
        "opening": "50.00",
        "changes": [
            {"documentType": "sale", "amount": "10.00"},
            {"documentType": "cash_adjustment", "amount": "-15.00"},
        ],
        "closing": "45.00",
    }


def test_tender_totals_cover_only_the_scope(admin, service):
    post_sale(admin, service, tenders=[build_tender("10.00")])
    post_sale(admin, service, posId=create_pos(admin)["id"], tenders=[build_tender("10.00")])

    totals = create_member(admin, "manager").get("/pos/tender-totals")["items"]

    assert list_amounts(totals, "posId") == [(admin.pos_id, "10.00")]


def test_warehouse_summaries_count_value_and_low_stock(admin):
    create_stocked_product(admin, "2", "4.00", reorderLevel="5")
    create_stocked_product(admin, "10", "1.00", name="Green tea")
    create_warehouse(admin)

    summaries = admin.get(f"/pos/{admin.pos_id}/warehouses")["items"]

    assert [(item["value"], item["productCount"], item["lowStockCount"]) for item in summaries] == [
        ("18.00", 2, 1),
        ("0.00", 0, 0),
    ]

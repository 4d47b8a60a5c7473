"""One small business, built once per mode. The tests that use it only read.

Beans sell at 10 and cost 4. Mugs sell at 25 plus 20% tax and cost 10. Grinding is a service that
sells at 5 and costs 1. The agent earns 10%.

| Date   | POS       | Event                                | Net | COGS | Cash | Balance |
| ------ | --------- | ------------------------------------ | --- | ---- | ---- | ------- |
| 1 Feb  | Main      | Opening cash                         |     |      | 1000 |         |
| 20 Feb | Main      | Buy 100 beans                        |     |      |      | 400 AP  |
| 22 Feb | Main      | Sell 10 beans to Lumen               | 100 | 40   |      | 100 AR  |
| 1 Mar  | Riverside | Buy 20 mugs                          |     |      | -100 | 140 AP  |
| 2 Mar  | Riverside | Return 2 mugs to the supplier        |     |      |      | -24 AP  |
| 3 Mar  | Main      | Agent sells Lumen 20 beans, less 10% | 180 | 80   | 80   | 100 AR  |
| 5 Mar  | Main      | Lumen returns 5 of them              | -45 | -20  |      | -45 AR  |
| 6 Mar  | Riverside | Walk-in buys 4 mugs and 2 grindings  | 110 | 42   | 130  |         |
| 8 Mar  | Main      | Sell 30 beans to Meridian, cancelled |     |      |      |         |
| 9 Mar  | Riverside | Sell 2 mugs to the deli              | 50  | 20   |      | 60 AR   |
| 10 Mar | Main      | Lumen pays                           |     |      | 60   | -60 AR  |
| 11 Mar | Main      | Pay the roaster                      |     |      | -150 | -150 AP |
| 12 Mar | Both      | Shifts of 8.5 h and, flagged, 4.25 h |     |      |      |         |
| 15 Mar | Main      | Walk-in buys 1 bag of beans          | 10  | 4    | 10   |         |
"""

from types import SimpleNamespace

import pytest
import time_machine

from tests.support import factories
from tests.support.factories import (
    build_line,
    build_tender,
    post_document,
    post_purchase,
    post_return,
    post_sale,
)


def post_main_store_trade(admin, agent, beans):
    roaster = {"contactId": factories.create_supplier(admin)["id"]}
    lumen = {"contactId": factories.create_customer(admin)["id"]}
    factories.post_cash_adjustment(admin, "opening", "in", "1000.00", date="2027-02-01")
    post_purchase(admin, beans, "100", "4.00", date="2027-02-20", **roaster)
    post_sale(admin, beans, "10", date="2027-02-22", **lumen)
    agent_sale = post_document(
        admin,
        "sale",
        date="2027-03-03",
        agentId=agent.member_id,
        lines=[build_line(beans, "20", discountPercent="10")],
        tenders=[build_tender("80.00")],
        **lumen,
    )
    post_return(admin, agent_sale, "5", date="2027-03-05")
    meridian = factories.create_customer(admin, "Hotel Meridian")
    payment = {"contactId": meridian["id"], "tenders": [build_tender("200.00")]}
    factories.cancel_document(admin, post_sale(admin, beans, "30", date="2027-03-08", **payment))
    factories.post_payment(admin, lumen["contactId"], "in", "60.00", date="2027-03-10")
    factories.post_payment(
        admin, roaster["contactId"], "out", "150.00", "bank_transfer", date="2027-03-11"
    )


def post_riverside_trade(admin, pos_id):
    tax_rate = factories.create_tax_rate(admin, "20")
    mug = factories.create_product(
        admin, "Mug", basePrice="25.00", taxRateId=tax_rate["id"], reorderLevel="12"
    )
    grinding = factories.create_product(
        admin, "Grinding", kind="service", basePrice="5.00", cost="1.00"
    )
    pottery = factories.create_supplier(admin, "Clayworks")
    terms = {"contactId": pottery["id"], "tenders": [build_tender("100.00", "bank_transfer")]}
    purchase = post_purchase(admin, mug, "20", "10.00", date="2027-03-01", posId=pos_id, **terms)
    post_return(admin, purchase, "2", date="2027-03-02")
    lines = [build_line(mug, "4"), build_line(grinding, "2")]
    tenders = [build_tender("130.00", "card")]
    post_document(admin, "sale", date="2027-03-06", posId=pos_id, lines=lines, tenders=tenders)
    deli = factories.create_customer(admin, "Corner Deli")
    post_sale(admin, mug, "2", date="2027-03-09", posId=pos_id, contactId=deli["id"])


def record_timely_shift(clock, member, start_time, end_time):
    for route, instant in (("clock-in", start_time), ("clock-out", end_time)):
        clock.move_to(instant)
        member.post(f"/attendance/{route}", occurredAt=instant)


def create_small_business(http, *, is_financial):
    with time_machine.travel("2027-03-12T07:00:00+00:00") as clock:
        admin = factories.register_business(http)
        admin.patch(f"/pos/{admin.pos_id}", name="Main")
        riverside_id = factories.create_pos(admin)["id"]
        if is_financial:
            factories.enable_financial_mode(admin, startDate="2027-02-01")
        agent = factories.create_member(admin, "agent", commissionPercent="10")
        employee = factories.create_member(admin, "employee", [riverside_id])
        manager = factories.create_member(admin, "manager", [riverside_id])
        beans = factories.create_product(admin, "Beans", reorderLevel="50")
        post_main_store_trade(admin, agent, beans)
        post_riverside_trade(admin, riverside_id)
        record_timely_shift(clock, agent, "2027-03-12T09:00:00Z", "2027-03-12T13:15:00Z")
        record_timely_shift(clock, employee, "2027-03-12T14:00:00Z", "2027-03-12T22:30:00Z")
        clock.move_to("2027-03-15T09:30:00Z")
        post_sale(admin, beans, tenders=[build_tender("10.00")])
    pos_ids = [admin.pos_id, riverside_id]
    return SimpleNamespace(admin=admin, riverside_manager=manager, agent=agent, pos_ids=pos_ids)


@pytest.fixture(scope="session")
def financial_business(http):
    return create_small_business(http, is_financial=True)


@pytest.fixture(scope="session")
def operational_business(http):
    return create_small_business(http, is_financial=False)


@pytest.fixture(scope="session", params=["financial", "operational"])
def business(request):
    return request.getfixturevalue(f"{request.param}_business")

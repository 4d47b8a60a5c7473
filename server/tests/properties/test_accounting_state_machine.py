"""Random trading, with the invariants checked after each step.

STATE_MACHINE_EXAMPLES and STATE_MACHINE_SEED select a longer or different run. With `-s` it prints
how many steps had each outcome.
"""

import datetime as dt
import os
from collections import Counter
from decimal import ROUND_DOWN, Decimal

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.properties.business import calculate_quantities, create_records, post_opening_stock
from tests.properties.strategies import AMOUNTS, DAY_OFFSETS, METHODS, build_document_strategies
from tests.support.factories import build_tender, register_business
from tests.support.invariants import list_failed_checks
from tests.support.staff import record_shift

# The refusals that a random request may get. Any other error fails the test.
EXPECTED_ERROR_CODES = {
    *("insufficient_stock", "period_locked", "same_warehouse", "same_destination"),
    *("discount_exceeds_amount", "document_has_returns"),
    *("return_quantity_exceeded", "return_before_original"),
}
TRADE_TYPES = ("sale", "purchase", "sale_return", "purchase_return")
STOCK_TYPES = ("transfer", "adjustment", "manufacturing")
MONEY_TYPES = ("payment", "balance_adjustment", "cash_adjustment")


class AccountingMachine(RuleBasedStateMachine):
    def __init__(self, http, clock, outcome_counts):
        super().__init__()
        self.clock, self.outcome_counts = clock, outcome_counts
        self.move_clock(dt.datetime(2027, 3, 29, 12, tzinfo=dt.UTC))
        self.admin = register_business(http)
        self.records, self.agent = create_records(self.admin)
        self.strategies = build_document_strategies(self.records)
        self.posted_documents = post_opening_stock(self.admin, self.records)
        self.last_toggle_step = outcome_counts.total()

    def move_clock(self, time):
        self.now = time
        self.clock.move_to(time)

    def draw_date(self, data):
        return str(self.now.date() - dt.timedelta(days=data.draw(DAY_OFFSETS)))

    def list_originals(self):
        return [item for item in self.posted_documents if item["type"] in ("sale", "purchase")]

    def send_request(self, path, **body):
        """Return the reply to a POST, or None after an expected refusal."""
        response = self.admin.send("POST", path, **body)
        if response.is_success:
            return response.json()
        assert response.json()["code"] in EXPECTED_ERROR_CODES, response.text
        self.outcome_counts["refused"] += 1
        return None

    def post_content(self, data, **content):
        content["date"] = self.draw_date(data)
        if (draft := self.send_request("/documents", **content)) is None:
            return
        path = f"/documents/{draft['id']}"
        paid_share = Decimal(data.draw(st.sampled_from(["0", "0.4", "1"])))
        if draft["type"] in TRADE_TYPES and paid_share:
            amount = (Decimal(draft["total"]) * paid_share).quantize(Decimal("0.01"), ROUND_DOWN)
            tenders = [build_tender(str(amount), data.draw(METHODS))]
            self.admin.put(path, **content, tenders=tenders, version=1)
        if document := self.send_request(f"{path}/post"):
            self.posted_documents.append(document)
            self.outcome_counts[document["type"]] += 1

    def post_new_document(self, data, document_type):
        warehouse = data.draw(st.sampled_from(self.records.warehouses))
        content = data.draw(self.strategies[document_type])
        if "lines" in content:
            content["warehouseId"] = warehouse["id"]
        self.post_content(data, type=document_type, posId=warehouse["posId"], **content)

    @initialize(is_financial_mode_on=st.booleans(), prices_include_tax=st.booleans())
    def configure_business(self, is_financial_mode_on, prices_include_tax):
        self.admin.patch("/business", pricesIncludeTax=prices_include_tax)
        self.is_financial_mode_on = is_financial_mode_on
        self.admin.put("/business/financial-mode", enabled=is_financial_mode_on)

    @rule(data=st.data())
    def post_purchase(self, data):
        self.post_new_document(data, "purchase")

    @rule(data=st.data())
    def post_sale(self, data):
        self.post_new_document(data, "sale")

    @rule(data=st.data(), document_type=st.sampled_from(STOCK_TYPES))
    def post_stock_document(self, data, document_type):
        self.post_new_document(data, document_type)

    @rule(data=st.data(), document_type=st.sampled_from(MONEY_TYPES))
    def post_money_document(self, data, document_type):
        self.post_new_document(data, document_type)

    @precondition(list_originals)
    @rule(data=st.data())
    def post_return(self, data):
        original = data.draw(st.sampled_from(self.list_originals()))
        line = data.draw(st.sampled_from(original["lines"]))
        quantity = data.draw(st.sampled_from(["0.111", "1", line["quantity"]]))
        self.post_content(
            data,
            type=f"{original['type']}_return",
            posId=original["posId"],
            originalDocumentId=original["id"],
            lines=[{"originalLineId": line["id"], "quantity": quantity}],
        )

    @precondition(lambda self: self.posted_documents)
    @rule(data=st.data())
    def cancel_document(self, data):
        document = data.draw(st.sampled_from(self.posted_documents))
        if self.send_request(f"/documents/{document['id']}/cancel"):
            self.posted_documents.remove(document)
            self.outcome_counts["cancellation"] += 1

    @precondition(lambda self: self.outcome_counts.total() > self.last_toggle_step + 2)
    @rule()
    def toggle_financial_mode(self):
        self.is_financial_mode_on = not self.is_financial_mode_on
        self.admin.put("/business/financial-mode", enabled=self.is_financial_mode_on)
        self.outcome_counts["financial_mode"] += 1
        self.last_toggle_step = self.outcome_counts.total()

    @rule(minute_count=st.integers(1, 600), locks_period=st.sampled_from([False, False, True]))
    def work_next_day(self, minute_count, locks_period):
        self.move_clock(self.now + dt.timedelta(days=1))
        start_time = self.now - dt.timedelta(minutes=minute_count)
        record_shift(self.agent, start_time.isoformat(), self.now.isoformat())
        lock_date = str(self.now.date() - dt.timedelta(days=2))
        self.admin.patch("/business", lockDate=lock_date if locks_period else None)
        self.outcome_counts["wages"] += 1

    @rule(data=st.data(), entry_type=st.sampled_from(["paid", "advance", "earned"]), amount=AMOUNTS)
    def record_compensation(self, data, entry_type, amount):
        body = {"memberId": self.agent.member_id, "type": entry_type, "amount": amount}
        pos_id = data.draw(st.sampled_from(self.records.pos_ids))
        if self.send_request("/compensation", **body, posId=pos_id, date=self.draw_date(data)):
            self.outcome_counts[entry_type] += 1

    @invariant()
    def check_reconciliation(self):
        assert list_failed_checks(self.admin) == []

    @invariant()
    def check_stock_quantities(self):
        quantities = {
            (level["warehouseId"], level["productId"]): Decimal(level["quantity"])
            for level in self.admin.list_items("/stock-levels")
            if Decimal(level["quantity"]) or Decimal(level["value"])
        }
        assert quantities == calculate_quantities(self.posted_documents)


def test_invariants_hold_after_each_operation(http, clock):
    outcome_counts = Counter()

    @seed(int(os.environ.get("STATE_MACHINE_SEED", "1")))
    def create_machine():
        return AccountingMachine(http, clock, outcome_counts)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=int(os.environ.get("STATE_MACHINE_EXAMPLES", "4")),
            stateful_step_count=50,
            phases=[Phase.generate],
            deadline=None,
            suppress_health_check=list(HealthCheck),
        ),
    )
    print(f"\n{outcome_counts.total()} steps: {dict(outcome_counts.most_common())}")

"""Request fields for the state machine. Each strategy takes the business's `Records`."""

from dataclasses import dataclass

from hypothesis import strategies as st

QUANTITIES = st.sampled_from(["1", "2", "3", "0.333", "1.5", "7", "20"])
UNIT_PRICES = st.sampled_from(["1.00", "0.00", "0.01", "1.01", "3.33", "19.99", "500.00"])
AMOUNTS = st.sampled_from(["5.00", "0.01", "33.33", "250.00"])
METHODS = st.sampled_from(["cash", "card", "bank_transfer"])
DIRECTIONS = st.sampled_from(["in", "out"])
DAY_OFFSETS = st.sampled_from([0, 0, 0, 1, 3, 45])
TENDERS = st.lists(
    st.fixed_dictionaries({"method": METHODS, "amount": AMOUNTS}), min_size=1, max_size=2
)


@dataclass(frozen=True)
class Records:
    warehouses: list[dict]
    good_ids: list[str]
    service_id: str
    customer_id: str
    supplier_id: str
    agent_id: str
    expense_account_id: str

    @property
    def pos_ids(self):
        return list(dict.fromkeys(warehouse["posId"] for warehouse in self.warehouses))


def build_lines(product_ids, **fields):
    line = {"productId": st.sampled_from(product_ids), "quantity": QUANTITIES, **fields}
    return st.lists(st.fixed_dictionaries(line), min_size=1, max_size=3)


def build_document_strategies(records):
    """Return {type: strategy of its own fields} for each type that has no original."""
    contact_ids = st.sampled_from([records.customer_id, records.supplier_id])
    trade_fields = {
        "fixedDiscount": st.sampled_from(["0.00", "0.00", "0.10"]),
        "lines": build_lines(
            [*records.good_ids, records.service_id],
            unitPrice=UNIT_PRICES,
            discountPercent=st.sampled_from(["0", "0", "12.5"]),
        ),
    }
    inputs, outputs = (
        build_lines(records.good_ids, direction=st.just(direction)) for direction in ("out", "in")
    )
    fields_by_type = {
        "purchase": {"contactId": st.just(records.supplier_id), **trade_fields},
        "sale": {
            "contactId": st.just(records.customer_id),
            "agentId": st.sampled_from([records.agent_id, None]),
            **trade_fields,
        },
        "transfer": {
            "destinationWarehouseId": st.sampled_from([item["id"] for item in records.warehouses]),
            "lines": build_lines(records.good_ids),
        },
        "adjustment": {
            "reason": st.sampled_from(["opening", "count", "damage", "other"]),
            "lines": build_lines(
                records.good_ids, direction=DIRECTIONS, unitPrice=st.none() | UNIT_PRICES
            ),
        },
        "manufacturing": {"lines": st.builds(list.__add__, inputs, outputs)},
        "payment": {"contactId": contact_ids, "direction": DIRECTIONS, "tenders": TENDERS},
        "balance_adjustment": {
            "contactId": contact_ids,
            "reason": st.sampled_from(["opening", "write_off"]),
            "amount": st.sampled_from(["40.00", "-12.34"]),
        },
    }
    strategies = {name: st.fixed_dictionaries(fields) for name, fields in fields_by_type.items()}
    return strategies | {"cash_adjustment": build_cash_adjustment_strategy(records)}


def build_cash_adjustment_strategy(records):
    fields_by_reason = {
        "opening": {},
        "owner": {},
        "expense": {"accountId": st.just(records.expense_account_id)},
        "transfer": {
            "direction": st.just("out"),
            "destinationPosId": st.sampled_from(records.pos_ids),
            "destinationMethod": METHODS,
        },
    }
    return st.one_of(
        st.fixed_dictionaries(
            {"reason": st.just(reason), "direction": DIRECTIONS, "tenders": TENDERS, **fields}
        )
        for reason, fields in fields_by_reason.items()
    )

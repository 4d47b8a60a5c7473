from enum import StrEnum


class DocumentType(StrEnum):
    SALE = "sale"
    SALE_RETURN = "sale_return"
    PURCHASE = "purchase"
    PURCHASE_RETURN = "purchase_return"
    TRANSFER = "transfer"
    ADJUSTMENT = "adjustment"
    MANUFACTURING = "manufacturing"
    PAYMENT = "payment"
    BALANCE_ADJUSTMENT = "balance_adjustment"
    CASH_ADJUSTMENT = "cash_adjustment"


class DocumentStatus(StrEnum):
    DRAFT = "draft"
    POSTED = "posted"
    CANCELLED = "cancelled"


class Direction(StrEnum):
    IN = "in"
    OUT = "out"


class Reason(StrEnum):
    OPENING = "opening"
    COUNT = "count"
    DAMAGE = "damage"
    OTHER = "other"
    WRITE_OFF = "write_off"
    EXPENSE = "expense"
    OWNER = "owner"
    TRANSFER = "transfer"


class PriceSource(StrEnum):
    AGENT = "agent"
    CUSTOMER = "customer"
    POS = "pos"
    BASE = "base"
    MANUAL = "manual"
    COST = "cost"
    ORIGINAL = "original"

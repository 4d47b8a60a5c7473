from collections.abc import Sequence
from functools import partial
from typing import Any

from tillstead.business.periods import require_open_date
from tillstead.catalog.price_overrides import publish_price_list_changes
from tillstead.contacts.models import Contact, ContactType
from tillstead.contacts.schemas import ContactCreate, ContactUpdate
from tillstead.core.principal import Role
from tillstead.documents.bulk_posting import OpeningBalance, post_opening_balances
from tillstead.documents.enums import DocumentType
from tillstead.documents.schemas import DocumentContent
from tillstead.imports.entities import headings
from tillstead.imports.importer import FieldType, ImportContext, Importer, ImportField
from tillstead.imports.lookup import (
    RecordIndex,
    find_only_match,
    load_records,
    load_target_pos,
    select_reference,
)
from tillstead.imports.reading.text import normalize_key
from tillstead.imports.records import write_catalog_records
from tillstead.imports.rows import DuplicateDetector, ImportRow
from tillstead.imports.validation import assign_changes, validate_body
from tillstead.members.models import Member

# Bounds the memory that the documents and their rows take.
BALANCE_BATCH_SIZE = 500
BALANCE_FIELD_KEYS = {"amount": "opening_balance", "date": "opening_balance_date"}


def plan_contacts(
    contact_type: ContactType, context: ImportContext, rows: Sequence[ImportRow]
) -> None:
    contacts = RecordIndex(load_records(context, Contact, Contact.type == contact_type), "name")
    members = RecordIndex(load_records(context, Member), "display_name", "email")
    duplicates = DuplicateDetector()
    for row in rows:
        name_parts = row.select_values("first_name", "last_name").values()
        body = {"type": contact_type, **row.select_values("phone", "email", "tax_number")}
        if name := row.values.get("name") or " ".join(name_parts):
            row.values["name"] = name
            with row.capture_error("name"):
                row.existing = find_only_match(contacts.list_matches(name))
            duplicates.check_key(row, "name", normalize_key(name))
            if row.existing is None:
                body["name"] = name
        if "agent" in row.values:
            resolve_agent(row, members, body)
        assign_changes(row, body, ContactCreate, ContactUpdate)
    validate_opening_balances(context, list(filter(has_opening_balance, rows)))


def resolve_agent(row: ImportRow, members: RecordIndex, body: dict[str, Any]) -> None:
    current_id = row.existing.agent_id if row.existing else None
    agents = [
        member
        for member in members.list_matches(row.values["agent"])
        if member.role is Role.AGENT or member.id == current_id
    ]
    with row.capture_error("agent"):
        body["agent_id"] = select_reference(agents, current_id).id


def has_opening_balance(row: ImportRow) -> bool:
    return row.existing is None and bool(row.values.get("opening_balance"))


def validate_opening_balances(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    if not rows:
        return
    document = {"type": DocumentType.BALANCE_ADJUSTMENT, "pos_id": load_target_pos(context).id}
    for row in rows:
        values = {name: row.values.get(key) for name, key in BALANCE_FIELD_KEYS.items()}
        validate_body(row, DocumentContent, document | values, BALANCE_FIELD_KEYS)
        if date := values["date"]:
            with row.capture_error("opening_balance_date"):
                require_open_date(context.business, date)


def write_opening_balances(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    business, pos = context.business, load_target_pos(context)
    balances = [
        OpeningBalance(
            contact=Contact(business_id=business.id, **row.changes),
            amount=row.values["opening_balance"],
            date=row.values.get("opening_balance_date"),
        )
        for row in rows
    ]
    post_opening_balances(context.session, context.principal, business, pos, balances)


def write_contacts(context: ImportContext, rows: Sequence[ImportRow]) -> None:
    write_catalog_records(context, Contact, rows)
    balance_rows = list(filter(has_opening_balance, rows))
    for start_index in range(0, len(balance_rows), BALANCE_BATCH_SIZE):
        write_opening_balances(
            context, balance_rows[start_index : start_index + BALANCE_BATCH_SIZE]
        )

    # The prices of a customer who has another agent now are visible on other phones.
    contact_ids = [row.existing.id for row in rows if row.existing and "agent_id" in row.changes]
    publish_price_list_changes(context.session, context.business.id, contact_ids)


def define_fields(type_headings: str, *extra_fields: ImportField) -> list[ImportField]:
    return [
        ImportField("name", FieldType.TEXT, f"name, {type_headings}, {headings.CONTACT_NAME}"),
        ImportField("first_name", FieldType.TEXT, headings.FIRST_NAME),
        ImportField("last_name", FieldType.TEXT, headings.LAST_NAME),
        ImportField("phone", FieldType.IDENTIFIER, headings.PHONE),
        ImportField("email", FieldType.TEXT, headings.EMAIL),
        ImportField("tax_number", FieldType.IDENTIFIER, headings.TAX_NUMBER),
        *extra_fields,
        ImportField("opening_balance", FieldType.MONEY, headings.OPENING_BALANCE),
        ImportField("opening_balance_date", FieldType.DATE, headings.OPENING_BALANCE_DATE),
    ]


CUSTOMER_IMPORTER = Importer(
    fields=define_fields(headings.CUSTOMER, ImportField("agent", FieldType.TEXT, headings.AGENT)),
    required_groups=[("name", "first_name", "last_name")],
    sheet_keywords=("customer", "client", "debtor"),
    plan_rows=partial(plan_contacts, ContactType.CUSTOMER),
    write_rows=write_contacts,
)
SUPPLIER_IMPORTER = Importer(
    fields=define_fields(headings.SUPPLIER),
    required_groups=CUSTOMER_IMPORTER.required_groups,
    sheet_keywords=("supplier", "vendor", "creditor"),
    plan_rows=partial(plan_contacts, ContactType.SUPPLIER),
    write_rows=write_contacts,
)

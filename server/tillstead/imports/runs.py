"""Previews and commits an import. Both plan the rows in the same way."""

import gc
from collections.abc import Sequence
from hashlib import sha256

from sqlalchemy.orm import Session

from tillstead.audit.log import insert_with_audit
from tillstead.business.locking import lock_business
from tillstead.business.models import Business
from tillstead.core.errors import ConflictError, InvalidRequestError
from tillstead.core.principal import Principal
from tillstead.core.records import find_created_record
from tillstead.imports.entities.contacts import CUSTOMER_IMPORTER, SUPPLIER_IMPORTER
from tillstead.imports.entities.opening_stock import OPENING_STOCK_IMPORTER
from tillstead.imports.entities.price_overrides import define_price_override_importer
from tillstead.imports.entities.products import define_product_importer
from tillstead.imports.importer import ImportContext, Importer
from tillstead.imports.models import ImportEntity, ImportRun
from tillstead.imports.reading.archive import MAX_FILE_SIZE
from tillstead.imports.reading.layout import detect_layout
from tillstead.imports.reading.table import read_table
from tillstead.imports.reading.text import clean_text, truncate_text
from tillstead.imports.reading.workbook import load_visible_sheets
from tillstead.imports.results import build_response, count_actions
from tillstead.imports.rows import ImportRow
from tillstead.imports.schemas import (
    ImportCounts,
    ImportForm,
    ImportResponse,
    RowAction,
    SkipReason,
)


def select_importer(entity: ImportEntity, business: Business) -> Importer:
    match entity:
        case ImportEntity.CUSTOMERS:
            return CUSTOMER_IMPORTER
        case ImportEntity.SUPPLIERS:
            return SUPPLIER_IMPORTER
        case ImportEntity.PRODUCTS:
            return define_product_importer(prices_include_tax=business.prices_include_tax)
        case ImportEntity.PRICE_OVERRIDES:
            return define_price_override_importer(prices_include_tax=business.prices_include_tax)
        case ImportEntity.OPENING_STOCK:
            return OPENING_STOCK_IMPORTER


def run_import(
    session: Session, principal: Principal, entity: ImportEntity, form: ImportForm
) -> ImportResponse:
    business = session.get_one(Business, principal.business_id)
    importer = select_importer(entity, business)
    context = ImportContext(session, principal, business, form)
    content = form.file.file.read(MAX_FILE_SIZE + 1)
    file_name = clean_text(form.file_name or form.file.filename or "")

    sheets = load_visible_sheets(content, file_name)
    layout = detect_layout(sheets, importer, form)
    rows = read_table(sheets[layout.sheet], layout, importer, business.currency)
    # openpyxl's objects form cycles that hold the expanded file until a full collection.
    del sheets
    gc.collect()
    if not form.commit:
        return build_response(layout, plan_import(context, importer, rows), rows)

    # The lock keeps the plan valid until it is written. It blocks posting, so it is taken only
    # after the workbook has been read.
    lock_business(session, business.id, is_shared=False)
    request_hash = calculate_request_hash(entity, form, content)
    if previous_run := find_created_record(session, principal, ImportRun, form.id):
        require_same_request(previous_run, request_hash)
        return build_response(layout, ImportCounts.model_validate(previous_run), [])

    counts = plan_import(context, importer, rows)
    if counts.error_count and not form.skip_errors:
        message = f"{counts.error_count} rows have errors and skipErrors is false"
        raise InvalidRequestError("import_has_errors", message, count=counts.error_count)
    run = ImportRun(
        id=form.id,
        business_id=business.id,
        entity=entity,
        file_name=truncate_text(file_name),
        request_hash=request_hash,
        **counts.model_dump(),
    )
    insert_with_audit(session, principal, run)
    changed_rows = [row for row in rows if row.action in (RowAction.CREATE, RowAction.UPDATE)]
    if changed_rows:
        importer.write_rows(context, changed_rows)
    return build_response(layout, counts, rows)


def plan_import(
    context: ImportContext, importer: Importer, rows: Sequence[ImportRow]
) -> ImportCounts:
    """Decide the action of each row, without writing anything."""
    importer.plan_rows(context, [row for row in rows if not row.skip_reason])
    for row in rows:
        if row.existing and not row.changes:
            row.skip_reason = SkipReason.UNCHANGED
        elif row.existing and not context.form.update_existing:
            row.skip_reason = SkipReason.EXISTING
    return count_actions(rows)


def calculate_request_hash(entity: ImportEntity, form: ImportForm, content: bytes) -> str:
    options = form.model_dump_json(exclude={"file", "file_name"})
    return sha256(f"{entity}{options}".encode() + content).hexdigest()


def require_same_request(run: ImportRun, request_hash: str) -> None:
    if run.request_hash != request_hash:
        message = f"id={run.id} was committed with another file or other options"
        raise ConflictError("import_already_committed", message)

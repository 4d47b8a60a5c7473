from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert

from tillstead.core.bulk import BulkWrite, bind_rows, execute_writes
from tillstead.core.database import begin_transaction
from tillstead.events.models import CatalogChange


def build_change_write(admin, entity):
    """Insert one catalog change, whose revision shows when the statement ran."""
    row = select(literal(UUID(admin.business_id)), literal(entity), literal(uuid4()))
    rows = row.select_from(func.json_array_elements(bind_rows(entity)).table_valued())
    statement = insert(CatalogChange).from_select(["business_id", "entity", "entity_id"], rows)
    return BulkWrite(entity, statement, [{}])


def test_writes_run_in_their_order(admin):
    entities = ["product", "contact", "tax_rate"]
    query = select(CatalogChange.entity).filter_by(business_id=admin.business_id)

    with begin_transaction() as session:
        execute_writes(session, *(build_change_write(admin, entity) for entity in entities))

        assert session.scalars(query.order_by(CatalogChange.revision)).all() == entities


def test_repeated_parameter_name_is_refused(admin):
    write = build_change_write(admin, "product")

    with begin_transaction() as session, pytest.raises(ValueError, match="parameter_name=product"):
        execute_writes(session, write, write)

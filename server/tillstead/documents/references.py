"""Loads the records that a draft names, and refuses those that are out of scope or inactive."""

from functools import lru_cache
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import Session, joinedload

from tillstead.accounting.models import Account, AccountClass
from tillstead.catalog.models import Product, ProductKind
from tillstead.contacts.models import Contact
from tillstead.contacts.visibility import build_contact_filter, build_sale_contact_filter
from tillstead.core.database import build_id_parameter_filter
from tillstead.core.errors import InactiveRecordError, InvalidRequestError, NotFoundError
from tillstead.core.principal import Principal
from tillstead.core.records import get_record
from tillstead.core.scope import build_scope_filter, require_pos_in_scope
from tillstead.documents.enums import DocumentType
from tillstead.documents.models import Document
from tillstead.documents.rules.registry import RULES_BY_TYPE
from tillstead.inventory.movements import require_active_warehouse
from tillstead.members.visibility import get_agent
from tillstead.pos.models import Pos, Warehouse

POS_QUERY = select(Pos).where(Pos.id == bindparam("id")).options(joinedload(Pos.warehouses))
PRODUCT_QUERY = (
    select(Product)
    .where(
        Product.business_id == bindparam("business_id"),
        build_id_parameter_filter(Product.id, "ids"),
    )
    .options(joinedload(Product.tax_rate))
)


def load_active_pos(session: Session, principal: Principal, pos_id: UUID, field: str) -> Pos:
    pos = session.scalars(POS_QUERY, {"id": pos_id}).unique().one_or_none()
    if pos is None or pos.business_id != principal.business_id:
        raise NotFoundError("pos", pos_id, field)
    if not pos.active:
        raise InactiveRecordError("pos", pos.name, field)
    return pos


def select_warehouse(pos: Pos, warehouse_id: UUID | None, field: str) -> Warehouse:
    """Return the warehouse of `pos` with `warehouse_id`; by default, its first active one."""
    warehouses_by_id = {warehouse.id: warehouse for warehouse in pos.warehouses}
    warehouse = warehouses_by_id.get(warehouse_id or pos.warehouse_ids[0])
    if warehouse is None:
        raise NotFoundError("warehouse", warehouse_id, field)
    require_active_warehouse(warehouse, field)
    return warehouse


def resolve_pos(session: Session, principal: Principal, document: Document) -> None:
    require_pos_in_scope(principal, document.pos_id)
    document.pos = load_active_pos(session, principal, document.pos_id, "posId")


def resolve_warehouse(document: Document) -> None:
    if "warehouse_id" in RULES_BY_TYPE[document.type].optional_fields:
        document.warehouse = select_warehouse(document.pos, document.warehouse_id, "warehouseId")
        document.warehouse_id = document.warehouse.id


def assign_destination_pos(session: Session, principal: Principal, document: Document) -> None:
    """Derive the destination POS from a requested destination warehouse, which must be in scope."""
    if document.destination_warehouse_id:
        warehouse_id, field = document.destination_warehouse_id, "destinationWarehouseId"
        warehouse = get_record(session, principal, Warehouse, warehouse_id, field=field)
        document.destination_pos_id = document.destination_pos_id or warehouse.pos_id


def resolve_destination(session: Session, principal: Principal, document: Document) -> None:
    if document.destination_pos_id is None:
        return
    pos = load_active_pos(session, principal, document.destination_pos_id, "destinationPosId")
    document.destination_pos = pos
    if document.type is DocumentType.CASH_ADJUSTMENT:
        return
    field = "destinationWarehouseId"
    warehouse = select_warehouse(pos, document.destination_warehouse_id, field)
    if document.type is DocumentType.TRANSFER and warehouse.id == document.warehouse_id:
        message = f"{field} equals warehouseId {warehouse.id}"
        raise InvalidRequestError("same_warehouse", message, field=field)
    document.destination_warehouse = warehouse
    document.destination_warehouse_id = warehouse.id


@lru_cache(maxsize=1024)
def build_contact_query(principal: Principal, *, is_sale: bool) -> Select[Contact]:
    build_filter = build_sale_contact_filter if is_sale else build_contact_filter
    return select(Contact).where(
        Contact.id == bindparam("id"),
        build_scope_filter(principal, Contact),
        build_filter(principal),
    )


def resolve_contact(session: Session, principal: Principal, document: Document) -> None:
    if document.contact_id is None:
        return
    field = "contactId"
    query = build_contact_query(principal, is_sale=document.type is DocumentType.SALE)
    contact = session.scalar(query, {"id": document.contact_id})
    if contact is None:
        raise NotFoundError("contact", document.contact_id, field)
    expected_type = RULES_BY_TYPE[document.type].contact_type
    if expected_type not in (None, contact.type):
        message = f"contactId must name a {expected_type}, not a {contact.type}"
        raise InvalidRequestError("contact_type_mismatch", message, field=field)
    if not contact.active and document.type is not DocumentType.PAYMENT:
        raise InactiveRecordError("contact", contact.name, field)
    document.contact = contact


def resolve_agent(session: Session, principal: Principal, document: Document) -> None:
    if document.agent_id is None and principal.is_agent:
        document.agent_id = principal.member_id
    if document.agent_id is None:
        return
    agent = get_agent(session, principal, document.agent_id, "agentId")
    if not agent.active:
        raise InactiveRecordError("member", agent.display_name, "agentId")
    document.agent = agent


def resolve_expense_account(session: Session, principal: Principal, document: Document) -> None:
    if document.account_id is None:
        return
    account = get_record(session, principal, Account, document.account_id, field="accountId")
    if account.account_class is not AccountClass.EXPENSE:
        message = f"accountId must name an expense account, not class={account.account_class}"
        raise InvalidRequestError("expense_account_required", message, field="accountId")
    if not account.active:
        raise InactiveRecordError("account", account.name, "accountId")
    document.account = account


def resolve_products(session: Session, principal: Principal, document: Document) -> None:
    if not document.lines:
        return
    ids = [line.product_id for line in document.lines]
    products = session.scalars(PRODUCT_QUERY, {"business_id": principal.business_id, "ids": ids})
    products_by_id = {product.id: product for product in products}
    for line in document.lines:
        field = f"lines.{line.position}.productId"
        product = products_by_id.get(line.product_id)
        if product is None:
            raise NotFoundError("product", line.product_id, field)
        if not product.active:
            raise InactiveRecordError("product", product.name, field)
        if product.kind is ProductKind.SERVICE and not RULES_BY_TYPE[document.type].allows_services:
            message = f"product_id={product.id} is a service and holds no stock"
            raise InvalidRequestError("service_holds_no_stock", message, field=field)
        line.product = product
        line.product_name, line.product_kind, line.unit = product.name, product.kind, product.unit

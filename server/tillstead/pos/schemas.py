from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints
from uuid_utils.compat import uuid7

from tillstead.core.fields import Name
from tillstead.core.pagination import PageQuery
from tillstead.core.schemas import IMMUTABLE, UNSET, RequestModel, ResponseModel

PosCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9]{1,8}$")
]


class PosCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    name: Name
    code: PosCode | None = None
    address: Name | None = None
    allow_negative_stock: bool = False


class PosUpdate(RequestModel):
    name: Name = UNSET
    code: PosCode = UNSET
    address: Name | None = UNSET
    allow_negative_stock: bool = UNSET
    active: bool = UNSET


class WarehouseCreate(RequestModel):
    id: UUID = Field(default_factory=uuid7)
    pos_id: UUID
    name: Name


class WarehouseUpdate(RequestModel):
    pos_id: UUID = IMMUTABLE
    name: Name = UNSET
    active: bool = UNSET


class WarehouseQuery(PageQuery):
    pos_id: UUID | None = None


class WarehouseResponse(ResponseModel):
    id: UUID
    pos_id: UUID
    name: str
    active: bool


class PosResponse(ResponseModel):
    id: UUID
    name: str
    code: str
    address: str | None
    allow_negative_stock: bool
    active: bool
    warehouse_ids: list[UUID]
    warehouses: list[WarehouseResponse]


class PosDestination(ResponseModel):
    id: UUID
    name: str

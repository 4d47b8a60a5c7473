from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class Role(StrEnum):
    ADMIN = "admin"
    MANAGER = "manager"
    AGENT = "agent"
    EMPLOYEE = "employee"


@dataclass(frozen=True)
class Principal:
    """The member who makes a request. An admin's `pos_ids` holds every POS of the business."""

    member_id: UUID
    display_name: str
    business_id: UUID
    role: Role
    pos_ids: frozenset[UUID]
    can_override_price: bool
    time_zone: str

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    @property
    def is_agent(self) -> bool:
        return self.role is Role.AGENT

    @property
    def can_read_costs(self) -> bool:
        return self.role in (Role.ADMIN, Role.MANAGER)

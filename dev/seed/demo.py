"""The state that the seed steps share, and the function through which they post."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from sqlalchemy.orm import Session
from time_machine import Traveller

from tillstead.catalog.models import Product
from tillstead.core.clock import get_day_start
from tillstead.core.principal import Principal
from tillstead.documents.models import Document
from tillstead.documents.posting import create_posted_document
from tillstead.documents.schemas import DocumentCreate

OPENING_HOUR = 8
CLOSING_HOUR = 20


@dataclass
class DemoPos:
    id: UUID
    warehouse_ids: list[UUID]
    daily_sale_count: float
    manager: Principal


@dataclass
class Demo:
    admin: Principal
    clock: Traveller
    # The real time at which seeding started.
    end_time: datetime
    random: Random = field(default_factory=lambda: Random(7))
    pos_units: list[DemoPos] = field(default_factory=list)
    # By the local part of the login, such as "manager".
    members: dict[str, Principal] = field(default_factory=dict)
    products: dict[str, Product] = field(default_factory=dict)
    popularity_by_name: dict[str, int] = field(default_factory=dict)
    customer_ids: dict[str, UUID] = field(default_factory=dict)
    supplier_ids_by_category: dict[str, UUID] = field(default_factory=dict)

    def set_time(self, day: date, hour: float) -> None:
        """Move the clock to `hour` on `day`. Today's hours are compressed to end at `end_time`."""
        midnight = get_day_start(day, self.admin.time_zone)
        scale = min((self.end_time - midnight) / timedelta(hours=CLOSING_HOUR), 1)
        self.clock.move_to((midnight + timedelta(hours=hour * scale)).timestamp())


def build_line(
    product: Product, quantity: Decimal | int | str, **fields: object
) -> dict[str, object]:
    return {"product_id": product.id, "quantity": quantity, **fields}


def post_new_document(session: Session, principal: Principal, **fields: object) -> Document:
    return create_posted_document(session, principal, DocumentCreate(**fields))

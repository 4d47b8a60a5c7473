"""Price resolution. The app repeats it in src/utils/pricing.js, so that the cart works offline."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tillstead.catalog.models import PriceOverride, PriceScope
from tillstead.core.database import build_id_parameter_filter

ScopeIds = Mapping[PriceScope, UUID | None]

OVERRIDE_QUERY = select(PriceOverride).where(
    build_id_parameter_filter(PriceOverride.scope_id, "scope_ids"),
    build_id_parameter_filter(PriceOverride.product_id, "product_ids"),
)


def load_price_overrides(
    session: Session, product_ids: Iterable[UUID], scope_ids: ScopeIds
) -> defaultdict[UUID, list[PriceOverride]]:
    parameters = {"scope_ids": list(scope_ids.values()), "product_ids": list(product_ids)}
    overrides_by_product_id = defaultdict(list)
    for override in session.scalars(OVERRIDE_QUERY, parameters):
        overrides_by_product_id[override.product_id].append(override)
    return overrides_by_product_id


def find_applicable_override(
    overrides: Sequence[PriceOverride], scope_ids: ScopeIds, sale_date: date
) -> PriceOverride | None:
    """Return the latest started override of the first scope that has one, or None."""
    for scope in PriceScope:
        candidates = [
            override
            for override in overrides
            if override.scope is scope
            and override.scope_id == scope_ids[scope]
            and override.valid_from <= sale_date
        ]
        if candidates:
            return max(candidates, key=lambda override: override.valid_from)
    return None

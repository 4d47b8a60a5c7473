from dataclasses import dataclass
from uuid import UUID

from tillstead.core.principal import Principal, Role
from tillstead.events.publishing import LiveEvent


@dataclass(frozen=True)
class Recipient:
    principal: Principal
    visible_member_ids: frozenset[UUID]


def is_event_visible(recipient: Recipient, event: LiveEvent) -> bool:
    """Apply the role table to an event. An entity that is not listed reaches admins only."""
    principal = recipient.principal
    if principal.is_admin:
        return True
    is_manager = principal.role is Role.MANAGER
    is_seller = is_manager or principal.is_agent
    is_in_scope = not principal.pos_ids.isdisjoint(event.pos_ids)
    match event.entity:
        case "business":
            return True
        case "pos":
            return is_in_scope
        case "product" | "tax_rate" | "price_override" | "contact":
            return is_seller
        case "stock":
            return is_seller and is_in_scope
        case "document":
            is_own = principal.is_agent and event.member_id == principal.member_id
            return (is_manager or is_own) and is_in_scope
        case "account":
            return is_manager
        case "journal":
            return is_manager and is_in_scope
        case "member":
            return event.member_id in recipient.visible_member_ids
        case "attendance" | "location" | "compensation":
            is_supervised = is_in_scope and event.member_id in recipient.visible_member_ids
            return is_supervised or event.member_id == principal.member_id
        case _:
            return False

from sqlalchemy.orm import Session

from tillstead.events.publishing import LiveEvent, publish_events
from tillstead.staff.models import AttendanceRecord, CompensationEntry


def publish_staff_event(
    session: Session, entity: str, record: AttendanceRecord | CompensationEntry
) -> None:
    event = LiveEvent(
        business_id=record.business_id,
        entity=entity,
        entity_id=record.id,
        pos_ids=[record.pos_id],
        member_id=record.member_id,
    )
    publish_events(session, event)

from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.orm import Session

from tillstead.auth.models import AuthSession
from tillstead.auth.tokens import InvalidTokenError
from tillstead.business.models import Business
from tillstead.core.pagination import AnyRow
from tillstead.core.principal import Principal, Role
from tillstead.members.models import Member
from tillstead.pos.models import Pos

ALL_POS_IDS = select(func.array_agg(Pos.id)).where(Pos.business_id == Member.business_id)
PRINCIPAL_QUERY = (
    select(
        Member.id,
        Member.display_name,
        Member.business_id,
        Member.role,
        Member.can_override_price,
        Business.time_zone,
        case(
            (Member.role == Role.ADMIN, ALL_POS_IDS.scalar_subquery()), else_=Member.pos_ids
        ).label("pos_ids"),
    )
    .join(Business)
    .where(Member.active)
)
SESSION_PRINCIPAL_QUERY = PRINCIPAL_QUERY.join(
    AuthSession, AuthSession.member_id == Member.id
).where(AuthSession.id == bindparam("auth_session_id"))


def build_principal(row: AnyRow) -> Principal:
    return Principal(
        member_id=row.id,
        display_name=row.display_name,
        business_id=row.business_id,
        role=row.role,
        pos_ids=frozenset(row.pos_ids or []),
        can_override_price=row.can_override_price,
        time_zone=row.time_zone,
    )


def load_session_principal(session: Session, auth_session_id: UUID) -> Principal:
    """Return the current role and scope of a token's member, or raise 401 if it is revoked."""
    parameters = {"auth_session_id": auth_session_id}
    row = session.connection().execute(SESSION_PRINCIPAL_QUERY, parameters).first()
    if row is None:
        raise InvalidTokenError
    return build_principal(row)


def load_member_principal(session: Session, member_id: UUID) -> Principal:
    return build_principal(session.execute(PRINCIPAL_QUERY.where(Member.id == member_id)).one())

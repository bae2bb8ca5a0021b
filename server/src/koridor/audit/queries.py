from sqlalchemy import or_, select

from koridor.audit.models import AuditEvent
from koridor.audit.schemas import AuditEventQuery, AuditEventRead
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, fetch_page


async def list_audit_events(
    session: Session, *, actor: Actor, query: AuditEventQuery
) -> Page[AuditEventRead]:
    actor.require_admin()
    statement = select(AuditEvent)
    if query.actions:
        statement = statement.where(AuditEvent.action.in_(query.actions))
    if (staff_id := query.staff_id) is not None:
        statement = statement.where(
            or_(AuditEvent.actor_id == staff_id, AuditEvent.subject_staff_id == staff_id)
        )
    rows, cursor = await fetch_page(
        session,
        statement,
        query=query,
        sort_columns=[AuditEvent.created_at, AuditEvent.id],
        descending=True,
    )
    return Page[AuditEventRead](items=rows, next_cursor=cursor)

from typing import Annotated

from fastapi import APIRouter, Query

from koridor.audit import queries
from koridor.audit.schemas import AuditEventQuery, AuditEventRead
from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/audit-events", tags=["audit"])


@router.get("")
async def list_audit_events(
    session: SessionDep, actor: ActorDep, query: Annotated[AuditEventQuery, Query()]
) -> Page[AuditEventRead]:
    return await queries.list_audit_events(session, actor=actor, query=query)

"""Keeps cover requests true when their week is published."""

from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.cover.events import publish_cover_change
from koridor.cover.models import CoverRequest, CoverStatus


async def resolve_week_requests(session: Session, _actor: Actor, week_id: UUID) -> None:
    pending_requests = await session.scalars(
        select(CoverRequest).where(
            CoverRequest.week_id == week_id,
            CoverRequest.status.in_([CoverStatus.OPEN, CoverStatus.ACCEPTED]),
        )
    )
    for request in pending_requests:
        publish_cover_change(session, request)
    await session.execute(select(func.resolve_cover_requests(week_id)))

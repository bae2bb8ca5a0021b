"""Keeps every facility's occurrences ahead of time. Every worker runs this."""

import logging
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from koridor.checks.models import TaskTemplate
from koridor.checks.occurrences import lock_calendar, sync_occurrences
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.errors import AppError
from koridor.core.transactions import begin_owner_transaction

logger = logging.getLogger(__name__)


async def generate_occurrences(context: AppContext) -> None:
    statement = select(TaskTemplate.facility_id).filter_by(is_paused=False).distinct()
    async with begin_owner_transaction(context) as session:
        facility_ids = (await session.scalars(statement)).all()
    for facility_id in facility_ids:
        try:
            await sync_facility(context, facility_id, now=get_current_time())
        except AppError:
            logger.exception("occurrences of facility %s were not generated", facility_id)


async def sync_facility(context: AppContext, facility_id: UUID, *, now: datetime) -> None:
    async with begin_owner_transaction(context) as session:
        calendar = await lock_calendar(session, facility_id)
        statement = select(TaskTemplate).filter_by(facility_id=facility_id, is_paused=False)
        templates = (await session.scalars(statement)).all()
        await sync_occurrences(session, templates, calendar, now=now)

import asyncio
from contextlib import AsyncExitStack

from koridor.core.access import begin_actor_transaction
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.local_time import get_day_start, get_month_start
from koridor.core.tokens import AccessClaims
from koridor.directory.queries import get_facility
from koridor.home import queries
from koridor.home.schemas import DepartmentTile, HomeMonth, HomeSummary
from koridor.reports.scope import ReportScope


async def get_home_summary(context: AppContext, *, claims: AccessClaims) -> HomeSummary:
    """An admin's counts and tiles each scan a month of the facility, so they run concurrently."""
    now = get_current_time()
    async with AsyncExitStack() as stack, begin_actor_transaction(context, claims) as transaction:
        session, actor = transaction
        time_zone = (await get_facility(session, actor=actor)).zone_info
        today = now.astimezone(time_zone).date()
        start_date = get_month_start(today)
        scope = ReportScope(
            actor.facility_id, actor.managed_department_ids, start_date, today, time_zone
        )
        tiles_task = asyncio.create_task(load_department_tiles(context, claims, scope))
        # Waiting inside the transaction would let enough requests at once exhaust the pool.
        stack.push_async_callback(asyncio.wait, [tiles_task])
        start_at = get_day_start(start_date, time_zone)
        task_counts = await queries.count_tasks(session, actor=actor, completed_since=start_at)
        open_ticket_count = await queries.count_open_tickets(session, actor=actor)
        setup = await queries.get_setup_checklist(session, actor=actor)
    return HomeSummary(
        generated_at=now,
        month=HomeMonth(start_at=start_at, start_date=start_date, end_date=today),
        tasks=task_counts,
        open_ticket_count=open_ticket_count,
        departments=tiles_task.result(),
        setup=setup,
    )


async def load_department_tiles(
    context: AppContext, claims: AccessClaims, scope: ReportScope
) -> list[DepartmentTile]:
    if not scope.department_ids:
        return []
    async with begin_actor_transaction(context, claims) as (session, _):
        return await queries.list_department_tiles(session, scope=scope)

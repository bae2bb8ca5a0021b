from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range, get_day_start, get_month_start
from koridor.home import queries
from koridor.home.schemas import HomeMonth, HomeSummary


async def get_home_summary(session: Session, *, actor: Actor) -> HomeSummary:
    now = get_current_time()
    time_zone = await queries.get_time_zone(session, actor=actor)
    today = now.astimezone(time_zone).date()
    start_date = get_month_start(today)
    start_at = get_day_start(start_date, time_zone)
    period = get_dates_range(start_date, today, time_zone)
    task_counts, open_ticket_count = await queries.count_tasks_and_tickets(
        session, actor=actor, completed_since=start_at, now=now
    )
    return HomeSummary(
        generated_at=now,
        month=HomeMonth(start_at=start_at, start_date=start_date, end_date=today),
        tasks=task_counts,
        open_ticket_count=open_ticket_count,
        departments=await queries.list_department_tiles(session, actor=actor, period=period),
        setup=await queries.get_setup_checklist(session, actor=actor),
    )

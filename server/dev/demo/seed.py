from sqlalchemy import select

from dev.demo.announcements import seed_announcements
from dev.demo.assets import seed_assets
from dev.demo.chat import seed_chat
from dev.demo.checks import seed_checks
from dev.demo.cover import seed_cover
from dev.demo.evaluations import seed_evaluations
from dev.demo.hospital import seed_directory
from dev.demo.invites import seed_invites
from dev.demo.leave import seed_leave
from dev.demo.maintenance import seed_maintenance
from dev.demo.notifications import seed_notifications
from dev.demo.privacy import seed_privacy
from dev.demo.rosters import seed_rosters
from dev.demo.shifts import seed_shifts
from dev.demo.tasks import seed_tasks
from koridor.core.context import AppContext
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.models import Facility

DOMAIN_SEEDS = (
    seed_tasks,
    seed_leave,
    seed_evaluations,
    seed_shifts,
    seed_rosters,
    seed_cover,
    seed_maintenance,
    seed_assets,
    seed_checks,
    seed_chat,
    seed_announcements,
    seed_privacy,
    seed_notifications,
    seed_invites,
)


async def seed_demo_hospital(context: AppContext) -> None:
    """Create the demo hospital, dated relative to now, unless the database has a facility."""
    async with begin_owner_transaction(context) as session:
        if await session.scalar(select(Facility.id).limit(1)) is not None:
            return
        hospital = await seed_directory(session)
        for seed_domain in DOMAIN_SEEDS:
            await seed_domain(session, hospital)
            await session.flush()

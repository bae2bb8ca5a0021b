from datetime import timedelta

from sqlalchemy import Date, func, update

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.models import Facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_manager_or_admin_ids
from koridor.notifications.service import send_notification
from koridor.rosters.notification_kinds import RosterNotification
from koridor.shifts.rule_models import Qualification

REMINDER_DAYS = 30
REMINDER_INTERVAL = timedelta(hours=1)


async def send_qualification_reminders(context: AppContext) -> None:
    """Tell the holder and their managers once for each expiry date."""
    today = func.timezone(Facility.time_zone, get_current_time()).cast(Date)
    async with begin_owner_transaction(context) as session:
        rows = await session.execute(
            update(Qualification)
            .values(reminded_expiry=Qualification.expires_on)
            .where(
                Staff.id == Qualification.staff_id,
                Facility.id == Qualification.facility_id,
                Staff.is_active,
                Qualification.expires_on.between(today, today + REMINDER_DAYS),
                Qualification.expires_on.is_distinct_from(Qualification.reminded_expiry),
            )
            .returning(Qualification.id, Staff.id, Staff.facility_id, Staff.department_id),
            execution_options={"synchronize_session": False},
        )
        for qualification_id, staff_id, facility_id, department_id in rows.all():
            manager_ids = await list_manager_or_admin_ids(
                session, facility_id=facility_id, department_id=department_id, requester_id=staff_id
            )
            send_notification(
                session,
                kind=RosterNotification.QUALIFICATION_EXPIRING,
                actor_id=None,
                record_id=qualification_id,
                recipient_ids=[staff_id, *manager_ids],
                details={"staff_id": str(staff_id)},
            )

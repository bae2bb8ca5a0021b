"""One entry per person for a submission or a decision, whether it covers a week or a month."""

from collections import defaultdict
from collections.abc import Iterable, Sequence, Set
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.local_time import get_month_start
from koridor.core.mailer import MailPriority
from koridor.notifications.service import send_notification
from koridor.shifts.changes import StaffChange
from koridor.shifts.models import ShiftWeek
from koridor.shifts.notification_kinds import ShiftNotification as Kind

# A change to a shift that starts within this time is also mailed, unless it is read first.
MAIL_HORIZON = timedelta(hours=48)


class KindPair(NamedTuple):
    week_kind: Kind
    month_kind: Kind


SUBMITTED = KindPair(Kind.SHIFT_WEEK_SUBMITTED, Kind.SHIFT_MONTH_SUBMITTED)
APPROVED = KindPair(Kind.SHIFT_WEEK_APPROVED, Kind.SHIFT_MONTH_APPROVED)
RETURNED = KindPair(Kind.SHIFT_WEEK_RETURNED, Kind.SHIFT_MONTH_RETURNED)
PUBLISHED = KindPair(Kind.SHIFT_WEEK_PUBLISHED, Kind.SHIFT_MONTH_PUBLISHED)
CHANGED = KindPair(Kind.SHIFT_WEEK_CHANGED, Kind.SHIFT_MONTH_CHANGED)


def notify_about_weeks(
    session: Session,
    actor: Actor,
    weeks: Sequence[ShiftWeek],
    kinds: KindPair,
    recipient_ids: Iterable[UUID | None],
    mail_priority: MailPriority | None = None,
) -> None:
    """Of a month's weeks only the first can start in another month, so the last names it."""
    week = weeks[-1]
    month_details = {
        "department_id": str(week.department_id),
        "month_start": get_month_start(week.week_start).isoformat(),
    }
    is_month = len(weeks) > 1
    send_notification(
        session,
        kind=kinds.month_kind if is_month else kinds.week_kind,
        actor_id=actor.id,
        record_id=week.id,
        recipient_ids=recipient_ids,
        details=month_details if is_month else None,
        mail_priority=mail_priority,
    )


def notify_affected_staff(
    session: Session,
    actor: Actor,
    weeks: Sequence[ShiftWeek],
    changes: Iterable[StaffChange],
    first_publication_ids: Set[UUID],
) -> None:
    week_ids_by_staff = defaultdict(set)
    urgent_ids = set()
    now = get_current_time()
    for change in changes:
        week_ids_by_staff[change.staff_id].add(change.week_id)
        if change.end_at > now and change.start_at < now + MAIL_HORIZON:
            urgent_ids.add(change.staff_id)
    for staff_id, week_ids in week_ids_by_staff.items():
        notify_about_weeks(
            session,
            actor,
            [week for week in weeks if week.id in week_ids],
            PUBLISHED if week_ids & first_publication_ids else CHANGED,
            [staff_id],
            MailPriority.ALERT if staff_id in urgent_ids else None,
        )

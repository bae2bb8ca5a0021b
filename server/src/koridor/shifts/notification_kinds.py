from datetime import timedelta

from sqlalchemy import Date, Executable, func, select

from koridor.core.date_texts import format_day_range
from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    SubjectRow,
    Target,
)
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.directory.models import Department, Facility
from koridor.shifts.models import PublishedShift, ShiftWeek


def format_week(row: SubjectRow, language: Language) -> str:
    last_day = row.week_start + timedelta(days=6)
    return f"{row.name} · {format_day_range(row.week_start, last_day, language)}"


def select_weeks() -> Executable:
    """Staff cannot read a week, so it is also derived from their own published shifts."""
    local_start_at = func.timezone(Facility.time_zone, PublishedShift.start_at)
    week_start = func.date_trunc("week", local_start_at).cast(Date)
    published_weeks = (
        select(PublishedShift.week_id, Department.name, week_start)
        .join(Department, Department.id == PublishedShift.department_id)
        .join(Facility, Facility.id == PublishedShift.facility_id)
        .where(PublishedShift.week_id == ANY_RECORD_ID)
    )
    return (
        select(ShiftWeek.id, Department.name, ShiftWeek.week_start)
        .join(Department, Department.id == ShiftWeek.department_id)
        .where(ShiftWeek.id == ANY_RECORD_ID)
        .union(published_weeks)
    )


SUBJECT = Subject(Translation("Vardiya planı", "Shift schedule"), select_weeks(), format_week)
WEEK_APPROVAL = Target(NotificationCategory.APPROVALS, SUBJECT, "approvals")
WEEK = Target(NotificationCategory.SHIFTS, SUBJECT, "shift-weeks/{record_id}")
OWN_SHIFTS = Target(NotificationCategory.SHIFTS, SUBJECT, "shifts")


class ShiftNotification(NotificationKind):
    """The submitter gets APPROVED or RETURNED; assigned staff get PUBLISHED or CHANGED."""

    SHIFT_WEEK_SUBMITTED = (
        WEEK_APPROVAL,
        "{actor} vardiya planını onayınıza sundu.",
        "{actor} submitted the schedule for your approval.",
    )
    SHIFT_WEEK_APPROVED = (
        WEEK,
        "{actor} vardiya planını onayladı.",
        "{actor} approved the schedule.",
    )
    SHIFT_WEEK_RETURNED = (
        WEEK,
        "{actor} vardiya planını düzeltme için iade etti.",
        "{actor} returned the schedule for changes.",
    )
    SHIFT_WEEK_PUBLISHED = (
        OWN_SHIFTS,
        "Vardiyalarınız yayınlandı.",
        "Your shifts have been published.",
    )
    SHIFT_WEEK_CHANGED = OWN_SHIFTS, "Vardiyalarınızda değişiklik var.", "Your shifts have changed."
    SHIFT_ASSIGNEE_DEACTIVATED = (
        WEEK,
        "Bu haftada vardiyası olan birinin hesabı kapatıldı. Yerine başkasını atayın.",
        "Someone on this week's shifts was deactivated. Assign a replacement.",
    )

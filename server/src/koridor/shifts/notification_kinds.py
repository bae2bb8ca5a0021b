from datetime import timedelta

from sqlalchemy import Date, Executable, func, select

from koridor.core.date_texts import MONTH_NAMES, format_day_range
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
from koridor.shifts.models import PublishedChange, PublishedShift, ShiftWeek


def format_week(row: SubjectRow, language: Language) -> str:
    last_day = row.week_start + timedelta(days=6)
    return f"{row.name} · {format_day_range(row.week_start, last_day, language)}"


def format_month(row: SubjectRow, language: Language) -> str:
    return f"{row.name} · {MONTH_NAMES[language][row.week_start.month - 1]} {row.week_start.year}"


def select_weeks() -> Executable:
    """Staff cannot read a week, so it is also derived from the shifts that they have or lost."""
    own_weeks = (
        select(
            model.week_id,
            Department.name,
            func.date_trunc("week", func.timezone(Facility.time_zone, model.start_at)).cast(Date),
        )
        .join(Department, Department.id == model.department_id)
        .join(Facility, Facility.id == model.facility_id)
        .where(model.week_id == ANY_RECORD_ID)
        for model in (PublishedShift, PublishedChange)
    )
    return (
        select(ShiftWeek.id, Department.name, ShiftWeek.week_start)
        .join(Department, Department.id == ShiftWeek.department_id)
        .where(ShiftWeek.id == ANY_RECORD_ID)
        .union(*own_weeks)
    )


TITLE = Translation("Vardiya planı", "Shift schedule")
SUBJECT = Subject(TITLE, select_weeks(), format_week)
MONTH_SUBJECT = Subject(TITLE, select_weeks(), format_month)
MONTH_REVIEW_PATH = "rosters/{department_id}/{month_start}"
WEEK_APPROVAL = Target(NotificationCategory.APPROVALS, SUBJECT, "shift-weeks/{record_id}")
MONTH_APPROVAL = Target(NotificationCategory.APPROVALS, MONTH_SUBJECT, MONTH_REVIEW_PATH)
WEEK = Target(NotificationCategory.SHIFTS, SUBJECT, "shift-weeks/{record_id}")
FIRST_OF_WEEKS = Target(NotificationCategory.SHIFTS, Subject(TITLE), "shift-weeks/{record_id}")
MONTH = Target(NotificationCategory.SHIFTS, MONTH_SUBJECT, MONTH_REVIEW_PATH)
OWN_SHIFTS = Target(NotificationCategory.SHIFTS, SUBJECT, "my-shifts/{record_id}")
OWN_MONTH = Target(
    NotificationCategory.SHIFTS, MONTH_SUBJECT, "shifts?view=mine&monthStart={month_start}"
)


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
    SHIFT_WEEK_WITHDRAWN = (
        WEEK,
        "{actor} onaya gönderdiğiniz planı değiştirdi; plan artık onay beklemiyor.",
        "{actor} changed the schedule that you submitted, so it no longer awaits approval.",
    )
    SHIFT_WEEKS_WITHDRAWN = (
        FIRST_OF_WEEKS,
        "{actor} onaya gönderdiğiniz {count} haftayı yayındaki hâline döndürdü.",
        "{actor} put {count} weeks that you submitted back to their published version.",
    )
    SHIFT_WEEK_PUBLISHED = (
        OWN_SHIFTS,
        "Vardiyalarınız yayınlandı.",
        "Your shifts have been published.",
    )
    SHIFT_WEEK_CHANGED = OWN_SHIFTS, "Vardiyalarınızda değişiklik var.", "Your shifts have changed."
    SHIFT_MONTH_SUBMITTED = (
        MONTH_APPROVAL,
        "{actor} aylık vardiya planını onayınıza sundu.",
        "{actor} submitted the month for your approval.",
    )
    SHIFT_MONTH_APPROVED = (
        MONTH,
        "{actor} aylık vardiya planını onayladı.",
        "{actor} approved the month.",
    )
    SHIFT_MONTH_RETURNED = (
        MONTH,
        "{actor} aylık vardiya planını düzeltme için iade etti.",
        "{actor} returned the month for changes.",
    )
    SHIFT_MONTH_PUBLISHED = (
        OWN_MONTH,
        "Vardiyalarınız yayınlandı.",
        "Your shifts have been published.",
    )
    SHIFT_MONTH_CHANGED = OWN_MONTH, "Vardiyalarınızda değişiklik var.", "Your shifts have changed."
    SHIFT_ASSIGNEE_DEACTIVATED = (
        WEEK,
        "Bu haftada vardiyası olan birinin hesabı kapatıldı. Yerine başkasını atayın.",
        "Someone on this week's shifts was deactivated. Assign a replacement.",
    )
    SHIFT_WEEKS_VACATED = (
        FIRST_OF_WEEKS,
        "{count} haftada vardiyası olan birinin hesabı kapatıldı. Yerine başkasını atayın.",
        "Someone with shifts in {count} weeks was deactivated. Assign a replacement.",
    )

from sqlalchemy import select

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
from koridor.leave.models import LeaveRequest

TITLE = Translation("İzin", "Leave")


def format_leave_request(row: SubjectRow, language: Language) -> str:
    label = TITLE.get_text(language)
    return f"{label} · {format_day_range(row.start_date, row.end_date, language)}"


SUBJECT = Subject(
    TITLE,
    select(LeaveRequest.id, LeaveRequest.start_date, LeaveRequest.end_date).where(
        LeaveRequest.id == ANY_RECORD_ID
    ),
    format_leave_request,
)
LEAVE = Target(NotificationCategory.LEAVE, SUBJECT, "leave/{record_id}")
LEAVE_APPROVAL = Target(NotificationCategory.APPROVALS, SUBJECT, "leave/{record_id}")

LEAVE_BALANCE = Target(NotificationCategory.LEAVE, Subject(TITLE), "staff/{record_id}/leave/ledger")
OWN_ABSENCES = Target(
    NotificationCategory.LEAVE,
    Subject(Translation("Devamsızlık", "Absence")),
    "staff/{record_id}/absences",
)


class LeaveNotification(NotificationKind):
    LEAVE_REQUESTED = (
        LEAVE_APPROVAL,
        "{actor} izin talebi için onayınızı bekliyor.",
        "{actor} requested leave and needs your approval.",
    )
    LEAVE_WITHDRAWN = (
        LEAVE_APPROVAL,
        "{actor} izin talebini geri çekti.",
        "{actor} withdrew the leave request.",
    )
    LEAVE_APPROVED = (
        LEAVE,
        "{actor} izin talebinizi onayladı.",
        "{actor} approved your leave request.",
    )
    LEAVE_REJECTED = (
        LEAVE,
        "{actor} izin talebinizi reddetti.",
        "{actor} rejected your leave request.",
    )
    LEAVE_CANCELLED = LEAVE, "{actor} izninizi iptal etti.", "{actor} cancelled your leave."
    LEAVE_SHORTENED = LEAVE, "{actor} izninizi kısalttı.", "{actor} shortened your leave."
    LEAVE_BALANCE_ADJUSTED = (
        LEAVE_BALANCE,
        "{actor} yıllık izin bakiyenizi düzeltti.",
        "{actor} adjusted your annual leave balance.",
    )
    LEAVE_RECORDED = (
        LEAVE,
        "{actor} sizin adınıza izin kaydı girdi.",
        "{actor} recorded leave for you.",
    )
    ABSENCE_RECORDED = (
        OWN_ABSENCES,
        "{actor} sizin için devamsızlık kaydı girdi.",
        "{actor} recorded an absence for you.",
    )
    ABSENCE_UPDATED = (
        OWN_ABSENCES,
        "{actor} bir devamsızlık kaydınızı değiştirdi.",
        "{actor} changed one of your absences.",
    )
    ABSENCE_DELETED = (
        OWN_ABSENCES,
        "{actor} bir devamsızlık kaydınızı sildi.",
        "{actor} deleted one of your absences.",
    )

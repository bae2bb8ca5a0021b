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
LEAVE_APPROVAL = Target(NotificationCategory.APPROVALS, SUBJECT, "approvals")

LEAVE_BALANCE = Target(NotificationCategory.LEAVE, Subject(TITLE), "staff/{record_id}/leave/ledger")


class LeaveNotification(NotificationKind):
    LEAVE_REQUESTED = (
        LEAVE_APPROVAL,
        "{actor} izin talebi için onayınızı bekliyor.",
        "{actor} requested leave and needs your approval.",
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

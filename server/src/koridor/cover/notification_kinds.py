from zoneinfo import ZoneInfo

from sqlalchemy import select

from koridor.core.date_texts import format_time_range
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
from koridor.cover.models import CoverRequest
from koridor.directory.models import Facility


def format_cover_request(row: SubjectRow, language: Language) -> str:
    zone = ZoneInfo(row.time_zone)
    return format_time_range(row.start_at.astimezone(zone), row.end_at.astimezone(zone), language)


SUBJECT = Subject(
    Translation("Vardiya devri", "Shift cover"),
    select(CoverRequest.id, CoverRequest.start_at, CoverRequest.end_at, Facility.time_zone)
    .join(Facility, Facility.id == CoverRequest.facility_id)
    .where(CoverRequest.id == ANY_RECORD_ID),
    format_cover_request,
)
COVER = Target(NotificationCategory.SHIFTS, SUBJECT, "cover/{record_id}")


class CoverNotification(NotificationKind):
    """The replacement gets OFFER_ACCEPTED; the replaced person gets FILLED."""

    COVER_REQUESTED = (
        COVER,
        "{actor} bu vardiyayı devralacak birini arıyor.",
        "{actor} is looking for someone to cover this shift.",
    )
    COVER_OFFERED = (
        COVER,
        "{actor} vardiyayı devralmayı teklif etti.",
        "{actor} offered to cover the shift.",
    )
    COVER_OFFER_ACCEPTED = (
        COVER,
        "{actor} teklifinizi kabul etti. Plan onaylanınca vardiya size geçecek.",
        "{actor} accepted your offer. The shift is yours once the schedule is approved.",
    )
    COVER_OFFER_DECLINED = (
        COVER,
        "Vardiya için başka biri seçildi. Teklifiniz için teşekkürler.",
        "Someone else was chosen for the shift. Thank you for offering.",
    )
    COVER_FILLED = (
        COVER,
        "Yerinize biri bulundu. Plan onaylanana kadar vardiya sizde.",
        "Cover was found. The shift stays yours until the schedule is approved.",
    )
    COVER_CANCELLED = (
        COVER,
        "Vardiya devri talebi iptal edildi.",
        "The cover request was cancelled.",
    )

from zoneinfo import ZoneInfo

from sqlalchemy import Executable, select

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
from koridor.shifts.models import PublishedShift
from koridor.shifts.notification_kinds import WEEK


def select_times(model: type[CoverRequest | PublishedShift]) -> Executable:
    return (
        select(model.id, model.start_at, model.end_at, Facility.time_zone)
        .join(Facility, Facility.id == model.facility_id)
        .where(model.id == ANY_RECORD_ID)
    )


def format_times(row: SubjectRow, language: Language) -> str:
    zone = ZoneInfo(row.time_zone)
    return format_time_range(row.start_at.astimezone(zone), row.end_at.astimezone(zone), language)


COVER_TITLE = Translation("Vardiya devri", "Shift cover")
SHIFT_TITLE = Translation("Vardiya planı", "Shift schedule")
REQUEST_SUBJECT = Subject(COVER_TITLE, select_times(CoverRequest), format_times)
SHIFT_SUBJECT = Subject(SHIFT_TITLE, select_times(PublishedShift), format_times)
COVER = Target(NotificationCategory.SHIFTS, REQUEST_SUBJECT, "cover/{record_id}")
COVER_APPROVAL = Target(NotificationCategory.APPROVALS, REQUEST_SUBJECT, "cover/{record_id}")
COVER_LIST = Target(NotificationCategory.SHIFTS, Subject(COVER_TITLE), "cover")
SHIFT = Target(NotificationCategory.SHIFTS, SHIFT_SUBJECT, "shift-weeks/{week_id}")
SHIFT_LIST = Target(NotificationCategory.SHIFTS, Subject(SHIFT_TITLE), "shift-weeks/{week_id}")


class CoverNotification(NotificationKind):
    """A body states what happened, which stays true. The request's screen says who works now."""

    COVER_REQUESTED = (
        COVER,
        "{actor} bu vardiyayı devralacak birini arıyor.",
        "{actor} is looking for someone to cover this shift.",
    )
    COVER_REQUESTED_MANY = (
        COVER_LIST,
        "{actor} {count} vardiyayı devralacak birini arıyor.",
        "{actor} is looking for cover for {count} shifts.",
    )
    COVER_INVITED = (
        COVER,
        "{actor} bu vardiyayı size devretmek veya sizinle değiştirmek istiyor.",
        "{actor} asks you to take this shift or swap for it.",
    )
    COVER_REQUESTED_FOR_YOU = (
        COVER,
        "{actor} bu vardiyada yerinize birini arıyor.",
        "{actor} is looking for someone to take your place on this shift.",
    )
    COVER_REQUESTED_FOR_YOU_MANY = (
        COVER_LIST,
        "{actor} {count} vardiyada yerinize birini arıyor.",
        "{actor} is looking for someone to take your place on {count} shifts.",
    )
    COVER_NO_CANDIDATES = (
        COVER,
        "{actor} devir istedi, ancak birimde bu vardiyayı alabilecek kimse yok.",
        "{actor} asked for cover, but nobody in the department can take this shift.",
    )
    COVER_OFFERED = (
        COVER,
        "{actor} vardiyayı devralmayı teklif etti.",
        "{actor} offered to cover the shift.",
    )
    COVER_SWAP_PROPOSED = (
        COVER,
        "{actor} vardiya değişimi önerdi. Yanıtınız bekleniyor.",
        "{actor} offered a swap and is waiting for your answer.",
    )
    COVER_SWAP_AGREED = (
        COVER,
        "{actor} değişimi kabul etti. Sıra birim sorumlusunun onayında.",
        "{actor} agreed to the swap. It now needs a manager's approval.",
    )
    COVER_AWAITS_APPROVAL = (
        COVER_APPROVAL,
        "Bir vardiya devri veya değişimi onayınızı bekliyor.",
        "A cover or swap is waiting for your approval.",
    )
    COVER_OFFER_WITHDRAWN = COVER, "{actor} teklifini geri çekti.", "{actor} withdrew their offer."
    COVER_OFFER_REJECTED = (
        COVER,
        "{actor} teklifi kabul etmedi. Vardiyalar değişmedi.",
        "{actor} turned the offer down. No shift changed hands.",
    )
    COVER_OFFER_OUTDATED = (
        COVER,
        "Plan değiştiği için teklif geçersiz kaldı. Vardiyalar el değiştirmedi.",
        "A schedule changed, so the offer no longer works. No shift changed hands.",
    )
    COVER_OFFER_DECLINED = (
        COVER,
        "Vardiya için başka biri seçildi. Teklifiniz için teşekkürler.",
        "Someone else was chosen for the shift. Thank you for offering.",
    )
    COVER_TAKEN = (
        COVER,
        "{actor} devri onayladı. Bu vardiya size geçti.",
        "{actor} approved the cover. This shift passed to you.",
    )
    COVER_HANDED_OVER = (
        COVER,
        "{actor} devri onayladı. Bu vardiya sizden alındı.",
        "{actor} approved the cover. You were taken off this shift.",
    )
    COVER_SWAPPED = (
        COVER,
        "{actor} değişimi onayladı. Vardiyalarınız güncellendi.",
        "{actor} approved the swap. Your shifts were updated.",
    )
    COVER_APPROVED = COVER, "{actor} devri onayladı.", "{actor} approved the cover."
    COVER_SUPERSEDED = (
        COVER,
        "Devirden sonra plan yeniden değişti. Kimin görevli olduğuna bakın.",
        "The schedule changed again after the handover. See who works the shift.",
    )
    COVER_CANCELLED = (
        COVER,
        "Vardiya devri talebi iptal edildi.",
        "The cover request was cancelled.",
    )
    COVER_CANCELLED_MANY = (
        COVER_LIST,
        "{count} vardiya devri talebi iptal edildi.",
        "{count} cover requests were cancelled.",
    )
    COVER_DECLINED = (
        COVER,
        "İstediğiniz kişi bu vardiyayı alamıyor. Başkasına sorabilirsiniz.",
        "The colleague you asked cannot take this shift. You can ask someone else.",
    )
    COVER_OUTDATED = (
        COVER,
        "Vardiya değiştiği için devir talebi kapandı. Kimin görevli olduğuna bakın.",
        "The shift changed, so the cover request was closed. See who works it.",
    )
    COVER_EXPIRED = (
        COVER,
        "Vardiya, devir onaylanmadan sona erdi.",
        "The shift ended before any cover was approved.",
    )
    COVER_DRAFT_CHANGED = (
        WEEK,
        "Onaylanan bir devirle çakışan atama bu haftanın taslağından çıkarıldı.",
        "An assignment that conflicted with an approved cover was removed from this week's draft.",
    )
    COVER_SUBMISSION_CHANGED = (
        WEEK,
        "Onay bekleyen plan bir vardiya devriyle değişti. Onaylamadan önce yeniden inceleyin.",
        "A cover changed this submitted schedule. Review it again before you approve it.",
    )
    COVER_STAFF_UNAVAILABLE = (
        SHIFT,
        "{actor} bu vardiyada görev alamayacak.",
        "{actor} is unavailable for this shift.",
    )
    COVER_STAFF_UNAVAILABLE_MANY = (
        SHIFT_LIST,
        "{actor} planınızdaki {count} vardiyada görev alamayacak.",
        "{actor} is unavailable for {count} shifts in your schedule.",
    )
    COVER_STAFF_AVAILABLE = (
        SHIFT,
        "{actor} bu vardiyada yeniden görev alabiliyor.",
        "{actor} is available for this shift again.",
    )
    COVER_STAFF_AVAILABLE_MANY = (
        SHIFT_LIST,
        "{actor} planınızdaki {count} vardiyada yeniden görev alabiliyor.",
        "{actor} is available again for {count} shifts in your schedule.",
    )
    # Nothing sends these two. Inboxes keep entries from when cover waited for its week's approval.
    COVER_OFFER_ACCEPTED = COVER, "{actor} teklifinizi seçti.", "{actor} chose your offer."
    COVER_FILLED = COVER, "{actor} bir teklif seçti.", "{actor} chose an offer."

from koridor.core.notification_kinds import (
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation

SUBJECT = Subject(Translation("KVKK başvurusu", "Privacy request"))
OWN_PRIVACY = Target(NotificationCategory.APPROVALS, SUBJECT, "privacy")
PRIVACY_QUEUE = Target(NotificationCategory.APPROVALS, SUBJECT, "privacy-requests")


class PrivacyNotification(NotificationKind):
    PRIVACY_REQUEST_CREATED = (
        PRIVACY_QUEUE,
        "Yeni bir başvuru geldi. 30 gün içinde yanıtlanması gerekiyor.",
        "A new request has arrived. It must be answered within 30 days.",
    )
    PRIVACY_REQUEST_WITHDRAWN = (
        PRIVACY_QUEUE,
        "Bir başvuru geri çekildi. Yanıtlanması gerekmiyor.",
        "A request was withdrawn. It no longer needs an answer.",
    )
    PRIVACY_REQUEST_COMPLETED = (
        OWN_PRIVACY,
        "Başvurunuz sonuçlandı.",
        "Your request has been completed.",
    )

from sqlalchemy import select

from koridor.announcements.models import Announcement
from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation

SUBJECT = Subject(
    Translation("Duyuru", "Announcement"),
    select(Announcement.id, Announcement.title.label("name")).where(
        Announcement.id == ANY_RECORD_ID
    ),
)
ANNOUNCEMENT = Target(NotificationCategory.ANNOUNCEMENTS, SUBJECT, "announcements/{record_id}")


class AnnouncementNotification(NotificationKind):
    ANNOUNCEMENT_PUBLISHED = (
        ANNOUNCEMENT,
        "{actor} bir duyuru yayınladı.",
        "{actor} posted an announcement.",
    )
    ANNOUNCEMENT_URGENT = (
        ANNOUNCEMENT,
        "{actor} acil bir duyuru yayınladı.",
        "{actor} posted an urgent announcement.",
    )
    ANNOUNCEMENT_CORRECTED = (
        ANNOUNCEMENT,
        "{actor} duyuruyu düzeltti. Lütfen yeniden okuyup onaylayın.",
        "{actor} corrected the announcement. Please read and confirm it again.",
    )
    ANNOUNCEMENT_REMINDER = (
        ANNOUNCEMENT,
        "{actor} bu duyuruyu okuyup onaylamanızı bekliyor.",
        "{actor} asks you to read and confirm this announcement.",
    )
    ANNOUNCEMENT_WITHDRAWN = (
        ANNOUNCEMENT,
        "{actor} duyuruyu geri çekti. Duyuru artık geçerli değil.",
        "{actor} withdrew the announcement. It no longer applies.",
    )

from datetime import timedelta

from koridor.announcements.errors import AnnouncementErrorCode
from koridor.announcements.notification_kinds import AnnouncementNotification
from koridor.announcements.personal_data import PERSONAL_DATA
from koridor.announcements.queries import load_announcement
from koridor.announcements.recipients import update_active_audiences, update_facility_audiences
from koridor.announcements.router import router
from koridor.announcements.schemas import AnnouncementConfirmItem, AnnouncementRead
from koridor.announcements.service import confirm_announcement
from koridor.core.domain import Domain, ScheduledJob
from koridor.core.outbox_handlers import OutboxHandler

CONFIRMATION_HANDLER = OutboxHandler(
    operations={AnnouncementConfirmItem: confirm_announcement},
    record_type=AnnouncementRead,
    load_record=load_announcement,
)

ANNOUNCEMENTS_DOMAIN = Domain(
    routers=[router],
    error_codes=list(AnnouncementErrorCode),
    outbox_handlers=[CONFIRMATION_HANDLER],
    jobs=[ScheduledJob(update_active_audiences, timedelta(minutes=10))],
    notification_kinds=list(AnnouncementNotification),
    personal_data=PERSONAL_DATA,
    directory_change_handlers=[update_facility_audiences],
)

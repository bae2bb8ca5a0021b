from datetime import timedelta

from koridor.http.domain import Domain, ScheduledJob
from koridor.notifications import inbox_service, schemas
from koridor.notifications.gateway import Push
from koridor.notifications.queries import load_unread_count
from koridor.notifications.router import router
from koridor.sync.handlers import OutboxHandler

NOTIFICATION_OUTBOX_HANDLER = OutboxHandler(
    operations={
        schemas.NotificationReadItem: inbox_service.mark_notification_read,
        schemas.NotificationReadAllItem: inbox_service.mark_all_notifications_read,
    },
    record_type=schemas.UnreadNotificationCount,
    load_record=load_unread_count,
)

NOTIFICATIONS_DOMAIN = Domain(
    routers=[router],
    outbox_handlers=[NOTIFICATION_OUTBOX_HANDLER],
    server_event_payloads=[Push],
    jobs=[ScheduledJob(inbox_service.delete_expired_notifications, timedelta(hours=6))],
)

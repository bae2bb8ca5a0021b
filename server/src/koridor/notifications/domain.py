from datetime import timedelta

from koridor.core.domain import Domain, ScheduledJob
from koridor.core.mailer import MailKind
from koridor.core.outbox_handlers import OutboxHandler
from koridor.core.push import Push
from koridor.notifications import alert_mail, inbox_service, schemas
from koridor.notifications.personal_data import PERSONAL_DATA
from koridor.notifications.queries import load_unread_count
from koridor.notifications.router import router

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
    jobs=[
        ScheduledJob(inbox_service.delete_expired_notifications, timedelta(hours=6)),
        ScheduledJob(alert_mail.queue_alert_mails, timedelta(seconds=10)),
    ],
    mail_composers={MailKind.ALERT: alert_mail.compose_alert_mail},
    personal_data=PERSONAL_DATA,
)

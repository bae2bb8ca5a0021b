from sqlalchemy import delete

from koridor.core.personal_data import (
    PersonalData,
    Section,
)
from koridor.notifications.models import Notification, NotificationPreference

PERSONAL_DATA = PersonalData(
    sections={
        "notifications": Section(Notification.staff_id, is_private=True),
        "notificationPreferences": Section(NotificationPreference.staff_id, is_private=True),
    },
    erasures=[delete(Notification), delete(NotificationPreference)],
    impersonal_columns=[Notification.details],
)

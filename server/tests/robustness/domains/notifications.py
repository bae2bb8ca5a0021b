from tests.robustness.access_rules import ADMIN, ANY_USER, OTHER_FACILITY, SELF, Rule
from tests.support.notifications import list_inbox, set_preferences

RULES = [
    Rule(
        "invite: read",
        ADMIN,
        operations=["getInviteState"],
        statements=["SELECT 1 FROM mails WHERE facility_id = :facilityId"],
    ),
    Rule(
        "own facility's invites: list and resend",
        ADMIN | OTHER_FACILITY,
        operations=["getInviteOverview", "resendFailedInvites"],
    ),
    Rule(
        "notification: read",
        SELF,
        statements=[
            "SELECT 1 FROM notifications WHERE staff_id = :staffId",
            "SELECT 1 FROM notification_preferences WHERE staff_id = :staffId",
        ],
        lists={"listNotifications": "notificationId"},
    ),
    Rule(
        "notification: write",
        SELF,
        statements=[
            "UPDATE notifications SET is_read = true WHERE staff_id = :staffId",
            "UPDATE notification_preferences SET disabled_categories = '{}'"
            " WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "own notifications: manage",
        ANY_USER,
        operations=[
            "countUnreadNotifications",
            "getNotificationPreferences",
            "setNotificationPreferences",
            "registerPushDevice",
        ],
    ),
    Rule(
        "notification: mark read",
        SELF,
        operations=["notification.mark_read", "notification.mark_all_read"],
    ),
]


async def add_records(dataset, hospital, *, nurse, **_):
    await set_preferences(nurse)
    await hospital.app.state.context.background_tasks.wait_until_idle()
    notification_id = (await list_inbox(nurse))[0]["id"]
    dataset.add_values(
        "notification", "notifications", recordId=notification_id, notificationId=notification_id
    )

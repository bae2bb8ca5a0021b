from tests.robustness.access_rules import (
    SELF,
    Rule,
)
from tests.support.notifications import list_inbox, set_preferences

RULES = [
    Rule(
        "notification: read",
        SELF,
        statements=[
            "SELECT 1 FROM notifications WHERE staff_id = :staffId",
            "SELECT 1 FROM notification_preferences WHERE staff_id = :staffId",
        ],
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
]


async def add_records(dataset, hospital, *, nurse, **_):
    await set_preferences(nurse)
    await hospital.app.state.context.background_tasks.wait_until_idle()
    dataset.add_values("notification", recordId=(await list_inbox(nurse))[0]["id"])

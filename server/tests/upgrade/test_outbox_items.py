"""A phone that is upgraded with a full outbox sends items in the shapes of its old release."""

import json
from datetime import date
from pathlib import Path
from uuid import UUID

from koridor.core.clock import get_current_time
from koridor.shifts.weeks import get_week_id
from tests.support.files import build_image, post_file

ITEMS_TEXT = (Path(__file__).parents[3] / "test-cases" / "outbox-items-v1.json").read_text("utf-8")
RECORDED_ITEMS = {item["kind"]: item for item in json.loads(ITEMS_TEXT)}
RECORDED_WEEK = RECORDED_ITEMS["shift.create"]["payload"]
QUEUED_FILE_IDS = [
    RECORDED_ITEMS["message.send"]["payload"]["fileId"],
    *RECORDED_ITEMS["ticket.create"]["payload"]["photoFileIds"],
    RECORDED_ITEMS["ticket.add_photo"]["payload"]["fileId"],
]
# In the database fixture.
DEPARTMENT_ID = UUID("ce9a88bd-eea7-49f6-ad41-0380844b1ede")
TEAM_ID = "de7eb2b6-1b47-45fc-845c-370e07ff0813"
MANAGER_ID = "91f63852-eee7-4125-92cd-c2b37b6472f5"
NOTIFICATION_ID = "a0ee916a-0cf8-4a3e-9c00-1479dac26757"


def build_items():
    """Return the recorded items with the database fixture's ids and with current dates."""
    week_id = get_week_id(DEPARTMENT_ID, date.fromisoformat(RECORDED_WEEK["weekStart"]))
    [assignment] = RECORDED_ITEMS["shift.assign"]["payload"]["assignments"]
    replacements = {
        RECORDED_WEEK["departmentId"]: DEPARTMENT_ID,
        RECORDED_ITEMS["message.send"]["recordId"]: DEPARTMENT_ID,
        RECORDED_ITEMS["shift.create"]["recordId"]: week_id,
        RECORDED_ITEMS["notification.mark_read"]["recordId"]: NOTIFICATION_ID,
        RECORDED_ITEMS["notification.mark_all_read"]["recordId"]: NOTIFICATION_ID,
        assignment["staffId"]: MANAGER_ID,
    }
    items_text = ITEMS_TEXT
    for recorded_id, stored_id in replacements.items():
        items_text = items_text.replace(recorded_id, str(stored_id))
    items = {item["kind"]: item for item in json.loads(items_text)}
    # Only a team's task can be claimed, and leave is limited to the years around today.
    items["task.create"]["payload"]["teamId"] = TEAM_ID
    year = get_current_time().year
    items["leave.request"]["payload"].update(startDate=f"{year}-02-01", endDate=f"{year}-02-03")
    return list(items.values())


async def test_item_of_every_released_kind_is_applied(writable_upgraded):
    # The recorded phone's user is a manager, a technician and a team member.
    for statement in (
        "INSERT INTO staff_roles SELECT id, 'technician', facility_id FROM staff WHERE id = :id",
        f"INSERT INTO team_members SELECT '{TEAM_ID}', id, facility_id FROM staff WHERE id = :id",
    ):
        await writable_upgraded.execute_owner_sql(statement, id=MANAGER_ID)
    user = await writable_upgraded.sign_in(MANAGER_ID)
    for file_id in QUEUED_FILE_IDS:
        await post_file(user, build_image(), mime_type="image/jpeg", file_id=file_id)
    items = build_items()

    results = await user.send_items(*items)

    errors = {item["kind"]: result["error"] for item, result in zip(items, results, strict=True)}
    assert errors == dict.fromkeys(RECORDED_ITEMS)

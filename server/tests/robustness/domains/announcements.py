from tests.robustness.access_rules import ADMIN, DEPARTMENT, MANAGERS, NOBODY, SELF, Rule
from tests.support.announcements import build_content, confirm_announcement, post_announcement
from tests.support.users import get_id

RULES = [
    Rule(
        "announcement: read",
        DEPARTMENT,
        operations=["getAnnouncement", "announcement.confirm", "replayOutbox"],
        statements=["SELECT 1 FROM announcements WHERE id = :announcementId"],
        lists={"listAnnouncements": "announcementId", "listActiveAnnouncements": "announcementId"},
    ),
    Rule(
        "announcement: write",
        MANAGERS,
        operations=[
            "publishAnnouncement",
            "updateAnnouncement",
            "withdrawAnnouncement",
            "remindAnnouncementRecipients",
            "listAnnouncementRecipients",
            "exportAnnouncementRecipients",
        ],
        statements=["UPDATE announcements SET title = 'New' WHERE id = :announcementId"],
    ),
    Rule(
        "announcement: address everyone",
        ADMIN,
        statements=[
            "INSERT INTO announcements VALUES (gen_random_uuid(), :facilityId,"
            " get_current_staff_id(), 'Title', '', false, '{}', '{}', now(), now(), 1, now())"
        ],
    ),
    Rule(
        "confirmation: read",
        MANAGERS | SELF,
        statements=["SELECT 1 FROM announcement_recipients WHERE staff_id = :staffId"],
    ),
    Rule(
        "confirmation: write",
        SELF,
        statements=[
            "UPDATE announcement_recipients SET confirmed_revision = 1, confirmed_at = now()"
            " WHERE staff_id = :staffId"
        ],
    ),
    Rule(
        "confirmation: add",
        SELF,
        statements=[
            "INSERT INTO announcement_confirmations"
            " VALUES (:announcementId, :staffId, 2, :facilityId, now())"
        ],
    ),
    Rule(
        "replaced announcement text: read",
        MANAGERS | SELF,
        operations=["listAnnouncementRevisions"],
        statements=[
            "SELECT 1 FROM announcement_revisions WHERE announcement_id = :announcementId",
            "SELECT 1 FROM announcement_confirmations WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "replaced announcement text: change",
        NOBODY,
        statements=[
            "UPDATE announcement_revisions SET title = 'New'",
            "DELETE FROM announcement_revisions",
            "UPDATE announcement_confirmations SET confirmed_at = now()",
            "DELETE FROM announcement_confirmations",
        ],
    ),
    Rule("recipient: remove", NOBODY, statements=["DELETE FROM announcement_recipients"]),
]


async def add_records(dataset, hospital, *, manager, nurse, **_):
    department_id = hospital.department_id
    announcement_id = get_id(await post_announcement(manager, departmentIds=[department_id]))
    path = f"/announcements/{announcement_id}"
    await confirm_announcement(nurse, path)
    await manager.put(path, json=build_content(body="Use cylinders on Friday."))
    dataset.add_values(announcementId=announcement_id)
    # The example of an outbox batch holds the first kind of item, which is a confirmation.
    dataset.add_values("announcement", "replayOutbox", recordId=announcement_id)
    dataset.add_values(
        "announcements",
        departmentIds=department_id,
        fileIds=[],
        revision=2,
        endDate=build_content()["endDate"],
    )

from base64 import b64decode

import pytest

from koridor.domains import DOMAINS
from tests.support.privacy import create_completed_request, create_request, download_data_file

# Columns that reference staff and have no section, each with the reason.
SECTIONS = [section for domain in DOMAINS for section in domain.personal_data.sections.values()]
OMITTED_COLUMNS = {
    "conversations.peer_id": "conversationMemberships lists the same direct chats",
    "notifications.actor_id": "another person's inbox; the action is in its own domain's section",
    "outbox_receipts.staff_id": "idempotency keys of edits, with no content",
}
SELECT_STAFF_REFERENCES = """
    SELECT conrelid::regclass::text || '.' || source.attname
    FROM pg_constraint, unnest(conkey, confkey) AS pair (source_number, target_number),
        pg_attribute source, pg_attribute target
    WHERE confrelid = 'staff'::regclass AND target.attname = 'id'
        AND (source.attrelid, source.attnum) = (conrelid, source_number)
        AND (target.attrelid, target.attnum) = (confrelid, target_number)
"""


async def get_own_data_file(user, admin):
    request_id = await create_completed_request(user, "data", admin=admin)
    return (await download_data_file(user, request_id)).raise_for_status().json()


async def test_every_reference_to_staff_has_a_section_or_a_reason(hospital):
    references = {name for (name,) in await hospital.execute_owner_sql(SELECT_STAFF_REFERENCES)}

    exported_columns = {str(section.staff_column.expression) for section in SECTIONS}

    assert references - exported_columns == OMITTED_COLUMNS.keys()


def test_sections_list_only_existing_columns():
    unknown_names = [
        name
        for section in SECTIONS
        for name in section.column_names
        if name not in section.staff_column.table.columns
    ]

    assert unknown_names == []


async def test_file_holds_only_the_requesters_contact_details(requester, admin):
    data_file = await get_own_data_file(requester, admin)

    assert data_file["sections"]["contactDetails"] == [
        {"staffId": requester.id, "email": requester.email, "phone": "+905005550199"}
    ]


@pytest.mark.usefixtures("personnel_records", "work_records", "conversation_id")
@pytest.mark.parametrize(
    ("section_name", "field", "expected_values"),
    [
        ("leave", "note", ["Wedding"]),
        ("absences", "reason", ["Snow"]),
        ("evaluations", "comment", ["Calm under pressure"]),
        ("sentMessages", "body", ["Işıl Öztürk here, on 05005550199."]),
        ("reportedTickets", "asset", ["Infusion pump 12"]),
        ("publishedShifts", "startAt", ["2026-03-10T05:00:00Z"]),
        ("assignedTasks", "status", ["done", "open"]),
    ],
)
async def test_file_holds_the_records_of_each_domain_in_plain_text(
    requester, admin, section_name, field, expected_values
):
    data_file = await get_own_data_file(requester, admin)

    assert [row[field] for row in data_file["sections"][section_name]] == expected_values


async def test_file_holds_the_photo(requester, admin, photo_id):
    expected_content = (await requester.get(f"/files/{photo_id}")).content

    data_file = await get_own_data_file(requester, admin)

    assert b64decode(data_file["photo"]["base64Content"]) == expected_content


@pytest.mark.usefixtures("personnel_records")
async def test_manager_file_omits_the_scores_that_she_gave(manager, admin):
    (evaluation,) = (await get_own_data_file(manager, admin))["sections"]["writtenEvaluations"]

    assert evaluation.keys() == {"id", "period", "updatedAt"}


@pytest.mark.usefixtures("conversation_id")
async def test_admin_download_withholds_the_messages(requester, admin):
    request_id = await create_completed_request(requester, "data", admin=admin)

    response = await download_data_file(admin, request_id)

    assert "sentMessages" in response.json()["withheldSections"]
    assert "here, on" not in response.text


async def test_manager_cannot_download_the_file(requester, admin, manager):
    request_id = await create_completed_request(requester, "data", admin=admin)

    assert (await download_data_file(manager, request_id)).status_code == 403


async def test_pending_request_has_no_file(requester):
    response = await download_data_file(requester, await create_request(requester, "data"))

    assert (response.status_code, response.json()["code"]) == (409, "personal_data_unavailable")


async def test_download_expires_after_thirty_days(hospital, requester, admin):
    request_id = await create_completed_request(requester, "data", admin=admin)
    await hospital.execute_owner_sql(
        "UPDATE privacy_requests SET completed_at = completed_at - interval '720 hours'"
        " WHERE id = :id",
        id=request_id,
    )

    assert (await download_data_file(requester, request_id)).status_code == 409


async def test_download_is_audited(requester, admin):
    await get_own_data_file(requester, admin)

    events = await admin.get_json("/audit-events", actions=["personal_data_exported"])

    assert [event["subjectStaffId"] for event in events["items"]] == [requester.id]

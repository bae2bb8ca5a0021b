import asyncio

import pytest
from sqlalchemy.exc import DBAPIError

from koridor.privacy.models import PrivacyRequest
from tests.support.privacy import complete_request, create_completed_request, create_request
from tests.support.reports import parse_local_time


@pytest.fixture
async def request_id(nurse):
    return await create_request(nurse, "data")


async def test_queue_starts_with_the_nearest_thirty_day_deadline(hospital, admin, nurse, colleague):
    for user, created_at in [(nurse, "2026-03-10T12:00"), (colleague, "2026-03-01T12:00")]:
        await hospital.insert_rows(
            PrivacyRequest(
                facility_id=hospital.id,
                staff_id=user.id,
                kind="data",
                created_at=parse_local_time(created_at),
            )
        )

    queue = await admin.get_json("/privacy-requests", status="pending")

    assert [request["dueAt"] for request in queue["items"]] == [
        "2026-03-31T09:00:00Z",
        "2026-04-09T09:00:00Z",
    ]


async def test_simultaneous_requests_create_one(nurse):
    request_ids = await asyncio.gather(*(create_request(nurse, "data") for _ in range(3)))

    assert len(set(request_ids)) == 1


async def test_request_notifies_the_admin(admin, nurse, list_pushes):
    await create_request(nurse, "deletion")

    assert [push.kind for push in await list_pushes(admin)] == ["privacy_request_created"]


async def test_request_refreshes_the_admin_queue(admin, nurse, connect_socket):
    socket = await connect_socket(admin)

    await create_request(nurse, "data")

    assert {"topics": ["privacy", "approvals"]} in await socket.list_events("query:invalidate")


async def test_completion_notifies_the_requester(admin, nurse, list_pushes):
    await create_completed_request(nurse, "data", admin=admin)

    assert [push.kind for push in await list_pushes(nurse)] == ["privacy_request_completed"]


async def test_request_and_completion_are_audited(admin, nurse):
    await create_completed_request(nurse, "data", admin=admin)

    events = (await admin.get_json("/audit-events"))["items"]

    assert [(event["action"], event["actorId"], event["subjectStaffId"]) for event in events] == [
        ("privacy_request_completed", admin.id, nurse.id),
        ("privacy_request_created", nurse.id, nurse.id),
    ]


@pytest.mark.parametrize("kind", ["data", "deletion"])
async def test_repeated_completion_gives_the_first_result(admin, nurse, kind):
    request_id = await create_request(nurse, kind)
    first_result = (await complete_request(admin, request_id)).json()

    result = (await complete_request(admin, request_id)).json()

    assert result["completedAt"] == first_result["completedAt"]


async def test_repeated_withdrawal_notifies_once(admin, nurse, request_id, list_pushes):
    await nurse.post(f"/privacy-requests/{request_id}/withdraw")

    response = await nurse.post(f"/privacy-requests/{request_id}/withdraw")

    kinds = [push.kind for push in await list_pushes(admin)]
    assert (response.status_code, kinds.count("privacy_request_withdrawn")) == (200, 1)


async def test_withdrawn_request_cannot_be_completed(admin, nurse, request_id):
    await nurse.post(f"/privacy-requests/{request_id}/withdraw")

    error = (await complete_request(admin, request_id)).json()

    assert (error["code"], error["params"]) == ("privacy_request_closed", {"status": "withdrawn"})


async def test_completed_request_cannot_be_withdrawn(admin, nurse, request_id):
    await complete_request(admin, request_id)

    assert (await nurse.post(f"/privacy-requests/{request_id}/withdraw")).status_code == 409


async def test_admin_cannot_withdraw_another_persons_request(admin, request_id):
    assert (await admin.post(f"/privacy-requests/{request_id}/withdraw")).status_code == 403


async def test_requester_cannot_complete_her_request(nurse, request_id):
    assert (await complete_request(nurse, request_id)).status_code == 403


async def test_admin_of_another_facility_cannot_complete_it(other_facility_admin, request_id):
    assert (await complete_request(other_facility_admin, request_id)).status_code == 404


@pytest.mark.usefixtures("request_id")
async def test_direct_query_by_the_manager_returns_no_rows(manager):
    assert await manager.execute_sql("SELECT id FROM privacy_requests") == []


async def test_direct_insert_for_another_person_is_rejected(hospital, admin, nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await admin.execute_sql(
            "INSERT INTO privacy_requests"
            " VALUES (gen_random_uuid(), :facility_id, :staff_id, 'deletion', 'pending', now())",
            facility_id=hospital.id,
            staff_id=nurse.id,
        )


@pytest.mark.usefixtures("request_id")
async def test_direct_completion_is_rejected(nurse):
    with pytest.raises(DBAPIError, match="row-level security"):
        await nurse.execute_sql("UPDATE privacy_requests SET status = 'completed'")

from datetime import date

import pytest

from koridor.cover.models import CoverOffer, CoverRequest
from koridor.privacy.models import PrivacyRequest
from tests.support.leave import decide_leave, insert_leave
from tests.support.shifts import Week


async def list_kinds(user):
    return [item["kind"] for item in (await user.get_json("/approvals"))["items"]]


async def insert_pending_leave(hospital, user, day=date(2080, 1, 4)):
    return await insert_leave(hospital, user, day, day, status="pending")


@pytest.fixture
async def cover_request_id(hospital, admin, manager, nurse):
    """An open request without offers, for the nurse's shift on 1 January 2080."""
    week = Week(manager, hospital.department_id)
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)
    [assignment] = await nurse.execute_sql(
        "SELECT facility_id, department_id, week_id, shift_id, staff_id, role, start_at, end_at"
        " FROM published_assignments"
    )
    request = CoverRequest(**assignment._asdict(), location="Ward A", created_by=nurse.id)
    await hospital.insert_rows(request)
    return request.id


@pytest.fixture
async def approval_of_each_kind(hospital, manager, nurse, colleague, cover_request_id):
    """The week of 8 January 2080 is submitted by the manager; the requests are the nurse's."""
    week = Week(manager, hospital.department_id).get_next_week()
    await week.create_shift(leader=nurse)
    await week.post_submission()
    await insert_pending_leave(hospital, nurse)
    await hospital.insert_rows(
        CoverOffer(request_id=cover_request_id, staff_id=colleague.id, facility_id=hospital.id),
        PrivacyRequest(staff_id=nurse.id, facility_id=hospital.id, kind="data"),
    )


@pytest.mark.usefixtures("approval_of_each_kind")
async def test_admin_gets_every_kind_from_the_earliest_due(admin):
    expected_kinds = ["privacy_request", "cover_request", "leave_request", "shift_week"]

    assert await list_kinds(admin) == expected_kinds


@pytest.mark.usefixtures("approval_of_each_kind")
@pytest.mark.parametrize("limit", [1, 200])
async def test_each_kind_is_counted(admin, monkeypatch, limit):
    monkeypatch.setattr("koridor.approvals.queries.MAX_REQUESTS_PER_KIND", limit)

    assert (await admin.get_json("/approvals"))["counts"] == {
        "leaveRequests": 1,
        "shiftWeeks": 1,
        "coverRequests": 1,
        "privacyRequests": 1,
    }


@pytest.mark.usefixtures("approval_of_each_kind")
async def test_manager_gets_neither_their_own_week_nor_privacy_requests(manager):
    assert await list_kinds(manager) == ["cover_request", "leave_request"]


@pytest.mark.usefixtures("approval_of_each_kind")
async def test_requester_gets_nothing(nurse):
    assert await list_kinds(nurse) == []


@pytest.mark.usefixtures("approval_of_each_kind")
async def test_manager_of_another_department_gets_nothing(other_department_manager):
    assert await list_kinds(other_department_manager) == []


@pytest.mark.usefixtures("approval_of_each_kind")
async def test_admin_of_another_facility_gets_nothing(other_facility_admin):
    assert await list_kinds(other_facility_admin) == []


@pytest.mark.usefixtures("cover_request_id")
async def test_cover_request_without_an_offer_is_omitted(manager):
    assert await list_kinds(manager) == []


async def test_own_leave_request_is_omitted(hospital, manager):
    await insert_pending_leave(hospital, manager)

    assert await list_kinds(manager) == []


async def test_only_admin_gets_their_own_leave_request(hospital, admin):
    await insert_pending_leave(hospital, admin)

    assert await list_kinds(admin) == ["leave_request"]


async def test_decided_leave_request_is_omitted(hospital, manager, nurse):
    await decide_leave(manager, await insert_pending_leave(hospital, nurse), "approve")

    assert await list_kinds(manager) == []


async def test_leave_request_of_deactivated_staff_is_omitted(hospital, manager, nurse):
    await insert_pending_leave(hospital, nurse)
    await hospital.deactivate_user(nurse)

    assert await list_kinds(manager) == []


async def test_limit_keeps_the_earliest_requests_and_the_full_count(
    hospital, manager, nurse, monkeypatch
):
    monkeypatch.setattr("koridor.approvals.queries.MAX_REQUESTS_PER_KIND", 1)
    await insert_pending_leave(hospital, nurse, date(2080, 2, 1))
    earliest_id = await insert_pending_leave(hospital, nurse, date(2080, 1, 1))

    approvals = await manager.get_json("/approvals")

    assert [item["id"] for item in approvals["items"]] == [earliest_id]
    assert approvals["counts"]["leaveRequests"] == 2

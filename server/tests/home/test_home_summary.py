import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import pytest

from koridor.directory.models import Facility
from tests.support.hospital import Hospital
from tests.support.reports import insert_shift_week, insert_task, insert_ticket


@pytest.fixture(autouse=True)
def freeze_home_clock(monkeypatch):
    """It is 01:30 on 1 April in Istanbul, and still March in UTC."""
    current_time = datetime(2026, 3, 31, 22, 30, tzinfo=UTC)
    monkeypatch.setattr("koridor.home.service.get_current_time", lambda: current_time)


@pytest.fixture
async def tasks(hospital, manager, nurse):
    for columns in [
        {"assignee_id": nurse.id},
        {"assignee_id": nurse.id, "due_at": "2026-04-01T00:10", "status": "blocked"},
        {"assignee_id": nurse.id, "due_at": "2026-04-01T12:00", "completed_at": "2026-04-01T00:30"},
        {"assignee_id": nurse.id, "completed_at": "2026-03-31T23:30"},
        {"assignee_id": nurse.id, "due_at": "2026-04-01T00:10", "status": "cancelled"},
        {"due_at": "2099-01-01"},
        {"completed_at": "2026-04-01T01:00"},
        {"department_id": hospital.other_department_id, "due_at": "2026-03-01"},
    ]:
        await insert_task(hospital, manager, **columns)


@pytest.fixture
async def tickets(hospital, admin):
    for columns in [
        {"reported_at": "2026-04-01T00:10", "labour_cost": "100"},
        {"resolved_at": "2026-04-01T00:20", "labour_cost": "20.50"},
        {"resolved_at": "2026-03-31T23:30", "labour_cost": "900"},
        {"department_id": hospital.other_department_id},
    ]:
        await insert_ticket(hospital, admin, **columns)


@pytest.fixture
def users(nurse, manager, admin, technician):
    return {"nurse": nurse, "manager": manager, "admin": admin, "technician": technician}


@pytest.fixture
async def new_facility_admin(app):
    hospital = Hospital(app, str(uuid4()), department_id=None, other_department_id=None)
    await hospital.insert_rows(Facility(id=hospital.id, name="New Clinic"))
    return await hospital.create_user(roles=["admin"], department_id=None)


def get_task_counts(home):
    return [home["tasks"][name] for name in ("activeCount", "overdueCount", "doneCount")]


@pytest.mark.usefixtures("tasks")
@pytest.mark.parametrize(
    ("role", "expected_counts"),
    [("nurse", [2, 1, 1]), ("manager", [3, 1, 2]), ("admin", [4, 2, 2])],
)
async def test_task_counts_depend_on_the_role(users, role, expected_counts):
    assert get_task_counts(await users[role].get_json("/home")) == expected_counts


@pytest.mark.usefixtures("tasks")
@pytest.mark.parametrize("role", ["nurse", "manager", "admin"])
async def test_task_counts_agree_with_the_lists_that_they_open(users, role):
    home = await users[role].get_json("/home")
    assignee_id = home["tasks"]["assigneeId"]
    assignee_filter = {"assigneeId": assignee_id} if assignee_id else {}

    pages = [
        await users[role].get_json("/tasks", **assignee_filter, **status_filter)
        for status_filter in (
            {"status": "active"},
            {"status": "overdue"},
            {"status": "done", "completedSince": home["month"]["startAt"]},
        )
    ]

    assert [len(page["items"]) for page in pages] == get_task_counts(home)


@pytest.mark.usefixtures("tickets")
@pytest.mark.parametrize(
    ("role", "expected_count"), [("nurse", 1), ("technician", 2), ("admin", 2)]
)
async def test_open_fault_count_depends_on_the_role(users, role, expected_count):
    assert (await users[role].get_json("/home"))["openTicketCount"] == expected_count


@pytest.mark.usefixtures("tickets")
@pytest.mark.parametrize("role", ["nurse", "technician", "admin"])
async def test_open_fault_count_agrees_with_the_ticket_list(users, role):
    home = await users[role].get_json("/home")

    page = await users[role].get_json("/tickets", status="open")

    assert len(page["items"]) == home["openTicketCount"]


@pytest.mark.usefixtures("tickets")
async def test_month_dates_open_the_tickets_behind_the_tile_cost(manager):
    month = (await manager.get_json("/home"))["month"]

    page = await manager.get_json(
        "/tickets", status="all", costFrom=month["startDate"], costTo=month["endDate"]
    )

    assert [ticket["totalCost"] for ticket in page["items"]] == ["20.50", "100.00"]


async def test_month_is_in_the_facility_time_zone(nurse):
    assert (await nurse.get_json("/home"))["month"] == {
        "startAt": "2026-04-01T00:00:00+03:00",
        "startDate": "2026-04-01",
        "endDate": "2026-04-01",
    }


@pytest.mark.usefixtures("tasks", "tickets")
async def test_manager_tile_has_the_completion_and_cost_of_the_month(hospital, manager):
    assert (await manager.get_json("/home"))["departments"] == [
        {
            "departmentId": hospital.department_id,
            "completion": {"count": 1, "total": 2},
            "maintenanceCost": "120.50",
        }
    ]


async def test_admin_has_a_tile_for_each_idle_department(admin):
    tiles = (await admin.get_json("/home"))["departments"]

    assert [tile["maintenanceCost"] for tile in tiles] == ["0.00", "0.00"]


@pytest.mark.usefixtures("tasks", "tickets")
async def test_nurse_has_no_tiles(nurse):
    assert (await nurse.get_json("/home"))["departments"] == []


@pytest.mark.usefixtures("tasks", "tickets")
async def test_new_facility_has_zero_counts(new_facility_admin):
    home = await new_facility_admin.get_json("/home")

    assert [*get_task_counts(home), home["openTicketCount"]] == [0, 0, 0, 0]


@pytest.mark.usefixtures("tasks")
async def test_new_facility_has_no_setup_step_done(new_facility_admin):
    assert set((await new_facility_admin.get_json("/home"))["setup"].values()) == {False}


@pytest.mark.usefixtures("tasks")
async def test_setup_checklist_marks_the_finished_steps(admin):
    assert (await admin.get_json("/home"))["setup"] == {
        "hasDepartments": True,
        "hasInvitedStaff": True,
        "hasDepartmentManagers": True,
        "hasTasks": True,
        "hasShifts": False,
    }


@pytest.mark.usefixtures("tasks")
async def test_finished_setup_checklist_is_omitted(hospital, admin):
    await insert_shift_week(hospital, start_at="2026-04-01T08:00", headcount=1)

    assert (await admin.get_json("/home"))["setup"] is None


async def test_manager_has_no_setup_checklist(manager):
    assert (await manager.get_json("/home"))["setup"] is None


async def test_more_concurrent_requests_than_connections_all_succeed(context, admin):
    request_count = 2 * context.database.restricted_engine.pool.size()

    responses = await asyncio.gather(*(admin.get("/home") for _ in range(request_count)))

    assert {response.status_code for response in responses} == {200}

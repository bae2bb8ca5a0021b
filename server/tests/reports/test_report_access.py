import pytest

from tests.support.reports import MARCH

REPORT_NAMES = [
    "tasks",
    "task-performance",
    "maintenance-cost",
    "shift-fill",
    "efficiency",
    "export",
]
PARAMETERS = {**MARCH, "groupBy": "team", "language": "en"}


@pytest.mark.parametrize("report_name", REPORT_NAMES)
async def test_staff_member_has_no_access(nurse, report_name):
    response = await nurse.get(f"/reports/{report_name}", params=PARAMETERS)

    assert (response.status_code, response.json()["code"]) == (403, "forbidden")


async def test_technician_has_no_access_to_the_cost_report(technician):
    assert (await technician.get("/reports/maintenance-cost", params=MARCH)).status_code == 403


async def test_manager_has_no_access_to_another_department(hospital, manager):
    parameters = {**MARCH, "departmentId": hospital.other_department_id}

    assert (await manager.get("/reports/tasks", params=parameters)).status_code == 403


async def test_three_year_range_is_accepted(manager):
    report = await manager.get_json("/reports/tasks", startDate="2024-01-01", endDate="2026-12-31")

    assert len(report["periods"]) == 12


async def test_longer_range_is_rejected_with_the_limit(manager):
    parameters = {"startDate": "2024-01-01", "endDate": "2027-01-01"}

    error = (await manager.get("/reports/tasks", params=parameters)).json()

    assert (error["code"], error["params"]["maxYears"]) == ("report_range_too_long", 3)


async def test_end_before_start_is_rejected(manager):
    parameters = {"startDate": "2026-03-02", "endDate": "2026-03-01"}

    response = await manager.get("/reports/tasks", params=parameters)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "endDate"})

import pytest
from sqlalchemy import func, select, text

from tests.support.reports import MARCH, insert_shift_week, mark_week_published


@pytest.fixture
def publish_shift(hospital, manager, admin):
    async def insert_published_shift(**columns):
        week_id = await insert_shift_week(hospital, **columns)
        await mark_week_published(hospital, week_id, submitter=manager, approver=admin)

    return insert_published_shift


@pytest.fixture
async def published_shifts(hospital, publish_shift, nurse, colleague):
    await publish_shift(start_at="2026-03-08T23:00", headcount=3, assignees=[nurse, colleague])
    await publish_shift(start_at="2026-03-09T08:00", headcount=2)
    await publish_shift(start_at="2026-04-01T00:00", headcount=7, assignees=[nurse])
    await publish_shift(
        start_at="2026-03-10T08:00",
        headcount=1,
        assignees=[nurse],
        department_id=hospital.other_department_id,
    )


@pytest.mark.usefixtures("published_shifts")
async def test_fill_rate_divides_assignments_by_headcount(admin):
    report = await admin.get_json("/reports/shift-fill", **MARCH)

    assert report["fill"] == {"count": 3, "total": 6}


@pytest.mark.usefixtures("published_shifts")
async def test_night_shift_counts_in_the_week_in_which_it_starts(admin):
    report = await admin.get_json("/reports/shift-fill", **MARCH)

    assert [(row["startDate"], row["fill"]) for row in report["periods"][1:3]] == [
        ("2026-03-02", {"count": 2, "total": 3}),
        ("2026-03-09", {"count": 1, "total": 3}),
    ]


@pytest.mark.usefixtures("published_shifts")
async def test_manager_report_holds_only_her_department(hospital, manager):
    report = await manager.get_json("/reports/shift-fill", **MARCH)

    assert report["departments"] == [
        {"departmentId": hospital.department_id, "fill": {"count": 2, "total": 5}}
    ]


async def test_draft_shifts_do_not_count(hospital, manager, nurse):
    await insert_shift_week(hospital, start_at="2026-03-10T08:00", headcount=2, assignees=[nurse])

    report = await manager.get_json("/reports/shift-fill", **MARCH)

    assert report["fill"] == {"count": 0, "total": 0}


@pytest.fixture
def scan_in_parallel(context):
    """Run a statement for a user with a parallel plan, which a table this small would not get."""

    async def execute_statement(user, statement):
        settings = {
            "app.staff_id": user.id,
            "max_parallel_workers_per_gather": "2",
            "min_parallel_table_scan_size": "0",
            "parallel_setup_cost": "0",
            "parallel_tuple_cost": "0",
        }
        async with context.database.restricted_engine.begin() as connection:
            for name, value in settings.items():
                await connection.execute(select(func.set_config(name, value, True)))
            return (await connection.scalars(text(statement))).all()

    return execute_statement


@pytest.mark.usefixtures("published_shifts")
async def test_row_security_allows_a_parallel_scan_of_assignments(scan_in_parallel, admin):
    plan = await scan_in_parallel(admin, "EXPLAIN SELECT role FROM published_assignments")

    assert "Parallel Seq Scan" in "".join(plan)


@pytest.mark.usefixtures("published_shifts")
async def test_parallel_scan_shows_a_nurse_only_those_on_their_shifts(
    scan_in_parallel, nurse, colleague
):
    staff_ids = await scan_in_parallel(
        colleague, "SELECT staff_id::text FROM published_assignments"
    )

    assert sorted(staff_ids) == sorted([nurse.id, colleague.id])

"""Which shifts a proposal fills, and the resources that it may use."""

from dataclasses import replace
from datetime import date

import pytest

from tests.support.shifts import build_assignment


async def test_proposing_saves_nothing(month, week, nurse):
    shift_id = await week.create_shift()

    proposal = await month.propose_assignments()

    assert proposal["assignments"] == [build_assignment(shift_id, nurse, "leader")]
    assert (await week.get_record())["shifts"][0]["assignments"] == []


async def test_a_week_is_filled_alone(month, nurse):
    shift_ids = [await week.create_shift() for week in month.weeks[:2]]

    proposal = await month.propose_assignments(weekStart="2080-01-08")

    assert proposal["assignments"] == [build_assignment(shift_ids[1], nurse, "leader")]


@pytest.mark.usefixtures("nurse")
async def test_a_shift_that_has_started_is_not_filled(month):
    past_month = replace(month, month_start=date(2020, 6, 1))
    await past_month.weeks[0].create_shift()

    assert (await past_month.propose_assignments())["assignments"] == []


@pytest.mark.usefixtures("colleague")
async def test_a_published_week_is_not_filled(month, week, admin, nurse):
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)

    assert (await month.propose_assignments())["assignments"] == []


async def test_too_many_slots_are_rejected(month, week):
    shifts = [week.build_shift(headcount=50) for _ in range(121)]
    await week.apply_item("shift.create", shifts=shifts)

    response = await month.manager.post("/rosters/autofill/propose", json=month.key)

    assert (response.status_code, response.json()["code"]) == (422, "autofill_too_large")


async def test_no_database_connection_is_held_while_solving(context, month, week, monkeypatch):
    connection_counts = []

    async def record_and_solve(solve, on_progress):
        connection_counts.append(context.database.read_engine.pool.checkedout())
        return solve(on_progress)

    monkeypatch.setattr(context.executors.solver, "run_job_with_progress", record_and_solve)
    await week.create_shift()

    await month.propose_assignments()

    assert connection_counts == [0]

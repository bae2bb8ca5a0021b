from datetime import timedelta

import pytest

from koridor.core.clock import get_current_time
from tests.support.checks import (
    SEAL,
    TEMPERATURE,
    TIME_ZONE,
    build_checklist_item,
    create_template,
    get_opening_time,
    list_log_entries,
    list_occurrences,
    send_answer,
    update_template,
)
from tests.support.pdf import read_pdf_text


async def read_log_pdf(user, task, language="en"):
    params = {"month": get_opening_time(task).astimezone(TIME_ZONE).date(), "language": language}
    response = await user.get(f"/task-templates/{task['templateId']}/log/export", params=params)
    return " ".join(read_pdf_text(response.raise_for_status().content).split())


async def get_task_report(user):
    today = get_current_time().date()
    return await user.get_json(
        "/reports/tasks", startDate=today - timedelta(days=5), endDate=today + timedelta(days=5)
    )


@pytest.fixture
async def done_check(hospital, nurse, missed_check):
    """Today's occurrence, with a corrected reading that is still out of range."""
    task = (await list_occurrences(nurse))[1]
    for item, value in [(SEAL, True), (TEMPERATURE, 94), (TEMPERATURE, 9.4)]:
        await send_answer(nurse, task["id"], item, value)
    return task


@pytest.mark.usefixtures("done_check")
async def test_log_names_who_did_each_check(nurse, template):
    entries = await list_log_entries(nurse, template)

    assert [(entry["outcome"], entry["staffIds"]) for entry in entries] == [
        ("missed", []),
        ("done", [nurse.id]),
    ]


@pytest.mark.usefixtures("done_check")
async def test_log_keeps_the_range_that_applied(manager, template):
    await update_template(manager, template, checklist=[TEMPERATURE | {"maximum": 10}])

    assert (await list_log_entries(manager, template))[-1]["checklist"][1]["maximum"] == 8


async def test_pdf_shows_a_corrected_value_that_is_out_of_range(manager, done_check):
    text = await read_log_pdf(manager, done_check, "tr")

    assert "2: 9,4 °C ARALIK DIŞI (düzeltildi, önceki: 94 °C ARALIK DIŞI) Uygun: 1 Deniz Ak" in text


async def test_pdf_shows_a_missed_check(manager, missed_check):
    assert "MISSED" in await read_log_pdf(manager, missed_check)


async def test_pdf_holds_the_longest_answers_as_text(hospital, manager):
    checklist = [build_checklist_item("text") for _ in range(40)]
    await create_template(manager, hospital.department_id, checklist=checklist)
    task = (await list_occurrences(manager))[0]
    for item in checklist:
        await send_answer(manager, task["id"], item, "<b>ğ " * 100)

    assert (await read_log_pdf(manager, task)).count("<b>ğ") == 4000


async def test_readings_hold_the_corrected_value(nurse, done_check):
    readings = await nurse.get_json(f"/task-templates/{done_check['templateId']}/readings")

    assert [reading["value"] for reading in readings] == [9.4]


@pytest.mark.usefixtures("done_check")
async def test_check_rate_counts_done_and_missed_occurrences(hospital, manager):
    assert (await get_task_report(manager))["checks"] == [
        {"departmentId": hospital.department_id, "onTime": {"count": 1, "total": 2}}
    ]


@pytest.mark.usefixtures("done_check")
async def test_checks_stay_out_of_task_completion(manager):
    assert (await get_task_report(manager))["rates"]["completion"] == {"count": 0, "total": 0}

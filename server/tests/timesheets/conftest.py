from datetime import date, timedelta

import pytest

from tests.support.shifts import WEEKDAYS, Week


@pytest.fixture
def publish_shifts(hospital, manager, admin, nurse):
    async def publish_month(month, times_by_day):
        weeks = set()
        for day, times in times_by_day.items():
            start_date = date(2027, month, day)
            monday = start_date - timedelta(days=start_date.weekday())
            weeks.add(week := Week(manager, hospital.department_id, monday))
            await week.create_shift(f"{WEEKDAYS[start_date.weekday()]} {times}", leader=nurse)
        for week in weeks:
            await week.publish_shifts(admin)

    return publish_month


@pytest.fixture
async def civil_servant(hospital, nurse):
    await hospital.execute_owner_sql(
        "UPDATE employment_periods SET employment_type = 'civil_servant', weekly_hours = 40"
        " WHERE staff_id = :id",
        id=nurse.id,
    )
    return nurse

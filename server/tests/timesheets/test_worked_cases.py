"""Published shifts and approved leave give the expected figures, on the person's own screen."""

from datetime import date

from tests.support.leave import insert_leave


async def get_month_hours(user, month):
    result = await user.get_json("/timesheets/staff-month", staffId=user.id, year=2027, month=month)
    return result["monthHours"]


async def test_civil_servant_in_february(hospital, civil_servant, publish_shifts):
    await publish_shifts(2, dict.fromkeys([1, 4, 15, 18, 21, 24, 27], "08:00-08:00"))
    await insert_leave(hospital, civil_servant, date(2027, 2, 8), date(2027, 2, 12))

    assert await get_month_hours(civil_servant, 2) == {"required": 120, "worked": 168, "excess": 48}


async def test_civil_servant_in_march(hospital, civil_servant, publish_shifts):
    await publish_shifts(3, dict.fromkeys([2, 5, 9, 13, 16, 19, 26, 29], "08:00-08:00"))
    await insert_leave(hospital, civil_servant, date(2027, 3, 22), date(2027, 3, 23), type="sick")

    assert await get_month_hours(civil_servant, 3) == {"required": 141, "worked": 192, "excess": 51}


async def test_worker_in_february(nurse, publish_shifts):
    days = [1, 2, 3, 5, 6, 8, 9, 11, 12, 15, 17, 19, 22, 24]
    await publish_shifts(2, dict.fromkeys(days, "08:00-20:00") | {26: "16:00-08:00"})

    assert (await get_month_hours(nurse, 2))["excess"] == 11


async def test_worker_in_march(nurse, publish_shifts):
    days = [1, 2, 4, 5, 8, 9, 11, 12, 15, 16, 17, 19, 20, 22, 23, 25, 26, 29, 31]
    await publish_shifts(3, dict.fromkeys(days, "08:00-20:00"))

    assert (await get_month_hours(nurse, 3))["excess"] == 7.5


async def test_week_that_ends_in_april_counts_there(nurse, publish_shifts):
    await publish_shifts(3, {29: "16:00-08:00"})

    assert [(await get_month_hours(nurse, month))["excess"] for month in (3, 4)] == [0, 3.5]

from dataclasses import replace
from datetime import date


def list_headcounts(shifts):
    return {shift["startAt"][:10]: shift["headcount"] for shift in shifts}


async def test_month_runs_to_the_sunday_of_its_last_week(month, week):
    await week.create_shift_type()

    await month.create_shifts()

    dates = list(list_headcounts(await month.list_shifts()))
    assert (dates[0], dates[-1], len(dates)) == ("2080-01-01", "2080-02-04", 35)


async def test_holiday_row_replaces_the_weekday(month, week):
    await week.create_shift_type(weekdayHeadcounts=[4, 3, 0, 0, 0, 0, 0], holidayHeadcount=1)

    await month.create_shifts()

    headcounts = list_headcounts(await month.list_shifts())
    assert list(headcounts.items())[:3] == [("2080-01-01", 1), ("2080-01-02", 3), ("2080-01-08", 4)]


async def test_first_week_gets_no_shifts_in_the_previous_month(month, week):
    await week.create_shift_type()
    february = replace(month, month_start=date(2080, 2, 1))

    await february.create_shifts()

    assert min(list_headcounts(await february.list_shifts())) == "2080-02-01"


async def test_repeating_adds_nothing_although_a_shift_was_moved(month, week):
    await week.create_shift_type()
    [first_week, *_] = await month.create_shifts()
    period = week.build_period("Mon 09:00-17:00")
    await week.apply_item("shift.update", shiftId=first_week["shifts"][0]["id"], period=period)

    assert await month.create_shifts() == []


async def test_shift_from_before_the_type_is_not_doubled(month, week):
    await week.create_shift("Tue 08:00-16:00")
    await week.create_shift_type()

    await month.create_shifts()

    assert len((await week.get_record())["shifts"]) == 7


async def test_published_week_stays_as_it_is(month, week, nurse, admin):
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)
    await week.create_shift_type()

    await month.create_shifts()

    assert (await month.list_statuses())[:2] == ["published", "draft"]


async def test_no_shift_is_created_in_the_past(month, week):
    await week.create_shift_type()

    assert await replace(month, month_start=date(2020, 6, 1)).create_shifts() == []


async def test_archived_type_creates_no_shift(month, week):
    await week.create_shift_type(isArchived=True)

    assert await month.create_shifts() == []

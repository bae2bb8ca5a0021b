import pytest
from httpx import HTTPStatusError


async def test_published_shift_keeps_its_type(week, nurse, admin):
    shift_type_id = await week.create_shift_type()
    await week.create_shift("Mon 09:00-16:00", leader=nurse, shiftTypeId=shift_type_id)

    await week.publish_shifts(admin)

    [shift] = (await nurse.get_json("/shifts/mine"))["items"]
    assert shift["shiftTypeId"] == shift_type_id


@pytest.mark.parametrize(("location", "has_type"), [("Ward A", True), ("Ward B", False)])
async def test_shift_with_the_times_and_location_of_a_type_gets_it(week, location, has_type):
    shift_type_id = await week.create_shift_type("20:00-08:00")

    await week.create_shift("Mon 20:00-08:00", location=location)

    [shift] = (await week.get_record())["shifts"]
    assert shift["shiftTypeId"] == (shift_type_id if has_type else None)


async def test_type_of_another_department_is_rejected(week, other_department_week):
    shift = week.build_shift(shiftTypeId=await other_department_week.create_shift_type())

    result = await week.send_item("shift.create", shifts=[shift])

    assert result["error"]["code"] == "unknown_reference"


async def test_second_type_with_the_same_times_and_location_is_rejected(week):
    await week.create_shift_type()

    with pytest.raises(HTTPStatusError) as error:
        await week.create_shift_type(name="Copy")

    assert error.value.response.json()["code"] == "shift_type_duplicate"

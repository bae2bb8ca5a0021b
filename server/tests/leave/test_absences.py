import pytest

from tests.support.leave import create_approved_leave, record_absence, set_leave_clock


@pytest.mark.usefixtures("absence_id")
async def test_nurse_reads_their_recorded_absence(nurse):
    [absence] = (await nurse.get_json("/absences", staffId=nurse.id))["items"]

    assert (absence["date"], absence["reason"]) == ("2027-01-18", "Did not arrive")


@pytest.mark.parametrize("day", ["2027-01-18", "2027-01-19"])
async def test_manager_corrects_an_absence(manager, absence_id, day):
    await manager.put(f"/absences/{absence_id}", json={"date": day, "reason": "Road closed"})

    [absence] = (await manager.get_json("/absences"))["items"]
    assert (absence["date"], absence["reason"]) == (day, "Road closed")


async def test_correction_records_its_author(admin, absence_id):
    values = {"date": "2027-01-18", "reason": "Road closed"}

    await admin.put(f"/absences/{absence_id}", json=values)

    assert await admin.execute_sql("SELECT recorded_by::text FROM absences") == [(admin.id,)]


async def test_manager_deletes_an_absence(manager, absence_id):
    await manager.delete(f"/absences/{absence_id}")

    assert (await manager.get_json("/absences"))["items"] == []


async def test_nurse_cannot_delete_their_absence(nurse, absence_id):
    assert (await nurse.delete(f"/absences/{absence_id}")).status_code == 403


async def test_manager_cannot_delete_their_own_absence(admin, manager):
    absence = (await record_absence(admin, manager, "2027-01-18")).json()

    assert (await manager.delete(f"/absences/{absence['id']}")).status_code == 403


async def test_manager_of_another_department_cannot_record(other_department_manager, nurse):
    assert (await record_absence(other_department_manager, nurse, "2027-01-18")).status_code == 403


@pytest.mark.usefixtures("absence_id")
async def test_second_absence_on_a_date_is_rejected(manager, nurse):
    assert (await record_absence(manager, nurse, "2027-01-18")).json()["code"] == "absence_exists"


async def test_future_absence_is_rejected(manager, nurse):
    response = await record_absence(manager, nurse, "2027-01-21")

    assert response.json()["code"] == "absence_in_future"


async def test_today_is_the_date_in_the_facility_time_zone(manager, nurse, monkeypatch):
    set_leave_clock(monkeypatch, "2027-01-20T21:30Z")

    assert (await record_absence(manager, nurse, "2027-01-21")).status_code == 201


async def test_absence_during_approved_leave_is_rejected(manager, nurse):
    await create_approved_leave(manager, nurse, "2027-01-11", "2027-01-13")

    response = await record_absence(manager, nurse, "2027-01-13")

    assert response.json()["code"] == "absence_during_leave"


async def test_absence_requires_a_reason(manager, nurse):
    response = await record_absence(manager, nurse, "2027-01-18", reason="  ")

    assert (response.status_code, response.json()["params"]) == (422, {"field": "reason"})


async def test_period_includes_its_first_and_last_day(manager, nurse):
    for day in (10, 11, 12, 13):
        await record_absence(manager, nurse, f"2027-01-{day}")

    page = await manager.get_json("/absences", startDate="2027-01-11", endDate="2027-01-12")

    assert [absence["date"] for absence in page["items"]] == ["2027-01-12", "2027-01-11"]


@pytest.mark.usefixtures("absence_id")
async def test_reason_is_encrypted_at_rest(manager):
    [(stored_reason,)] = await manager.execute_sql("SELECT encrypted_reason FROM absences")

    assert b"Did not arrive" not in stored_reason

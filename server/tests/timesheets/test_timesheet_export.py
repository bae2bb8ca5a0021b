from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from koridor.leave.models import Absence
from tests.support.leave import insert_leave
from tests.support.shifts import Week


@pytest.fixture
async def nurse(hospital):
    return await hospital.create_user(department_id=hospital.department_id, full_name="Ada Er")


@pytest.fixture
def week(hospital, manager):
    """The week that ends on Sunday, 31 January 2027."""
    return Week(manager, hospital.department_id, date(2027, 1, 25))


@pytest.fixture
def request_export(hospital):
    async def send_request(user, **overrides):
        query = {"departmentId": hospital.department_id, "year": 2027, "month": 1, "language": "en"}
        return await user.get("/timesheets/export", params=query | overrides)

    return send_request


@pytest.fixture
def export_sheet(request_export, manager):
    async def load_sheet(**overrides):
        response = (await request_export(manager, **overrides)).raise_for_status()
        return load_workbook(BytesIO(response.content)).active

    return load_sheet


def get_row(sheet, name):
    """Return the values by header; a day's header is its number."""
    headers = [cell.value.split("\n")[0] for cell in sheet[3]]
    values = next(row for row in sheet.values if row[0] == name)
    return dict(zip(headers, values, strict=True))


async def test_a_shift_across_months_counts_whole_in_the_first(export_sheet, week, admin, nurse):
    await week.create_shift("Sun 16:00-08:00", leader=nurse)
    await week.publish_shifts(admin)

    january = get_row(await export_sheet(month=1), "Ada Er")
    february = get_row(await export_sheet(month=2), "Ada Er")

    totals = ["Total hours", "Night hours", "Weekend hours"]
    assert [january[header] for header in ["31", *totals]] == [16, 16, 10, 8]
    assert [february[header] for header in ["1", *totals]] == [None, 0, 0, 0]


async def test_draft_shifts_earn_no_hours(export_sheet, week, nurse):
    await week.create_shift(leader=nurse)

    assert get_row(await export_sheet(), "Ada Er")["Total hours"] == 0


async def test_the_total_includes_people_from_other_departments(
    export_sheet, week, admin, nurse, other_department_nurse
):
    await week.assign_staff(await week.create_shift(leader=nurse), other_department_nurse)
    await week.publish_shifts(admin)

    assert get_row(await export_sheet(), "Total")["25"] == 16


async def test_approved_leave_counts_within_the_month(export_sheet, hospital, nurse):
    await insert_leave(hospital, nurse, date(2027, 1, 30), date(2027, 2, 3))
    await insert_leave(hospital, nurse, date(2027, 1, 5), date(2027, 1, 5), status="pending")

    row = get_row(await export_sheet(language="tr"), "Ada Er")

    assert (row["5"], row["30"], row["İzinli gün"]) == (None, "Yİ", 2)


async def test_an_absence_removes_its_shift_from_both_months(
    export_sheet, hospital, week, admin, nurse
):
    await week.create_shift("Sun 16:00-08:00", leader=nurse)
    await week.publish_shifts(admin)
    owners = {"facility_id": hospital.id, "staff_id": nurse.id, "recorded_by": admin.id}
    await hospital.insert_rows(Absence(date=date(2027, 1, 31), **owners))

    january = get_row(await export_sheet(month=1), "Ada Er")
    february = get_row(await export_sheet(month=2), "Ada Er")

    assert (january["31"], january["Absent days"], february["Total hours"]) == ("AB", 1, 0)


async def test_a_shift_that_ends_on_the_first_day_of_leave_keeps_its_hours(
    export_sheet, hospital, week, admin, nurse
):
    await week.create_shift("Mon 16:00-08:00", leader=nurse)
    await week.publish_shifts(admin)
    await insert_leave(hospital, nurse, date(2027, 1, 26), date(2027, 1, 26))

    assert get_row(await export_sheet(), "Ada Er")["Total hours"] == 16


async def test_leave_removes_the_shift_of_a_person_from_another_department(
    export_sheet, hospital, week, admin, other_department_nurse
):
    await week.create_shift("Mon 00:00-08:00", leader=other_department_nurse)
    await week.publish_shifts(admin)
    await insert_leave(hospital, other_department_nurse, date(2027, 1, 25), date(2027, 1, 25))

    assert get_row(await export_sheet(), "Total")["Total hours"] == 0


async def test_an_absence_removes_its_shift_after_a_transfer(
    export_sheet, hospital, week, admin, nurse
):
    await week.create_shift("Mon 08:00-16:00", leader=nurse)
    await week.publish_shifts(admin)
    owners = {"facility_id": hospital.id, "staff_id": nurse.id, "recorded_by": admin.id}
    await hospital.insert_rows(Absence(date=date(2027, 1, 25), **owners))

    await admin.patch(f"/staff/{nurse.id}", json={"departmentId": hospital.other_department_id})

    assert get_row(await export_sheet(), "Total")["Total hours"] == 0


async def test_worked_shifts_are_hidden_from_other_managers(
    hospital, week, admin, nurse, other_department_manager
):
    await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)

    rows = await other_department_manager.execute_sql(
        "SELECT * FROM list_timesheet_shifts('2027-01-01', :staff_ids, :department_ids)",
        staff_ids=[nurse.id],
        department_ids=[hospital.department_id],
    )

    assert rows == []


@pytest.mark.parametrize(
    ("name", "expected_text"),
    [("=1+1", "=1+1"), ("007", "007"), ("#N/A", "#N/A"), ("Ada\x07Er", "Ada Er")],
)
async def test_names_stay_text(export_sheet, hospital, name, expected_text):
    await hospital.create_user(department_id=hospital.department_id, full_name=name)

    sheet = await export_sheet()

    assert (expected_text, "s") in [(cell.value, cell.data_type) for cell in sheet["A"]]


async def test_rows_follow_the_turkish_alphabet(export_sheet, hospital):
    for name in ["Zeki", "İpek", "Çağla", "Işık", "Cem"]:
        await hospital.create_user(department_id=hospital.department_id, full_name=name)

    names = [cell.value for cell in (await export_sheet())["A"][3:9]]

    assert names == ["Cem", "Çağla", "Deniz Ak", "Işık", "İpek", "Zeki"]


async def test_the_sheet_prints_one_landscape_a4_page_wide(export_sheet):
    sheet = await export_sheet()

    setup = sheet.page_setup
    assert (setup.orientation, setup.paperSize, setup.fitToWidth) == ("landscape", 9, 1)
    assert sheet.sheet_properties.pageSetUpPr.fitToPage


async def test_an_export_is_audited(export_sheet, admin):
    await export_sheet()

    assert await admin.execute_sql("SELECT action FROM audit_events") == [("timesheet_exported",)]


async def test_only_the_departments_managers_export(
    request_export, nurse, other_department_manager
):
    responses = [await request_export(user) for user in (nurse, other_department_manager)]

    assert [response.status_code for response in responses] == [403, 403]


async def test_another_facilitys_admin_finds_no_department(request_export, other_facility_admin):
    assert (await request_export(other_facility_admin)).status_code == 404


async def test_an_invalid_month_is_rejected(request_export, manager):
    assert (await request_export(manager, month=13)).status_code == 422


async def test_a_move_changes_neither_sheet_of_an_earlier_month(
    request_export, hospital, admin, manager, other_department_manager, nurse
):
    async def export_both_sheets():
        responses = [
            await request_export(user, departmentId=department_id, year=2026, month=6)
            for user, department_id in [
                (manager, hospital.department_id),
                (other_department_manager, hospital.other_department_id),
            ]
        ]
        return [list(load_workbook(BytesIO(r.content)).active.values) for r in responses]

    await insert_leave(hospital, nurse, date(2026, 6, 8), date(2026, 6, 12))
    expected_sheets = await export_both_sheets()

    changes = {"departmentId": hospital.other_department_id, "title": "Ebe", "weeklyHours": 30}
    (await admin.patch(f"/staff/{nurse.id}", json=changes)).raise_for_status()

    assert await export_both_sheets() == expected_sheets


async def test_a_new_counting_setting_keeps_earlier_leave_days(
    export_sheet, hospital, admin, nurse
):
    await insert_leave(hospital, nurse, date(2026, 6, 6), date(2026, 6, 7))

    await admin.execute_sql("UPDATE facilities SET leave_counting = 'working_days'")

    assert get_row(await export_sheet(year=2026, month=6), "Ada Er")["Leave days"] == 2


async def test_excess_hours_show_only_in_the_persons_own_department(
    request_export, hospital, admin, other_department_manager, nurse
):
    week = Week(other_department_manager, hospital.other_department_id, date(2027, 1, 25))
    await week.create_shift("Mon 16:00-08:00", leader=nurse)
    await week.publish_shifts(admin)

    response = await admin.get("/timesheets/export?year=2027&month=1&language=en")

    workbook = load_workbook(BytesIO(response.content))
    rows = [get_row(workbook[name], "Ada Er") for name in ("Intensive Care", "Radiology")]
    assert [(row["Total hours"], row["Excess hours"]) for row in rows] == [(0, 3.5), (16, None)]


@pytest.mark.usefixtures("nurse", "other_department_nurse")
async def test_an_admin_exports_a_sheet_for_each_department(admin):
    await admin.execute_sql("UPDATE departments SET name = 'X/Ray [1]' WHERE name = 'Radiology'")

    response = await admin.get("/timesheets/export?year=2027&month=1&language=en")

    sheet_names = load_workbook(BytesIO(response.content)).sheetnames
    assert sheet_names == ["Intensive Care", "X Ray  1", "No department"]


async def test_a_manager_cannot_export_every_department(manager):
    response = await manager.get("/timesheets/export?year=2027&month=1&language=en")

    assert response.status_code == 403

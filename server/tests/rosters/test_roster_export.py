from datetime import date
from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.leave import insert_leave
from tests.support.pdf import read_pdf_text

pytestmark = pytest.mark.usefixtures("shift_ids")


async def download_roster(month, file_type, **params):
    response = await month.manager.get(f"/rosters/{file_type}", params=month.key | params)
    return response.raise_for_status().content


async def read_nurse_row(hospital, month, nurse, name="Şule Işık", **params):
    await hospital.execute_owner_sql(
        "UPDATE staff SET full_name = :name WHERE id = :id", name=name, id=nurse.id
    )
    sheet = load_workbook(BytesIO(await download_roster(month, "workbook", **params))).active
    return next(row for row in sheet.iter_rows() if row[0].value == name)


async def test_pdf_keeps_turkish_letters(hospital, month, nurse):
    await hospital.execute_owner_sql(
        "UPDATE staff SET full_name = 'Çağrı İşık <b>' WHERE id = :id", id=nurse.id
    )

    assert "Çağrı İşık <b>" in read_pdf_text(await download_roster(month, "pdf"))


@pytest.mark.parametrize("is_published", [False, True])
async def test_pdf_is_a_draft_until_approved(month, admin, is_published):
    if is_published:
        await month.publish_shifts(admin)

    assert ("TASLAK" in read_pdf_text(await download_roster(month, "pdf"))) != is_published


@pytest.mark.parametrize(("params", "expected_code"), [({}, "İ"), ({"showsLeaveTypes": True}, "R")])
async def test_leave_type_shows_only_on_request(hospital, month, nurse, params, expected_code):
    await insert_leave(hospital, nurse, date(2080, 1, 3), date(2080, 1, 3), type="sick")

    row = await read_nurse_row(hospital, month, nurse, **params)

    assert [cell.value for cell in row[1:4]] == [None, 8, expected_code]


async def test_totals_count_the_calendar_month(hospital, month, nurse):
    await hospital.execute_owner_sql(
        "UPDATE staff_entitlements SET employment_type = 'civil_servant', weekly_hours = 40 "
        "WHERE staff_id = :id",
        id=nurse.id,
    )
    await month.weeks[2].create_shift("Sat 08:00-08:00", leader=nurse)
    await month.weeks[-1].create_shift("Thu 08:00-08:00", leader=nurse)

    row = await read_nurse_row(hospital, month, nurse)

    # January 2080 has 23 weekdays, one of them New Year's Day. The Thursday is 1 February.
    assert [cell.value for cell in row[-5:]] == [40, 176, -136, 1, 1]


async def test_name_is_never_a_formula(hospital, month, nurse):
    row = await read_nurse_row(hospital, month, nurse, name="=1+1")

    assert row[0].data_type == "s"


async def test_shifts_of_equal_length_are_told_apart(month, week, nurse):
    await week.create_shift("Fri 16:00-00:00", leader=nurse)

    text = read_pdf_text(await download_roster(month, "pdf"))

    assert "8b" in text
    assert "b: başlangıç 16:00" in text

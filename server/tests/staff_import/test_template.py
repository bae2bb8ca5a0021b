from io import BytesIO

import pytest
from openpyxl import load_workbook

from koridor.staff_import.parser import parse_staff_file
from tests.support.staff_import import save_workbook


async def download_template(admin, language):
    response = await admin.get("/staff-import/template", params={"language": language})
    return load_workbook(BytesIO(response.raise_for_status().content))


@pytest.mark.parametrize(("language", "expected_header"), [("tr", "Ad Soyad"), ("en", "Full name")])
async def test_template_is_in_the_requested_language(admin, language, expected_header):
    assert (await download_template(admin, language)).active["A1"].value == expected_header


@pytest.mark.parametrize("language", ["tr", "en"])
async def test_template_filled_with_its_examples_is_valid(admin, language):
    workbook = await download_template(admin, language)
    staff_sheet, guide_sheet, _ = workbook.worksheets
    staff_sheet.append(cell.value for cell in guide_sheet["B"][1:])

    parsed_file = parse_staff_file(save_workbook(workbook))

    assert parsed_file.ignored_headers == []
    assert [(row.email, row.causes) for row in parsed_file.rows] == [("deniz@example.org", [])]


async def test_department_name_is_never_a_formula(admin):
    await admin.post("/departments", json={"name": "=1+1", "managerIds": []})

    cells = (await download_template(admin, "en"))["Departments"]["A"]

    assert {cell.value: cell.data_type for cell in cells}["=1+1"] == "s"


async def test_manager_cannot_download_the_template(manager):
    assert (await manager.get("/staff-import/template?language=tr")).status_code == 403

import csv
from io import BytesIO, StringIO

from openpyxl import Workbook

from tests.support.files import upload_file


def build_csv(rows, *, delimiter=",", encoding="utf-8"):
    output = StringIO()
    csv.writer(output, delimiter=delimiter).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def save_workbook(workbook):
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def upload_and_preview(admin, rows, *, create_departments=False, **overrides):
    """Return the preview of `rows` and the request body that confirms it."""
    file_id = await upload_file(admin, build_csv(rows), name="staff.csv", mime_type="text/csv")
    options = {"fileId": file_id, "createDepartments": create_departments, **overrides}
    preview = (await admin.post("/staff-import/preview", json=options)).raise_for_status().json()
    return preview, options | {"digest": preview["digest"], "inviteLanguage": "tr"}


async def preview_rows(admin, rows, **options):
    preview, _ = await upload_and_preview(admin, rows, **options)
    return preview


async def import_rows(admin, rows, **options):
    _, confirmation = await upload_and_preview(admin, rows, **options)
    return (await admin.post("/staff-import/confirm", json=confirmation)).raise_for_status().json()

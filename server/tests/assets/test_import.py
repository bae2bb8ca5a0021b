import pytest
from openpyxl import Workbook

from tests.support.assets import create_asset
from tests.support.files import upload_file
from tests.support.notifications import list_inbox
from tests.support.staff_import import build_csv, save_workbook

HEADER = ["Demirbaş No", "Cihaz Adı", "Birim"]


async def preview_file(user, content, **options):
    options = {"fileId": await upload_file(user, content, name="assets.csv"), **options}
    preview = (await user.post("/asset-import/preview", json=options)).raise_for_status().json()
    return preview, options | {"digest": preview["digest"]}


async def import_file(user, content, **options):
    _, confirmation = await preview_file(user, content, **options)
    return (await user.post("/asset-import/confirm", json=confirmation)).raise_for_status().json()


async def get_only_asset(user):
    (asset,) = (await user.get_json("/assets", includesRetired=True))["items"]
    return await user.get_json(f"/assets/{asset['id']}")


async def test_turkish_excel_file_creates_an_asset(hospital, technician):
    header = [*HEADER, "Seri No", "Garanti Bitiş Tarihi", "Durumu", "Kategori"]
    row = ["00412", "İnfüzyon pompası", "INTENSIVE CARE", "007", "14.03.2027", "Arızalı", "Klima"]
    rows = [["Cihaz envanteri"], [], header, row]

    await import_file(technician, build_csv(rows, delimiter=";", encoding="cp1254"))

    expected_values = {
        "assetNumber": "00412",
        "name": "İnfüzyon pompası",
        "departmentId": hospital.department_id,
        "serialNumber": "007",
        "warrantyEndDate": "2027-03-14",
        "status": "out_of_use",
        "category": "hvac",
    }
    assert (await get_only_asset(technician)).items() >= expected_values.items()


async def test_number_that_a_cell_format_pads_keeps_its_zeros(manager):
    workbook = Workbook()
    workbook.active.append(HEADER[:2])
    workbook.active.append([412, "Pump"])
    workbook.active["A2"].number_format = "00000"

    await import_file(manager, save_workbook(workbook))

    assert (await get_only_asset(manager))["assetNumber"] == "00412"


@pytest.mark.parametrize("language", ["tr", "en"])
@pytest.mark.usefixtures("asset_id")
async def test_export_imports_without_a_change(hospital, admin, language):
    details = {"name": "=Which one?", "warrantyEndDate": "2027-03-14", "status": "retired"}
    await create_asset(admin, hospital.other_department_id, category="it", **details)
    params = {"language": language, "includesRetired": True}

    preview, _ = await preview_file(
        admin, (await admin.get("/assets/export", params=params)).content
    )

    assert (preview["unchangedCount"], preview["rows"]) == (2, [])


@pytest.mark.usefixtures("asset_id")
async def test_empty_cell_keeps_the_saved_value(manager):
    await import_file(
        manager, build_csv([["Asset number", "Location", "Brand"], ["00412", "", "Vela"]])
    )

    asset = await get_only_asset(manager)
    assert (asset["location"], asset["brand"]) == ("Bed 4", "Vela")


async def test_mapping_replaces_the_guess(manager):
    content = build_csv([["Demirbaş No", "Cihaz Adı"], ["Pump", "BM-1"]])

    await import_file(manager, content, mapping={"asset_number": 1, "name": 0})

    assert (await get_only_asset(manager))["assetNumber"] == "BM-1"


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        (["412", "Pump", "", ""], "leading_zeros_lost"),
        (["8,69E+12", "Pump", "", ""], "number_truncated"),
        (["bm-1", "Pump", "", ""], "duplicate_number"),
        (["R-1", "Pump", "", ""], "number_taken"),
        (["BM-2", "", "", ""], "missing_value"),
        (["BM-2", "Pump", "Oncology", ""], "unknown_department"),
        (["BM-2", "Pump", "Radiology", ""], "department_not_editable"),
        (["BM-2", "Pump", "", "01/02/2027"], "ambiguous_date"),
    ],
)
@pytest.mark.usefixtures("asset_id")
async def test_invalid_row_names_its_cause(hospital, admin, manager, cells, expected_code):
    await create_asset(admin, hospital.other_department_id, assetNumber="R-1")
    rows = [[*HEADER, "Garanti bitişi"], ["BM-1", "Monitor", "", ""], cells]

    preview, _ = await preview_file(manager, build_csv(rows))

    assert [cause["code"] for cause in preview["rows"][0]["causes"]] == [expected_code]
    assert (preview["createdCount"], preview["rejectedCount"]) == (1, 1)


async def test_change_after_the_preview_stops_the_import(manager, asset_id):
    content = build_csv([["Asset number", "Status"], ["00412", "In use"]])
    _, confirmation = await preview_file(manager, content)
    await manager.patch(f"/assets/{asset_id}", json={"status": "out_of_use"})

    response = await manager.post("/asset-import/confirm", json=confirmation)

    assert response.json()["code"] == "import_preview_outdated"


async def test_manager_gets_one_entry_for_many_status_changes(hospital, admin, manager):
    for number in ("A", "B"):
        await create_asset(admin, hospital.department_id, assetNumber=number)

    await import_file(
        admin, build_csv([["Demirbaş no", "Durum"], ["A", "Hurda"], ["B", "Arızalı"]])
    )

    assert [entry["kind"] for entry in await list_inbox(manager)] == ["asset_statuses_changed"]

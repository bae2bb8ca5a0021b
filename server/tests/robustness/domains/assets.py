from datetime import date
from uuid import uuid4

from tests.robustness.access_rules import ADMIN, ANY_USER, DEPARTMENT, MANAGERS, TECHNICIANS, Rule
from tests.support.assets import create_asset
from tests.support.files import upload_file
from tests.support.maintenance import insert_plan

EDITORS = MANAGERS | TECHNICIANS

IMPORT_CONTENT = b"Asset number,Device name\nBM-1,Monitor"

RULES = [
    Rule(
        "asset: read",
        DEPARTMENT | TECHNICIANS,
        operations=["getAsset", "getAssetMaintenance", "listDueCalibrations", "createLabelSheet"],
        statements=[
            "SELECT 1 FROM assets WHERE id = :assetId",
            "SELECT 1 FROM asset_documents WHERE asset_id = :assetId",
            "SELECT 1 FROM asset_outages WHERE asset_id = :assetId",
            "SELECT 1 FROM files WHERE owner_id = :assetId",
        ],
        lists={"listAssets": "assetId"},
    ),
    Rule(
        "asset: write",
        EDITORS,
        operations=["createAsset", "updateAsset", "addAssetDocument", "removeAssetDocument"],
        statements=[
            "UPDATE assets SET location = 'Bed 4' WHERE id = :assetId",
            "DELETE FROM asset_documents WHERE asset_id = :assetId",
        ],
    ),
    Rule(
        "asset import: read the manager's upload",
        {"manager"},
        operations=["getAssetImportColumns", "previewAssetImport", "confirmAssetImport"],
    ),
    Rule(
        "visible assets: list",
        ANY_USER,
        operations=[
            "lookUpAssets",
            "getOfflineAssetVersions",
            "exportAssets",
            "getTicketTargets",
        ],
    ),
    Rule(
        "ticket targets: write", ADMIN | {"other_facility_admin"}, operations=["setTicketTargets"]
    ),
    Rule(
        "maintenance reports: read",
        MANAGERS,
        operations=["getMaintenancePerformanceReport", "exportAuditWorkbook"],
    ),
]


async def add_records(dataset, hospital, *, manager, **_):
    asset_id = await create_asset(manager, hospital.department_id, status="out_of_use")
    await insert_plan(hospital, next_due=date(2026, 1, 5), asset_id=asset_id, is_calibration=True)
    file_id = await upload_file(manager)
    (await manager.put(f"/assets/{asset_id}/documents/{file_id}")).raise_for_status()
    dataset.add_values(assetId=asset_id, assetIds=[asset_id], responseMinutes=30, repairMinutes=60)
    dataset.add_values("createAsset", id=str(uuid4()))
    dataset.add_values("addAssetDocument", "removeAssetDocument", fileId=file_id)
    options = {"fileId": await upload_file(manager, IMPORT_CONTENT, name="assets.csv")}
    preview = (await manager.post("/asset-import/preview", json=options)).raise_for_status().json()
    dataset.add_values("asset-import", digest=preview["digest"], **options)

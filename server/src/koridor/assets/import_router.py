from fastapi import APIRouter

from koridor.assets import import_service
from koridor.assets.import_schemas import (
    AssetImportConfirmation,
    AssetImportFile,
    AssetImportOptions,
    AssetImportPreview,
    AssetImportResult,
)
from koridor.http.dependencies import ClaimsDep, ContextDep
from koridor.spreadsheets.schemas import SheetLayout

router = APIRouter(prefix="/asset-import", tags=["asset-import"])


@router.post("/columns")
async def get_asset_import_columns(
    context: ContextDep, claims: ClaimsDep, body: AssetImportFile
) -> SheetLayout:
    options = AssetImportOptions(file_id=body.file_id)
    return (await import_service.load_table(context, claims=claims, options=options)).layout


@router.post("/preview")
async def preview_asset_import(
    context: ContextDep, claims: ClaimsDep, body: AssetImportOptions
) -> AssetImportPreview:
    return await import_service.preview_import(context, claims=claims, options=body)


@router.post("/confirm")
async def confirm_asset_import(
    context: ContextDep, claims: ClaimsDep, body: AssetImportConfirmation
) -> AssetImportResult:
    return await import_service.confirm_import(context, claims=claims, confirmation=body)

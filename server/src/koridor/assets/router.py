from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from koridor.assets import label_service, queries, service
from koridor.assets.export import build_inventory_sheet
from koridor.assets.label_sheet import render_label_sheet
from koridor.assets.schemas import (
    AssetCreate,
    AssetDetail,
    AssetExportQuery,
    AssetLookupQuery,
    AssetMatch,
    AssetQuery,
    AssetRead,
    AssetSummary,
    AssetUpdate,
    LabelSheetCreate,
    OfflineAssetVersions,
)
from koridor.core.access import begin_actor_transaction
from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, SessionDep
from koridor.http.downloads import XLSX_MIME_TYPE, create_download_response, describe_download
from koridor.spreadsheets.writer import encode_workbook

router = APIRouter(prefix="/assets", tags=["assets"])

PDF_MIME_TYPE = "application/pdf"


@router.get("")
async def list_assets(
    session: SessionDep, actor: ActorDep, query: Annotated[AssetQuery, Query()]
) -> Page[AssetSummary]:
    return await queries.list_assets(session, actor=actor, query=query)


@router.post("", status_code=201)
async def create_asset(session: SessionDep, actor: ActorDep, body: AssetCreate) -> AssetRead:
    return await service.create_asset(session, actor=actor, values=body)


@router.get("/offline-versions")
async def get_offline_asset_versions(session: SessionDep, actor: ActorDep) -> OfflineAssetVersions:
    return await queries.get_offline_versions(session, actor=actor)


@router.get("/lookup")
async def look_up_assets(
    session: SessionDep, query: Annotated[AssetLookupQuery, Query()]
) -> list[AssetMatch]:
    return await queries.find_labels(session, query=query)


@router.post("/label-sheet", response_class=Response, responses=describe_download(PDF_MIME_TYPE))
async def create_label_sheet(
    context: ContextDep, claims: ClaimsDep, body: LabelSheetCreate
) -> Response:
    async with begin_actor_transaction(context, claims) as (session, actor):
        labels = await label_service.list_labels(session, actor=actor, values=body)
    content = await context.executors.exports.run_job(render_label_sheet, labels)
    return create_download_response(content, mime_type=PDF_MIME_TYPE, file_name="labels.pdf")


@router.get("/export", response_class=Response, responses=describe_download(XLSX_MIME_TYPE))
async def export_assets(
    context: ContextDep, claims: ClaimsDep, query: Annotated[AssetExportQuery, Query()]
) -> Response:
    async with begin_actor_transaction(context, claims) as (session, actor):
        conditions = queries.build_filter_conditions(actor, query)
        sheet = await build_inventory_sheet(session, conditions, query.language)
    content = await context.executors.exports.run_job(encode_workbook, [sheet])
    return create_download_response(content, mime_type=XLSX_MIME_TYPE, file_name="assets.xlsx")


@router.get("/{asset_id}")
async def get_asset(session: SessionDep, asset_id: UUID) -> AssetDetail:
    return await queries.get_asset_detail(session, asset_id=asset_id)


@router.patch("/{asset_id}")
async def update_asset(
    session: SessionDep, actor: ActorDep, asset_id: UUID, body: AssetUpdate
) -> AssetRead:
    return await service.update_asset(session, actor=actor, asset_id=asset_id, values=body)


@router.put("/{asset_id}/documents/{file_id}", status_code=204)
async def add_asset_document(
    session: SessionDep, actor: ActorDep, asset_id: UUID, file_id: UUID
) -> None:
    await service.add_document(session, actor=actor, asset_id=asset_id, file_id=file_id)


@router.delete("/{asset_id}/documents/{file_id}", status_code=204)
async def remove_asset_document(
    session: SessionDep, actor: ActorDep, asset_id: UUID, file_id: UUID
) -> None:
    await service.remove_document(session, actor=actor, asset_id=asset_id, file_id=file_id)

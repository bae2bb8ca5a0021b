from fastapi import APIRouter, Response

from koridor.core.schemas import Language
from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, SessionDep
from koridor.http.downloads import XLSX_MIME_TYPE, create_download_response, describe_download
from koridor.spreadsheets.schemas import SheetLayout
from koridor.staff_import import service
from koridor.staff_import.schemas import (
    StaffImportConfirmation,
    StaffImportFile,
    StaffImportOptions,
    StaffImportPreview,
    StaffImportResult,
)
from koridor.staff_import.template import TEMPLATE_TEXTS, create_template

router = APIRouter(prefix="/staff-import", tags=["staff-import"])


@router.get("/template", response_class=Response, responses=describe_download(XLSX_MIME_TYPE))
async def download_staff_import_template(
    session: SessionDep, actor: ActorDep, language: Language
) -> Response:
    file_name = TEMPLATE_TEXTS[language].file_name
    content = await create_template(session, actor=actor, language=language)
    return create_download_response(content, mime_type=XLSX_MIME_TYPE, file_name=file_name)


@router.post("/columns")
async def get_staff_import_columns(
    context: ContextDep, claims: ClaimsDep, body: StaffImportFile
) -> SheetLayout:
    return await service.get_layout(context, claims=claims, file_id=body.file_id)


@router.post("/preview")
async def preview_staff_import(
    context: ContextDep, claims: ClaimsDep, body: StaffImportOptions
) -> StaffImportPreview:
    return await service.preview_import(context, claims=claims, options=body)


@router.post("/confirm")
async def confirm_staff_import(
    context: ContextDep, claims: ClaimsDep, body: StaffImportConfirmation
) -> StaffImportResult:
    return await service.confirm_import(context, claims=claims, confirmation=body)

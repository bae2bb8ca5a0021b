from functools import partial
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Request, Response

from koridor.files import transfer_service
from koridor.files.content import DEFAULT_MIME_TYPE, FileVariant
from koridor.files.schemas import FileRead
from koridor.files.upload_form import describe_upload_body, read_upload
from koridor.http.dependencies import ClaimsDep, ContextDep
from koridor.http.downloads import describe_download

router = APIRouter(prefix="/files", tags=["files"])


@router.post("", openapi_extra={"requestBody": describe_upload_body()})
async def upload_file(context: ContextDep, claims: ClaimsDep, request: Request) -> FileRead:
    return await transfer_service.upload_file(
        context, claims=claims, read_upload=partial(read_upload, request)
    )


@router.get("/{file_id}", response_class=Response, responses=describe_download(DEFAULT_MIME_TYPE))
async def download_file(
    context: ContextDep,
    claims: ClaimsDep,
    file_id: UUID,
    variant: FileVariant = FileVariant.ORIGINAL,
) -> Response:
    download = await transfer_service.download_file(
        context, claims=claims, file_id=file_id, variant=variant
    )
    return Response(download.content, headers=build_download_headers(download))


def build_download_headers(download: transfer_service.Download) -> dict[str, str]:
    disposition = "inline" if download.is_image else "attachment"
    return {
        "Content-Type": download.mime_type,
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(download.name, safe='')}",
        "X-Content-Type-Options": "nosniff",
        "Content-Security-Policy": "default-src 'none'; sandbox",
    }

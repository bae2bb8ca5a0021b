from collections.abc import AsyncIterator
from functools import partial
from urllib.parse import quote
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from koridor.files import transfer_service
from koridor.files.content import DEFAULT_MIME_TYPE, FileVariant, stream_content, verify_content
from koridor.files.schemas import FileRead
from koridor.files.upload_form import describe_upload_body, get_max_body_size, read_upload
from koridor.http.dependencies import ClaimsDep, ContextDep
from koridor.http.downloads import ChunkedResponse, describe_download

router = APIRouter(prefix="/files", tags=["files"])


@router.post("", openapi_extra={"requestBody": describe_upload_body()})
async def upload_file(context: ContextDep, claims: ClaimsDep, request: Request) -> FileRead:
    return await transfer_service.upload_file(
        context,
        claims=claims,
        max_size_bytes=get_max_body_size(request),
        read_upload=partial(read_upload, request),
    )


async def hold_download_slot(context: ContextDep, claims: ClaimsDep) -> AsyncIterator[None]:
    """A dependency's exit code runs after the last byte of the response."""
    async with context.limits.downloads.hold_slot(claims.staff_id):
        yield


@router.get(
    "/{file_id}",
    response_class=Response,
    responses=describe_download(DEFAULT_MIME_TYPE),
    dependencies=[Depends(hold_download_slot)],
)
async def download_file(
    context: ContextDep,
    claims: ClaimsDep,
    file_id: UUID,
    variant: FileVariant = FileVariant.ORIGINAL,
) -> Response:
    download = await transfer_service.authorize_download(
        context, claims=claims, file_id=file_id, variant=variant
    )
    size_bytes = await verify_content(context, file_id, variant)
    return ChunkedResponse(
        stream_content(context, file_id, variant),
        headers=build_download_headers(download, size_bytes),
    )


def build_download_headers(download: transfer_service.Download, size_bytes: int) -> dict[str, str]:
    disposition = "inline" if download.is_image else "attachment"
    return {
        "Content-Type": download.mime_type,
        "Content-Length": str(size_bytes),
        "Content-Disposition": f"{disposition}; filename*=UTF-8''{quote(download.name, safe='')}",
        "X-Content-Type-Options": "nosniff",
        "Content-Security-Policy": "default-src 'none'; sandbox",
    }

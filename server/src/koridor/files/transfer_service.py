"""Uploads and downloads. No database connection is held while bytes move."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID

from koridor.core.access import begin_actor_transaction, open_read_session
from koridor.core.actor import Actor
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError, CoreErrorCode, NotFoundError
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.core.tokens import AccessClaims
from koridor.files.content import (
    FileContent,
    FileVariant,
    prepare_content,
    read_content,
    write_content,
)
from koridor.files.images import THUMBNAIL_MIME_TYPE
from koridor.files.models import File
from koridor.files.schemas import FileRead, FileUploadFields
from koridor.files.service import build_file, serialize_file
from koridor.files.upload_form import Upload

MAX_SMALL_UPLOAD_BYTES = 1024 * 1024


@dataclass(frozen=True)
class Download:
    name: str
    mime_type: str
    is_image: bool


@dataclass(frozen=True)
class LoadedDownload:
    name: str
    content: bytes


async def upload_file(
    context: AppContext,
    *,
    claims: AccessClaims,
    max_size_bytes: int,
    read_upload: Callable[[], Awaitable[Upload]],
) -> FileRead:
    """The body stays unread, in the network's buffers, until the upload has its slots."""
    limits = context.limits
    is_small = max_size_bytes <= MAX_SMALL_UPLOAD_BYTES
    async with limits.uploads.hold_slot(claims.staff_id):
        await require_valid_session(context, claims)
        async with (limits.small_uploads if is_small else limits.large_uploads).hold_slot():
            return await store_upload(context, claims, await read_upload())


async def store_upload(context: AppContext, claims: AccessClaims, upload: Upload) -> FileRead:
    await context.limits.upload_rate.spend_amount(claims.staff_id, len(upload.content))
    content = await prepare_content(
        context, upload.content, declared_mime_type=upload.declared_mime_type
    )
    # The row precedes the content, so the cleanup job finds whatever a failed upload wrote.
    async with begin_actor_transaction(context, claims) as (session, actor):
        file = await reserve_file(session, actor, upload.fields, content)
        if file.is_stored:
            return serialize_file(session, file)
    await write_content(context, file.id, content)
    async with begin_actor_transaction(context, claims) as (session, _):
        file = await get_record(session, File, file.id)
        file.is_stored = True
        return serialize_file(session, file)


async def require_valid_session(context: AppContext, claims: AccessClaims) -> None:
    """Raise 401 for a revoked session or a deactivated account, which a token does not show."""
    async with open_read_session(context, claims):
        return


async def reserve_file(
    session: Session, actor: Actor, fields: FileUploadFields, content: FileContent
) -> File:
    """Return the row of the actor's earlier upload with `fields.id`, or insert one."""
    await acquire_advisory_lock(session, f"file:{fields.id}")
    file = await session.get(File, fields.id)
    if file is None:
        file = build_file(
            session,
            file_id=fields.id,
            facility_id=actor.facility_id,
            uploader_id=actor.id,
            name=fields.name,
            content=content,
        )
        session.add(file)
    elif (file.uploader_id, file.mime_type, file.size_bytes) != (
        actor.id,
        content.mime_type,
        len(content.variants[FileVariant.ORIGINAL]),
    ):
        raise ConflictError(CoreErrorCode.ALREADY_EXISTS, f"id {file.id} belongs to another file")
    return file


async def authorize_download(
    context: AppContext, *, claims: AccessClaims, file_id: UUID, variant: FileVariant
) -> Download:
    async with open_read_session(context, claims) as (session, _):
        file = await get_record(session, File, file_id)
    is_thumbnail = variant == FileVariant.THUMBNAIL
    if not file.is_stored or (is_thumbnail and not file.is_image):
        raise NotFoundError(CoreErrorCode.NOT_FOUND, f"file {file_id} has no {variant} content")
    return Download(
        name=context.cipher.decrypt_text(file.encrypted_name),
        mime_type=THUMBNAIL_MIME_TYPE if is_thumbnail else file.mime_type,
        is_image=file.is_image,
    )


async def download_file(
    context: AppContext, *, claims: AccessClaims, file_id: UUID, variant: FileVariant
) -> LoadedDownload:
    """Load a whole file for the server's own use."""
    download = await authorize_download(context, claims=claims, file_id=file_id, variant=variant)
    return LoadedDownload(download.name, await read_content(context, file_id, variant))

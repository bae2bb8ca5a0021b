"""What other domains use to own files."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete, update

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError, require_permission
from koridor.files.content import (
    FileContent,
    FileVariant,
    delete_content,
)
from koridor.files.errors import FileErrorCode
from koridor.files.models import File, FileOwnerKind
from koridor.files.schemas import FileRead


def serialize_file(session: Session, file: File) -> FileRead:
    return FileRead(
        id=file.id,
        name=session.context.cipher.decrypt_text(file.encrypted_name),
        mime_type=file.mime_type,
        size_bytes=file.size_bytes,
        width=file.width,
        height=file.height,
    )


async def attach_file(
    session: Session,
    *,
    actor: Actor,
    file_id: UUID,
    owner_kind: FileOwnerKind,
    owner_id: UUID,
    require_image: bool = False,
) -> File:
    """Give the actor's unattached upload to a record that exists and that the actor reads.

    The caller stores `file_id` under a foreign key to `files`, in the same transaction.
    """
    file = await session.scalar(
        update(File)
        .filter_by(id=file_id, uploader_id=actor.id, owner_id=None, is_stored=True)
        .values(owner_kind=owner_kind, owner_id=owner_id)
        .returning(File)
    )
    if file is None:
        raise InvalidInputError(
            FileErrorCode.FILE_NOT_UPLOADED,
            f"file {file_id} is not an unattached upload of staff {actor.id}",
            fileId=file_id,
        )
    if require_image and not file.is_image:
        raise InvalidInputError(
            FileErrorCode.IMAGE_UNREADABLE,
            f"file {file_id} is not a JPEG, PNG or WebP image",
            fileId=file_id,
        )
    return file


async def detach_file(session: Session, *, file_id: UUID) -> None:
    """Delete an attached file, and its content after the commit.

    The caller first deletes or clears the reference to `file_id`.
    """
    deleted_id = await session.scalar(delete(File).filter_by(id=file_id).returning(File.id))
    require_permission(deleted_id is not None, f"file {file_id} is absent, hidden or unattached")
    session.run_after_commit(partial(delete_content, session.context, file_id))


def build_file(
    session: Session,
    *,
    file_id: UUID,
    facility_id: UUID,
    uploader_id: UUID,
    name: str,
    content: FileContent,
) -> File:
    return File(
        id=file_id,
        facility_id=facility_id,
        uploader_id=uploader_id,
        encrypted_name=session.context.cipher.encrypt_text(name),
        mime_type=content.mime_type,
        size_bytes=len(content.variants[FileVariant.ORIGINAL]),
        width=content.width,
        height=content.height,
    )

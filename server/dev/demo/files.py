from uuid import UUID, uuid4

from koridor.core.database import Session
from koridor.files.content import prepare_content, write_content
from koridor.files.models import File, FileOwnerKind
from koridor.files.service import build_file


async def store_file(
    session: Session,
    *,
    facility_id: UUID,
    uploader_id: UUID,
    name: str,
    mime_type: str,
    content: bytes,
    owner_kind: FileOwnerKind,
    owner_id: UUID,
) -> File:
    """Store `content` as a file that is already attached. It requires an owner transaction."""
    file_content = await prepare_content(session.context, content, declared_mime_type=mime_type)
    file = build_file(
        session,
        file_id=uuid4(),
        facility_id=facility_id,
        uploader_id=uploader_id,
        name=name,
        content=file_content,
    )
    await write_content(session.context, file.id, file_content)
    file.is_stored, file.owner_kind, file.owner_id = True, owner_kind, owner_id
    session.add(file)
    await session.flush()
    return file

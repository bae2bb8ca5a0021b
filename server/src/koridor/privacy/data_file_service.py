"""Builds the personal data file at each download, so that no copy of it is stored."""

import asyncio
from base64 import b64encode
from collections.abc import Mapping, Sequence
from uuid import UUID

from pydantic import JsonValue
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import Date, DateTime, RowMapping, select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.encryption import Cipher
from koridor.core.errors import ConflictError
from koridor.core.personal_data import Section
from koridor.core.records import get_record
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.queries import get_directory
from koridor.directory.staff_models import Staff
from koridor.files.content import FileVariant, read_content
from koridor.files.models import File
from koridor.privacy.errors import PrivacyErrorCode
from koridor.privacy.models import PrivacyRequest
from koridor.privacy.schemas import PersonalDataFile, PersonalDataPhoto

INTERNAL_COLUMN_NAMES = {"facility_id", "outbox_item_id", "version"}


async def export_personal_data(session: Session, *, actor: Actor, request_id: UUID) -> bytes:
    """Return the JSON file. An admin may download it too, for a person who cannot sign in."""
    request = await get_record(session, PrivacyRequest, request_id)
    require_downloadable_request(request)
    is_own_request = request.staff_id == actor.id
    all_sections = {
        name: section
        for domain in session.context.domains
        for name, section in domain.personal_data.sections.items()
    }
    sections = {
        name: section
        for name, section in all_sections.items()
        if is_own_request or not section.is_private
    }
    directory = await get_directory(session, actor=actor)
    data_file = PersonalDataFile(
        controller=directory.facility.name,
        staff_id=request.staff_id,
        generated_at=get_current_time(),
        photo=await load_photo(session, staff_id=request.staff_id),
        sections=await load_sections(session.context, sections, staff_id=request.staff_id),
        withheld_sections=[name for name in all_sections if name not in sections],
        department_names={row.id: row.name for row in directory.departments},
        team_names={row.id: row.name for row in directory.teams},
    )
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.PERSONAL_DATA_EXPORTED,
        subject_staff_id=request.staff_id,
    )
    return data_file.model_dump_json(indent=2).encode()


def require_downloadable_request(request: PrivacyRequest) -> None:
    expires_at = request.download_expires_at
    if expires_at is None or expires_at <= get_current_time():
        raise ConflictError(
            PrivacyErrorCode.PERSONAL_DATA_UNAVAILABLE,
            f"privacy request {request.id} has no download (downloadExpiresAt: {expires_at})",
        )


async def load_photo(session: Session, *, staff_id: UUID) -> PersonalDataPhoto | None:
    file = await session.scalar(
        select(File).join(Staff, Staff.photo_file_id == File.id).where(Staff.id == staff_id)
    )
    if file is None:
        return None
    content = await read_content(session.context, file.id, FileVariant.ORIGINAL)
    return PersonalDataPhoto(mime_type=file.mime_type, base64_content=b64encode(content).decode())


async def load_sections(
    context: AppContext, sections: Mapping[str, Section], *, staff_id: UUID
) -> dict[str, list[dict[str, JsonValue]]]:
    # Row security hides some of a person's rows from them, such as those of a former department.
    async with begin_owner_transaction(context) as session:
        return {
            name: await load_section(session, section, staff_id=staff_id)
            for name, section in sections.items()
        }


async def load_section(
    session: Session, section: Section, *, staff_id: UUID
) -> list[dict[str, JsonValue]]:
    columns = [
        column
        for column in section.staff_column.table.columns
        if column.name in section.column_names
        or (not section.column_names and column.name not in INTERNAL_COLUMN_NAMES)
    ]
    time_columns = [column for column in columns if isinstance(column.type, Date | DateTime)]
    statement = select(*columns).where(section.staff_column == staff_id).order_by(*time_columns)
    rows = (await session.execute(statement)).mappings().all()
    return await asyncio.to_thread(serialize_rows, session.context.cipher, rows)


def serialize_rows(cipher: Cipher, rows: Sequence[RowMapping]) -> list[dict[str, JsonValue]]:
    return [
        {
            to_camel(name.removeprefix("encrypted_")): (
                cipher.decrypt_text(value)
                if isinstance(value, bytes)
                else to_jsonable_python(value)
            )
            for name, value in row.items()
        }
        for row in rows
    ]

"""Preview and confirmation. No database connection is held while a file is parsed."""

from datetime import timedelta
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from koridor.administration.audit import record_structure_change
from koridor.audit.models import AuditAction, AuditEvent
from koridor.audit.service import record_audit_event, record_role_change
from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.tokens import AccessClaims
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import Department
from koridor.files.content import FileVariant
from koridor.files.transfer_service import download_file
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_facility_room
from koridor.spreadsheets.errors import SpreadsheetErrorCode
from koridor.spreadsheets.schemas import SheetLayout
from koridor.staff.events import PERSONNEL_TOPICS
from koridor.staff.invite_service import queue_invites
from koridor.staff.notifications import watch_staff_changes
from koridor.staff_import.parser import ParsedFile, guess_layout, parse_staff_file
from koridor.staff_import.preview import build_preview
from koridor.staff_import.queries import load_directory_snapshot
from koridor.staff_import.schemas import (
    StaffImportColumn,
    StaffImportConfirmation,
    StaffImportOptions,
    StaffImportPreview,
    StaffImportResult,
)
from koridor.staff_import.writer import apply_preview

ACCESS_COLUMNS = {StaffImportColumn.DEPARTMENT, StaffImportColumn.ROLES, StaffImportColumn.EMAIL}
AUDIT_FIELD_NAMES = {StaffImportColumn.DEPARTMENT: "departmentId"}
# An upload is kept this long, so no confirmation is repeated later.
REPEAT_PERIOD = timedelta(days=1)


async def get_layout(context: AppContext, *, claims: AccessClaims, file_id: UUID) -> SheetLayout:
    content = await load_content(context, claims, file_id)
    return await context.executors.exports.run_job(guess_layout, content)


async def preview_import(
    context: AppContext, *, claims: AccessClaims, options: StaffImportOptions
) -> StaffImportPreview:
    parsed_file = await load_staff_file(context, claims, options)
    async with begin_actor_transaction(context, claims) as (session, actor):
        return await compare_with_directory(session, actor, parsed_file, options)


async def confirm_import(
    context: AppContext, *, claims: AccessClaims, confirmation: StaffImportConfirmation
) -> StaffImportResult:
    """Apply exactly the preview that `confirmation.digest` identifies, without its invalid rows."""
    parsed_file = await load_staff_file(context, claims, confirmation)
    confirmation_key = f"{confirmation.file_id}:{confirmation.digest}"
    async with begin_actor_transaction(context, claims) as (session, actor):
        await lock_staff_administration(session, actor=actor)
        preview = await compare_with_directory(session, actor, parsed_file, confirmation)
        if preview.digest != confirmation.digest:
            return await get_earlier_result(session, confirmation_key)
        result = summarize_preview(preview)
        if preview.created or preview.updated:
            language = confirmation.invite_language
            updated_ids = [row.staff_id for row in preview.updated]
            await watch_staff_changes(session, actor=actor, staff_ids=updated_ids)
            created_ids = await apply_preview(session, preview, actor=actor, language=language)
            await watch_staff_changes(session, actor=actor, staff_ids=created_ids, are_new=True)
            details = result.model_dump() | {"confirmation": confirmation_key}
            record_audit_event(
                session, actor=actor, action=AuditAction.STAFF_IMPORTED, details=details
            )
            await audit_departments(session, actor, preview)
            audit_people(session, actor, preview, created_ids)
            readdressed_ids = [
                row.staff_id
                for row in preview.updated
                if StaffImportColumn.EMAIL in row.changed_columns
            ]
            await queue_invites(session, actor=actor, staff_ids=created_ids + readdressed_ids)
            await publish_import(session, actor, preview)
        return result


async def get_earlier_result(session: Session, confirmation_key: str) -> StaffImportResult:
    """A confirmation that is repeated after a lost response finds its own changes applied."""
    details = await session.scalar(
        select(AuditEvent.details).where(
            AuditEvent.created_at > get_current_time() - REPEAT_PERIOD,
            AuditEvent.details["confirmation"].astext == confirmation_key,
        )
    )
    if details is None:
        raise ConflictError(
            SpreadsheetErrorCode.IMPORT_PREVIEW_OUTDATED,
            "digest differs from that of the current preview",
        )
    return StaffImportResult.model_validate(details)


async def load_content(context: AppContext, claims: AccessClaims, file_id: UUID) -> bytes:
    async with begin_actor_transaction(context, claims) as (_, actor):
        actor.require_admin()
    download = await download_file(
        context, claims=claims, file_id=file_id, variant=FileVariant.ORIGINAL
    )
    return download.content


async def load_staff_file(
    context: AppContext, claims: AccessClaims, options: StaffImportOptions
) -> ParsedFile:
    content = await load_content(context, claims, options.file_id)
    return await context.executors.exports.run_job(parse_staff_file, content, options.mapping)


async def compare_with_directory(
    session: Session, actor: Actor, parsed_file: ParsedFile, options: StaffImportOptions
) -> StaffImportPreview:
    snapshot = await load_directory_snapshot(session, actor=actor, rows=parsed_file.rows)
    return await session.context.executors.exports.run_job(
        build_preview, parsed_file, snapshot, options
    )


def summarize_preview(preview: StaffImportPreview) -> StaffImportResult:
    unknown_names = {department.name for department in preview.unknown_departments}
    used_names = {row.values.department for row in preview.created + preview.updated}
    return StaffImportResult(
        created_count=len(preview.created),
        updated_count=len(preview.updated),
        rejected_count=len(preview.rejected),
        skipped_count=sum(not row.is_included for row in preview.flagged),
        unchanged_count=preview.unchanged_count,
        created_department_count=len(unknown_names & used_names),
    )


async def audit_departments(session: Session, actor: Actor, preview: StaffImportPreview) -> None:
    names = [department.name for department in preview.unknown_departments]
    for department in await session.scalars(select(Department).where(Department.name.in_(names))):
        record_structure_change(session, actor, AuditAction.DEPARTMENT_CREATED, department)


def audit_people(
    session: Session, actor: Actor, preview: StaffImportPreview, created_ids: list[UUID]
) -> None:
    for staff_id, created_row in zip(created_ids, preview.created, strict=True):
        record_audit_event(
            session,
            actor=actor,
            action=AuditAction.STAFF_INVITED,
            subject_staff_id=staff_id,
            details={"addedRoles": created_row.values.roles},
        )
    for row in preview.updated:
        if added_roles := set(row.values.roles) - set(row.previous_values.roles):
            record_role_change(session, actor=actor, staff_id=row.staff_id, added_roles=added_roles)
        if columns := set(row.changed_columns) - {StaffImportColumn.ROLES}:
            fields = (AUDIT_FIELD_NAMES.get(column, to_camel(column)) for column in columns)
            record_audit_event(
                session,
                actor=actor,
                action=AuditAction.STAFF_UPDATED,
                subject_staff_id=row.staff_id,
                details={"changedFields": sorted(fields)},
            )


async def publish_import(session: Session, actor: Actor, preview: StaffImportPreview) -> None:
    if preview.updated:
        invalidate_queries(session, *PERSONNEL_TOPICS, rooms=[get_facility_room(actor.facility_id)])
    await publish_directory_change(
        session,
        facility_id=actor.facility_id,
        access_changed_for=[
            row.staff_id for row in preview.updated if ACCESS_COLUMNS & set(row.changed_columns)
        ],
    )

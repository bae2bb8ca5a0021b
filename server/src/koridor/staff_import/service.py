"""Preview and confirmation. No database connection is held while a file is parsed."""

import asyncio
from functools import partial
from uuid import UUID

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event, record_role_change
from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.background import run_side_effect
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError
from koridor.core.mailer import Mail, Mailer
from koridor.core.schemas import Language
from koridor.core.tokens import AccessClaims
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.queries import get_facility
from koridor.files.content import FileVariant
from koridor.files.transfer_service import download_file
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_facility_room
from koridor.staff.events import PERSONNEL_TOPICS
from koridor.staff.mail import create_invite_mail
from koridor.staff_import.errors import StaffImportErrorCode
from koridor.staff_import.parser import ParsedFile, parse_staff_file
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

ACCESS_COLUMNS = {StaffImportColumn.DEPARTMENT, StaffImportColumn.ROLES}


async def preview_import(
    context: AppContext, *, claims: AccessClaims, options: StaffImportOptions
) -> StaffImportPreview:
    parsed_file = await load_staff_file(context, claims, options.file_id)
    async with begin_actor_transaction(context, claims) as (session, _):
        return await compare_with_directory(session, parsed_file, options)


async def confirm_import(
    context: AppContext, *, claims: AccessClaims, confirmation: StaffImportConfirmation
) -> StaffImportResult:
    """Apply exactly the preview that `confirmation.digest` identifies, without its invalid rows."""
    parsed_file = await load_staff_file(context, claims, confirmation.file_id)
    async with begin_actor_transaction(context, claims) as (session, actor):
        await lock_staff_administration(session, actor=actor)
        preview = await compare_with_directory(session, parsed_file, confirmation)
        if preview.digest != confirmation.digest:
            raise ConflictError(
                StaffImportErrorCode.IMPORT_PREVIEW_OUTDATED,
                "digest differs from that of the current preview",
            )
        result = summarize_preview(preview)
        if preview.created or preview.updated:
            language = confirmation.invite_language
            await apply_preview(session, preview, facility_id=actor.facility_id, language=language)
            audit_import(session, actor, preview, result)
            await schedule_invites(session, actor, preview, language)
            await publish_import(session, actor, preview)
        return result


async def load_staff_file(context: AppContext, claims: AccessClaims, file_id: UUID) -> ParsedFile:
    async with begin_actor_transaction(context, claims) as (_, actor):
        actor.require_admin()
    download = await download_file(
        context, claims=claims, file_id=file_id, variant=FileVariant.ORIGINAL
    )
    return await asyncio.to_thread(parse_staff_file, download.content)


async def compare_with_directory(
    session: Session, parsed_file: ParsedFile, options: StaffImportOptions
) -> StaffImportPreview:
    emails = [row.email for row in parsed_file.rows if row.email is not None]
    snapshot = await load_directory_snapshot(session, emails=emails)
    return await asyncio.to_thread(
        build_preview, parsed_file, snapshot, create_departments=options.create_departments
    )


def summarize_preview(preview: StaffImportPreview) -> StaffImportResult:
    unknown_names = {department.name for department in preview.unknown_departments}
    used_names = {row.values.department for row in preview.created + preview.updated}
    return StaffImportResult(
        created_count=len(preview.created),
        updated_count=len(preview.updated),
        refused_count=len(preview.refused),
        unchanged_count=preview.unchanged_count,
        created_department_count=len(unknown_names & used_names),
    )


def audit_import(
    session: Session, actor: Actor, preview: StaffImportPreview, result: StaffImportResult
) -> None:
    record_audit_event(
        session, actor=actor, action=AuditAction.STAFF_IMPORTED, details=result.model_dump()
    )
    for row in preview.updated:
        if added_roles := set(row.values.roles) - set(row.previous_values.roles):
            record_role_change(session, actor=actor, staff_id=row.staff_id, added_roles=added_roles)


async def schedule_invites(
    session: Session, actor: Actor, preview: StaffImportPreview, language: Language
) -> None:
    facility = await get_facility(session, actor=actor)
    mails = [
        create_invite_mail(
            row.values.email,
            full_name=row.values.full_name,
            language=language,
            facility_name=facility.name,
            settings=session.context.settings,
        )
        for row in preview.created
    ]
    session.start_after_commit(partial(send_mails, session.context.mailer, mails))


async def send_mails(mailer: Mailer, mails: list[Mail]) -> None:
    """Send one at a time, which leaves SMTP connections free for sign-in codes."""
    for mail in mails:
        await run_side_effect(partial(mailer.send_mail, mail))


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

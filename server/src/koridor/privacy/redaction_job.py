"""Redacts free text after a deletion. Each table is a transaction, so a restart resumes."""

from sqlalchemy import select, update

from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.events import publish_directory_change
from koridor.directory.models import Facility
from koridor.privacy.identifiers import Identifiers
from koridor.privacy.models import PrivacyRequest
from koridor.privacy.redaction import TableRedaction, group_sources
from koridor.realtime.events import invalidate_queries
from koridor.realtime.rooms import get_admins_room
from koridor.realtime.schemas import QueryTopic

SELECT_UNFINISHED_REQUEST = (
    select(PrivacyRequest)
    .where(PrivacyRequest.encrypted_identifiers.is_not(None))
    .order_by(PrivacyRequest.completed_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def run_redactions(context: AppContext) -> None:
    while not context.background_tasks.is_stopping and await redact_next_table(context):
        pass


async def redact_next_table(context: AppContext) -> bool:
    """Return False if no request needs this worker."""
    async with begin_owner_transaction(context) as session:
        request = await session.scalar(SELECT_UNFINISHED_REQUEST)
        if request is None:
            return False
        finished_name = request.redaction_cursor["table"] if request.redaction_cursor else ""
        remaining_tables = [
            (table, sources)
            for table, sources in group_sources(context.domains).items()
            if table.name > finished_name
        ]
        if not remaining_tables:
            await finish_redaction(session, request)
            return True
        table, sources = remaining_tables[0]
        identifiers = Identifiers.model_validate_json(
            context.cipher.decrypt_optional_text(request.encrypted_identifiers)
        )
        result = await TableRedaction(table, sources, identifiers, context.cipher).redact_rows(
            session, staff_id=request.staff_id, facility_id=request.facility_id
        )
        request.redaction_cursor = {"table": table.name}
        request.redacted_text_count = (request.redacted_text_count or 0) + result.redacted_count
        request.kept_text_count = (request.kept_text_count or 0) + result.kept_count
    return True


async def finish_redaction(session: Session, request: PrivacyRequest) -> None:
    request.encrypted_identifiers = request.redaction_cursor = None
    await publish_directory_change(session, facility_id=request.facility_id)
    await session.execute(
        update(Facility)
        .filter_by(id=request.facility_id)
        .values(erasure_count=Facility.erasure_count + 1)
    )
    invalidate_queries(session, QueryTopic.PRIVACY, rooms=[get_admins_room(request.facility_id)])

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.changes import load_directory_update
from koridor.directory.queries import get_directory_version
from koridor.realtime.events import disconnect_sockets, emit_event, invalidate_queries
from koridor.realtime.rooms import get_facility_room, get_staff_room
from koridor.realtime.schemas import QueryTopic

# Every socket in the facility receives the event, so a larger change is fetched instead.
MAX_EVENT_CHANGE_COUNT = 20


async def publish_directory_change(
    session: Session, *, facility_id: UUID, access_changed_for: Iterable[UUID] = ()
) -> None:
    """Send the directory records that this transaction changes; reconnect `access_changed_for`."""
    after_version = await get_directory_version(session, facility_id=facility_id)
    session.run_after_commit(
        partial(emit_directory_update, session.context, facility_id, after_version)
    )
    for domain in session.context.domains:
        for handle_change in domain.directory_change_handlers:
            session.start_after_commit(partial(handle_change, session.context, facility_id))
    disconnect_sockets(session, rooms=map(get_staff_room, access_changed_for))


async def emit_directory_update(context: AppContext, facility_id: UUID, after_version: int) -> None:
    """Runs as the owner: the log is written at commit, when the actor may have lost access."""
    rooms = [get_facility_room(facility_id)]
    async with begin_owner_transaction(context) as session:
        update = await load_directory_update(
            session,
            facility_id=facility_id,
            after_version=after_version,
            max_change_count=MAX_EVENT_CHANGE_COUNT,
        )
        if update is None:
            invalidate_queries(session, QueryTopic.DIRECTORY, QueryTopic.STAFF, rooms=rooms)
        else:
            emit_event(session, "directory:update", update, rooms=rooms)

from collections.abc import Iterable
from uuid import UUID

from koridor.core.database import Session
from koridor.realtime.events import disconnect_sockets, invalidate_queries
from koridor.realtime.rooms import get_facility_room, get_staff_room
from koridor.realtime.schemas import QueryTopic


def publish_directory_change(
    session: Session, *, facility_id: UUID, access_changed_for: Iterable[UUID] = ()
) -> None:
    """Make every app refetch the directory and profiles; reconnect staff whose access changed."""
    invalidate_queries(
        session, QueryTopic.DIRECTORY, QueryTopic.STAFF, rooms=[get_facility_room(facility_id)]
    )
    disconnect_sockets(session, rooms=map(get_staff_room, access_changed_for))

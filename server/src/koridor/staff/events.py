from collections.abc import Set
from uuid import UUID

from koridor.core.database import Session
from koridor.directory.events import publish_directory_change
from koridor.directory.staff_models import Staff
from koridor.realtime.events import disconnect_sockets, invalidate_queries
from koridor.realtime.rooms import get_admins_room, get_managers_room, get_staff_room
from koridor.realtime.schemas import QueryTopic

DIRECTORY_FIELDS = {"full_name", "title", "department_id"}
ACCESS_FIELDS = {"department_id", "email"}
# What a person's managers read about them.
PERSONNEL_TOPICS = (
    QueryTopic.STAFF,
    QueryTopic.LEAVE,
    QueryTopic.EVALUATIONS,
    QueryTopic.APPROVALS,
    QueryTopic.SHIFTS,
    QueryTopic.COVER,
)


async def publish_profile_change(
    session: Session, *, staff: Staff, changed_fields: Set[str], previous_department_id: UUID | None
) -> None:
    """Only a change of a directory field reaches the whole facility."""
    staff_room = get_staff_room(staff.id)
    department_ids = filter(None, (previous_department_id, staff.department_id))
    reader_rooms = [
        staff_room,
        get_admins_room(staff.facility_id),
        *map(get_managers_room, department_ids),
    ]
    invalidate_queries(session, *PERSONNEL_TOPICS, rooms=reader_rooms)
    if changed_fields & DIRECTORY_FIELDS:
        await publish_directory_change(session, facility_id=staff.facility_id)
    if changed_fields & ACCESS_FIELDS:
        disconnect_sockets(session, rooms=[staff_room])

"""Who reads a person's leave, absences and evaluations: they, their managers and the admins."""

from uuid import UUID

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.directory.staff_models import Staff
from koridor.realtime.rooms import get_admins_room, get_managers_room, get_staff_room


async def require_self_or_manager(session: Session, *, actor: Actor, staff_id: UUID) -> None:
    if staff_id != actor.id:
        actor.require_manager_of((await get_record(session, Staff, staff_id)).department_id)


def list_self_and_manager_rooms(staff: Staff) -> set[str]:
    rooms = {get_staff_room(staff.id), get_admins_room(staff.facility_id)}
    if staff.department_id is not None:
        rooms.add(get_managers_room(staff.department_id))
    return rooms


async def require_admin_of(session: Session, *, actor: Actor, staff_id: UUID) -> None:
    actor.require_admin()
    await get_record(session, Staff, staff_id)

"""Who reads and edits the assets, plans and tickets of other departments."""

from uuid import UUID

from koridor.core.actor import Actor, Role
from koridor.realtime.rooms import get_admins_room, get_department_room, get_technicians_room


def is_facility_maintainer(actor: Actor) -> bool:
    return Role.TECHNICIAN in actor.roles or actor.is_maintenance_manager


def is_facility_reader(actor: Actor) -> bool:
    return actor.is_admin or is_facility_maintainer(actor)


def is_asset_editor(actor: Actor, department_id: UUID | None) -> bool:
    return is_facility_maintainer(actor) or actor.is_manager_of(department_id)


def require_asset_editor(actor: Actor, department_id: UUID) -> None:
    """The editors of a department's assets also edit its plans."""
    if not is_facility_maintainer(actor):
        actor.require_manager_of(department_id)


def list_department_reader_rooms(facility_id: UUID, *department_ids: UUID) -> set[str]:
    rooms = {get_technicians_room(facility_id), get_admins_room(facility_id)}
    return rooms.union(map(get_department_room, department_ids))

"""Room names. The server alone decides which rooms a socket joins."""

from uuid import UUID

from koridor.core.actor import Actor, Role


def get_staff_room(staff_id: UUID) -> str:
    return f"staff:{staff_id}"


def get_auth_session_room(auth_session_id: UUID) -> str:
    return f"auth-session:{auth_session_id}"


def get_facility_room(facility_id: UUID) -> str:
    return f"facility:{facility_id}"


def get_admins_room(facility_id: UUID) -> str:
    return f"admins:{facility_id}"


def get_technicians_room(facility_id: UUID) -> str:
    """Technicians and maintenance managers."""
    return f"technicians:{facility_id}"


def get_department_room(department_id: UUID) -> str:
    """Members and managers of the department. Other admins are in the admins room."""
    return f"department:{department_id}"


def get_managers_room(department_id: UUID) -> str:
    """Managers of the department. Admins are in the admins room."""
    return f"managers:{department_id}"


def list_membership_rooms(actor: Actor) -> list[str]:
    rooms = [get_facility_room(actor.facility_id)]
    if actor.department_id is not None:
        rooms.append(get_department_room(actor.department_id))
    if Role.TECHNICIAN in actor.roles or actor.is_maintenance_manager:
        rooms.append(get_technicians_room(actor.facility_id))
    if actor.is_admin:
        return [*rooms, get_admins_room(actor.facility_id)]
    for department_id in actor.managed_department_ids:
        rooms += [get_department_room(department_id), get_managers_room(department_id)]
    return rooms

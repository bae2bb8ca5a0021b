from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from koridor.administration.audit import record_structure_change
from koridor.administration.names import require_unique_name
from koridor.administration.schemas import DepartmentCreate, DepartmentWrite
from koridor.audit.models import AuditAction
from koridor.audit.service import record_role_change
from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff_administration
from koridor.directory.models import Department, DepartmentManager
from koridor.directory.queries import list_departments, list_manager_ids
from koridor.directory.schemas import DepartmentRead
from koridor.directory.staff_models import StaffRole
from koridor.directory.staff_queries import require_active_staff
from koridor.staff.notifications import watch_staff_changes


async def create_department(
    session: Session, *, actor: Actor, values: DepartmentCreate
) -> DepartmentRead:
    await lock_staff_administration(session, actor=actor)
    if existing_departments := await list_departments(session, Department.id == values.id):
        return existing_departments[0]
    department = Department(id=values.id, facility_id=actor.facility_id, name=values.name)
    record_structure_change(session, actor, AuditAction.DEPARTMENT_CREATED, department)
    return await save_department(session, actor, department, values)


async def update_department(
    session: Session, *, actor: Actor, department_id: UUID, values: DepartmentWrite
) -> DepartmentRead:
    await lock_staff_administration(session, actor=actor)
    department = await get_record(session, Department, department_id, for_update=True)
    return await save_department(session, actor, department, values)


async def save_department(
    session: Session, actor: Actor, department: Department, values: DepartmentWrite
) -> DepartmentRead:
    await require_unique_name(session, Department.name, values.name, Department.id != department.id)
    if department.name != values.name:
        department.name = values.name
        record_structure_change(session, actor, AuditAction.DEPARTMENT_RENAMED, department)
    was_maintenance = bool(department.is_maintenance)
    is_maintenance = was_maintenance if values.is_maintenance is None else values.is_maintenance
    department.is_maintenance = is_maintenance
    session.add(department)
    current_ids = await list_manager_ids(session, department_id=department.id)
    await watch_staff_changes(session, actor=actor, staff_ids=values.manager_ids ^ current_ids)
    await remove_managers(session, actor, department, current_ids - values.manager_ids)
    await add_managers(session, actor, department, values.manager_ids - current_ids)
    changed_ids = values.manager_ids ^ current_ids
    if is_maintenance != was_maintenance:
        changed_ids |= current_ids
        action = (
            AuditAction.MAINTENANCE_ACCESS_GRANTED
            if is_maintenance
            else AuditAction.MAINTENANCE_ACCESS_REVOKED
        )
        record_structure_change(session, actor, action, department)
    await publish_directory_change(
        session, facility_id=actor.facility_id, access_changed_for=changed_ids
    )
    return DepartmentRead(
        id=department.id,
        name=department.name,
        is_archived=department.is_archived,
        is_maintenance=is_maintenance,
        manager_ids=sorted(values.manager_ids),
    )


async def add_managers(
    session: Session, actor: Actor, department: Department, staff_ids: set[UUID]
) -> None:
    """Add the managers and grant the manager role to those who lack it."""
    if not staff_ids:
        return
    await require_active_staff(session, staff_ids=staff_ids, field="managerIds")
    rows = [{"staff_id": staff_id, "facility_id": actor.facility_id} for staff_id in staff_ids]
    session.add_all(DepartmentManager(department_id=department.id, **row) for row in rows)
    statement = (
        insert(StaffRole)
        .values([{**row, "role": Role.MANAGER} for row in rows])
        .on_conflict_do_nothing()
        .returning(StaffRole.staff_id)
    )
    promoted_ids = set(await session.scalars(statement))
    for staff_id in staff_ids:
        record_role_change(
            session,
            actor=actor,
            staff_id=staff_id,
            added_roles=[Role.MANAGER] if staff_id in promoted_ids else [],
            added_department_ids=[department.id],
        )


async def remove_managers(
    session: Session, actor: Actor, department: Department, staff_ids: set[UUID]
) -> None:
    await session.execute(
        delete(DepartmentManager).where(
            DepartmentManager.department_id == department.id,
            DepartmentManager.staff_id.in_(staff_ids),
        )
    )
    for staff_id in staff_ids:
        record_role_change(
            session, actor=actor, staff_id=staff_id, removed_department_ids=[department.id]
        )

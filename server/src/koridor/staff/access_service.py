"""Roles and the active flag.

An admin may remove their own access, after which row security rejects their writes. So the
statement that removes access is the last one of each transaction.
"""

from uuid import UUID

from sqlalchemy import delete, select

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event, record_role_change
from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.directory.events import publish_directory_change
from koridor.directory.locks import lock_staff, lock_staff_administration
from koridor.directory.models import DepartmentManager
from koridor.directory.staff_errors import convert_last_admin_error
from koridor.directory.staff_models import Staff, StaffRole
from koridor.directory.staff_schemas import StaffRead
from koridor.staff.notifications import notify_active_flag, watch_staff_changes
from koridor.staff.schemas import StaffRolesUpdate


async def update_roles(
    session: Session, *, actor: Actor, staff_id: UUID, values: StaffRolesUpdate
) -> StaffRead:
    await lock_staff_administration(session, actor=actor)
    await watch_staff_changes(session, actor=actor, staff_ids=[staff_id])
    # A ticket edit locks its ticket and then its actor's staff row, so the same order is used here.
    for domain in session.context.domains:
        for handle_role_change in domain.role_change_handlers:
            await handle_role_change(session, actor, staff_id, values.roles)
    staff = await lock_staff(session, actor=actor, staff_id=staff_id)
    department_ids = values.managed_department_ids if Role.MANAGER in values.roles else set()
    previous_department_ids = await replace_managed_departments(session, staff, department_ids)
    previous_roles = set(map(Role, staff.roles))
    if values.roles != previous_roles or department_ids != previous_department_ids:
        record_role_change(
            session,
            actor=actor,
            staff_id=staff_id,
            added_roles=values.roles - previous_roles,
            removed_roles=previous_roles - values.roles,
            added_department_ids=department_ids - previous_department_ids,
            removed_department_ids=previous_department_ids - department_ids,
        )
        await replace_roles(session, staff, values.roles)
        await publish_directory_change(
            session, facility_id=actor.facility_id, access_changed_for=[staff_id]
        )
    return StaffRead.model_validate(staff)


async def replace_managed_departments(
    session: Session, staff: Staff, department_ids: set[UUID]
) -> set[UUID]:
    """Return the ids of the departments that `staff` managed before."""
    previous_ids = set(
        await session.scalars(select(DepartmentManager.department_id).filter_by(staff_id=staff.id))
    )
    await session.execute(
        delete(DepartmentManager).where(
            DepartmentManager.staff_id == staff.id,
            DepartmentManager.department_id.not_in(department_ids),
        )
    )
    session.add_all(
        DepartmentManager(
            department_id=department_id, staff_id=staff.id, facility_id=staff.facility_id
        )
        for department_id in department_ids - previous_ids
    )
    return previous_ids


async def replace_roles(session: Session, staff: Staff, roles: set[Role]) -> None:
    session.add_all(
        StaffRole(staff_id=staff.id, facility_id=staff.facility_id, role=role)
        for role in roles.difference(staff.roles)
    )
    await session.flush()
    with convert_last_admin_error():
        await session.execute(
            delete(StaffRole).where(StaffRole.staff_id == staff.id, StaffRole.role.not_in(roles))
        )
    await session.refresh(staff)


async def set_active_flag(
    session: Session, *, actor: Actor, staff_id: UUID, is_active: bool
) -> StaffRead:
    """Roles, teams and assignments are kept, so reactivation restores the person's access."""
    staff = await lock_staff(session, actor=actor, staff_id=staff_id)
    if staff.is_active != is_active:
        action = AuditAction.STAFF_REACTIVATED if is_active else AuditAction.STAFF_DEACTIVATED
        record_audit_event(session, actor=actor, action=action, subject_staff_id=staff_id)
        await session.flush()
        await publish_directory_change(
            session, facility_id=actor.facility_id, access_changed_for=[staff_id]
        )
        await notify_active_flag(session, actor=actor, staff_id=staff_id, is_active=is_active)
        if not is_active:
            await run_deactivation_handlers(session, actor, staff_id)
        staff.is_active = is_active
        with convert_last_admin_error():
            await session.flush()
    return StaffRead.model_validate(staff)


async def run_deactivation_handlers(session: Session, actor: Actor, staff_id: UUID) -> None:
    for domain in session.context.domains:
        for handle_deactivation in domain.deactivation_handlers:
            await handle_deactivation(session, actor, staff_id)

"""Who is told when an admin changes a person's department, roles, teams, terms or account."""

from collections import defaultdict
from collections.abc import Collection, Sequence, Set
from dataclasses import replace
from functools import partial
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor, Role
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.directory.models import Department, DepartmentManager, Team, TeamMember
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import list_active_staff_ids
from koridor.notifications.service import merge_notifications, send_notification
from koridor.staff.notification_kinds import StaffNotification
from koridor.staff.positions import Position, load_positions

# A person's position before and after the edit.
Change = tuple[Position, Position]

MANAGER_KINDS = (
    StaffNotification.STAFF_JOINED_DEPARTMENT,
    StaffNotification.STAFF_LEFT_DEPARTMENT,
    StaffNotification.STAFF_DEACTIVATED,
    StaffNotification.STAFF_REACTIVATED,
)


async def watch_staff_changes(
    session: Session, *, actor: Actor, staff_ids: Collection[UUID], are_new: bool = False
) -> None:
    """Notify of whatever the rest of this transaction changes about `staff_ids`.

    With `are_new`, the transaction has created them, so they had no position before it.
    """
    if not staff_ids:
        return
    previous_positions = {} if are_new else await load_positions(session, staff_ids)

    async def notify_of_changes() -> None:
        await session.flush()
        positions = await load_positions(session, staff_ids)
        changes = [
            (previous_positions.get(staff_id, Position(staff_id)), position)
            for staff_id, position in positions.items()
        ]
        await notify_changes(session, actor, [(old, new) for old, new in changes if old != new])
        previous_department_ids = {
            old.staff_id: old.department_id
            for old, new in changes
            if old.department_id is not None and old.department_id != new.department_id
        }
        for domain in session.context.domains if previous_department_ids else ():
            for handle_moves in domain.department_move_handlers:
                await handle_moves(session, actor, previous_department_ids)

    session.run_before_commit(notify_of_changes)


async def notify_active_flag(
    session: Session, *, actor: Actor, staff_id: UUID, is_active: bool
) -> None:
    """Call this before the change: an admin who has deactivated themselves reads nothing."""
    position = (await load_positions(session, [staff_id]))[staff_id]
    await notify_changes(session, actor, [(position, replace(position, is_active=is_active))])


async def notify_changes(session: Session, actor: Actor, changes: Sequence[Change]) -> None:
    if not changes:
        return
    for old, new in changes:
        if new.has_joined and (notification := choose_own_notification(old, new)):
            kind, record_id = notification
            send_notification(
                session,
                kind=kind,
                actor_id=actor.id,
                record_id=record_id,
                recipient_ids=[new.staff_id],
                details={"staff_id": str(new.staff_id)},
            )
    manager_ids = await load_manager_ids(session, actor, changes)
    notify_managers(session, actor, changes, manager_ids)
    await notify_vacancies(session, actor, changes, manager_ids)


def choose_own_notification(old: Position, new: Position) -> tuple[StaffNotification, UUID] | None:
    """Return the kind and record of the change that matters most. Its entry opens the profile."""
    if new.department_id != old.department_id:
        return StaffNotification.OWN_DEPARTMENT_CHANGED, new.staff_id
    if granted_ids := new.managed_department_ids - old.managed_department_ids:
        return StaffNotification.OWN_MANAGEMENT_GRANTED, min(granted_ids)
    if new.roles != old.roles:
        return StaffNotification.OWN_ROLES_CHANGED, new.staff_id
    if revoked_ids := old.managed_department_ids - new.managed_department_ids:
        return StaffNotification.OWN_MANAGEMENT_REVOKED, min(revoked_ids)
    if joined_ids := new.team_ids - old.team_ids:
        return StaffNotification.OWN_TEAM_JOINED, min(joined_ids)
    if left_ids := old.team_ids - new.team_ids:
        return StaffNotification.OWN_TEAM_LEFT, min(left_ids)
    if new.profile_values != old.profile_values:
        return StaffNotification.OWN_PROFILE_UPDATED, new.staff_id
    return None


async def load_manager_ids(
    session: Session, actor: Actor, changes: Sequence[Change]
) -> defaultdict[UUID | None, set[UUID]]:
    """Return the managers of each department who are active after `changes`."""
    rows = await session.execute(
        select(DepartmentManager.department_id, Staff.id)
        .join(Staff, Staff.id == DepartmentManager.staff_id)
        .where(DepartmentManager.facility_id == actor.facility_id)
        .where(Staff.is_active, ~match_any_id(Staff.id, list_deactivated_ids(changes)))
    )
    manager_ids: defaultdict[UUID | None, set[UUID]] = defaultdict(set)
    for department_id, staff_id in rows:
        manager_ids[department_id].add(staff_id)
    return manager_ids


def list_deactivated_ids(changes: Sequence[Change]) -> list[UUID]:
    return [new.staff_id for _, new in changes if not new.is_active]


def notify_managers(
    session: Session,
    actor: Actor,
    changes: Sequence[Change],
    manager_ids: defaultdict[UUID | None, set[UUID]],
) -> None:
    merge_notifications(
        session, kinds=MANAGER_KINDS, into=StaffNotification.DEPARTMENT_STAFF_CHANGED
    )
    for old, new in changes:
        notify = partial(send_notification, session, actor_id=actor.id, record_id=new.staff_id)
        old_ids = manager_ids[old.department_id] - {new.staff_id}
        new_ids = manager_ids[new.department_id] - {new.staff_id}
        if new.is_active and old.is_active:
            notify(kind=StaffNotification.STAFF_JOINED_DEPARTMENT, recipient_ids=new_ids - old_ids)
            notify(kind=StaffNotification.STAFF_LEFT_DEPARTMENT, recipient_ids=old_ids - new_ids)
        elif new.is_active:
            notify(kind=StaffNotification.STAFF_REACTIVATED, recipient_ids=new_ids)
        elif old.is_active:
            notify(kind=StaffNotification.STAFF_DEACTIVATED, recipient_ids=new_ids)


async def notify_vacancies(
    session: Session,
    actor: Actor,
    changes: Sequence[Change],
    manager_ids: defaultdict[UUID | None, set[UUID]],
) -> None:
    """Notify of each team that has lost its last member, and department its last manager."""
    team_ids: set[UUID] = set()
    department_ids: set[UUID] = set()
    for old, new in changes:
        if old.is_active:
            remaining = new if new.is_active else Position(new.staff_id)
            team_ids |= old.team_ids - remaining.team_ids
            department_ids |= old.managed_department_ids - remaining.managed_department_ids
    if not team_ids and not department_ids:
        return
    admin_ids = await list_active_staff_ids(session, facility_id=actor.facility_id, role=Role.ADMIN)
    notify = partial(send_notification, session, actor_id=actor.id)
    for team in await list_empty_teams(session, team_ids, list_deactivated_ids(changes)):
        recipient_ids = manager_ids[team.department_id] or admin_ids
        notify(kind=StaffNotification.TEAM_VACATED, record_id=team.id, recipient_ids=recipient_ids)
    unmanaged_ids = [key for key in department_ids if not manager_ids[key]]
    for department_id in await session.scalars(
        select(Department.id).where(
            match_any_id(Department.id, unmanaged_ids), ~Department.is_archived
        )
    ):
        kind = StaffNotification.DEPARTMENT_VACATED
        notify(kind=kind, record_id=department_id, recipient_ids=admin_ids)


async def list_empty_teams(
    session: Session, team_ids: Set[UUID], deactivated_ids: Sequence[UUID]
) -> Sequence[Team]:
    active_members = (
        select(TeamMember)
        .join(Staff, Staff.id == TeamMember.staff_id)
        .where(
            TeamMember.team_id == Team.id, Staff.is_active, ~match_any_id(Staff.id, deactivated_ids)
        )
    )
    statement = select(Team).where(
        match_any_id(Team.id, team_ids), ~Team.is_archived, ~active_members.exists()
    )
    return (await session.scalars(statement)).all()

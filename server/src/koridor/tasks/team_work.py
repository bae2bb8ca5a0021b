"""The tasks that nobody could take if one person left their teams."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from koridor.core.database import Session
from koridor.directory.models import TeamMember
from koridor.directory.staff_models import Staff
from koridor.tasks.models import IS_ONE_OFF, Task
from koridor.tasks.queries import PRIORITY_ORDER


async def list_sole_team_tasks(session: Session, staff_id: UUID, limit: int) -> Sequence[Task]:
    """List the unassigned open tasks of the teams that have no active member but `staff_id`."""
    peer = aliased(TeamMember)
    active_peers = (
        select(peer)
        .join(Staff, Staff.id == peer.staff_id)
        .where(peer.team_id == TeamMember.team_id, Staff.id != staff_id, Staff.is_active)
    )
    team_ids = select(TeamMember.team_id).where(
        TeamMember.staff_id == staff_id, ~active_peers.exists()
    )
    statement = select(Task).where(
        Task.team_id.in_(team_ids), Task.assignee_id.is_(None), ~Task.is_closed, IS_ONE_OFF
    )
    return (await session.scalars(statement.order_by(*PRIORITY_ORDER).limit(limit))).all()

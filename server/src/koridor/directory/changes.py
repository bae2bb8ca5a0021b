"""Reads the directory's change log. Each query also holds in an owner transaction."""

from uuid import UUID

from sqlalchemy import exists, select

from koridor.core.database import Session
from koridor.directory.models import Department, DirectoryChange, Facility, Team
from koridor.directory.queries import list_departments, list_teams
from koridor.directory.schemas import DirectoryUpdate, FacilityRead
from koridor.directory.staff_models import Staff
from koridor.directory.staff_schemas import StaffRead

MAX_RESPONSE_CHANGE_COUNT = 500


async def load_directory_update(
    session: Session,
    *,
    facility_id: UUID,
    after_version: int,
    max_change_count: int = MAX_RESPONSE_CHANGE_COUNT,
) -> DirectoryUpdate | None:
    """Return None if `after_version` is unknown or more than `max_change_count` changes old."""
    is_in_facility = DirectoryChange.facility_id == facility_id
    has_version = exists().where(is_in_facility, DirectoryChange.version == after_version)
    if not await session.scalar(select(has_version)):
        return None
    statement = (
        select(DirectoryChange.version, DirectoryChange.record_id)
        .where(is_in_facility, DirectoryChange.version > after_version)
        .order_by(DirectoryChange.version)
        .limit(max_change_count + 1)
    )
    changes = (await session.execute(statement)).all()
    if len(changes) > max_change_count:
        return None
    if not changes:
        return DirectoryUpdate(after_version=after_version, version=after_version)

    changed_ids = {change.record_id for change in changes}
    facility = await session.get(Facility, facility_id) if facility_id in changed_ids else None
    departments = await list_departments(session, Department.id.in_(changed_ids))
    teams = await list_teams(session, Team.id.in_(changed_ids))
    staff = (await session.scalars(select(Staff).where(Staff.id.in_(changed_ids)))).all()
    existing_ids = {record.id for records in (departments, teams, staff) for record in records}
    return DirectoryUpdate(
        after_version=after_version,
        version=changes[-1].version,
        facility=FacilityRead.model_validate(facility) if facility else None,
        departments=departments,
        teams=teams,
        staff=[StaffRead.model_validate(record) for record in staff],
        deleted_ids=sorted(changed_ids - existing_ids - {facility_id}),
    )

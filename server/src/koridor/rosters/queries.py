from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.local_time import get_dates_range
from koridor.core.periods import has_start_within
from koridor.core.public_holidays import list_public_holidays
from koridor.core.records import get_record
from koridor.directory.models import Department, Facility
from koridor.directory.queries import get_facility
from koridor.directory.staff_queries import list_active_member_ids
from koridor.rosters.day_off_service import get_day_off_requests
from koridor.rosters.months import (
    get_month_range,
    get_planning_end,
    get_week_start,
    list_week_starts,
)
from koridor.rosters.people import PersonRecords, describe_person, load_person_records
from koridor.rosters.schemas import OwnMonth, RosterHoliday, RosterKey, RosterPerson, RosterRead
from koridor.shifts.availability import list_availability, load_schedules
from koridor.shifts.models import PublishedAssignment, PublishedChange, ShiftAssignment
from koridor.shifts.own_queries import find_own_changes, find_own_shifts
from koridor.shifts.rules import StaffSchedule
from koridor.shifts.weeks import get_week_id


@dataclass(frozen=True)
class RosterPeople:
    """A department's active members, and everyone else who is assigned in `week_ids`."""

    facility: Facility
    department: Department
    week_ids: list[UUID]
    member_ids: set[UUID]
    schedules: dict[UUID, StaffSchedule]
    # Omits people from departments that the actor does not manage.
    records: dict[UUID, PersonRecords]


async def load_roster_people(
    session: Session, *, actor: Actor, key: RosterKey, history_start: date | None = None
) -> RosterPeople:
    actor.require_manager_of(key.department_id)
    department = await get_record(session, Department, key.department_id)
    facility = await get_facility(session, actor=actor)
    start_date = history_start or get_week_start(key.month_start)
    end_date = get_planning_end(key.month_start)
    week_ids = [
        get_week_id(department.id, week_start)
        for week_start in list_week_starts(key.month_start, end_date)
    ]
    member_ids = await list_active_member_ids(session, department_id=department.id)
    assigned_ids = await session.scalars(
        select(ShiftAssignment.staff_id)
        .where(match_any_id(ShiftAssignment.week_id, week_ids))
        .distinct()
    )
    staff_ids = member_ids.union(assigned_ids)
    schedules = await load_schedules(
        session,
        facility=facility,
        staff_ids=staff_ids,
        period=get_dates_range(start_date, end_date, facility.zone_info),
        edited_week_ids=week_ids,
    )
    records = await load_person_records(
        session, staff_ids=staff_ids, start_date=start_date, end_date=end_date
    )
    return RosterPeople(facility, department, week_ids, member_ids, schedules, records)


async def get_roster(session: Session, *, actor: Actor, key: RosterKey) -> RosterRead:
    people = await load_roster_people(session, actor=actor, key=key)
    return RosterRead(
        department_id=key.department_id,
        month_start=key.month_start,
        holidays=list_holidays(key.month_start),
        people=[
            describe_person(records, key.month_start)
            if (records := people.records.get(staff_id))
            else RosterPerson(staff_id=staff_id)
            for staff_id in people.schedules
        ],
        min_rest_hours=people.facility.min_rest_hours,
        availability=list_availability(people.schedules, set(people.week_ids)),
    )


async def get_own_month(session: Session, *, actor: Actor, month_start: date) -> OwnMonth:
    facility = await get_facility(session, actor=actor)
    month = get_month_range(month_start, facility.zone_info)
    schedules = await load_schedules(
        session, facility=facility, staff_ids=[actor.id], period=month, includes_drafts=False
    )
    records = await load_person_records(
        session,
        staff_ids=[actor.id],
        start_date=month_start,
        end_date=get_planning_end(month_start),
    )
    assignment, change = PublishedAssignment, PublishedChange
    return OwnMonth(
        month_start=month_start,
        holidays=list_holidays(month_start),
        person=describe_person(records[actor.id], month_start),
        shifts=await find_own_shifts(
            session,
            actor,
            # The next condition implies this one, which bounds the index scan.
            assignment.end_at > month.start_at,
            assignment.start_at >= month.start_at,
            assignment.start_at < month.end_at,
        ),
        worked_periods=[
            shift for shift in schedules[actor.id].shifts if has_start_within(shift, month)
        ],
        changes=await find_own_changes(
            session, actor, change.start_at >= month.start_at, change.start_at < month.end_at
        ),
        day_off_requests=await get_day_off_requests(session, actor=actor, month_start=month_start),
    )


def list_holidays(month_start: date) -> list[RosterHoliday]:
    holidays = list_public_holidays(get_week_start(month_start), get_planning_end(month_start))
    return [RosterHoliday.model_validate(holiday) for holiday in holidays]

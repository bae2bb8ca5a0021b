"""The clinical departments' roster, published from last month to the end of this one.

The following week is a draft with gaps in one department, and submitted in another.
"""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from itertools import chain
from typing import NamedTuple
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from dev.demo.hospital import DemoHospital
from dev.demo.rosters import RESTRICTIONS
from koridor.core.database import Session
from koridor.core.local_time import ONE_DAY, ONE_HOUR, get_month_start, is_weekend
from koridor.employment.hours import list_month_dates
from koridor.leave.models import Absence, LeaveRequest, LeaveStatus
from koridor.shifts.assignment_service import AssignmentKey, insert_assignments
from koridor.shifts.models import Shift, ShiftRole, ShiftType, ShiftWeek, ShiftWeekStatus
from koridor.shifts.rule_models import RestrictionKind
from koridor.shifts.rules import ScheduledShift, StaffSchedule, find_conflict
from koridor.shifts.schemas import UnavailabilityKind, UnavailableRange
from koridor.shifts.weeks import get_week_id


class ShiftPattern(NamedTuple):
    name: str
    start_hour: int
    duration_hours: int
    location: str
    weekday_headcount: int
    weekend_headcount: int

    def list_headcounts(self) -> list[int]:
        """Return the headcount of each day from Monday."""
        return [self.weekday_headcount] * 5 + [self.weekend_headcount] * 2


# The headcounts give each member about their weekly hours.
PATTERNS = {
    "Yoğun Bakım": [
        ShiftPattern("Gündüz", 8, 8, "Genel yoğun bakım, 3. kat", 6, 4),
        ShiftPattern("Akşam", 16, 8, "Genel yoğun bakım, 3. kat", 4, 4),
        ShiftPattern("Gece", 0, 8, "Genel yoğun bakım, 3. kat", 4, 4),
    ],
    "Acil Servis": [
        ShiftPattern("Gündüz", 8, 12, "Erişkin acil", 4, 3),
        ShiftPattern("Gece", 20, 12, "Erişkin acil", 3, 3),
    ],
    "Radyoloji": [
        ShiftPattern("Gündüz", 8, 8, "BT ve MR ünitesi", 3, 0),
        ShiftPattern("Nöbet", 16, 16, "Acil röntgen", 1, 0),
        ShiftPattern("Hafta sonu nöbeti", 8, 24, "Acil röntgen", 0, 1),
    ],
    "Dahiliye": [
        ShiftPattern("Gündüz", 8, 8, "2. kat servis", 3, 2),
        ShiftPattern("Nöbet", 16, 16, "2. kat servis", 1, 1),
    ],
}
MIN_PAST_WEEK_COUNT = 8
WORKDAY_HOURS = 8
LONG_DUTY_DURATION = timedelta(hours=16)
VACANCY_RATE = 0.02
MAX_DURATION_IN_7_DAYS = timedelta(hours=56)
# Weekday and start hour of the gaps in Yoğun Bakım's draft.
DRAFT_UNDERSTAFFED_STARTS = ((2, 0), (5, 16))
DRAFT_LEADERLESS_START = (4, 8)


@dataclass
class DemoPlanner:
    """Assigns each vacancy to the member with the fewest hours who gets no warning."""

    hospital: DemoHospital
    leave_by_staff: dict[UUID, list[UnavailableRange]]
    # People who must hold the shift of their department that starts at the given time.
    required_staff: dict[datetime, list[UUID]]
    # The staff ids on each shift, the leader first.
    rosters: dict[Shift, list[UUID]] = field(default_factory=dict)
    shifts_by_staff: dict[UUID, list[ScheduledShift]] = field(
        default_factory=lambda: defaultdict(list)
    )
    # By staff id and month, the hours of shifts and leave planned so far.
    month_hours: dict[tuple[UUID, int], float] = field(default_factory=lambda: defaultdict(float))

    def plan_weeks(self, department_name: str, week_offsets: range) -> list[ShiftWeek]:
        weeks = [build_week(self.hospital, department_name, offset) for offset in week_offsets]
        # The rest rules leave the fewest candidates for the longest and the earliest shifts.
        patterns = sorted(
            PATTERNS[department_name], key=lambda p: (-p.duration_hours, p.start_hour)
        )
        shifts_by_date = {
            week.week_start + timedelta(days=weekday): [
                build_shift(self.hospital, week, pattern, weekday)
                for pattern in patterns
                if pattern.list_headcounts()[weekday] > 0
            ]
            for week in weeks
            for weekday in range(7)
        }
        members = self.hospital.list_members(department_name)
        schedules = [self.build_schedule(member.id) for member in members]
        for shift in chain.from_iterable(shifts_by_date.values()):
            self.rosters[shift] = []
            for schedule in schedules:
                if schedule.staff_id in self.required_staff[shift.start_at]:
                    self.add_assignment(shift, schedule)
        # After a week of day shifts, nobody would have the hours left for a long duty.
        for shift in chain.from_iterable(shifts_by_date.values()):
            if shift.end_at - shift.start_at >= LONG_DUTY_DURATION and not self.rosters[shift]:
                self.fill_vacancy(shift, schedules)
        for day, shifts in shifts_by_date.items():
            self.plan_day(day, shifts, schedules)
        return weeks

    def plan_day(self, day: date, shifts: list[Shift], schedules: list[StaffSchedule]) -> None:
        for schedule in [] if is_weekend(day) else schedules:
            if any(leave.start_at.date() <= day < leave.end_at.date() for leave in schedule.ranges):
                self.month_hours[schedule.staff_id, day.month] += WORKDAY_HOURS
        # Every shift gets its leader before any gets a second person.
        for shift in shifts:
            if not self.rosters[shift]:
                self.fill_vacancy(shift, schedules)
        vacancy_rate = VACANCY_RATE if day < self.hospital.now.date() else 0
        for shift in shifts:
            for _ in range(shift.headcount - len(self.rosters[shift])):
                if self.hospital.random.random() >= vacancy_rate:
                    self.fill_vacancy(shift, schedules)

    def build_schedule(self, staff_id: UUID) -> StaffSchedule:
        facility = self.hospital.facility
        return StaffSchedule(
            staff_id=staff_id,
            time_zone=facility.zone_info,
            min_rest=timedelta(hours=facility.min_rest_hours),
            max_duration_in_7_days=MAX_DURATION_IN_7_DAYS,
            ranges=self.leave_by_staff[staff_id],
            shifts=self.shifts_by_staff[staff_id],
        )

    def fill_vacancy(self, shift: Shift, schedules: list[StaffSchedule]) -> None:
        # The manager, who is first, works only shifts that start in the morning.
        candidates = schedules if shift.start_at.hour == 8 else schedules[1:]
        restricted_ids = list_restricted_ids(self.hospital, shift)
        candidates = [other for other in candidates if other.staff_id not in restricted_ids]

        def get_rank(schedule: StaffSchedule) -> float:
            hours = self.month_hours[schedule.staff_id, shift.start_at.month]
            return hours + self.hospital.random.random() * 2 * WORKDAY_HOURS

        for schedule in sorted(candidates, key=get_rank):
            if schedule.staff_id not in self.rosters[shift] and not find_conflict(schedule, shift):
                self.add_assignment(shift, schedule)
                return

    def add_assignment(self, shift: Shift, schedule: StaffSchedule) -> None:
        self.rosters[shift].append(schedule.staff_id)
        schedule.shifts.append(
            ScheduledShift(shift.id, shift.start_at, shift.end_at, shift.week_id)
        )
        hours = (shift.end_at - shift.start_at) / ONE_HOUR
        self.month_hours[schedule.staff_id, shift.start_at.month] += hours


def list_restricted_ids(hospital: DemoHospital, shift: Shift) -> set[UUID]:
    is_excluded = {
        RestrictionKind.NO_NIGHTS: shift.start_at.hour == 0,
        RestrictionKind.NO_WEEKENDS: is_weekend(shift.start_at.date()),
    }
    return {
        hospital.staff[name].id
        for name, kinds in RESTRICTIONS.items()
        if any(is_excluded[kind] for kind in kinds)
    }


def list_published_week_offsets(today: date) -> range:
    monday = today - timedelta(days=today.weekday())
    month_start = get_month_start(today)
    first_offset = (get_month_start(month_start - ONE_DAY) - monday).days // 7
    last_offset = (list_month_dates(month_start)[-1] - monday).days // 7
    return range(min(first_offset, -MIN_PAST_WEEK_COUNT), last_offset + 1)


async def seed_shifts(session: Session, hospital: DemoHospital) -> None:
    planner = DemoPlanner(
        hospital, await load_leave(session, hospital), await load_required_staff(session, hospital)
    )
    offsets = list_published_week_offsets(hospital.now.date())
    published_weeks = [week for name in PATTERNS for week in planner.plan_weeks(name, offsets)]
    next_offsets = range(offsets.stop, offsets.stop + 1)
    [draft_week] = planner.plan_weeks("Yoğun Bakım", next_offsets)
    [submitted_week] = planner.plan_weeks("Acil Servis", next_offsets)
    weeks = [*published_weeks, draft_week, submitted_week]
    session.add_all(weeks)
    session.add_all(
        build_shift_type(hospital, name, pattern) for name in PATTERNS for pattern in PATTERNS[name]
    )
    await session.flush()
    session.add_all(planner.rosters)
    await session.flush()
    for week in weeks:
        roles = choose_roles(planner, week, has_gaps=week is draft_week)
        await insert_assignments(session, week=week, roles=roles)

    mark_submitted(hospital, submitted_week, hospital.now - timedelta(hours=3))
    for week in published_weeks:
        # A month is published during the previous one.
        month_start = get_month_start(week.week_start)
        submitted_at = combine_local_time(hospital, month_start - timedelta(days=5), 15)
        mark_submitted(hospital, week, submitted_at)
        week.status = ShiftWeekStatus.PUBLISHED
        week.approver_id = hospital.staff["Ayşe Yıldırım"].id
        week.published_at = week.updated_at = submitted_at + timedelta(hours=19)


def choose_roles(
    planner: DemoPlanner, week: ShiftWeek, *, has_gaps: bool
) -> dict[AssignmentKey, ShiftRole]:
    roles = {}
    for shift, staff_ids in planner.rosters.items():
        if shift.week_id != week.id:
            continue
        start = (shift.start_at.weekday(), shift.start_at.hour)
        is_understaffed = has_gaps and start in DRAFT_UNDERSTAFFED_STARTS
        is_leaderless = has_gaps and start == DRAFT_LEADERLESS_START
        for index, staff_id in enumerate(staff_ids[:-1] if is_understaffed else staff_ids):
            role = ShiftRole.PARTICIPANT if index > 0 or is_leaderless else ShiftRole.LEADER
            roles[AssignmentKey(shift.id, staff_id)] = role
    return roles


async def load_leave(
    session: Session, hospital: DemoHospital
) -> dict[UUID, list[UnavailableRange]]:
    leave_by_staff = defaultdict(list)
    for leave in await session.scalars(select(LeaveRequest).filter_by(status=LeaveStatus.APPROVED)):
        start_at = combine_local_time(hospital, leave.start_date, 0)
        end_at = combine_local_time(hospital, leave.end_date + timedelta(days=1), 0)
        leave_by_staff[leave.staff_id].append(
            UnavailableRange(start_at=start_at, end_at=end_at, kind=UnavailabilityKind.LEAVE)
        )
    return leave_by_staff


async def load_required_staff(
    session: Session, hospital: DemoHospital
) -> dict[datetime, list[UUID]]:
    """Give two demo logins a shift today that has not ended, and each absence a missed shift."""
    required_staff = defaultdict(list)
    start_at = hospital.get_local_time(day_offset=0, hour=8 if hospital.now.hour < 16 else 16)
    required_staff[start_at] = [hospital.staff[name].id for name in ("Elif Kaya", "Zeynep Aydın")]
    for day_offset in (1, 3):
        required_staff[start_at + timedelta(days=day_offset)] = [hospital.staff["Zeynep Aydın"].id]
    for absence in await session.scalars(select(Absence)):
        required_staff[combine_local_time(hospital, absence.date, 8)].append(absence.staff_id)
    return required_staff


def build_week(hospital: DemoHospital, department_name: str, week_offset: int) -> ShiftWeek:
    department_id = hospital.departments[department_name].id
    week_start = hospital.now.date() + timedelta(weeks=week_offset, days=-hospital.now.weekday())
    return ShiftWeek(
        id=get_week_id(department_id, week_start),
        facility_id=hospital.facility.id,
        department_id=department_id,
        week_start=week_start,
        version=1,
    )


def build_shift_type(
    hospital: DemoHospital, department_name: str, pattern: ShiftPattern
) -> ShiftType:
    department_id = hospital.departments[department_name].id
    headcounts = pattern.list_headcounts()
    return ShiftType(
        id=uuid5(department_id, pattern.name),
        facility_id=hospital.facility.id,
        department_id=department_id,
        name=pattern.name,
        start_time=time(pattern.start_hour),
        end_time=time((pattern.start_hour + pattern.duration_hours) % 24),
        location=pattern.location,
        weekday_headcounts=headcounts,
        holiday_headcount=headcounts[-1],
    )


def build_shift(
    hospital: DemoHospital, week: ShiftWeek, pattern: ShiftPattern, weekday: int
) -> Shift:
    day = week.week_start + timedelta(days=weekday)
    start_at = combine_local_time(hospital, day, pattern.start_hour)
    return Shift(
        id=uuid4(),
        facility_id=week.facility_id,
        department_id=week.department_id,
        week_id=week.id,
        start_at=start_at,
        end_at=start_at + timedelta(hours=pattern.duration_hours),
        location=pattern.location,
        headcount=pattern.list_headcounts()[weekday],
        shift_type_id=uuid5(week.department_id, pattern.name),
        updated_at=hospital.now,
    )


def mark_submitted(hospital: DemoHospital, week: ShiftWeek, submitted_at: datetime) -> None:
    manager = next(s for s in hospital.staff.values() if s.department_id == week.department_id)
    week.status = ShiftWeekStatus.SUBMITTED
    week.submitted_by = manager.id
    week.submitted_at = week.updated_at = submitted_at


def combine_local_time(hospital: DemoHospital, day: date, hour: int) -> datetime:
    return datetime.combine(day, time(hour), hospital.now.tzinfo)

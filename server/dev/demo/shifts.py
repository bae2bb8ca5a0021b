"""Published weeks of the clinical departments, one draft with gaps and one submitted week."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4, uuid5

from sqlalchemy import select

from dev.demo.hospital import DemoHospital
from koridor.core.database import Session
from koridor.leave.models import Absence, LeaveRequest, LeaveStatus
from koridor.shifts.assignment_service import AssignmentKey, insert_assignments
from koridor.shifts.models import Shift, ShiftRole, ShiftType, ShiftWeek, ShiftWeekStatus
from koridor.shifts.rules import ScheduledShift, StaffSchedule, find_conflict
from koridor.shifts.schemas import UnavailabilityKind, UnavailableRange
from koridor.shifts.weeks import get_week_id


class ShiftPattern(NamedTuple):
    name: str
    start_hour: int
    duration_hours: int
    location: str
    headcount: int
    weekdays: range = range(7)


PATTERNS = {
    "Yoğun Bakım": [
        ShiftPattern(name, hour, 8, "Genel yoğun bakım, 3. kat", 3)
        for name, hour in (("Gündüz", 8), ("Akşam", 16), ("Gece", 0))
    ],
    "Acil Servis": [
        ShiftPattern("Gündüz", 8, 12, "Erişkin acil", 3),
        ShiftPattern("Gece", 20, 12, "Erişkin acil", 2),
    ],
    "Radyoloji": [
        ShiftPattern("Gündüz", 8, 8, "BT ve MR ünitesi", 2, range(5)),
        ShiftPattern("Nöbet", 16, 16, "Acil röntgen", 1, range(5)),
        ShiftPattern("Hafta sonu nöbeti", 8, 24, "Acil röntgen", 1, range(5, 7)),
    ],
    "Dahiliye": [
        ShiftPattern("Gündüz", 8, 8, "2. kat servis", 2),
        ShiftPattern("Nöbet", 16, 16, "2. kat servis", 1),
    ],
}
# The current week is planned first, so that its neighbours leave rest around today's shifts.
PUBLISHED_WEEK_OFFSETS = range(0, -9, -1)
VACANCY_RATE = 0.04
MAX_DURATION_IN_7_DAYS = timedelta(hours=56)
# Weekday and start hour of the gaps in Yoğun Bakım's draft.
DRAFT_UNDERSTAFFED_STARTS = ((2, 0), (5, 16))
DRAFT_LEADERLESS_START = (4, 8)


@dataclass
class DemoPlanner:
    """Assigns each vacancy to the member with the fewest shifts who gets no warning."""

    hospital: DemoHospital
    leave_by_staff: dict[UUID, list[UnavailableRange]]
    # People who must hold the shift of their department that starts at the given time.
    required_staff: dict[datetime, list[UUID]]
    # The staff ids on each shift, the leader first.
    rosters: dict[Shift, list[UUID]] = field(default_factory=dict)
    shifts_by_staff: dict[UUID, list[ScheduledShift]] = field(
        default_factory=lambda: defaultdict(list)
    )

    def plan_week(self, department_name: str, week_offset: int) -> ShiftWeek:
        week = build_week(self.hospital, department_name, week_offset)
        shifts = [
            build_shift(self.hospital, week, pattern, weekday)
            for pattern in sorted(PATTERNS[department_name], key=lambda p: -p.duration_hours)
            for weekday in pattern.weekdays
        ]
        members = self.hospital.list_members(department_name)
        schedules = [self.build_schedule(member.id) for member in members]
        for shift in shifts:
            self.rosters[shift] = []
            for schedule in schedules:
                if schedule.staff_id in self.required_staff[shift.start_at]:
                    self.add_assignment(shift, schedule)
        # Every shift gets its leader before any gets a second person.
        for position in range(max(shift.headcount for shift in shifts)):
            for shift in shifts:
                vacancy_rate = VACANCY_RATE if position > 0 and week_offset < 0 else 0
                is_open = len(self.rosters[shift]) == position < shift.headcount
                if is_open and self.hospital.random.random() >= vacancy_rate:
                    self.fill_vacancy(shift, schedules)
        return week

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

        def get_rank(schedule: StaffSchedule) -> float:
            shift_count = sum(other.week_id == shift.week_id for other in schedule.shifts)
            return shift_count + self.hospital.random.random()

        for schedule in sorted(candidates, key=get_rank):
            if schedule.staff_id not in self.rosters[shift] and not find_conflict(schedule, shift):
                self.add_assignment(shift, schedule)
                return

    def add_assignment(self, shift: Shift, schedule: StaffSchedule) -> None:
        self.rosters[shift].append(schedule.staff_id)
        schedule.shifts.append(
            ScheduledShift(shift.id, shift.start_at, shift.end_at, shift.week_id)
        )


async def seed_shifts(session: Session, hospital: DemoHospital) -> None:
    planner = DemoPlanner(
        hospital, await load_leave(session, hospital), await load_required_staff(session, hospital)
    )
    published_weeks = [
        planner.plan_week(name, offset) for name in PATTERNS for offset in PUBLISHED_WEEK_OFFSETS
    ]
    draft_week = planner.plan_week("Yoğun Bakım", 1)
    submitted_week = planner.plan_week("Acil Servis", 1)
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
        submitted_at = combine_local_time(hospital, week.week_start - timedelta(days=5), 15)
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
    headcounts = [pattern.headcount if day in pattern.weekdays else 0 for day in range(7)]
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
        headcount=pattern.headcount,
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

"""Loads a month as a `RosterSheet`."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time, tzinfo
from string import ascii_lowercase
from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.date_texts import MONTH_NAMES
from koridor.core.local_time import ONE_HOUR, is_weekend
from koridor.core.periods import Period, has_start_within
from koridor.core.schemas import Language
from koridor.directory.staff_models import Staff
from koridor.employment.hours import list_month_dates
from koridor.roster_export import labels
from koridor.roster_export.schemas import RosterExportQuery
from koridor.roster_export.sheet import RosterSheet, SheetCell, SheetDay, SheetRow, format_hours
from koridor.rosters.months import get_month_range, is_full_holiday
from koridor.rosters.queries import RosterPeople, load_roster_people
from koridor.shifts.models import ShiftAssignment, ShiftRole, ShiftWeek, ShiftWeekStatus
from koridor.shifts.queries import list_working_shifts
from koridor.shifts.rules import ScheduledShift, is_night_shift, is_weekend_shift
from koridor.timesheets import labels as timesheet_labels


def describe_day(day: date, language: Language) -> SheetDay:
    header = timesheet_labels.format_day_header(day, language)
    return SheetDay(header, is_shaded=is_weekend(day) or is_full_holiday(day))


def get_hours(periods: Collection[Period]) -> float:
    return sum((period.end_at - period.start_at) / ONE_HOUR for period in periods)


def assign_letters(shifts: Iterable[Period], time_zone: tzinfo) -> dict[time, str]:
    """Give a letter to each start time that shares a shift length with another."""
    start_times = defaultdict(set)
    for shift in shifts:
        start_times[shift.end_at - shift.start_at].add(shift.start_at.astimezone(time_zone).time())
    ambiguous_times = {
        value for values in start_times.values() if len(values) > 1 for value in values
    }
    return dict(zip(sorted(ambiguous_times), ascii_lowercase, strict=False))


async def load_sheet(session: Session, *, actor: Actor, query: RosterExportQuery) -> RosterSheet:
    people = await load_roster_people(session, actor=actor, key=query)
    language, month_start = query.language, query.month_start
    time_zone = people.facility.zone_info
    month = get_month_range(month_start, time_zone)
    names = await session.execute(
        select(Staff.id, Staff.full_name)
        .where(match_any_id(Staff.id, people.schedules))
        .order_by(func.normalize_search_text(Staff.full_name), Staff.id)
    )
    leader_rows = await session.execute(
        select(ShiftAssignment.shift_id, ShiftAssignment.staff_id)
        .where(match_any_id(ShiftAssignment.week_id, people.week_ids))
        .filter_by(role=ShiftRole.LEADER)
    )
    shifts_by_staff = {
        staff_id: [s for s in schedule.list_distinct_shifts() if has_start_within(s, month)]
        for staff_id, schedule in people.schedules.items()
    }
    letters = assign_letters(
        (s for shifts in shifts_by_staff.values() for s in shifts if s.week_id in people.week_ids),
        time_zone,
    )
    builder = RowBuilder(
        people,
        query,
        leader_ids=dict(leader_rows.all()),
        letters=letters,
    )
    leave_notes = [timesheet_labels.NOTES[0], labels.LEAVE_TYPES_NOTE]
    notes = [labels.LEGEND, *(leave_notes if query.shows_leave_types else [labels.OFF_NOTE])]
    letter_notes = [
        labels.START_TIME_NOTE.get_text(language).format(letter=letter, time=f"{start_time:%H:%M}")
        for start_time, letter in letters.items()
    ]
    month_name = MONTH_NAMES[language][month_start.month - 1]
    title = f"{labels.TITLE.get_text(language)} · {month_name} {month_start.year}"
    if await is_draft(session, people.week_ids, month_start):
        title += f" · {labels.DRAFT.get_text(language)}"
    return RosterSheet(
        language=language,
        title=title,
        subtitle=f"{people.facility.name} · {people.department.name}",
        name_header=timesheet_labels.NAME_HEADER.get_text(language),
        days=[describe_day(day, language) for day in list_month_dates(month_start)],
        rows=[builder.build_row(key, name, shifts_by_staff[key]) for key, name in names],
        notes=[*letter_notes, *(note.get_text(language) for note in notes)],
        signers=[signer.get_text(language) for signer in timesheet_labels.SIGNERS],
    )


async def is_draft(session: Session, week_ids: Sequence[UUID], month_start: date) -> bool:
    """A month is approved once a week that starts in it is, and no week awaits approval."""
    weeks = await session.scalars(select(ShiftWeek).where(match_any_id(ShiftWeek.id, week_ids)))
    has_publication = False
    for week in weeks.all():
        if week.status == ShiftWeekStatus.PUBLISHED:
            has_publication |= week.week_start >= month_start
        elif week.published_at or await list_working_shifts(session, week_id=week.id):
            return True
    return not has_publication


@dataclass(frozen=True)
class RowBuilder:
    people: RosterPeople
    query: RosterExportQuery
    leader_ids: dict[UUID, UUID]
    letters: dict[time, str]

    def build_row(self, staff_id: UUID, name: str, shifts: Sequence[ScheduledShift]) -> SheetRow:
        time_zone = self.people.facility.zone_info
        records = self.people.records.get(staff_id)
        dates = list_month_dates(self.query.month_start)
        shifts_by_date = defaultdict(list)
        for shift in shifts:
            day = shift.start_at.astimezone(time_zone).date()
            if not (records and records.find_time_off(day)):
                shifts_by_date[day].append(shift)
        worked = [(shift, day) for day, entries in shifts_by_date.items() for shift in entries]
        hours, required_hours = get_hours([shift for shift, _ in worked]), None
        if records:
            hours = sum(records.calculate_paid_hours(shift, day) for shift, day in worked)
            required_hours = records.calculate_required_hours(dates)
        return SheetRow(
            name=name or "—",
            cells=[self.build_cell(staff_id, day, shifts_by_date[day]) for day in dates],
            totals=[
                hours,
                required_hours,
                None if required_hours is None else round(hours - required_hours, 2),
                sum(is_night_shift(shift, time_zone) for shift, _ in worked),
                sum(is_weekend_shift(shift, time_zone) for shift, _ in worked),
            ],
        )

    def build_cell(self, staff_id: UUID, day: date, shifts: Sequence[ScheduledShift]) -> SheetCell:
        language = self.query.language
        records = self.people.records.get(staff_id)
        if records and (time_off := records.find_time_off(day)):
            code = labels.OFF_CODE
            if self.query.shows_leave_types:
                leave_type = time_off.leave_type
                codes = timesheet_labels.LEAVE_CODES
                code = codes[leave_type] if leave_type else timesheet_labels.ABSENCE_CODE
            return SheetCell(text=code.get_text(language))
        own_shifts = [shift for shift in shifts if shift.week_id in self.people.week_ids]
        if not own_shifts:
            return SheetCell(
                text=f"({format_hours(get_hours(shifts), language)})" if shifts else ""
            )
        start_at = min(shift.start_at for shift in own_shifts)
        start_time = start_at.astimezone(self.people.facility.zone_info).time()
        return SheetCell(
            hours=get_hours(own_shifts),
            letter=self.letters.get(start_time, ""),
            is_leader=any(self.leader_ids.get(shift.id) == staff_id for shift in own_shifts),
        )

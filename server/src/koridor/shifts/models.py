from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord, VersionedRecord


class ShiftWeekStatus(StrEnum):
    DRAFT = auto()
    SUBMITTED = auto()
    PUBLISHED = auto()
    RETURNED = auto()


class ShiftRole(StrEnum):
    LEADER = auto()
    PARTICIPANT = auto()
    SUPERVISOR = auto()


class ShiftChangeKind(StrEnum):
    ADDED = auto()
    EDITED = auto()
    DELETED = auto()


class ShiftType(FacilityRecord):
    """Local times, and the headcounts of the department's weekly staffing pattern."""

    __tablename__ = "shift_types"

    department_id: Mapped[UUID]
    name: Mapped[str]
    start_time: Mapped[time]
    end_time: Mapped[time]
    location: Mapped[str]
    weekday_headcounts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    holiday_headcount: Mapped[int]
    required_qualifications: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    is_archived: Mapped[bool] = mapped_column(default=False)


class ShiftWeek(FacilityRecord):
    __tablename__ = "shift_weeks"

    department_id: Mapped[UUID]
    week_start: Mapped[date]
    # An update to PUBLISHED fires the trigger that writes the published tables.
    status: Mapped[ShiftWeekStatus] = mapped_column(default=ShiftWeekStatus.DRAFT)
    submitted_by: Mapped[UUID | None]
    submitted_at: Mapped[datetime | None]
    # Who approved or returned the last submission, and the note of a return.
    approver_id: Mapped[UUID | None]
    note: Mapped[str | None]
    # The last publication. It stays set while the week is being revised.
    published_at: Mapped[datetime | None]
    published_submitted_by: Mapped[UUID | None]
    published_approver_id: Mapped[UUID | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Incremented by every change to the week, its shifts or its assignments.
    version: Mapped[int] = mapped_column(default=0)

    @property
    def has_been_edited(self) -> bool:
        """If False, the week has no shifts."""
        return self.version > 0

    @property
    def is_revision(self) -> bool:
        """If True, the working copy may differ from the published one."""
        return self.published_at is not None and self.status != ShiftWeekStatus.PUBLISHED


class WeekPeriodColumns:
    """The week and the half-open period of a shift. An assignment repeats those of its shift."""

    department_id: Mapped[UUID]
    week_id: Mapped[UUID]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]


class ShiftColumns(WeekPeriodColumns):
    location: Mapped[str]
    headcount: Mapped[int]
    shift_type_id: Mapped[UUID | None]


class AssignmentColumns(WeekPeriodColumns):
    shift_id: Mapped[UUID]
    staff_id: Mapped[UUID]
    role: Mapped[ShiftRole]


class AssignmentRecord(AssignmentColumns, Base):
    __abstract__ = True

    shift_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]


class Shift(ShiftColumns, VersionedRecord):
    __tablename__ = "shifts"


class ShiftAssignment(AssignmentRecord):
    __tablename__ = "shift_assignments"


class PublishedShift(ShiftColumns, FacilityRecord):
    """A shift as last approved. It has the id of its working copy, which may since be deleted."""

    __tablename__ = "published_shifts"

    is_being_revised: Mapped[bool] = mapped_column(default=False)


class PublishedAssignment(AssignmentRecord):
    __tablename__ = "published_assignments"


class PublishedChange(WeekPeriodColumns, Base):
    """What the latest revision that affected a person changed for them."""

    __tablename__ = "published_changes"

    week_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    shift_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    kind: Mapped[ShiftChangeKind]

from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord
from koridor.directory.models import EmploymentType


class EmploymentPeriod(Base):
    """A person's terms from `valid_from` until their next period. Triggers write this table."""

    __tablename__ = "employment_periods"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    valid_from: Mapped[date] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    department_id: Mapped[UUID | None]
    title: Mapped[str]
    is_active: Mapped[bool]
    employment_type: Mapped[EmploymentType]
    weekly_hours: Mapped[int]
    start_date: Mapped[date | None]


class WorkedHours(FacilityRecord):
    """The latest row of a shift and person replaces the shift's times on the timesheet."""

    __tablename__ = "worked_hours"

    department_id: Mapped[UUID]
    shift_id: Mapped[UUID]
    staff_id: Mapped[UUID]
    start_at: Mapped[datetime]
    # Equal to `start_at` if the person did not work.
    end_at: Mapped[datetime]
    encrypted_reason: Mapped[bytes | None]
    recorded_by: Mapped[UUID]
    recorded_at: Mapped[datetime] = mapped_column(default=get_current_time)

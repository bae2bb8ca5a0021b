import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord


class LeaveType(StrEnum):
    ANNUAL = auto()
    SICK = auto()
    UNPAID = auto()
    OTHER = auto()


class LeaveStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    CANCELLED = auto()


ACTIVE_LEAVE_STATUSES = (LeaveStatus.PENDING, LeaveStatus.APPROVED)


class LeaveRequest(FacilityRecord):
    """Leave from `start_date` to `end_date`, both included, in the facility's time zone."""

    __tablename__ = "leave_requests"

    staff_id: Mapped[UUID]
    type: Mapped[LeaveType]
    start_date: Mapped[datetime.date]
    end_date: Mapped[datetime.date]
    # The days charged to the year of `start_date`, and to the year after it.
    start_year_days: Mapped[Decimal]
    next_year_days: Mapped[Decimal] = mapped_column(default=0)
    status: Mapped[LeaveStatus] = mapped_column(default=LeaveStatus.PENDING)
    encrypted_note: Mapped[bytes | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    decided_by: Mapped[UUID | None]
    decided_at: Mapped[datetime.datetime | None]
    encrypted_decision_note: Mapped[bytes | None]
    version: Mapped[int] = mapped_column(default=1)


class Absence(FacilityRecord):
    __tablename__ = "absences"

    staff_id: Mapped[UUID]
    date: Mapped[datetime.date]
    # Null after a deletion request.
    encrypted_reason: Mapped[bytes | None]
    recorded_by: Mapped[UUID]
    recorded_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)


class LeaveEntitlement(Base):
    """Annual leave from `year` until the person's next row. Triggers write this table."""

    __tablename__ = "leave_entitlements"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    days: Mapped[int]

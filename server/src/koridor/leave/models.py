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
    COMPASSIONATE = auto()
    PARENTAL = auto()
    TIME_OFF_IN_LIEU = auto()
    OTHER = auto()


class LeaveStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    CANCELLED = auto()


class ChargeRule(StrEnum):
    CALENDAR_DAYS = auto()
    # Sundays and public holidays are free (Labour Law 4857, article 56).
    WORKING_DAYS = auto()
    # Weekends count; public holidays from Monday to Friday are free.
    CIVIL_SERVICE = auto()


class LeaveEventKind(StrEnum):
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()
    SHORTENED = auto()
    SICKNESS_REFUND = auto()


class AdjustmentKind(StrEnum):
    OPENING = auto()
    MANUAL = auto()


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
    charge_rule: Mapped[ChargeRule] = mapped_column(default=ChargeRule.CALENDAR_DAYS)
    # The part of each charge that the request's events have refunded.
    start_year_refund: Mapped[Decimal] = mapped_column(default=0)
    next_year_refund: Mapped[Decimal] = mapped_column(default=0)
    status: Mapped[LeaveStatus] = mapped_column(default=LeaveStatus.PENDING)
    encrypted_note: Mapped[bytes | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    # The latest decision. The events hold every one.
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


class LeaveEvent(FacilityRecord):
    """One entry of a request's append-only history."""

    __tablename__ = "leave_events"

    request_id: Mapped[UUID]
    staff_id: Mapped[UUID]
    kind: Mapped[LeaveEventKind]
    actor_id: Mapped[UUID]
    at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)
    encrypted_note: Mapped[bytes | None]
    refunded_days: Mapped[Decimal] = mapped_column(default=0)
    previous_end_date: Mapped[datetime.date | None]


class LeaveAdjustment(FacilityRecord):
    __tablename__ = "leave_adjustments"

    staff_id: Mapped[UUID]
    year: Mapped[int]
    kind: Mapped[AdjustmentKind]
    days: Mapped[Decimal]
    encrypted_note: Mapped[bytes | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime.datetime] = mapped_column(default=get_current_time)

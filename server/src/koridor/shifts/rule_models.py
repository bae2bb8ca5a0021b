"""What the scheduling rules know about people, and a department's limits."""

import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base, FacilityRecord

DEFAULT_MAX_HOURS_IN_7_DAYS = 72


class RestrictionKind(StrEnum):
    NO_NIGHTS = auto()
    NO_WEEKENDS = auto()
    NOT_ROSTERED = auto()


class WorkRestriction(FacilityRecord):
    __tablename__ = "work_restrictions"

    staff_id: Mapped[UUID]
    kind: Mapped[RestrictionKind]
    start_date: Mapped[datetime.date]
    # Inclusive. Null if the restriction has no end.
    end_date: Mapped[datetime.date | None]


class Qualification(FacilityRecord):
    __tablename__ = "qualifications"

    staff_id: Mapped[UUID]
    name: Mapped[str]
    # The last valid date. Null if it does not expire.
    expires_on: Mapped[datetime.date | None]
    reminded_expiry: Mapped[datetime.date | None]


class DayOffRequest(Base):
    __tablename__ = "day_off_requests"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]


class RosterSettings(Base):
    __tablename__ = "roster_settings"

    department_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    max_hours_in_7_days: Mapped[int]
    day_off_request_limit: Mapped[int]
    day_off_deadline_day: Mapped[int]

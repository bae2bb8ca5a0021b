from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord


class LeaveCounting(StrEnum):
    CALENDAR_DAYS = auto()
    WORKING_DAYS = auto()


class EmploymentType(StrEnum):
    CIVIL_SERVANT = auto()
    WORKER = auto()


class CarryOverPolicy(StrEnum):
    NONE = auto()
    ONE_YEAR = auto()
    NO_EXPIRY = auto()


class Facility(Base):
    __tablename__ = "facilities"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str] = mapped_column(default="Europe/Istanbul")
    currency: Mapped[str] = mapped_column(default="TRY")
    leave_counting: Mapped[LeaveCounting] = mapped_column(default=LeaveCounting.CALENDAR_DAYS)
    min_rest_hours: Mapped[int] = mapped_column(default=11)
    weekly_hours: Mapped[int] = mapped_column(default=45)
    employment_type: Mapped[EmploymentType] = mapped_column(default=EmploymentType.WORKER)
    # Phones drop what they have stored when this changes.
    erasure_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class CarryOverRule(Base):
    """What unused leave carries into `from_year` and each later year, until the next rule."""

    __tablename__ = "carry_over_rules"

    facility_id: Mapped[UUID] = mapped_column(primary_key=True)
    employment_type: Mapped[EmploymentType] = mapped_column(primary_key=True)
    from_year: Mapped[int] = mapped_column(primary_key=True)
    policy: Mapped[CarryOverPolicy]


class Department(FacilityRecord):
    __tablename__ = "departments"

    name: Mapped[str]
    is_archived: Mapped[bool] = mapped_column(default=False)
    is_maintenance: Mapped[bool] = mapped_column(default=False)


class DepartmentManager(Base):
    __tablename__ = "department_managers"

    department_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]


class Team(FacilityRecord):
    __tablename__ = "teams"

    department_id: Mapped[UUID]
    name: Mapped[str]
    is_archived: Mapped[bool] = mapped_column(default=False)


class TeamMember(Base):
    __tablename__ = "team_members"

    team_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]


class DirectoryChange(Base):
    """Written by triggers. `record_id` is a facility, a department, a team or a person."""

    __tablename__ = "directory_changes"

    facility_id: Mapped[UUID] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    record_id: Mapped[UUID] = mapped_column(primary_key=True)

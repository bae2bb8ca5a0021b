from datetime import datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Uuid, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord
from koridor.directory.staff_models import Staff
from koridor.shifts.models import AssignmentColumns, PublishedShift, ShiftRole


class CoverStatus(StrEnum):
    OPEN = auto()
    # The working copy has the replacement. Publishing the week sets FILLED.
    ACCEPTED = auto()
    FILLED = auto()
    CANCELLED = auto()


class CoverOffer(Base):
    __tablename__ = "cover_offers"

    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class CoverRequest(AssignmentColumns, FacilityRecord):
    """A copy of the published assignment of `staff_id`, the person to be replaced."""

    __tablename__ = "cover_requests"

    location: Mapped[str]
    status: Mapped[CoverStatus] = mapped_column(default=CoverStatus.OPEN)
    replacement_id: Mapped[UUID | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @declared_attr
    @classmethod
    def offer_staff_ids(cls) -> Mapped[list[UUID]]:
        staff_ids = (
            select(CoverOffer.staff_id)
            .join(Staff, Staff.id == CoverOffer.staff_id)
            .where(CoverOffer.request_id == cls.id, Staff.is_active)
            .order_by(CoverOffer.created_at)
            .correlate_except(CoverOffer, Staff)
        )
        return column_property(
            func.array(staff_ids.scalar_subquery(), type_=ARRAY(Uuid)), expire_on_flush=False
        )

    @classmethod
    def from_shift(
        cls, shift: PublishedShift, *, staff_id: UUID, role: ShiftRole, created_by: UUID
    ) -> Self:
        return cls(
            id=uuid4(),
            shift_id=shift.id,
            week_id=shift.week_id,
            department_id=shift.department_id,
            facility_id=shift.facility_id,
            start_at=shift.start_at,
            end_at=shift.end_at,
            location=shift.location,
            staff_id=staff_id,
            role=role,
            created_by=created_by,
        )

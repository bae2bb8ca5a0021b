from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord
from koridor.shifts.models import AssignmentColumns


class CoverStatus(StrEnum):
    OPEN = auto()
    # The working copy has the replacement. Publishing the week sets FILLED, by a trigger.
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
            .where(CoverOffer.request_id == cls.id)
            .order_by(CoverOffer.created_at)
            .correlate_except(CoverOffer)
        )
        return column_property(
            func.array(staff_ids.scalar_subquery(), type_=ARRAY(Uuid)), expire_on_flush=False
        )

from datetime import datetime
from enum import StrEnum, auto
from typing import Self
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord
from koridor.shifts.models import AssignmentColumns, PublishedShift, ShiftRole
from koridor.shifts.rules import ScheduledShift


class CoverStatus(StrEnum):
    OPEN = auto()
    FILLED = auto()
    # It was filled, and one of its shifts has changed hands again.
    SUPERSEDED = auto()
    CANCELLED = auto()
    # By the one colleague who was asked.
    DECLINED = auto()
    # The published shift was retimed or no longer lists the person.
    OUTDATED = auto()
    # The shift ended first.
    EXPIRED = auto()


class CoverOfferStatus(StrEnum):
    # A swap that waits for the requester.
    PROPOSED = auto()
    # Waits for an approver. An offer that asks for nothing in return starts here.
    AGREED = auto()
    # By the requester.
    DECLINED = auto()
    # By an approver.
    REJECTED = auto()
    # The return shift changed, or one of the two can no longer work the other's shift.
    OUTDATED = auto()


PENDING_OFFER_STATUSES = (CoverOfferStatus.PROPOSED, CoverOfferStatus.AGREED)


class CoverOffer(Base):
    """`status` keeps its last value once the request is no longer open."""

    __tablename__ = "cover_offers"

    request_id: Mapped[UUID] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    status: Mapped[CoverOfferStatus] = mapped_column(default=CoverOfferStatus.AGREED)
    return_shift_id: Mapped[UUID | None]
    return_start_at: Mapped[datetime | None]
    return_end_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_pending(self) -> bool:
        return self.status in PENDING_OFFER_STATUSES

    @property
    def return_shift(self) -> ScheduledShift | None:
        if not (self.return_shift_id and self.return_start_at and self.return_end_at):
            return None
        return ScheduledShift(self.return_shift_id, self.return_start_at, self.return_end_at)

    def set_return_shift(self, shift: ScheduledShift) -> None:
        self.status = CoverOfferStatus.PROPOSED
        self.return_shift_id = shift.id
        self.return_start_at = shift.start_at
        self.return_end_at = shift.end_at


class CoverRequest(AssignmentColumns, FacilityRecord):
    """A copy of the published assignment of `staff_id`, the person to be replaced."""

    __tablename__ = "cover_requests"

    location: Mapped[str]
    status: Mapped[CoverStatus] = mapped_column(default=CoverStatus.OPEN)
    invitee_id: Mapped[UUID | None]
    replacement_id: Mapped[UUID | None]
    handover_at: Mapped[datetime | None]
    # Null if publishing the week filled the request.
    approver_id: Mapped[UUID | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def shift(self) -> ScheduledShift:
        return ScheduledShift(self.shift_id, self.start_at, self.end_at)

    @property
    def is_open(self) -> bool:
        return self.status == CoverStatus.OPEN and self.end_at > get_current_time()

    def list_offered_shifts(self, offer: CoverOffer) -> list[ScheduledShift]:
        return [self.shift, offer.return_shift] if offer.return_shift else [self.shift]

    @classmethod
    def from_shift(cls, shift: PublishedShift, *, role: ShiftRole, **ids: UUID | None) -> Self:
        return cls(
            shift_id=shift.id,
            week_id=shift.week_id,
            department_id=shift.department_id,
            facility_id=shift.facility_id,
            start_at=shift.start_at,
            end_at=shift.end_at,
            location=shift.location,
            status=CoverStatus.OPEN,
            role=role,
            **ids,
        )

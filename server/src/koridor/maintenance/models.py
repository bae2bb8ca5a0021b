from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import FetchedValue, Select, Text
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from koridor.core.json_columns import build_json_array, select_json_object
from koridor.core.models import (
    Base,
    FacilityRecord,
    HistoryEvent,
    SearchableRecord,
    VersionedRecord,
)


class MaintenanceCategory(StrEnum):
    MEDICAL_DEVICE = auto()
    ELECTRICAL = auto()
    PLUMBING = auto()
    HVAC = auto()
    IT = auto()
    BUILDING = auto()
    OTHER = auto()


class TicketUrgency(StrEnum):
    LOW = auto()
    NORMAL = auto()
    HIGH = auto()
    CRITICAL = auto()


class TicketStatus(StrEnum):
    REPORTED = auto()
    ASSIGNED = auto()
    IN_PROGRESS = auto()
    ON_HOLD = auto()
    RESOLVED = auto()
    CLOSED = auto()


class TicketEventKind(StrEnum):
    CREATE = auto()
    EDIT = auto()
    ASSIGN = auto()
    STATUS = auto()
    LABOUR_COST = auto()
    MATERIAL_ADD = auto()
    MATERIAL_EDIT = auto()
    MATERIAL_REMOVE = auto()
    PHOTO_ADD = auto()
    PHOTO_REMOVE = auto()


class MaintenancePlan(FacilityRecord):
    __tablename__ = "maintenance_plans"

    department_id: Mapped[UUID]
    asset: Mapped[str]
    category: Mapped[MaintenanceCategory]
    description: Mapped[str] = mapped_column(default="")
    interval_days: Mapped[int]
    next_due: Mapped[date]
    is_active: Mapped[bool] = mapped_column(default=True)


class TicketMaterial(VersionedRecord):
    __tablename__ = "ticket_materials"

    ticket_id: Mapped[UUID]
    name: Mapped[str]
    quantity: Mapped[Decimal]
    unit: Mapped[str]
    unit_cost: Mapped[Decimal]
    created_at: Mapped[datetime]


class TicketPhoto(Base):
    __tablename__ = "ticket_photos"

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    ticket_id: Mapped[UUID]
    slot_index: Mapped[int]
    added_by: Mapped[UUID]
    taken_at: Mapped[datetime]


def map_json_array(statement: Select[Any]) -> Mapped[list[dict[str, Any]]]:
    """Map child rows as a read-only attribute."""
    return column_property(build_json_array(statement), expire_on_flush=False)


class Ticket(SearchableRecord):
    __tablename__ = "tickets"

    department_id: Mapped[UUID]
    asset: Mapped[str]
    category: Mapped[MaintenanceCategory]
    description: Mapped[str] = mapped_column(default="")
    urgency: Mapped[TicketUrgency] = mapped_column(default=TicketUrgency.NORMAL)
    status: Mapped[TicketStatus] = mapped_column(default=TicketStatus.REPORTED)
    # A ticket has either reporter_id, or plan_id and due_date.
    reporter_id: Mapped[UUID | None]
    plan_id: Mapped[UUID | None]
    due_date: Mapped[date | None]
    technician_id: Mapped[UUID | None]
    resolution: Mapped[str | None]
    labour_cost: Mapped[Decimal] = mapped_column(default=Decimal(0))
    reported_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]

    # Columns that the database computes.
    number: Mapped[int] = mapped_column(server_default=FetchedValue())
    total_cost: Mapped[Decimal] = mapped_column(server_default=FetchedValue())
    cost_at: Mapped[datetime] = mapped_column(server_default=FetchedValue())
    is_open: Mapped[bool] = mapped_column(server_default=FetchedValue())
    urgency_rank: Mapped[int] = mapped_column(server_default=FetchedValue())
    normalized_asset: Mapped[str] = mapped_column(server_default=FetchedValue(), deferred=True)

    @declared_attr
    @classmethod
    def materials(cls) -> Mapped[list[dict[str, Any]]]:
        statement = select_json_object(
            id=TicketMaterial.id,
            name=TicketMaterial.name,
            unit=TicketMaterial.unit,
            # A JSON number would be decoded as a float.
            quantity=TicketMaterial.quantity.cast(Text),
            unit_cost=TicketMaterial.unit_cost.cast(Text),
        )
        return map_json_array(
            statement.where(TicketMaterial.ticket_id == cls.id)
            .order_by(TicketMaterial.created_at, TicketMaterial.id)
            .correlate_except(TicketMaterial)
        )

    @declared_attr
    @classmethod
    def photos(cls) -> Mapped[list[dict[str, Any]]]:
        statement = select_json_object(
            file_id=TicketPhoto.file_id,
            added_by=TicketPhoto.added_by,
            taken_at=TicketPhoto.taken_at,
        )
        return map_json_array(
            statement.where(TicketPhoto.ticket_id == cls.id)
            .order_by(TicketPhoto.taken_at, TicketPhoto.slot_index)
            .correlate_except(TicketPhoto)
        )


class TicketEvent(HistoryEvent):
    __tablename__ = "ticket_events"

    ticket_id: Mapped[UUID]
    kind: Mapped[TicketEventKind]

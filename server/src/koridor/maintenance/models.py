from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import FetchedValue, Select, Text
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from koridor.assets.models import MaintenanceCategory
from koridor.core.json_columns import build_json_array, select_json_object
from koridor.core.models import (
    Base,
    FacilityRecord,
    HistoryEvent,
    SearchableRecord,
    VersionedRecord,
)


class CalibrationResult(StrEnum):
    PASSED = auto()
    RESTRICTED = auto()
    FAILED = auto()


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
    asset_id: Mapped[UUID | None]
    is_calibration: Mapped[bool] = mapped_column(default=False)
    # A plan has either interval_days, or interval_months and day_of_month.
    interval_days: Mapped[int | None]
    interval_months: Mapped[int | None]
    day_of_month: Mapped[int | None]
    lead_days: Mapped[int] = mapped_column(default=0)
    next_due: Mapped[date]
    is_active: Mapped[bool] = mapped_column(default=True)
    is_deleted: Mapped[bool] = mapped_column(default=False)


class Calibration(FacilityRecord):
    __tablename__ = "calibrations"
    # RETURNING would fail for a ticket's editor who does not read its asset.
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012

    asset_id: Mapped[UUID]
    ticket_id: Mapped[UUID]
    result: Mapped[CalibrationResult]
    report_number: Mapped[str]
    calibration_date: Mapped[date]
    valid_until: Mapped[date | None]
    certificate_file_id: Mapped[UUID | None]
    recorded_at: Mapped[datetime]

    # Columns that the database computes.
    is_latest: Mapped[bool] = mapped_column(server_default=FetchedValue())
    expiry_date: Mapped[date] = mapped_column(server_default=FetchedValue())


class TicketTarget(Base):
    __tablename__ = "ticket_targets"

    facility_id: Mapped[UUID] = mapped_column(primary_key=True)
    urgency: Mapped[TicketUrgency] = mapped_column(primary_key=True)
    response_minutes: Mapped[int]
    repair_minutes: Mapped[int]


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
    responded_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    asset_id: Mapped[UUID | None]
    is_calibration: Mapped[bool] = mapped_column(default=False)
    escalated_at: Mapped[datetime | None]

    # Columns that the database computes.
    response_due_at: Mapped[datetime | None] = mapped_column(server_default=FetchedValue())
    repair_due_at: Mapped[datetime | None] = mapped_column(server_default=FetchedValue())
    critical_since: Mapped[datetime | None] = mapped_column(server_default=FetchedValue())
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

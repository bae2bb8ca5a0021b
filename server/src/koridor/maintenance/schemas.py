"""Ticket records and list queries. Edits are in outbox_schemas.py."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from koridor.assets.models import MaintenanceCategory
from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, Date, Name, Text
from koridor.maintenance.amounts import DecimalString
from koridor.maintenance.models import (
    CalibrationResult,
    TicketEventKind,
    TicketStatus,
    TicketUrgency,
)
from koridor.sync.field_edits import VersionedEventPayload


class TicketMaterialRead(ApiModel):
    id: UUID
    name: str
    quantity: DecimalString
    unit: str
    unit_cost: DecimalString


class TicketPhotoRead(ApiModel):
    file_id: UUID
    added_by: UUID
    taken_at: datetime


class TicketSummary(ApiModel):
    id: UUID
    number: int
    status: TicketStatus
    technician_id: UUID | None
    reported_at: datetime


class TicketRead(TicketSummary):
    """A ticket has either `reporterId`, or `planId` and `dueDate`."""

    department_id: UUID
    asset: str
    category: MaintenanceCategory
    description: str
    urgency: TicketUrgency
    reporter_id: UUID | None
    plan_id: UUID | None
    due_date: date | None
    resolution: str | None
    asset_id: UUID | None
    is_calibration: bool
    responded_at: datetime | None
    resolved_at: datetime | None
    response_due_at: datetime | None
    repair_due_at: datetime | None
    escalated_at: datetime | None = Field(description="Nobody has taken this critical fault.")
    labour_cost: DecimalString
    total_cost: DecimalString
    materials: list[TicketMaterialRead]
    photos: list[TicketPhotoRead]
    updated_at: datetime
    version: int


class TicketEventPayload(VersionedEventPayload):
    """The event's `kind` decides which fields are set."""

    status: TicketStatus | None = None
    text: str | None = None
    technician_id: UUID | None = None
    labour_cost: DecimalString | None = None
    material: TicketMaterialRead | None = None
    is_asset_in_use: bool | None = None
    calibration_result: CalibrationResult | None = None


class TicketEventRead(ApiModel):
    """`actorId` and `outboxItemId` are null when a plan creates the ticket."""

    id: UUID
    ticket_id: UUID
    actor_id: UUID | None
    outbox_item_id: UUID | None
    kind: TicketEventKind
    payload: TicketEventPayload
    at: datetime


class TicketChange(ApiModel):
    """A ticket and the events of one edit: `ticket:update` and the outbox record."""

    record_type: Literal["ticket"] = "ticket"
    ticket: TicketRead
    events: list[TicketEventRead]


class TicketStatusFilter(StrEnum):
    """`open` is every status except resolved and closed."""

    OPEN = auto()
    ALL = auto()
    REPORTED = auto()
    ASSIGNED = auto()
    IN_PROGRESS = auto()
    ON_HOLD = auto()
    RESOLVED = auto()
    CLOSED = auto()


class TicketQuery(PageQuery):
    status: TicketStatusFilter = TicketStatusFilter.OPEN
    department_id: UUID | None = None
    technician_id: UUID | None = None
    plan_id: UUID | None = None
    asset_id: UUID | None = None
    category: MaintenanceCategory | None = None
    is_mine: bool = Field(default=False, description="Reported by or assigned to the caller.")
    cost_from: Date | None = Field(default=None, description="First day of the cost period.")
    cost_to: Date | None = Field(default=None, description="Last day of the cost period.")
    search: Name | None = None


class TicketEventQuery(PageQuery):
    ticket_ids: list[UUID] = Field(min_length=1, max_length=100)


class AssetSuggestionQuery(ApiModel):
    department_id: UUID
    search: Annotated[Text, Field(max_length=120)] = ""


class AssetSuggestion(ApiModel):
    asset: str
    category: MaintenanceCategory
    open_ticket: TicketSummary | None


class StaffOpenTicket(ApiModel):
    id: UUID
    number: int
    department_id: UUID
    asset: str
    urgency: TicketUrgency
    status: TicketStatus

"""Ticket edits. The `record_id` of every item is the ticket's id."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from koridor.assets.models import MaintenanceCategory
from koridor.core.schemas import ApiModel, Date, LongText, Name, Note, Text
from koridor.maintenance.amounts import Cost, Quantity, UnitCost
from koridor.maintenance.models import CalibrationResult, TicketStatus, TicketUrgency
from koridor.sync.field_edits import VersionedItem
from koridor.sync.schemas import OutboxItemBase

MAX_PHOTO_COUNT = 5

Unit = Annotated[Text, Field(min_length=1, max_length=20)]


class TicketCreate(ApiModel):
    department_id: UUID
    asset: Name
    category: MaintenanceCategory
    description: LongText
    urgency: TicketUrgency
    photo_file_ids: list[UUID] = Field(max_length=MAX_PHOTO_COUNT)
    asset_id: UUID | None = None
    is_asset_out_of_use: bool = False


class TicketUpdate(ApiModel):
    """Only the changed fields are present."""

    department_id: UUID | SkipJsonSchema[None] = None
    asset: Name | SkipJsonSchema[None] = None
    category: MaintenanceCategory | SkipJsonSchema[None] = None
    description: LongText | SkipJsonSchema[None] = None
    urgency: TicketUrgency | SkipJsonSchema[None] = None
    asset_id: UUID | None = Field(default=None, description="A closed ticket takes only this.")


class TicketAssignment(ApiModel):
    technician_id: UUID | None


class CalibrationCreate(ApiModel):
    result: CalibrationResult
    report_number: Annotated[Text, Field(min_length=1, max_length=60)]
    calibration_date: Date
    valid_until: Date | None = Field(default=None, description="Required unless it failed.")
    certificate_file_id: UUID | None = None

    @property
    def has_failed(self) -> bool:
        return self.result == CalibrationResult.FAILED


class TicketStatusUpdate(ApiModel):
    status: TicketStatus
    note: Note = ""
    seen_status: TicketStatus | None = Field(default=None, description="What the author saw.")
    is_asset_in_use: bool | None = Field(default=None, description="Applies when resolving.")
    calibration: CalibrationCreate | None = None


class TicketLabourCostUpdate(ApiModel):
    labour_cost: Cost


class TicketMaterialReference(ApiModel):
    material_id: UUID


class TicketMaterialCreate(TicketMaterialReference):
    name: Name
    quantity: Quantity
    unit: Unit
    unit_cost: UnitCost


class TicketMaterialUpdate(TicketMaterialReference):
    """Only the changed fields are present."""

    name: Name | SkipJsonSchema[None] = None
    quantity: Quantity | SkipJsonSchema[None] = None
    unit: Unit | SkipJsonSchema[None] = None
    unit_cost: UnitCost | SkipJsonSchema[None] = None


class TicketPhotoReference(ApiModel):
    file_id: UUID


class TicketCreateItem(OutboxItemBase):
    kind: Literal["ticket.create"]
    payload: TicketCreate


class TicketUpdateItem(VersionedItem):
    kind: Literal["ticket.update"]
    payload: TicketUpdate


class TicketAssignItem(OutboxItemBase):
    kind: Literal["ticket.assign"]
    payload: TicketAssignment


class TicketClaimItem(OutboxItemBase):
    kind: Literal["ticket.claim"]


class TicketStatusItem(OutboxItemBase):
    kind: Literal["ticket.set_status"]
    payload: TicketStatusUpdate


class TicketLabourCostItem(OutboxItemBase):
    kind: Literal["ticket.set_labour_cost"]
    payload: TicketLabourCostUpdate


class TicketMaterialAddItem(OutboxItemBase):
    kind: Literal["ticket.add_material"]
    payload: TicketMaterialCreate


class TicketMaterialUpdateItem(OutboxItemBase):
    kind: Literal["ticket.update_material"]
    payload: TicketMaterialUpdate


class TicketMaterialRemoveItem(OutboxItemBase):
    kind: Literal["ticket.remove_material"]
    payload: TicketMaterialReference


class TicketPhotoAddItem(OutboxItemBase):
    kind: Literal["ticket.add_photo"]
    payload: TicketPhotoReference


class TicketPhotoRemoveItem(OutboxItemBase):
    kind: Literal["ticket.remove_photo"]
    payload: TicketPhotoReference

"""An asset's maintenance record, and the targets of tickets."""

from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.assets.schemas import AssetLabel
from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel
from koridor.files.schemas import FileRead
from koridor.maintenance.amounts import DecimalString
from koridor.maintenance.models import CalibrationResult, TicketUrgency
from koridor.maintenance.plan_schemas import MaintenancePlanRead

# Up to 90 days.
TargetMinutes = Annotated[int, Field(ge=1, le=129_600)]


class CalibrationRead(ApiModel):
    id: UUID
    ticket_id: UUID
    result: CalibrationResult
    report_number: str
    calibration_date: date
    valid_until: date | None
    certificate: FileRead | None


class AssetMaintenance(ApiModel):
    fault_count: int
    total_cost: DecimalString
    plans: list[MaintenancePlanRead]
    calibrations: list[CalibrationRead] = Field(description="The latest first.")
    calibration_due_date: date | None


class DueCalibration(AssetLabel):
    due_date: date
    last_result: CalibrationResult | None


class DueCalibrationQuery(PageQuery):
    department_id: UUID | None = None


class TargetTimes(ApiModel):
    response_minutes: TargetMinutes
    repair_minutes: TargetMinutes


class TicketTargets(ApiModel):
    critical: TargetTimes
    high: TargetTimes
    normal: TargetTimes
    low: TargetTimes

    def get_times(self, urgency: TicketUrgency) -> TargetTimes:
        times: TargetTimes = getattr(self, urgency)
        return times

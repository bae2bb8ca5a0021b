from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel
from koridor.maintenance.amounts import DecimalString
from koridor.reports.schemas import Ratio


class AssetCost(ApiModel):
    asset_id: UUID
    name: str
    asset_number: str
    ticket_count: int
    total_cost: DecimalString


class MaintenancePerformanceReport(ApiModel):
    """A ticket is in a ratio once it has reached the step or passed the deadline."""

    response: Ratio = Field(description="Of the faults reported in the range.")
    repair: Ratio = Field(description="Of the faults reported in the range.")
    planned: Ratio = Field(description="Of the planned jobs due in the range.")
    costliest_assets: list[AssetCost]

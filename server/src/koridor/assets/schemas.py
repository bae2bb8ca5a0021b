from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from koridor.assets.models import AssetStatus, MaintenanceCategory
from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, Language, Name, Text
from koridor.files.schemas import FileRead
from koridor.spreadsheets.cells import MAX_DATE, MIN_DATE

MAX_LABEL_COUNT = 1200

AssetNumber = Annotated[Text, Field(min_length=1, max_length=60)]
# As wide as the dates that an import reads.
WarrantyDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
Detail = Annotated[Text, Field(max_length=120)]


class AssetLabel(ApiModel):
    """What anyone in the facility may learn from a label."""

    id: UUID
    department_id: UUID
    name: str
    asset_number: str
    category: MaintenanceCategory
    location: str
    status: AssetStatus


class AssetMatch(AssetLabel):
    has_open_fault: bool


class AssetSummary(AssetLabel):
    """A row of the list, and what a phone keeps."""

    serial_number: str
    warranty_end_date: date | None


class AssetRead(AssetSummary):
    brand: str
    model: str
    supplier: str
    photo_file_id: UUID | None


class AssetDetail(AssetRead):
    downtime_seconds: int
    documents: list[FileRead]


class AssetFields(ApiModel):
    department_id: UUID
    name: Name
    asset_number: AssetNumber
    category: MaintenanceCategory
    location: Detail = ""
    brand: Detail = ""
    model: Detail = ""
    serial_number: Detail = ""
    supplier: Detail = ""
    warranty_end_date: WarrantyDate | None = None
    status: AssetStatus = AssetStatus.IN_USE


class AssetCreate(AssetFields):
    id: UUID = Field(description="Generated on the device. Repeating it returns the first asset.")
    photo_file_id: UUID | None = None


class AssetUpdate(ApiModel):
    """Only the changed fields are present."""

    department_id: UUID | SkipJsonSchema[None] = None
    name: Name | SkipJsonSchema[None] = None
    asset_number: AssetNumber | SkipJsonSchema[None] = None
    category: MaintenanceCategory | SkipJsonSchema[None] = None
    location: Detail | SkipJsonSchema[None] = None
    brand: Detail | SkipJsonSchema[None] = None
    model: Detail | SkipJsonSchema[None] = None
    serial_number: Detail | SkipJsonSchema[None] = None
    supplier: Detail | SkipJsonSchema[None] = None
    status: AssetStatus | SkipJsonSchema[None] = None
    warranty_end_date: WarrantyDate | None = None
    photo_file_id: UUID | None = None


class AssetFilter(ApiModel):
    department_id: UUID | None = None
    category: MaintenanceCategory | None = None
    status: AssetStatus | None = None
    includes_retired: bool = Field(default=False, description="Applies without `status`.")
    search: Name | None = None


class AssetQuery(AssetFilter, PageQuery):
    pass


class AssetExportQuery(AssetFilter):
    language: Language


class AssetLookupQuery(ApiModel):
    asset_id: UUID | None = None
    code: Name | None = Field(default=None, description="A whole asset number or serial number.")


class AssetSetVersion(ApiModel):
    """`digest` changes whenever an asset of the department does."""

    department_id: UUID
    digest: str


class OfflineAssetVersions(ApiModel):
    has_assets: bool = Field(description="True if any department of the facility has one.")
    departments: list[AssetSetVersion]


class LabelSheetCreate(AssetFilter):
    """Selects the assets that match the filter and, if it is present, are in `assetIds`."""

    asset_ids: Annotated[list[UUID], Field(max_length=MAX_LABEL_COUNT)] | None = None

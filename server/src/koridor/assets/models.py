from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import FetchedValue
from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import Base, FacilityRecord


class MaintenanceCategory(StrEnum):
    MEDICAL_DEVICE = auto()
    ELECTRICAL = auto()
    PLUMBING = auto()
    HVAC = auto()
    IT = auto()
    BUILDING = auto()
    OTHER = auto()


class AssetStatus(StrEnum):
    IN_USE = auto()
    OUT_OF_USE = auto()
    RETIRED = auto()


def map_generated_text() -> Mapped[str]:
    return mapped_column(server_default=FetchedValue(), deferred=True)


class Asset(FacilityRecord):
    __tablename__ = "assets"

    department_id: Mapped[UUID]
    name: Mapped[str]
    asset_number: Mapped[str]
    category: Mapped[MaintenanceCategory]
    location: Mapped[str] = mapped_column(default="")
    brand: Mapped[str] = mapped_column(default="")
    model: Mapped[str] = mapped_column(default="")
    serial_number: Mapped[str] = mapped_column(default="")
    supplier: Mapped[str] = mapped_column(default="")
    warranty_end_date: Mapped[date | None]
    photo_file_id: Mapped[UUID | None]
    status: Mapped[AssetStatus] = mapped_column(default=AssetStatus.IN_USE)
    status_set_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Columns that the database computes.
    version: Mapped[int] = mapped_column(server_default=FetchedValue(), deferred=True)
    normalized_name: Mapped[str] = map_generated_text()
    normalized_number: Mapped[str] = map_generated_text()
    search_text: Mapped[str] = map_generated_text()


class AssetDocument(Base):
    __tablename__ = "asset_documents"

    file_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    asset_id: Mapped[UUID]


class AssetOutage(FacilityRecord):
    """Written by a trigger. `end_at` is null while the asset is out of use."""

    __tablename__ = "asset_outages"

    asset_id: Mapped[UUID]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]

from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import FacilityRecord


class AuditAction(StrEnum):
    STAFF_INVITED = auto()
    STAFF_IMPORTED = auto()
    STAFF_UPDATED = auto()
    STAFF_DEACTIVATED = auto()
    STAFF_REACTIVATED = auto()
    ROLES_CHANGED = auto()
    FACILITY_UPDATED = auto()
    DEPARTMENT_CREATED = auto()
    DEPARTMENT_RENAMED = auto()
    DEPARTMENT_ARCHIVED = auto()
    DEPARTMENT_RESTORED = auto()
    DEPARTMENT_DELETED = auto()
    MAINTENANCE_ACCESS_GRANTED = auto()
    MAINTENANCE_ACCESS_REVOKED = auto()
    TEAM_CREATED = auto()
    TEAM_RENAMED = auto()
    TEAM_ARCHIVED = auto()
    TEAM_RESTORED = auto()
    TEAM_DELETED = auto()
    LEAVE_APPROVED = auto()
    LEAVE_REJECTED = auto()
    LEAVE_CANCELLED = auto()
    LEAVE_SHORTENED = auto()
    LEAVE_BALANCE_ADJUSTED = auto()
    WORKED_HOURS_CORRECTED = auto()
    COVER_APPROVED = auto()
    SHIFT_WEEK_APPROVED = auto()
    SHIFT_WEEK_RETURNED = auto()
    ANNOUNCEMENT_PUBLISHED = auto()
    ANNOUNCEMENT_CORRECTED = auto()
    ANNOUNCEMENT_WITHDRAWN = auto()
    MESSAGE_DELETED = auto()
    REPORT_EXPORTED = auto()
    TIMESHEET_EXPORTED = auto()
    PRIVACY_REQUEST_CREATED = auto()
    PRIVACY_REQUEST_WITHDRAWN = auto()
    PRIVACY_REQUEST_COMPLETED = auto()
    PERSONAL_DATA_EXPORTED = auto()


class AuditEvent(FacilityRecord):
    __tablename__ = "audit_events"

    actor_id: Mapped[UUID]
    action: Mapped[AuditAction]
    subject_staff_id: Mapped[UUID | None]
    department_id: Mapped[UUID | None]
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

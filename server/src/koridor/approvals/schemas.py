from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field
from typing_extensions import TypeAliasType

from koridor.core.schemas import ApiModel
from koridor.cover.schemas import CoverRequestRead
from koridor.leave.schemas import LeaveRequestRead
from koridor.privacy.schemas import PrivacyRequestRead
from koridor.shifts.schemas import ShiftWeekSummary


class ApprovalBase(ApiModel):
    id: UUID = Field(description="The id of the record to decide.")
    due_at: datetime = Field(
        description="The start of the leave, week or shift, or the privacy request's deadline."
    )


class PendingLeaveApproval(ApprovalBase):
    kind: Literal["leave_request"] = "leave_request"
    leave_request: LeaveRequestRead


class PendingShiftWeekApproval(ApprovalBase):
    kind: Literal["shift_week"] = "shift_week"
    shift_week: ShiftWeekSummary


class PendingCoverApproval(ApprovalBase):
    kind: Literal["cover_request"] = "cover_request"
    cover_request: CoverRequestRead


class PendingPrivacyApproval(ApprovalBase):
    kind: Literal["privacy_request"] = "privacy_request"
    privacy_request: PrivacyRequestRead


PendingApproval = TypeAliasType(
    "PendingApproval",
    Annotated[
        PendingLeaveApproval
        | PendingShiftWeekApproval
        | PendingCoverApproval
        | PendingPrivacyApproval,
        Field(discriminator="kind"),
    ],
)


class ApprovalCounts(ApiModel):
    leave_requests: int = 0
    shift_weeks: int = 0
    cover_requests: int = 0
    privacy_requests: int = 0


class ApprovalList(ApiModel):
    items: list[PendingApproval] = Field(description="From the earliest dueAt.")
    counts: ApprovalCounts = Field(description="Includes the requests past the list's limit.")

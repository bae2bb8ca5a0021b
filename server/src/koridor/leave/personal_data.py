from sqlalchemy import case, null, update

from koridor.core.personal_data import (
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.leave.models import (
    Absence,
    LeaveAdjustment,
    LeaveEntitlement,
    LeaveEvent,
    LeaveRequest,
    LeaveStatus,
)

IS_PENDING = LeaveRequest.status == LeaveStatus.PENDING

PERSONAL_DATA = PersonalData(
    sections={
        "leave": Section(LeaveRequest.staff_id),
        "createdLeave": Section(LeaveRequest.created_by, ("id", "created_at")),
        "decidedLeave": Section(LeaveRequest.decided_by, ("id", "decided_at")),
        "leaveEntitlements": Section(LeaveEntitlement.staff_id),
        "leaveEvents": Section(LeaveEvent.staff_id),
        "leaveDecisions": Section(LeaveEvent.actor_id, ("id", "at")),
        "leaveAdjustments": Section(LeaveAdjustment.staff_id),
        "createdLeaveAdjustments": Section(LeaveAdjustment.created_by, ("id", "created_at")),
        "absences": Section(Absence.staff_id),
        "recordedAbsences": Section(Absence.recorded_by, ("id", "recorded_at")),
    },
    erasures=[
        update(LeaveRequest).values(
            encrypted_note=null(),
            encrypted_decision_note=null(),
            status=case((IS_PENDING, LeaveStatus.WITHDRAWN.value), else_=LeaveRequest.status),
            version=LeaveRequest.version + 1,
        ),
        update(LeaveEvent).values(encrypted_note=null()),
        update(LeaveAdjustment).values(encrypted_note=null()),
        update(Absence).values(encrypted_reason=null()),
    ],
    text_sources=[
        TextSource(LeaveRequest.created_by == STAFF_ID, [LeaveRequest.encrypted_note]),
        TextSource(LeaveRequest.decided_by == STAFF_ID, [LeaveRequest.encrypted_decision_note]),
        TextSource(LeaveEvent.actor_id == STAFF_ID, [LeaveEvent.encrypted_note]),
        TextSource(LeaveAdjustment.created_by == STAFF_ID, [LeaveAdjustment.encrypted_note]),
        TextSource(Absence.recorded_by == STAFF_ID, [Absence.encrypted_reason]),
    ],
)

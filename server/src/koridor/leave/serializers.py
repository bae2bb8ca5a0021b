from koridor.core.database import Session
from koridor.leave.models import Absence, LeaveAdjustment, LeaveEvent, LeaveRequest
from koridor.leave.schemas import AbsenceRead, LeaveAdjustmentRead, LeaveEventRead, LeaveRequestRead


def serialize_leave_request(session: Session, request: LeaveRequest) -> LeaveRequestRead:
    result = LeaveRequestRead.model_validate(request)
    result.note = session.context.cipher.decrypt_optional_text(request.encrypted_note)
    result.decision_note = session.context.cipher.decrypt_optional_text(
        request.encrypted_decision_note
    )
    return result


def serialize_absence(session: Session, absence: Absence) -> AbsenceRead:
    result = AbsenceRead.model_validate(absence)
    result.reason = session.context.cipher.decrypt_optional_text(absence.encrypted_reason)
    return result


def serialize_leave_event(session: Session, event: LeaveEvent) -> LeaveEventRead:
    result = LeaveEventRead.model_validate(event)
    result.note = session.context.cipher.decrypt_optional_text(event.encrypted_note)
    return result


def serialize_adjustment(session: Session, adjustment: LeaveAdjustment) -> LeaveAdjustmentRead:
    result = LeaveAdjustmentRead.model_validate(adjustment)
    result.note = session.context.cipher.decrypt_optional_text(adjustment.encrypted_note)
    return result

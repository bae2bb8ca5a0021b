from koridor.core.database import Session
from koridor.leave.models import Absence, LeaveRequest
from koridor.leave.schemas import AbsenceRead, LeaveRequestRead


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

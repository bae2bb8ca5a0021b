from koridor.core.database import Session
from koridor.leave.models import Absence, LeaveRequest
from koridor.leave.schemas import AbsenceRead, LeaveRequestRead


def encrypt_note(session: Session, note: str) -> bytes | None:
    return session.context.cipher.encrypt_text(note) if note else None


def decrypt_note(session: Session, ciphertext: bytes | None) -> str:
    return session.context.cipher.decrypt_text(ciphertext) if ciphertext else ""


def serialize_leave_request(session: Session, request: LeaveRequest) -> LeaveRequestRead:
    result = LeaveRequestRead.model_validate(request)
    result.note = decrypt_note(session, request.encrypted_note)
    result.decision_note = decrypt_note(session, request.encrypted_decision_note)
    return result


def serialize_absence(session: Session, absence: Absence) -> AbsenceRead:
    result = AbsenceRead.model_validate(absence)
    result.reason = decrypt_note(session, absence.encrypted_reason)
    return result

"""New starters who have not signed in yet. The mail server refused one invite."""

from uuid import uuid4

from dev.demo.hospital import EMAIL_CHARACTERS, DemoHospital
from koridor.core.actor import Role
from koridor.core.database import Session
from koridor.core.mailer import MailFailureCause, MailKind, MailPriority
from koridor.core.schemas import Language
from koridor.mail.models import MailStatus, QueuedMail
from koridor.staff.invite_service import insert_staff
from koridor.staff.schemas import StaffInvite

SENT: dict[str, object] = {"status": MailStatus.SENT}
REFUSED: dict[str, object] = {
    "status": MailStatus.FAILED,
    "failure_cause": MailFailureCause.RECIPIENT_REJECTED,
    "reply_code": 550,
}
INVITES = {"Yağmur Özbek": SENT, "Tuna Erkoç": SENT, "Nazlı Gündoğdu": REFUSED}


async def seed_invites(session: Session, hospital: DemoHospital) -> None:
    for full_name, state in INVITES.items():
        invite = StaffInvite(
            id=uuid4(),
            email=f"{full_name.translate(EMAIL_CHARACTERS)}@example.org",
            full_name=full_name,
            title="Stajyer hemşire",
            roles={Role.STAFF},
            language=Language.TURKISH,
        )
        staff = await insert_staff(session, facility_id=hospital.facility.id, invite=invite)
        session.add(
            QueuedMail(
                kind=MailKind.INVITE,
                priority=MailPriority.INVITE,
                facility_id=staff.facility_id,
                staff_id=staff.id,
                attempt_count=1,
                attempted_at=hospital.get_local_time(day_offset=-1, hour=9),
                expires_at=hospital.get_local_time(day_offset=1, hour=9),
                **state,
            )
        )

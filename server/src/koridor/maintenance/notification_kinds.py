from sqlalchemy import select

from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    SubjectRow,
    Target,
)
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.maintenance.models import Ticket


def format_ticket(row: SubjectRow, _language: Language) -> str:
    return f"#{row.number} · {row.asset}"


SUBJECT = Subject(
    Translation("İş emri", "Maintenance ticket"),
    select(Ticket.id, Ticket.number, Ticket.asset).where(Ticket.id == ANY_RECORD_ID),
    format_ticket,
)
TICKET = Target(NotificationCategory.MAINTENANCE, SUBJECT, "tickets/{record_id}")


class TicketNotification(NotificationKind):
    """The technician gets ASSIGNED; the reporter gets TECHNICIAN_ASSIGNED."""

    TICKET_REPORTED = TICKET, "{actor} bir arıza bildirdi.", "{actor} reported a fault."
    TICKET_PLANNED = TICKET, "Planlı bakımın zamanı geldi.", "Planned maintenance is due."
    TICKET_ESCALATED = (
        TICKET,
        "{actor} arızayı kritik olarak işaretledi.",
        "{actor} marked the fault as critical.",
    )
    TICKET_ASSIGNED = (
        TICKET,
        "{actor} bu iş emrini size atadı.",
        "{actor} assigned this ticket to you.",
    )
    TICKET_TECHNICIAN_ASSIGNED = (
        TICKET,
        "İş emrine bir teknisyen atandı.",
        "A technician now has the ticket.",
    )
    TICKET_TECHNICIAN_REMOVED = (
        TICKET,
        "İş emri yeniden teknisyen bekliyor.",
        "The ticket is waiting for a technician again.",
    )
    TICKET_STARTED = TICKET, "{actor} çalışmaya başladı.", "{actor} started work."
    TICKET_PUT_ON_HOLD = TICKET, "{actor} işi beklemeye aldı.", "{actor} put the work on hold."
    TICKET_CLOSED = TICKET, "{actor} iş emrini kapattı.", "{actor} closed the ticket."
    TICKET_RESOLVED = (
        TICKET,
        "{actor} iş emrini çözüldü olarak işaretledi.",
        "{actor} resolved the ticket.",
    )
    TICKET_REOPENED = TICKET, "{actor} iş emrini yeniden açtı.", "{actor} reopened the ticket."

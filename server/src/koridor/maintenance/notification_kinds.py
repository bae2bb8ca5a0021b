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
LIST_SUBJECT = Subject(Translation("İş emirleri", "Maintenance tickets"))
OWN_TICKETS = Target(NotificationCategory.MAINTENANCE, LIST_SUBJECT, "maintenance?isMine=true")
OPEN_TICKETS = Target(NotificationCategory.MAINTENANCE, LIST_SUBJECT, "maintenance?status=open")
UNCLAIMED_TICKETS = Target(
    NotificationCategory.MAINTENANCE, LIST_SUBJECT, "maintenance?status=reported"
)


class TicketNotification(NotificationKind):
    """The technician gets ASSIGNED; the reporter gets TECHNICIAN_ASSIGNED."""

    TICKET_REPORTED = TICKET, "{actor} bir arıza bildirdi.", "{actor} reported a fault."
    TICKET_PLANNED = TICKET, "Planlı bakımın zamanı geldi.", "Planned maintenance is due."
    TICKET_ESCALATED = (
        TICKET,
        "{actor} arızayı kritik olarak işaretledi.",
        "{actor} marked the fault as critical.",
    )
    TICKET_MOVED = (
        TICKET,
        "{actor} kritik arızanın birimini değiştirdi.",
        "{actor} changed this critical fault's department.",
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
    TICKET_RESUMED = TICKET, "{actor} çalışmaya devam ediyor.", "{actor} resumed work."
    TICKET_EDIT_REPLACED = (
        TICKET,
        "{actor} değişikliğinizin üzerine yazdı. Yazdıklarınız geçmişte duruyor.",
        "{actor} overwrote your change. What you wrote is in the history.",
    )
    TICKET_UNASSIGNED = (
        TICKET,
        "{actor} bu iş emrini sizden aldı.",
        "{actor} took this ticket off your list.",
    )
    TICKET_RELEASED = TICKET, "İş emri teknisyensiz kaldı.", "The ticket needs a new technician."
    TICKET_UNCLAIMED = (
        TICKET,
        "Bu kritik arızayı 15 dakikadır kimse üstlenmedi.",
        "Nobody has taken this critical fault for 15 minutes.",
    )
    OWN_TICKET_UNCLAIMED = (
        TICKET,
        "Bildirdiğiniz kritik arızayı henüz kimse üstlenmedi. Teknik servisi telefonla arayın.",
        "Nobody has taken your critical fault yet. Phone the technicians.",
    )
    CRITICAL_TICKET_REPORTED = (
        TICKET,
        "{actor} kritik bir arıza bildirdi.",
        "{actor} reported a critical fault.",
    )
    CRITICAL_TICKET_ASSIGNED = (
        TICKET,
        "{actor} bu kritik arızayı size atadı.",
        "{actor} assigned this critical fault to you.",
    )
    CRITICAL_TICKET_RELEASED = (
        TICKET,
        "Kritik arıza teknisyensiz kaldı.",
        "This critical fault needs a new technician.",
    )
    CRITICAL_TICKET_REOPENED = (
        TICKET,
        "{actor} kritik arızayı yeniden açtı.",
        "{actor} reopened this critical fault.",
    )
    TICKETS_ASSIGNED = (
        OWN_TICKETS,
        "{actor} size {count} iş emri atadı.",
        "{actor} assigned {count} tickets to you.",
    )
    CRITICAL_TICKETS_ASSIGNED = (
        OWN_TICKETS,
        "{actor} size {count} kritik arıza atadı.",
        "{actor} assigned {count} critical faults to you.",
    )
    CRITICAL_TICKETS_RELEASED = (
        UNCLAIMED_TICKETS,
        "{count} kritik arıza teknisyensiz kaldı.",
        "{count} critical faults need a new technician.",
    )
    TICKETS_UNASSIGNED = (
        OPEN_TICKETS,
        "{actor} {count} iş emrini sizden aldı.",
        "{actor} took {count} tickets off your list.",
    )
    TICKETS_RELEASED = (
        UNCLAIMED_TICKETS,
        "{count} iş emri teknisyensiz kaldı.",
        "{count} tickets need a new technician.",
    )

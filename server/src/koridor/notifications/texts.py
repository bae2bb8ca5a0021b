"""User-facing texts. No Turkish suffix follows `{actor}`: a suffix depends on the name's vowels."""

from koridor.core.translation import Translation
from koridor.notifications.catalog import SubjectType
from koridor.notifications.kinds import NotificationKind

ANONYMOUS_ACTOR = Translation("Eski bir çalışan", "A former colleague")

# The title when the record has no name of its own, or the reader may no longer see it.
DEFAULT_TITLES = {
    SubjectType.TASK: Translation("Görev", "Task"),
    SubjectType.CONVERSATION: Translation("Yeni mesaj", "New message"),
    SubjectType.LEAVE_REQUEST: Translation("İzin", "Leave"),
    SubjectType.SHIFT_WEEK: Translation("Vardiya planı", "Shift schedule"),
    SubjectType.COVER_REQUEST: Translation("Vardiya devri", "Shift cover"),
    SubjectType.TICKET: Translation("İş emri", "Maintenance ticket"),
    SubjectType.PRIVACY_REQUEST: Translation("KVKK başvurusu", "Privacy request"),
}

BODIES = {
    NotificationKind.TASK_ASSIGNED: Translation(
        "{actor} size bir görev atadı.", "{actor} assigned you a task."
    ),
    NotificationKind.TASK_OFFERED_TO_TEAM: Translation(
        "{actor} ekibinize bir görev verdi.", "{actor} gave your team a task."
    ),
    NotificationKind.TASK_UPDATED: Translation(
        "{actor} görevinizi güncelledi.", "{actor} updated your task."
    ),
    NotificationKind.TASK_COMMENTED: Translation(
        "{actor} göreve yorum yazdı.", "{actor} commented on the task."
    ),
    NotificationKind.TASK_BLOCKED: Translation(
        "{actor} görevde bir engel bildirdi.", "{actor} marked the task as blocked."
    ),
    NotificationKind.TASK_COMPLETED: Translation(
        "{actor} görevi tamamladı.", "{actor} completed the task."
    ),
    NotificationKind.TASK_CANCELLED: Translation(
        "{actor} görevi iptal etti.", "{actor} cancelled the task."
    ),
    NotificationKind.MESSAGE_RECEIVED: Translation(
        "{actor} bir mesaj gönderdi.", "{actor} sent a message."
    ),
    NotificationKind.GROUP_MEMBER_ADDED: Translation(
        "{actor} sizi gruba ekledi.", "{actor} added you to the group."
    ),
    NotificationKind.LEAVE_REQUESTED: Translation(
        "{actor} izin talebi için onayınızı bekliyor.",
        "{actor} requested leave and needs your approval.",
    ),
    NotificationKind.LEAVE_APPROVED: Translation(
        "{actor} izin talebinizi onayladı.", "{actor} approved your leave request."
    ),
    NotificationKind.LEAVE_REJECTED: Translation(
        "{actor} izin talebinizi reddetti.", "{actor} rejected your leave request."
    ),
    NotificationKind.LEAVE_CANCELLED: Translation(
        "{actor} izninizi iptal etti.", "{actor} cancelled your leave."
    ),
    NotificationKind.LEAVE_RECORDED: Translation(
        "{actor} sizin adınıza izin kaydı girdi.", "{actor} recorded leave for you."
    ),
    NotificationKind.SHIFT_WEEK_SUBMITTED: Translation(
        "{actor} vardiya planını onayınıza sundu.",
        "{actor} submitted the schedule for your approval.",
    ),
    NotificationKind.SHIFT_WEEK_APPROVED: Translation(
        "{actor} vardiya planını onayladı.", "{actor} approved the schedule."
    ),
    NotificationKind.SHIFT_WEEK_RETURNED: Translation(
        "{actor} vardiya planını düzeltme için iade etti.",
        "{actor} returned the schedule for changes.",
    ),
    NotificationKind.SHIFT_WEEK_PUBLISHED: Translation(
        "Vardiyalarınız yayınlandı.", "Your shifts have been published."
    ),
    NotificationKind.SHIFT_WEEK_CHANGED: Translation(
        "Vardiyalarınızda değişiklik var.", "Your shifts have changed."
    ),
    NotificationKind.SHIFT_ASSIGNEE_DEACTIVATED: Translation(
        "Bu haftada vardiyası olan birinin hesabı kapatıldı. Yerine başkasını atayın.",
        "Someone on this week's shifts was deactivated. Assign a replacement.",
    ),
    NotificationKind.COVER_REQUESTED: Translation(
        "{actor} bu vardiyayı devralacak birini arıyor.",
        "{actor} is looking for someone to cover this shift.",
    ),
    NotificationKind.COVER_OFFERED: Translation(
        "{actor} vardiyayı devralmayı teklif etti.", "{actor} offered to cover the shift."
    ),
    NotificationKind.COVER_OFFER_ACCEPTED: Translation(
        "{actor} teklifinizi kabul etti. Plan onaylanınca vardiya size geçecek.",
        "{actor} accepted your offer. The shift is yours once the schedule is approved.",
    ),
    NotificationKind.COVER_OFFER_DECLINED: Translation(
        "Vardiya için başka biri seçildi. Teklifiniz için teşekkürler.",
        "Someone else was chosen for the shift. Thank you for offering.",
    ),
    NotificationKind.COVER_FILLED: Translation(
        "Yerinize biri bulundu. Plan onaylanana kadar vardiya sizde.",
        "Cover was found. The shift stays yours until the schedule is approved.",
    ),
    NotificationKind.COVER_CANCELLED: Translation(
        "Vardiya devri talebi iptal edildi.", "The cover request was cancelled."
    ),
    NotificationKind.TICKET_REPORTED: Translation(
        "{actor} bir arıza bildirdi.", "{actor} reported a fault."
    ),
    NotificationKind.TICKET_PLANNED: Translation(
        "Planlı bakımın zamanı geldi.", "Planned maintenance is due."
    ),
    NotificationKind.TICKET_ESCALATED: Translation(
        "{actor} arızayı kritik olarak işaretledi.", "{actor} marked the fault as critical."
    ),
    NotificationKind.TICKET_ASSIGNED: Translation(
        "{actor} bu iş emrini size atadı.", "{actor} assigned this ticket to you."
    ),
    NotificationKind.TICKET_TECHNICIAN_ASSIGNED: Translation(
        "İş emrine bir teknisyen atandı.", "A technician now has the ticket."
    ),
    NotificationKind.TICKET_TECHNICIAN_REMOVED: Translation(
        "İş emri yeniden teknisyen bekliyor.", "The ticket is waiting for a technician again."
    ),
    NotificationKind.TICKET_STARTED: Translation(
        "{actor} çalışmaya başladı.", "{actor} started work."
    ),
    NotificationKind.TICKET_PUT_ON_HOLD: Translation(
        "{actor} işi beklemeye aldı.", "{actor} put the work on hold."
    ),
    NotificationKind.TICKET_CLOSED: Translation(
        "{actor} iş emrini kapattı.", "{actor} closed the ticket."
    ),
    NotificationKind.TICKET_RESOLVED: Translation(
        "{actor} iş emrini çözüldü olarak işaretledi.", "{actor} resolved the ticket."
    ),
    NotificationKind.TICKET_REOPENED: Translation(
        "{actor} iş emrini yeniden açtı.", "{actor} reopened the ticket."
    ),
    NotificationKind.PRIVACY_REQUEST_CREATED: Translation(
        "Yeni bir başvuru geldi. 30 gün içinde yanıtlanması gerekiyor.",
        "A new request has arrived. It must be answered within 30 days.",
    ),
    NotificationKind.PRIVACY_REQUEST_COMPLETED: Translation(
        "Başvurunuz sonuçlandı.", "Your request has been completed."
    ),
}

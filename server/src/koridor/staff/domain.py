from koridor.core.domain import Domain
from koridor.core.mailer import MailKind
from koridor.staff.invite_router import router as invite_router
from koridor.staff.invite_service import compose_invite_mail
from koridor.staff.notification_kinds import StaffNotification
from koridor.staff.router import router

STAFF_DOMAIN = Domain(
    routers=[router, invite_router],
    notification_kinds=list(StaffNotification),
    mail_composers={MailKind.INVITE: compose_invite_mail},
)

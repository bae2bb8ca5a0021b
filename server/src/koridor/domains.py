"""Every domain of the application."""

from koridor.administration.domain import ADMINISTRATION_DOMAIN
from koridor.announcements.domain import ANNOUNCEMENTS_DOMAIN
from koridor.approvals.domain import APPROVALS_DOMAIN
from koridor.assets.domain import ASSETS_DOMAIN
from koridor.audit.domain import AUDIT_DOMAIN
from koridor.auth.domain import AUTH_DOMAIN
from koridor.autofill.domain import AUTOFILL_DOMAIN
from koridor.chat.domain import CHAT_DOMAIN
from koridor.checks.domain import CHECKS_DOMAIN
from koridor.core.domain import Domain
from koridor.core.errors import CoreErrorCode
from koridor.cover.domain import COVER_DOMAIN
from koridor.directory.domain import DIRECTORY_DOMAIN
from koridor.duty.domain import DUTY_DOMAIN
from koridor.employment.domain import EMPLOYMENT_DOMAIN
from koridor.evaluations.domain import EVALUATIONS_DOMAIN
from koridor.files.domain import FILES_DOMAIN
from koridor.health.domain import HEALTH_DOMAIN
from koridor.home.domain import HOME_DOMAIN
from koridor.leave.domain import LEAVE_DOMAIN
from koridor.links.domain import LINKS_DOMAIN
from koridor.mail.domain import MAIL_DOMAIN
from koridor.maintenance.domain import MAINTENANCE_DOMAIN
from koridor.notifications.domain import NOTIFICATIONS_DOMAIN
from koridor.privacy.domain import PRIVACY_DOMAIN
from koridor.realtime.schemas import QueryInvalidation, SocketCredentials, SocketFailure
from koridor.reports.domain import REPORTS_DOMAIN
from koridor.roster_export.domain import ROSTER_EXPORT_DOMAIN
from koridor.rosters.domain import ROSTERS_DOMAIN
from koridor.shifts.domain import SHIFTS_DOMAIN
from koridor.sign_in.domain import SIGN_IN_DOMAIN
from koridor.staff.domain import STAFF_DOMAIN
from koridor.staff_import.domain import STAFF_IMPORT_DOMAIN
from koridor.sync.domain import SYNC_DOMAIN
from koridor.tasks.domain import TASKS_DOMAIN
from koridor.timesheets.domain import TIMESHEETS_DOMAIN

CORE_DOMAIN = Domain(
    error_codes=list(CoreErrorCode),
    server_event_payloads=[QueryInvalidation, SocketCredentials, SocketFailure],
)

DOMAINS = (
    CORE_DOMAIN,
    ADMINISTRATION_DOMAIN,
    ANNOUNCEMENTS_DOMAIN,
    APPROVALS_DOMAIN,
    ASSETS_DOMAIN,
    AUDIT_DOMAIN,
    AUTH_DOMAIN,
    AUTOFILL_DOMAIN,
    CHAT_DOMAIN,
    CHECKS_DOMAIN,
    COVER_DOMAIN,
    DIRECTORY_DOMAIN,
    DUTY_DOMAIN,
    EMPLOYMENT_DOMAIN,
    EVALUATIONS_DOMAIN,
    FILES_DOMAIN,
    HEALTH_DOMAIN,
    HOME_DOMAIN,
    LEAVE_DOMAIN,
    LINKS_DOMAIN,
    MAIL_DOMAIN,
    MAINTENANCE_DOMAIN,
    NOTIFICATIONS_DOMAIN,
    PRIVACY_DOMAIN,
    REPORTS_DOMAIN,
    ROSTER_EXPORT_DOMAIN,
    ROSTERS_DOMAIN,
    SHIFTS_DOMAIN,
    SIGN_IN_DOMAIN,
    STAFF_DOMAIN,
    STAFF_IMPORT_DOMAIN,
    SYNC_DOMAIN,
    TASKS_DOMAIN,
    TIMESHEETS_DOMAIN,
)

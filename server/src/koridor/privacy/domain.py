from datetime import timedelta

from koridor.core.domain import Domain, ScheduledJob
from koridor.privacy.errors import PrivacyErrorCode
from koridor.privacy.notification_kinds import PrivacyNotification
from koridor.privacy.personal_data import PERSONAL_DATA
from koridor.privacy.redaction_job import run_redactions
from koridor.privacy.router import router

PRIVACY_DOMAIN = Domain(
    routers=[router],
    error_codes=list(PrivacyErrorCode),
    notification_kinds=list(PrivacyNotification),
    jobs=[ScheduledJob(run_redactions, timedelta(minutes=1))],
    personal_data=PERSONAL_DATA,
)

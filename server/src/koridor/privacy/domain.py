from koridor.core.domain import Domain
from koridor.privacy.errors import PrivacyErrorCode
from koridor.privacy.notification_kinds import PrivacyNotification
from koridor.privacy.personal_data import PERSONAL_DATA
from koridor.privacy.router import router

PRIVACY_DOMAIN = Domain(
    routers=[router],
    error_codes=list(PrivacyErrorCode),
    notification_kinds=list(PrivacyNotification),
    personal_data=PERSONAL_DATA,
)

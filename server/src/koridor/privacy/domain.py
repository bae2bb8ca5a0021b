from koridor.http.domain import Domain
from koridor.privacy.errors import PrivacyErrorCode
from koridor.privacy.router import router

PRIVACY_DOMAIN = Domain(routers=[router], error_codes=list(PrivacyErrorCode))

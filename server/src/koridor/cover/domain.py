from koridor.cover.errors import CoverErrorCode
from koridor.cover.router import router
from koridor.http.domain import Domain

COVER_DOMAIN = Domain(routers=[router], error_codes=list(CoverErrorCode))

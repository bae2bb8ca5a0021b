from koridor.administration.errors import AdministrationErrorCode
from koridor.administration.router import router
from koridor.core.domain import Domain

ADMINISTRATION_DOMAIN = Domain(routers=[router], error_codes=list(AdministrationErrorCode))

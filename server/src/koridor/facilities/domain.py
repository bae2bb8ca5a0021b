from koridor.facilities.errors import FacilityErrorCode
from koridor.facilities.router import router
from koridor.http.domain import Domain

FACILITIES_DOMAIN = Domain(routers=[router], error_codes=list(FacilityErrorCode))

from koridor.http.domain import Domain
from koridor.staff.errors import StaffErrorCode
from koridor.staff.router import router

STAFF_DOMAIN = Domain(routers=[router], error_codes=list(StaffErrorCode))

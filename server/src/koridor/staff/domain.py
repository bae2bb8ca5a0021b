from koridor.core.domain import Domain
from koridor.staff.router import router

STAFF_DOMAIN = Domain(routers=[router])

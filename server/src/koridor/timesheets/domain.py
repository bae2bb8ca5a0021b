from koridor.core.domain import Domain
from koridor.timesheets.router import router

TIMESHEETS_DOMAIN = Domain(routers=[router])

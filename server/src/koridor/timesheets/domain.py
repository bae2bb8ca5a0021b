from koridor.http.domain import Domain
from koridor.timesheets.router import router

TIMESHEETS_DOMAIN = Domain(routers=[router])

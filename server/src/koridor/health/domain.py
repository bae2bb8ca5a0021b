from koridor.health.router import router
from koridor.http.domain import Domain

HEALTH_DOMAIN = Domain(routers=[router])

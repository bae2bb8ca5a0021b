from koridor.core.domain import Domain
from koridor.health.router import router

HEALTH_DOMAIN = Domain(routers=[router])

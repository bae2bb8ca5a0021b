from koridor.core.domain import Domain
from koridor.home.router import router

HOME_DOMAIN = Domain(routers=[router])

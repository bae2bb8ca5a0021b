from koridor.home.router import router
from koridor.http.domain import Domain

HOME_DOMAIN = Domain(routers=[router])

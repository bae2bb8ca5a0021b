from koridor.core.domain import Domain
from koridor.links.router import router

LINKS_DOMAIN = Domain(routers=[router])

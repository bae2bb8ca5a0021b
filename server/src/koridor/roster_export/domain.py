from koridor.core.domain import Domain
from koridor.roster_export.router import router

ROSTER_EXPORT_DOMAIN = Domain(routers=[router])

from koridor.approvals.router import router
from koridor.core.domain import Domain

APPROVALS_DOMAIN = Domain(routers=[router])

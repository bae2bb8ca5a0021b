from koridor.approvals.router import router
from koridor.http.domain import Domain

APPROVALS_DOMAIN = Domain(routers=[router])

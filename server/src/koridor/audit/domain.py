from koridor.audit.router import router
from koridor.http.domain import Domain

AUDIT_DOMAIN = Domain(routers=[router])

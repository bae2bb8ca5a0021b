from koridor.audit.personal_data import PERSONAL_DATA
from koridor.audit.router import router
from koridor.core.domain import Domain

AUDIT_DOMAIN = Domain(routers=[router], personal_data=PERSONAL_DATA)

from koridor.core.domain import Domain
from koridor.reports import maintenance_router
from koridor.reports.errors import ReportErrorCode
from koridor.reports.router import router

REPORTS_DOMAIN = Domain(
    routers=[router, maintenance_router.router], error_codes=list(ReportErrorCode)
)

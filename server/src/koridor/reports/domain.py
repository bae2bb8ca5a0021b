from koridor.core.domain import Domain
from koridor.reports.errors import ReportErrorCode
from koridor.reports.router import router

REPORTS_DOMAIN = Domain(routers=[router], error_codes=list(ReportErrorCode))

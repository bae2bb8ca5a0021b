from koridor.http.domain import Domain

REPORTS_DOMAIN = Domain()

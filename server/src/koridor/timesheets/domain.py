from koridor.http.domain import Domain

TIMESHEETS_DOMAIN = Domain()

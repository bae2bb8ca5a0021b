from koridor.http.domain import Domain

MAINTENANCE_DOMAIN = Domain()

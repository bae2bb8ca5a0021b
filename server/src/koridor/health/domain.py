from koridor.http.domain import Domain

HEALTH_DOMAIN = Domain()

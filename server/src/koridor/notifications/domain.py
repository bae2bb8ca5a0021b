from koridor.http.domain import Domain

NOTIFICATIONS_DOMAIN = Domain()

from koridor.http.domain import Domain

PRIVACY_DOMAIN = Domain()

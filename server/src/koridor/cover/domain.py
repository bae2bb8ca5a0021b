from koridor.http.domain import Domain

COVER_DOMAIN = Domain()

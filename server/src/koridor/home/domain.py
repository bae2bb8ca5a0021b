from koridor.http.domain import Domain

HOME_DOMAIN = Domain()

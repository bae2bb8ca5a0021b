from koridor.http.domain import Domain

FILES_DOMAIN = Domain()

from koridor.http.domain import Domain

LEAVE_DOMAIN = Domain()

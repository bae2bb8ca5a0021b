from koridor.http.domain import Domain

SHIFTS_DOMAIN = Domain()

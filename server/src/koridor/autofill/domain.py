from koridor.http.domain import Domain

AUTOFILL_DOMAIN = Domain()

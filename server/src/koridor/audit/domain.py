from koridor.http.domain import Domain

AUDIT_DOMAIN = Domain()

from koridor.http.domain import Domain

APPROVALS_DOMAIN = Domain()

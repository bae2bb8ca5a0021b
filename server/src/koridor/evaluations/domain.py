from koridor.http.domain import Domain

EVALUATIONS_DOMAIN = Domain()

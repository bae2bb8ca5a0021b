from koridor.evaluations.errors import EvaluationErrorCode
from koridor.evaluations.router import router
from koridor.http.domain import Domain

EVALUATIONS_DOMAIN = Domain(routers=[router], error_codes=list(EvaluationErrorCode))

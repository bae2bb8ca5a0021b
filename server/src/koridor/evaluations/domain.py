from koridor.core.domain import Domain
from koridor.evaluations.errors import EvaluationErrorCode
from koridor.evaluations.notification_kinds import EvaluationNotification
from koridor.evaluations.personal_data import PERSONAL_DATA
from koridor.evaluations.router import router

EVALUATIONS_DOMAIN = Domain(
    routers=[router],
    error_codes=list(EvaluationErrorCode),
    notification_kinds=list(EvaluationNotification),
    personal_data=PERSONAL_DATA,
)

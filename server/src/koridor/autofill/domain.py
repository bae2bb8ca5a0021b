from koridor.autofill.errors import AutofillErrorCode
from koridor.autofill.router import router
from koridor.autofill.schemas import AutofillProgress
from koridor.core.domain import Domain

AUTOFILL_DOMAIN = Domain(
    routers=[router], error_codes=list(AutofillErrorCode), server_event_payloads=[AutofillProgress]
)

from koridor.core.domain import Domain
from koridor.cover.errors import CoverErrorCode
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.personal_data import PERSONAL_DATA
from koridor.cover.resolution import resolve_week_requests
from koridor.cover.router import router

COVER_DOMAIN = Domain(
    routers=[router],
    error_codes=list(CoverErrorCode),
    notification_kinds=list(CoverNotification),
    personal_data=PERSONAL_DATA,
    week_publication_handlers=[resolve_week_requests],
)

from datetime import timedelta

from koridor.auth.errors import AuthErrorCode
from koridor.auth.jobs import delete_expired_credentials
from koridor.auth.router import router
from koridor.http.domain import Domain, ScheduledJob

AUTH_DOMAIN = Domain(
    routers=[router],
    error_codes=list(AuthErrorCode),
    jobs=[ScheduledJob(delete_expired_credentials, timedelta(hours=1))],
)

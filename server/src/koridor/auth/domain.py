from datetime import timedelta

from koridor.auth.jobs import delete_expired_credentials
from koridor.auth.personal_data import PERSONAL_DATA
from koridor.auth.router import router
from koridor.core.domain import Domain, ScheduledJob

AUTH_DOMAIN = Domain(
    routers=[router],
    jobs=[ScheduledJob(delete_expired_credentials, timedelta(hours=1))],
    personal_data=PERSONAL_DATA,
)

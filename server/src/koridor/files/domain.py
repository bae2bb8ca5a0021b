from datetime import timedelta

from koridor.core.domain import Domain, ScheduledJob
from koridor.files.errors import FileErrorCode
from koridor.files.jobs import delete_unattached_files
from koridor.files.personal_data import PERSONAL_DATA
from koridor.files.router import router

FILES_DOMAIN = Domain(
    routers=[router],
    error_codes=list(FileErrorCode),
    jobs=[ScheduledJob(delete_unattached_files, timedelta(hours=1))],
    personal_data=PERSONAL_DATA,
)

from datetime import timedelta

from koridor.files.errors import FileErrorCode
from koridor.files.jobs import delete_unattached_files
from koridor.files.router import router
from koridor.http.domain import Domain, ScheduledJob

FILES_DOMAIN = Domain(
    routers=[router],
    error_codes=list(FileErrorCode),
    jobs=[ScheduledJob(delete_unattached_files, timedelta(hours=1))],
)

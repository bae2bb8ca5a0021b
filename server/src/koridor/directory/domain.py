from koridor.core.domain import Domain
from koridor.directory.personal_data import PERSONAL_DATA
from koridor.directory.router import router
from koridor.directory.staff_errors import StaffErrorCode
from koridor.directory.staff_queries import select_department_staff

DIRECTORY_DOMAIN = Domain(
    routers=[router],
    error_codes=list(StaffErrorCode),
    department_dependents={"staff": select_department_staff},
    personal_data=PERSONAL_DATA,
)

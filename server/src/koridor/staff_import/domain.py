from koridor.core.domain import Domain
from koridor.staff_import.errors import StaffImportErrorCode
from koridor.staff_import.router import router

STAFF_IMPORT_DOMAIN = Domain(routers=[router], error_codes=list(StaffImportErrorCode))

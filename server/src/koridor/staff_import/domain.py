from koridor.core.domain import Domain
from koridor.spreadsheets.errors import SpreadsheetErrorCode
from koridor.staff_import.router import router

STAFF_IMPORT_DOMAIN = Domain(routers=[router], error_codes=list(SpreadsheetErrorCode))

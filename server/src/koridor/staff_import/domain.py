from koridor.http.domain import Domain

STAFF_IMPORT_DOMAIN = Domain()

from koridor.http.domain import Domain

CHAT_DOMAIN = Domain()

"""Access tokens for XOAUTH2, from the OAuth 2.0 client credentials grant."""

import asyncio
from http.client import HTTPException
from ssl import SSLContext
from time import monotonic
from urllib.error import HTTPError
from urllib.parse import urlencode
from urllib.request import urlopen

from pydantic import BaseModel, ValidationError

from koridor.core.mailer import MailDeliveryError, MailFailureCause
from koridor.core.settings import SmtpSettings

REQUEST_TIMEOUT_SECONDS = 10
EXPIRY_MARGIN_SECONDS = 60


class TokenResponse(BaseModel):
    access_token: str
    expires_in: float = 0


class OAuthTokenSource:
    def __init__(self, settings: SmtpSettings, tls_context: SSLContext) -> None:
        self._settings = settings
        self._tls_context = tls_context
        self._token = ""
        self._expiry_time = 0.0

    async def get_token(self) -> str:
        if monotonic() >= self._expiry_time:
            response = await asyncio.to_thread(self._request_token)
            self._token = response.access_token
            self._expiry_time = monotonic() + response.expires_in - EXPIRY_MARGIN_SECONDS
        return self._token

    def discard_token(self) -> None:
        self._expiry_time = 0.0

    def _request_token(self) -> TokenResponse:
        settings = self._settings
        assert settings.oauth_client_secret is not None
        form = {
            "grant_type": "client_credentials",
            "client_id": settings.oauth_client_id,
            "client_secret": settings.oauth_client_secret.get_secret_value(),
            "scope": settings.oauth_scope,
        }
        try:
            with urlopen(
                str(settings.oauth_token_url),
                data=urlencode(form).encode(),
                timeout=REQUEST_TIMEOUT_SECONDS,
                context=self._tls_context,
            ) as response:
                return TokenResponse.model_validate_json(response.read())
        except (OSError, HTTPException, ValidationError) as error:
            status = error.code if isinstance(error, HTTPError) else None
            raise MailDeliveryError(MailFailureCause.AUTHENTICATION_FAILED, status) from None

"""Signed tokens and keyed digests."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID, uuid4

from jose import JWTError, jwt

from koridor.core.clock import get_current_time
from koridor.core.errors import CoreErrorCode, UnauthorizedError
from koridor.core.settings import Settings

ALGORITHM = "HS256"
ACCESS_TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class TokenType:
    audience: str
    lifetime: timedelta


ACCESS_TOKEN = TokenType("koridor:access", timedelta(minutes=15))
REFRESH_TOKEN = TokenType("koridor:refresh", timedelta(days=30))
FACILITY_CREATION_TOKEN = TokenType("koridor:facility-creation", timedelta(hours=1))


@dataclass(frozen=True)
class AccessClaims:
    staff_id: UUID
    auth_session_id: UUID
    expires_at: datetime


def create_invalid_token_error(message: str) -> UnauthorizedError:
    return UnauthorizedError(CoreErrorCode.INVALID_TOKEN, message)


def encode_token(settings: Settings, token_type: TokenType, **claims: str) -> str:
    payload = {
        **claims,
        "aud": token_type.audience,
        "exp": get_current_time() + token_type.lifetime,
        "jti": uuid4().hex,
    }
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> dict[str, Any]:
    return verify_token(settings.secret_key.get_secret_value(), token_type, token)


def verify_token(secret_key: str, token_type: TokenType, token: str) -> dict[str, Any]:
    try:
        return jwt.decode(
            token,
            secret_key,
            algorithms=[ALGORITHM],
            audience=token_type.audience,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        message = f"token is missing, expired or not for audience {token_type.audience}"
        raise create_invalid_token_error(message) from error


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    claims = verify_access_token(settings.secret_key.get_secret_value(), token)
    if claims.expires_at <= get_current_time():
        raise create_invalid_token_error(f"access token expired at {claims.expires_at}")
    return claims


@lru_cache(maxsize=ACCESS_TOKEN_CACHE_SIZE)
def verify_access_token(secret_key: str, token: str) -> AccessClaims:
    """A phone repeats one token for 15 minutes. Revocation is read from the database, not here."""
    payload = verify_token(secret_key, ACCESS_TOKEN, token)
    return AccessClaims(
        staff_id=UUID(payload["sub"]),
        auth_session_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )


def compute_digest(settings: Settings, value: str) -> str:
    """Return an HMAC of `value`, which a copy of the database alone cannot reverse."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()

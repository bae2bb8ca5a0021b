from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel, Token

PhoneKey = Annotated[
    UUID | None,
    Field(description="A secret of the installation. Signing in or refreshing makes it trusted."),
]


class SignOutRequest(ApiModel):
    refresh_token: Token


class RefreshRequest(SignOutRequest):
    phone_key: PhoneKey = None


class SessionTokens(ApiModel):
    staff_id: UUID
    access_token: str
    refresh_token: str


class SignInResult(ApiModel):
    """`tokens` is null without a membership; `facility_creation_token` may then allow one."""

    tokens: SessionTokens | None = None
    facility_creation_token: str | None = None

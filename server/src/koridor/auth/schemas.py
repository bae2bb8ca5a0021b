from typing import Annotated
from uuid import UUID

from pydantic import Field

from koridor.core.schemas import ApiModel, Email, Language, Token


class CodeRequest(ApiModel):
    email: Email
    language: Language


class CodeVerification(CodeRequest):
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$", max_length=6)]


class RefreshRequest(ApiModel):
    refresh_token: Token


class SessionTokens(ApiModel):
    staff_id: UUID
    access_token: str
    refresh_token: str


class SignInResult(ApiModel):
    """`tokens` is null without a membership; `facility_creation_token` may then allow one."""

    tokens: SessionTokens | None = None
    facility_creation_token: str | None = None

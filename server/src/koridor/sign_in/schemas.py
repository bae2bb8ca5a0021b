from typing import Annotated

from pydantic import Field

from koridor.auth.schemas import PhoneKey
from koridor.core.schemas import ApiModel, Email, Language, Token


class CodeRequest(ApiModel):
    email: Email
    language: Language
    phone_key: PhoneKey = None


class CodeVerification(CodeRequest):
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$", max_length=6)]


class LinkVerification(CodeRequest):
    link_token: Token

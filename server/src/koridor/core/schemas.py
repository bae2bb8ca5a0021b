"""The base class and bounded scalar types of every API schema."""

from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class Language(StrEnum):
    TURKISH = "tr"
    ENGLISH = "en"


def normalize_email(value: object) -> object:
    # A Turkish keyboard capitalises "i" as "İ", which str.lower() expands to two code points.
    return value.strip().replace("İ", "i").lower() if isinstance(value, str) else value


def require_ascii_local_part(email: str) -> str:
    """Most mail servers reject an address such as `alı@…`, which is nearly always a typing slip."""
    if not email.rpartition("@")[0].isascii():
        raise ValueError("the part before @ must contain only ASCII characters")
    return email


# PostgreSQL text cannot hold NUL. Every use adds its own max_length.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ClientId = Annotated[
    UUID, Field(default_factory=uuid4, description="Repeating it returns the first result.")
]
Name = Annotated[Text, Field(min_length=1, max_length=120)]
LongText = Annotated[Text, Field(max_length=4000)]
Note = Annotated[Text, Field(max_length=1000)]
Email = Annotated[
    EmailStr,
    Field(max_length=254),
    BeforeValidator(normalize_email),
    AfterValidator(require_ascii_local_part),
]
Token = Annotated[Text, Field(min_length=1, max_length=2000)]
Date = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]

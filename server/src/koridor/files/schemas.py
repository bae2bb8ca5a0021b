import re
import unicodedata
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from koridor.core.schemas import ApiModel, Text

# Path separators, control characters, and the bidirectional controls that disguise an extension.
UNSAFE_NAME_PATTERN = re.compile(r"[/\\\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]|^\.+$")


def sanitize_file_name(name: str) -> str:
    # iOS reports names in decomposed form, in which "Ş" is two code points.
    return UNSAFE_NAME_PATTERN.sub("_", unicodedata.normalize("NFC", name))


class FileUploadFields(ApiModel):
    id: UUID = Field(description="Generated on the device. Repeating it returns the first upload.")
    # React Native percent-encodes a part's filename, so the name is a field of its own.
    name: Annotated[Text, Field(min_length=1, max_length=255), AfterValidator(sanitize_file_name)]


class FileRead(ApiModel):
    """`width` and `height` are set exactly when the file is an image with a thumbnail."""

    id: UUID
    name: str
    mime_type: str
    size_bytes: int
    width: int | None
    height: int | None

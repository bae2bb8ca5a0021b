"""The exception hierarchy. The class sets the HTTP status; the code selects the app's text."""

from enum import StrEnum, auto
from typing import ClassVar

from pydantic import JsonValue
from pydantic_core import to_jsonable_python

from koridor.core.schemas import ApiModel


class CoreErrorCode(StrEnum):
    ACCOUNT_DEACTIVATED = auto()
    ALREADY_EXISTS = auto()
    ARCHIVED_REFERENCE = auto()
    DATABASE_UNAVAILABLE = auto()
    FORBIDDEN = auto()
    INTERNAL_ERROR = auto()
    INVALID_INPUT = auto()
    INVALID_TOKEN = auto()
    INVALID_TRANSITION = auto()
    MAIL_UNAVAILABLE = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    UNKNOWN_REFERENCE = auto()


class ErrorBody(ApiModel):
    code: str
    message: str
    params: dict[str, JsonValue]


class AppError(Exception):
    """`params` reach the app unchanged; `field` names the form field that shows the error."""

    status_code: ClassVar[int] = 500

    def __init__(self, code: StrEnum, message: str, **params: object) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, params=to_jsonable_python(params))


class UnauthorizedError(AppError):
    status_code = 401


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    status_code = 404


class ConflictError(AppError):
    status_code = 409


class PayloadTooLargeError(AppError):
    status_code = 413


class InvalidInputError(AppError):
    status_code = 422


class RateLimitError(AppError):
    status_code = 429


class UnavailableError(AppError):
    status_code = 503


def require_permission(is_permitted: bool, message: str) -> None:
    if not is_permitted:
        raise ForbiddenError(CoreErrorCode.FORBIDDEN, message)

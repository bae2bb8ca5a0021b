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

    def __reduce__(self) -> tuple[object, ...]:
        """Make the error picklable, so that a job in another process can raise it."""
        return type(self), (self.body.code, self.body.message), {"body": self.body}


class UnauthorizedError(AppError):
    status_code = 401


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    status_code = 404


class RequestTimeoutError(AppError):
    status_code = 408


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


def create_rate_limit_error(name: str, *, limit: int, retry_after_seconds: int) -> RateLimitError:
    return RateLimitError(
        CoreErrorCode.RATE_LIMITED,
        f"limit '{name}' of {limit} is reached; retry after {retry_after_seconds} s",
        limitName=name,
        limit=limit,
        retryAfterSeconds=retry_after_seconds,
    )


def require_permission(is_permitted: bool, message: str) -> None:
    if not is_permitted:
        raise ForbiddenError(CoreErrorCode.FORBIDDEN, message)

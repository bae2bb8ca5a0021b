"""Converts database failures to API errors. PostgreSQL's DETAIL is never forwarded."""

from collections.abc import Iterator
from contextlib import contextmanager

from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError

from koridor.core.errors import (
    AppError,
    ConflictError,
    CoreErrorCode,
    ForbiddenError,
    InvalidInputError,
    UnavailableError,
)

ERRORS_BY_SQLSTATE: dict[str, tuple[type[AppError], CoreErrorCode]] = {
    "22003": (InvalidInputError, CoreErrorCode.INVALID_INPUT),  # numeric_value_out_of_range
    "23502": (InvalidInputError, CoreErrorCode.INVALID_INPUT),  # not_null_violation
    "23503": (InvalidInputError, CoreErrorCode.UNKNOWN_REFERENCE),  # foreign_key_violation
    "23505": (ConflictError, CoreErrorCode.ALREADY_EXISTS),  # unique_violation
    "23514": (InvalidInputError, CoreErrorCode.INVALID_INPUT),  # check_violation
    "23P01": (ConflictError, CoreErrorCode.ALREADY_EXISTS),  # exclusion_violation
    "42501": (ForbiddenError, CoreErrorCode.FORBIDDEN),  # insufficient_privilege
    "KR001": (ConflictError, CoreErrorCode.ARCHIVED_REFERENCE),  # require_unarchived_* triggers
}

TRANSIENT_SQLSTATE_PREFIXES = (
    "08",  # connection exception
    "25P03",  # idle_in_transaction_session_timeout
    "40",  # transaction rollback
    "53",  # insufficient resources
    "55P03",  # lock_not_available
    "57",  # operator intervention, which includes statement_timeout
)


def get_driver_error(error: DBAPIError | PostgresError) -> BaseException | None:
    """A PreparedQuery raises asyncpg's error, which any other statement wraps twice."""
    return (error.orig and error.orig.__cause__) if isinstance(error, DBAPIError) else error


def get_constraint_name(error: DBAPIError | PostgresError) -> str | None:
    return getattr(get_driver_error(error), "constraint_name", None)


def create_unavailable_error(cause: str) -> UnavailableError:
    return UnavailableError(CoreErrorCode.DATABASE_UNAVAILABLE, f"database unavailable: {cause}")


@contextmanager
def convert_connection_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, PoolTimeoutError, PostgresError, DBAPIError) as error:
        raise create_unavailable_error(type(error).__name__) from error


@contextmanager
def convert_statement_errors() -> Iterator[None]:
    try:
        yield
    except StaleDataError as error:
        raise ForbiddenError(CoreErrorCode.FORBIDDEN, "the write matched no row") from error
    except (DBAPIError, PostgresError) as error:
        sqlstate = getattr(get_driver_error(error), "sqlstate", None) or ""
        is_disconnected = isinstance(error, DBAPIError) and error.connection_invalidated
        if is_disconnected or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES):
            raise create_unavailable_error(f"SQLSTATE {sqlstate}") from error
        if sqlstate not in ERRORS_BY_SQLSTATE:
            raise
        error_class, code = ERRORS_BY_SQLSTATE[sqlstate]
        message = f"write rejected: SQLSTATE {sqlstate}, constraint {get_constraint_name(error)}"
        raise error_class(code, message) from error

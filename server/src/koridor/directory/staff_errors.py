from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from enum import StrEnum, auto

from sqlalchemy.exc import IntegrityError

from koridor.core.database_errors import get_constraint_name
from koridor.core.errors import AppError, ConflictError


class StaffErrorCode(StrEnum):
    EMAIL_TAKEN = auto()
    LAST_ADMIN = auto()
    STAFF_ALREADY_JOINED = auto()
    STAFF_ANONYMIZED = auto()
    STAFF_INACTIVE = auto()
    STAFF_NUMBER_TAKEN = auto()


@contextmanager
def convert_constraint_error(constraint_name: str, app_error: AppError) -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        if get_constraint_name(error) == constraint_name:
            raise app_error from error
        raise


def convert_email_taken_error() -> AbstractContextManager[None]:
    error = ConflictError(
        StaffErrorCode.EMAIL_TAKEN, "email belongs to another staff record", field="email"
    )
    return convert_constraint_error("staff_contacts_email_key", error)


def convert_last_admin_error() -> AbstractContextManager[None]:
    error = ConflictError(StaffErrorCode.LAST_ADMIN, "the facility must keep an active admin")
    return convert_constraint_error("facility_has_active_admin", error)

from collections.abc import Sequence

from pydantic_core import ErrorDetails

from koridor.core.errors import CoreErrorCode, InvalidInputError


def convert_validation_errors(errors: Sequence[ErrorDetails]) -> InvalidInputError:
    """Report the first error by location. The rejected value is omitted: it may be personal."""
    location = [str(part) for part in errors[0]["loc"]] or ["body"]
    return InvalidInputError(
        CoreErrorCode.INVALID_INPUT,
        f"{'.'.join(location)}: {errors[0]['msg']}",
        field=location[-1],
    )

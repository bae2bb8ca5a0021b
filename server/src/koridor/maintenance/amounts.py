"""Decimal types. They are strings in JSON, so that no value passes through a float."""

import re
from decimal import Decimal
from functools import partial
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainSerializer

COST_PATTERN = r"^[0-9]{1,8}(\.[0-9]{1,2})?$"
UNIT_COST_PATTERN = r"^[0-9]{1,8}(\.[0-9]{1,4})?$"
QUANTITY_PATTERN = r"^[0-9]{1,6}(\.[0-9]{1,3})?$"


def parse_decimal(value: object, *, pattern: str) -> Decimal:
    if not isinstance(value, str) or not re.fullmatch(pattern, value):
        raise ValueError(f"value must be a string that matches {pattern}")
    return Decimal(value)


def format_decimal(value: Decimal) -> str:
    # asyncpg decodes 20000 as Decimal("2E+4"), which str() would leave in exponent notation.
    return f"{value:f}"


def create_decimal_validator(pattern: str) -> BeforeValidator:
    return BeforeValidator(
        partial(parse_decimal, pattern=pattern),
        json_schema_input_type=Annotated[str, Field(pattern=pattern)],
    )


Cost = Annotated[Decimal, create_decimal_validator(COST_PATTERN)]
UnitCost = Annotated[Decimal, create_decimal_validator(UNIT_COST_PATTERN)]
Quantity = Annotated[Decimal, Field(gt=0), create_decimal_validator(QUANTITY_PATTERN)]
DecimalString = Annotated[Decimal, PlainSerializer(format_decimal)]

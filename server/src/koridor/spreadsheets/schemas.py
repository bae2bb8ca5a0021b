from typing import Annotated

from pydantic import Field

from koridor.core.schemas import ApiModel

MAX_COLUMN_COUNT = 256

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]


class SheetColumn(ApiModel):
    index: int
    header: str
    samples: list[str] = Field(description="The first distinct values.")


class SheetLayout(ApiModel):
    columns: list[SheetColumn] = Field(description="Those with a header or a value.")
    mapping: dict[str, int] = Field(description="The column index of each mapped field.")

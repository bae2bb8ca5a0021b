from typing import Any, TypeVar

from sqlalchemy import Result

from koridor.core.schemas import ApiModel

SchemaT = TypeVar("SchemaT", bound=ApiModel)


def parse_rows(schema: type[SchemaT], result: Result[*tuple[Any, ...]]) -> list[SchemaT]:
    """Validate dicts, because a Row raises an error for each camelCase alias that is looked up."""
    keys = list(result.keys())
    return [schema.model_validate(dict(zip(keys, row, strict=True))) for row in result.all()]

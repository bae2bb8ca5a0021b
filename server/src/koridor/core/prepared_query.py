"""Frequent statements, which SQLAlchemy compiles once and asyncpg runs directly."""

from collections.abc import Callable, Mapping
from typing import Any, NamedTuple

from sqlalchemy import ClauseElement, Dialect
from sqlalchemy.sql.compiler import SQLCompiler


class Parameter(NamedTuple):
    name: str
    convert_value: Callable[[Any], Any] | None


class CompiledQuery(NamedTuple):
    sql: str
    parameters: list[Parameter]
    constants: dict[str, Any]

    def list_arguments(self, values: Mapping[str, object]) -> tuple[object, ...]:
        all_values = {**self.constants, **values}
        return tuple(
            convert_value(all_values[name]) if convert_value else all_values[name]
            for name, convert_value in self.parameters
        )


class PreparedQuery:
    """A module constant for `Session.fetch_rows`, with a `bindparam` for each variable value.

    Its rows hold the driver's values, so an enum is a plain string. Python-side column defaults do
    not apply, and a list parameter is an array (`any_`), not an `in_`.
    """

    def __init__(self, statement: ClauseElement) -> None:
        self._statement = statement
        self._compiled: CompiledQuery | None = None

    def get_compiled(self, dialect: Dialect) -> CompiledQuery:
        self._compiled = self._compiled or compile_query(self._statement, dialect)
        return self._compiled


def compile_query(statement: ClauseElement, dialect: Dialect) -> CompiledQuery:
    compiler = statement.compile(dialect=dialect)
    assert isinstance(compiler, SQLCompiler)
    variable_names = {name for name, bind in compiler.binds.items() if bind.required}
    # Expands each constant `in_` list into one parameter per element.
    state = compiler.construct_expanded_state(dict.fromkeys(variable_names), escape_names=False)
    converters = {
        name: bind.type.dialect_impl(dialect).bind_processor(dialect)
        for name, bind in compiler.binds.items()
    } | dict(state.processors)
    return CompiledQuery(
        sql=state.statement,
        parameters=[Parameter(name, converters.get(name)) for name in state.positiontup or ()],
        constants={
            name: value for name, value in state.parameters.items() if name not in variable_names
        },
    )

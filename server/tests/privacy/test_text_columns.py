from sqlalchemy import Enum

from koridor.core.models import Base
from koridor.domains import DOMAINS
from koridor.privacy.anonymization import CLEARED_STAFF_COLUMNS

SELECT_TEXT_COLUMNS = """
    SELECT table_name, column_name
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
        AND udt_name IN ('text', 'varchar', '_text', 'bytea', 'jsonb')
        AND table_name <> 'alembic_version' AND column_name <> 'field_updated_at'
"""


def list_declared_columns():
    columns = [attribute.expression for attribute in CLEARED_STAFF_COLUMNS]
    for data in (domain.personal_data for domain in DOMAINS):
        columns += (attribute.expression for attribute in data.impersonal_columns)
        columns += (entry.expression for source in data.text_sources for entry in source.columns)
        for erasure in data.erasures:
            columns += erasure.table.columns if erasure.is_delete else ()
    return columns


def list_enum_columns():
    tables = Base.metadata.tables.values()
    return [column for table in tables for column in table.c if isinstance(column.type, Enum)]


async def test_erasure_handles_every_text_column_or_lists_it_as_impersonal(hospital):
    text_columns = set(map(tuple, await hospital.execute_owner_sql(SELECT_TEXT_COLUMNS)))

    known_columns = [*list_declared_columns(), *list_enum_columns()]

    unknown_columns = text_columns - {(column.table.name, column.name) for column in known_columns}
    # A constant that serves a foreign key, which the model does not map.
    assert unknown_columns == {("department_managers", "role")}

import pytest
from sqlalchemy import select

from koridor.core.models import Base
from tests.support.users import execute_sql


async def test_every_table_has_row_security(hospital):
    unprotected_tables = await hospital.execute_owner_sql(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND NOT rowsecurity"
    )

    assert unprotected_tables == []


async def test_request_connections_use_the_restricted_role(nurse):
    assert await nurse.execute_sql("SELECT current_user") == [("koridor_app",)]


@pytest.mark.usefixtures("task_id")
async def test_no_identity_reads_no_rows(context):
    engine = context.database.restricted_engine
    tables = await execute_sql(
        engine,
        "SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace"
        " AND relkind IN ('r', 'v') AND has_table_privilege(oid, 'SELECT')",
    )

    row_counts = {len(await execute_sql(engine, f"SELECT 1 FROM {table}")) for (table,) in tables}

    assert row_counts == {0}


@pytest.mark.parametrize("table", Base.metadata.sorted_tables, ids=str)
async def test_model_columns_exist_in_the_migrated_table(context, table):
    async with context.database.owner_engine.connect() as connection:
        result = await connection.execute(select(table).limit(0))

    assert list(result.keys()) == [column.name for column in table.columns]

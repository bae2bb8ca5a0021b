"""Restores the rows that a write changed, so that each request meets the same records."""

from sqlalchemy import MetaData


class TableSnapshot:
    def __init__(self, table):
        name, copy = table.name, f"snapshot.{table.name}"
        column_names = [column.name for column in table.columns if column.computed is None]
        columns = ", ".join(column_names)
        key = ", ".join(table.primary_key.columns.keys())
        assignments = ", ".join(f"{column} = excluded.{column}" for column in column_names)
        added_rows = f"FROM {name} WHERE ({key}) NOT IN (SELECT {key} FROM {copy})"
        missing_rows = f"TABLE {copy} EXCEPT SELECT {columns} FROM {name}"

        self.create_copy = f"CREATE TABLE {copy} AS SELECT {columns} FROM {name}"
        self.select_name_if_changed = (
            f"SELECT '{name}' WHERE EXISTS (SELECT {added_rows}) OR EXISTS ({missing_rows})"
        )
        self.delete_added_rows = f"DELETE {added_rows}"
        self.upsert_missing_rows = (
            f"INSERT INTO {name} ({columns}) ({missing_rows})"
            f" ON CONFLICT ({key}) DO UPDATE SET {assignments}"
        )


def combine_statements(statements):
    """Foreign keys are checked at the end of a statement, so the order of tables is free."""
    steps = (f"step_{index} AS ({statement})" for index, statement in enumerate(statements))
    return f"WITH {', '.join(steps)} SELECT 1"


async def create_snapshot(context):
    """Copy every table and return the function that restores the copy."""
    engine, metadata = context.database.owner_engine, MetaData()
    async with engine.begin() as connection:
        await connection.run_sync(metadata.reflect)
        snapshots = {name: TableSnapshot(table) for name, table in metadata.tables.items()}
        await connection.exec_driver_sql("CREATE SCHEMA snapshot")
        for snapshot in snapshots.values():
            await connection.exec_driver_sql(snapshot.create_copy)
    select_changed_names = " UNION ALL ".join(
        snapshot.select_name_if_changed for snapshot in snapshots.values()
    )

    async def restore_snapshot():
        await context.background_tasks.wait_until_idle()
        async with engine.begin() as connection:
            names = (await connection.exec_driver_sql(select_changed_names)).scalars().all()
            if not names:
                return
            for statement in (
                "SET CONSTRAINTS ALL IMMEDIATE",
                *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in names),
                combine_statements(snapshots[name].delete_added_rows for name in names),
                combine_statements(snapshots[name].upsert_missing_rows for name in names),
                *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in names),
            ):
                await connection.exec_driver_sql(statement)

    return restore_snapshot

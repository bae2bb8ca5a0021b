from pathlib import Path

from alembic import op
from sqlalchemy.ext.asyncio import AsyncConnection


def execute_sql_script(revision_path: str) -> None:
    """Run the .sql file that has the same stem as the revision module."""
    script = Path(revision_path).with_suffix(".sql").read_text(encoding="utf-8")

    async def execute_statements(connection: AsyncConnection) -> None:
        # SQLAlchemy prepares each statement, and a prepared statement holds only one command.
        driver_connection = (await connection.get_raw_connection()).driver_connection
        assert driver_connection is not None
        await driver_connection.execute(script)

    op.run_async(execute_statements)

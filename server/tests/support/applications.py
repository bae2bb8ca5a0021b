from contextlib import asynccontextmanager
from uuid import uuid4

from sqlalchemy import event

from dev.context import create_dev_context
from dev.database import create_database, drop_database
from koridor.app import create_app


def reject_locals(_connection, _cursor, statement, *_arguments):
    """Without a transaction these would end with their statement, and raise no error."""
    assert "set_config" not in statement, "a local setting needs TransactionDep"
    assert "advisory_xact_lock" not in statement, "a transaction's lock needs TransactionDep"


@asynccontextmanager
async def open_isolated_app(upload_directory, **options):
    """Yield an application on a new, empty database, and drop the database afterwards."""
    database_name = f"koridor_test_{uuid4().hex}"
    context = create_dev_context(
        await create_database(database_name), upload_directory=upload_directory, **options
    )
    # Tests create past records by dating their outbox items.
    context.settings.max_edit_age_days = 36_500
    event.listen(context.database.read_engine.sync_engine, "before_cursor_execute", reject_locals)
    try:
        yield create_app(context)
    finally:
        await context.background_tasks.wait_until_idle()
        context.executors.shut_down()
        await context.database.close_connections()
        await drop_database(database_name)

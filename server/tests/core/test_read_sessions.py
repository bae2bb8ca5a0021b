import asyncio

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from koridor.core.access import open_read_session
from koridor.core.tokens import decode_access_token


async def test_read_session_cannot_write(context, manager, task_id):
    claims = decode_access_token(context.settings, manager.tokens.access_token)

    async with open_read_session(context, claims) as (session, _):
        with pytest.raises(DBAPIError, match="read-only transaction"):
            await session.execute(text("UPDATE tasks SET title = 'Changed'"))


async def test_pooled_connections_read_as_each_caller(nurse, other_department_nurse, task_id):
    users = [nurse, other_department_nurse] * 20

    responses = await asyncio.gather(*(user.get(f"/tasks/{task_id}") for user in users))

    assert [response.status_code for response in responses] == [200, 403] * 20


async def test_transaction_leaves_no_identity_on_its_connection(context, nurse, task_id):
    await nurse.send_item("task.comment", task_id, {"text": "Which cart?"})

    async with context.database.restricted_engine.connect() as connection:
        assert await connection.scalar(text("SELECT get_current_staff_id()")) is None

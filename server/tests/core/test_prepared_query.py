from uuid import UUID, uuid4

import pytest
from sqlalchemy import bindparam, func, select, text

from koridor.core.errors import AppError
from koridor.core.prepared_query import PreparedQuery
from koridor.core.transactions import begin_owner_transaction
from koridor.tasks.models import Task, TaskStatus

SELECT_TITLE = PreparedQuery(select(Task.title).where(Task.id == bindparam("task_id")))
RENAME_TASK = PreparedQuery(text("UPDATE tasks SET title = :title WHERE id = :task_id"))


async def test_constants_and_variables_reach_their_parameters(context, task_id):
    query = PreparedQuery(
        select(Task.status).where(
            Task.status.in_([TaskStatus.BLOCKED, TaskStatus.OPEN]), Task.id == bindparam("task_id")
        )
    )

    async with begin_owner_transaction(context) as session:
        results = [await session.fetch_rows(query, task_id=task_id) for _ in range(2)]

    assert results == [[{"status": "open"}]] * 2


async def test_missing_value_is_an_error(context):
    async with begin_owner_transaction(context) as session:
        with pytest.raises(KeyError, match="task_id"):
            await session.fetch_rows(SELECT_TITLE)


async def test_query_sees_the_unflushed_changes_of_its_session(context, task_id):
    async with begin_owner_transaction(context) as session:
        task = await session.get_one(Task, UUID(task_id))
        task.title = "Changed"

        assert await session.fetch_value(SELECT_TITLE, task_id=task_id) == "Changed"


async def test_first_statement_is_rolled_back_with_its_transaction(context, nurse, task_id):
    async def rename_then_fail():
        async with begin_owner_transaction(context) as session:
            await session.fetch_rows(RENAME_TASK, title="Changed", task_id=task_id)
            raise ZeroDivisionError

    with pytest.raises(ZeroDivisionError):
        await rename_then_fail()

    assert (await nurse.get_json(f"/tasks/{task_id}"))["title"] != "Changed"


async def test_constraint_violation_becomes_an_api_error(context, task_id):
    query = PreparedQuery(text("UPDATE tasks SET assignee_id = :staff_id WHERE id = :task_id"))

    async def assign_unknown_staff():
        async with begin_owner_transaction(context) as session:
            await session.scalar(select(func.now()))
            await session.fetch_rows(query, staff_id=uuid4(), task_id=task_id)

    with pytest.raises(AppError) as error:
        await assign_unknown_staff()

    assert error.value.body.code == "unknown_reference"

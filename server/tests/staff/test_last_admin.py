import asyncio

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.staff import set_roles

DEMOTE = "DELETE FROM staff_roles WHERE staff_id = :id"
DEACTIVATE = "UPDATE staff SET is_active = false WHERE id = :id"


async def wait_until_blocked_or_done(hospital, task):
    statement = (
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event = 'advisory'"
    )
    while not task.done():
        if await hospital.execute_owner_sql(statement):
            return


async def test_last_admin_cannot_be_demoted(admin):
    response = await set_roles(admin, admin.id, "staff")

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_last_admin_cannot_be_deactivated(admin):
    response = await admin.post(f"/staff/{admin.id}/deactivate")

    assert (response.status_code, response.json()["code"]) == (409, "last_admin")


async def test_deactivated_admin_does_not_count(hospital, admin, second_admin):
    await hospital.deactivate_user(second_admin)

    assert (await set_roles(admin, admin.id, "staff")).json()["code"] == "last_admin"


@pytest.mark.usefixtures("second_admin")
async def test_one_of_two_admins_demotes_themselves(admin):
    assert (await set_roles(admin, admin.id, "staff")).json()["roles"] == ["staff"]


@pytest.mark.usefixtures("second_admin")
async def test_one_of_two_admins_deactivates_themselves(admin):
    assert (await admin.post(f"/staff/{admin.id}/deactivate")).json()["isActive"] is False


async def test_simultaneous_self_demotions_keep_one_admin(admin, second_admin):
    responses = await asyncio.gather(
        set_roles(admin, admin.id, "staff"), set_roles(second_admin, second_admin.id, "staff")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_mutual_deactivations_keep_one_admin(admin, second_admin):
    responses = await asyncio.gather(
        admin.post(f"/staff/{second_admin.id}/deactivate"),
        second_admin.post(f"/staff/{admin.id}/deactivate"),
    )

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]


@pytest.mark.parametrize("statement", [DEMOTE, DEACTIVATE])
async def test_last_admin_cannot_be_removed_by_sql(admin, statement):
    with pytest.raises(IntegrityError, match="must keep an active admin"):
        await admin.execute_sql(statement, id=admin.id)


@pytest.mark.parametrize("statement", [DEMOTE, DEACTIVATE])
async def test_overlapping_sql_transactions_keep_one_admin(
    context, hospital, admin, second_admin, statement
):
    async with context.database.owner_engine.begin() as connection:
        await connection.execute(text(DEMOTE), {"id": admin.id})
        removal = asyncio.create_task(second_admin.execute_sql(statement, id=second_admin.id))
        await wait_until_blocked_or_done(hospital, removal)

    with pytest.raises(IntegrityError, match="must keep an active admin"):
        await removal

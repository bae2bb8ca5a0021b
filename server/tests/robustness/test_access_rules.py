"""Each rule is tried as every user, including the admin of another facility."""

import pytest
from sqlalchemy.exc import DBAPIError

from tests.robustness.dataset import ACCESS_RULES
from tests.robustness.examples import build_example
from tests.robustness.operations import OPERATIONS, get_status

INSUFFICIENT_PRIVILEGE = "42501"
EMPTY_PAGE = b'{"items":[],"nextCursor":null}'


@pytest.fixture
def is_permitted(dataset, send_request, restore_snapshot):
    async def try_operation(user, operation):
        request = build_example(operation.schema, dataset.get_values(operation))
        response = await send_request(operation, user, request)
        assert get_status(response) < 500
        return get_status(response) < 400 and response.content != EMPTY_PAGE

    async def try_statement(user, statement):
        try:
            has_rows = bool(await user.execute_sql(statement, **dataset.get_common_values()))
        except DBAPIError as error:
            if error.orig.sqlstate != INSUFFICIENT_PRIVILEGE:
                raise
            return False
        if has_rows and not statement.startswith("SELECT"):
            await restore_snapshot()
        return has_rows

    async def try_access(user, access):
        if access in OPERATIONS:
            return await try_operation(user, OPERATIONS[access])
        return await try_statement(user, access)

    return try_access


@pytest.mark.parametrize(
    ("access", "expected_users"),
    [
        pytest.param(access, rule.permitted_users, id=f"{rule.name}: {access}")
        for rule in ACCESS_RULES
        for access in (*rule.operations, *rule.statements)
    ],
)
async def test_exactly_the_permitted_users_have_access(
    dataset, other_dataset, is_permitted, access, expected_users
):
    users = dataset.users | {"other_facility_admin": other_dataset.users["admin"]}

    permitted_users = {name for name, user in users.items() if await is_permitted(user, access)}

    assert permitted_users == expected_users


@pytest.mark.parametrize(
    ("operation_name", "value_name", "permitted_users"),
    [
        pytest.param(name, value_name, rule.permitted_users, id=f"{rule.name}: {name}")
        for rule in ACCESS_RULES
        for name, value_name in rule.lists.items()
    ],
)
async def test_list_shows_a_record_only_to_permitted_users(
    dataset, other_dataset, send_request, operation_name, value_name, permitted_users
):
    users = dataset.users | {"other_facility_admin": other_dataset.users["admin"]}
    operation = OPERATIONS[operation_name]
    values = dataset.get_values(operation)
    request = build_example(operation.schema, values)

    readers = {
        name
        for name, user in users.items()
        if (response := await send_request(operation, user, request)).is_success
        and values[value_name] in response.text
    }

    assert set() < readers <= permitted_users


def test_every_operation_has_a_rule():
    covered_names = {name for rule in ACCESS_RULES for name in (*rule.operations, *rule.lists)}

    assert OPERATIONS.keys() - covered_names == set()

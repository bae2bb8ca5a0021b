"""Every operation answers bad input without a server error, also as an outbox item's status."""

import json

import pytest

from tests.robustness.examples import build_example, list_variants
from tests.robustness.extreme_values import EXTREME_PERIODS, list_extreme_values
from tests.robustness.operations import OPERATIONS, get_status
from tests.robustness.random_values import generate_values


def list_operation_names(field_format):
    """List the operations that have a string field of `field_format`."""
    declaration = f'"format": "{field_format}"'
    return [name for name, entry in OPERATIONS.items() if declaration in json.dumps(entry.schema)]


@pytest.fixture(params=OPERATIONS)
def operation(request):
    return OPERATIONS[request.param]


@pytest.fixture
def values(dataset, operation):
    return dataset.get_values(operation)


@pytest.fixture
async def sender(dataset, operation, values, send_request):
    """A user whose valid request succeeds, so that its variants reach the service."""
    errors = {}
    for role, user in dataset.users.items():
        response = await send_request(operation, user, build_example(operation.schema, values))
        if get_status(response) < 400:
            return user
        errors[role] = response.text[:300]
    pytest.fail(f"dataset.py has no values that make {operation.name} succeed: {errors}")


@pytest.fixture
def list_failures(operation, sender, send_request, list_logged_errors):
    async def send_requests(requests):
        failed_requests = [
            request
            for request in requests
            if get_status(await send_request(operation, sender, request)) >= 500
        ]
        return failed_requests + list_logged_errors()

    return send_requests


async def test_no_extreme_value_causes_a_server_error(operation, values, list_failures):
    requests = list_variants(operation.schema, values, list_extreme_values)

    assert await list_failures(requests) == []


async def test_no_random_request_causes_a_server_error(operation, values, list_failures):
    assert await list_failures(generate_values(operation.schema, values)) == []


@pytest.mark.parametrize("operation", list_operation_names("date"), indirect=True)
async def test_no_extreme_period_causes_a_server_error(operation, values, list_failures):
    """One extreme date alone is rejected for its distance from the request's other dates."""
    requests = [build_example(operation.schema, values | period) for period in EXTREME_PERIODS]

    assert await list_failures(requests) == []


@pytest.mark.parametrize("operation", list_operation_names("uuid"), indirect=True)
async def test_no_id_of_another_facility_causes_a_server_error(
    operation, values, other_dataset, list_failures
):
    other_values = other_dataset.get_values(operation)

    def list_other_ids(schema, name):
        is_id = schema.get("format") == "uuid"
        return [other_values.get(name) or other_values["fileId"]] if is_id else []

    assert await list_failures(list_variants(operation.schema, values, list_other_ids)) == []

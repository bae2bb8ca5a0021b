import pytest

from tests.support.checks import create_template, list_occurrences, run_job, simulate_downtime


@pytest.fixture
async def template(hospital, manager):
    return await create_template(manager, hospital.department_id)


@pytest.fixture
async def check_id(manager, template):
    """The open occurrence of `template`."""
    return (await list_occurrences(manager))[0]["id"]


@pytest.fixture
async def missed_check(hospital, manager, template):
    """Yesterday's occurrence of `template`, which closed two hours ago."""
    await simulate_downtime(hospital, day_count=2)
    await run_job(hospital)
    return (await list_occurrences(manager))[0]

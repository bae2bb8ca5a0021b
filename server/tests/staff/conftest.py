import pytest


@pytest.fixture
async def second_admin(hospital):
    return await hospital.create_user(roles=["admin"], department_id=None)

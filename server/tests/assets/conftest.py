import pytest

from tests.support.assets import create_asset, create_maintenance_manager


@pytest.fixture
async def asset_id(hospital, admin):
    details = {"assetNumber": "00412", "serialNumber": "VP7-220431", "location": "Bed 4"}
    return await create_asset(admin, hospital.department_id, **details)


@pytest.fixture
async def maintenance_manager(hospital):
    return await create_maintenance_manager(hospital)

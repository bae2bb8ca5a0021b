from datetime import timedelta

import pytest

from koridor.core.clock import get_current_time
from tests.support.files import upload_image
from tests.support.maintenance import add_material, create_ticket, get_accepted_ticket


@pytest.fixture
def get_past_time():
    now = get_current_time()
    return lambda **duration: now - timedelta(**duration)


@pytest.fixture
async def reported_ticket_id(hospital, nurse, get_past_time):
    """An unassigned ticket that the nurse reported two hours ago."""
    return await create_ticket(nurse, hospital.department_id, updated_at=get_past_time(hours=2))


@pytest.fixture
async def ticket_id(reported_ticket_id, technician, get_past_time):
    """The nurse's ticket, which the technician claimed an hour ago."""
    result = await technician.send_item(
        "ticket.claim", reported_ticket_id, updated_at=get_past_time(hours=1)
    )
    return get_accepted_ticket(result)["id"]


@pytest.fixture
async def material_id(ticket_id, technician):
    """A line of 2 × 75.50 on the technician's ticket."""
    return get_accepted_ticket(await add_material(technician, ticket_id))["materials"][0]["id"]


@pytest.fixture
async def photo_file_id(ticket_id, nurse):
    """A photo that the reporter added to the technician's ticket."""
    payload = {"fileId": await upload_image(nurse)}
    result = await nurse.send_item("ticket.add_photo", ticket_id, payload)
    return get_accepted_ticket(result)["photos"][0]["fileId"]

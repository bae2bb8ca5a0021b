import pytest

from tests.support.chat import open_direct_chat, post_group


@pytest.fixture
def channel_id(hospital):
    """The channel of the nurse's department."""
    return hospital.department_id


@pytest.fixture
async def direct_chat_id(nurse, colleague):
    return await open_direct_chat(nurse, colleague)


@pytest.fixture
async def group_id(nurse, colleague):
    """A group that the nurse created with the colleague."""
    return (await post_group(nurse, colleague)).raise_for_status().json()["id"]

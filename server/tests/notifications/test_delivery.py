import pytest

from koridor.notifications.kinds import NotificationKind


@pytest.mark.parametrize("kind", NotificationKind)
async def test_every_kind_is_pushed(notify_users, list_pushes, nurse, kind):
    await notify_users(nurse, kind=kind)

    assert [push.kind for push in await list_pushes(nurse)] == [kind]


async def test_actor_is_not_notified(notify_users, list_pushes, nurse):
    await notify_users(nurse, actor=nurse)

    assert await list_pushes(nurse) == []

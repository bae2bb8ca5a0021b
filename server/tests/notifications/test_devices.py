from unittest.mock import AsyncMock

import pytest

from tests.support.notifications import register_device


@pytest.fixture
def push_gateway(context, monkeypatch):
    monkeypatch.setattr(context, "push_gateway", AsyncMock())
    return context.push_gateway


def list_target_tokens(push_gateway):
    _staff_ids, _push, devices = push_gateway.send.await_args.args
    return [device.token for device in devices]


async def test_registered_device_receives_the_push_over_its_socket(
    notify_users, nurse, connect_socket
):
    socket = await connect_socket(nurse)
    await register_device(nurse)

    await notify_users(nurse, kind="privacy_request_completed")

    assert [push["path"] for push in await socket.list_events("push:send")] == ["privacy"]


async def test_push_for_a_person_without_a_device_reaches_no_socket(
    notify_users, nurse, colleague, connect_socket
):
    socket = await connect_socket(colleague)
    await register_device(colleague)

    await notify_users(nurse)

    assert await socket.list_events("push:send") == []


async def test_registration_reaches_the_gateway(context, push_gateway, nurse):
    token = await register_device(nurse)

    await context.background_tasks.wait_until_idle()
    assert push_gateway.register.await_args.args[0].token == token


async def test_registering_twice_keeps_one_device(notify_users, push_gateway, nurse):
    token = await register_device(nurse)
    await register_device(nurse, token)

    await notify_users(nurse)

    assert list_target_tokens(push_gateway) == [token]


async def test_sign_out_ends_the_registration(notify_users, push_gateway, nurse):
    await register_device(nurse)
    await nurse.post("/auth/sign-out", json={"refreshToken": nurse.tokens.refresh_token})

    await notify_users(nurse)

    assert list_target_tokens(push_gateway) == []


async def test_shared_phone_gets_nothing_for_its_previous_user(
    notify_users, push_gateway, nurse, colleague
):
    token = await register_device(nurse)
    await register_device(colleague, token)

    await notify_users(nurse)

    assert list_target_tokens(push_gateway) == []


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 2001], ids=["empty", "nul", "long"])
async def test_invalid_token_is_rejected(nurse, token):
    response = await nurse.put("/notifications/device", json={"token": token})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "token"})

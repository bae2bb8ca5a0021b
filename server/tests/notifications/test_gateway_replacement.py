"""Follows the recipe of docs/deployment.md. The app's test opens the same case file."""

import json
from pathlib import Path

import pytest

from koridor.core.push import build_push_data
from tests.support.notifications import list_inbox

CASE = json.loads((Path(__file__).parents[3] / "test-cases" / "push-data.json").read_text())


class VendorGateway:
    def __init__(self):
        self.messages = []

    async def register(self, device):
        pass

    async def send(self, staff_ids, push, devices):
        self.messages += [
            {"to": device.token, "platform": device.platform, "data": build_push_data(push, device)}
            for device in devices
        ]


@pytest.fixture
def vendor_gateway(context, monkeypatch):
    monkeypatch.setattr(context, "push_gateway", VendorGateway())
    return context.push_gateway


async def test_vendor_message_has_what_a_tap_needs(vendor_gateway, notify_users, nurse):
    await nurse.put("/notifications/device", json={"token": "vendor-token", "platform": "ios"})

    await notify_users(nurse, record_id=CASE["taskId"])

    [entry] = await list_inbox(nurse)
    expected_data = CASE["data"] | {"staffId": nurse.id, "notificationId": entry["id"]}
    assert vendor_gateway.messages == [
        {"to": "vendor-token", "platform": "ios", "data": expected_data}
    ]


async def test_shared_chat_push_names_the_owner_of_each_device(
    vendor_gateway, notify_users, nurse, colleague
):
    for user in (nurse, colleague):
        await user.put("/notifications/device", json={"token": user.id, "platform": "android"})

    await notify_users(nurse, colleague, kind="message_received")

    owners = {message["to"]: message["data"]["staffId"] for message in vendor_gateway.messages}
    assert owners == {nurse.id: nurse.id, colleague.id: colleague.id}

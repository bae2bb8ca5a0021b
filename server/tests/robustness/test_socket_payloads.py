"""An unhandled error in a socket handler sends no acknowledgement, so the call times out."""

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from koridor.core.clock import get_current_time
from koridor.domains import DOMAINS
from tests.robustness.examples import list_variants
from tests.robustness.extreme_values import list_extreme_values
from tests.robustness.operations import SCHEMAS, resolve_references
from tests.support.chat import build_message_item
from tests.support.sockets import EVENT_TIMEOUT_SECONDS, SocketClient

PAYLOAD_SCHEMAS = {"auth:refresh": SCHEMAS["SocketCredentials"]} | {
    event.name: resolve_references(SCHEMAS[event.payload_type.__name__])
    for domain in DOMAINS
    for event in domain.client_events
}
# A tuple is sent as several arguments, and None as no argument.
MALFORMED_PAYLOADS = [None, 2**63, "\x00", b"\xff", [], {}, ({}, {}), {"token": b"\xff"}]


async def list_statuses(socket, event, payloads):
    return [
        (await socket.call(event, payload, timeout=EVENT_TIMEOUT_SECONDS))["status"]
        for payload in payloads
    ]


@pytest.mark.parametrize("event", PAYLOAD_SCHEMAS)
async def test_malformed_payload_is_rejected(nurse, connect_socket, event):
    statuses = await list_statuses(await connect_socket(nurse), event, MALFORMED_PAYLOADS)

    assert set(statuses) == {422}


@pytest.mark.parametrize("event", PAYLOAD_SCHEMAS)
async def test_no_extreme_value_causes_a_server_error(hospital, nurse, connect_socket, event):
    values = {"recordId": hospital.department_id, "date-time": get_current_time().isoformat()}
    payloads = list_variants(PAYLOAD_SCHEMAS[event], values, list_extreme_values)

    assert max(await list_statuses(await connect_socket(nurse), event, payloads)) < 500


async def test_channel_of_another_facility_is_not_found(other_hospital, nurse, connect_socket):
    item = build_message_item(other_hospital.department_id)

    assert await list_statuses(await connect_socket(nurse), "message:send", [item]) == [404]


@pytest.mark.parametrize("token", [None, 2**63, [], "\x00", "\ud800", "ş.ş.ş", "W10.W10.W10"])
async def test_malformed_token_is_rejected(server_url, list_logged_errors, token):
    with pytest.raises(SocketConnectionError):
        await SocketClient().connect_with_token(server_url, token)

    assert list_logged_errors() == []


@pytest.mark.parametrize(
    "packet",
    [
        "",
        "9",
        "2",
        "2[]",
        '2["message:send",{',
        '2["unknown",{}]',
        "2[[]]",
        f'2["message:send",{10**400}]',
        "2" + "[" * 50_000,
    ],
    ids=lambda packet: packet[:20],
)
async def test_socket_stays_usable_after_a_malformed_packet(
    hospital, nurse, connect_socket, packet
):
    socket = await connect_socket(nurse)

    await socket.eio.send(packet)

    item = build_message_item(hospital.department_id)
    assert await list_statuses(socket, "message:send", [item]) == [200]


async def test_packet_over_64_kilobytes_closes_the_socket(hospital, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await socket.emit("message:send", build_message_item(hospital.department_id, "x" * 65_536))

    assert await socket.wait_for_event("disconnect") == "transport error"

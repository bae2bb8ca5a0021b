"""Cover requests that the first release stored keep a true state."""

import pytest


def find_stored_request(upgraded, status):
    [row] = [row for row in upgraded.stored_rows["cover_requests"] if row["status"] == status]
    return row


@pytest.mark.parametrize(
    ("stored_status", "expected_status", "holder_column"),
    [
        ("open", "open", "staff_id"),
        ("accepted", "open", "staff_id"),
        ("filled", "filled", "replacement_id"),
    ],
)
async def test_a_request_names_whoever_is_on_the_published_shift(
    upgraded, stored_status, expected_status, holder_column
):
    row = find_stored_request(upgraded, stored_status)
    requester = await upgraded.sign_in(row["staff_id"])

    request = await requester.get_json(f"/cover-requests/{row['id']}")

    assert (request["status"], request["holderId"]) == (expected_status, row[holder_column])


async def test_the_offer_of_an_accepted_request_awaits_approval(upgraded):
    row = find_stored_request(upgraded, "accepted")
    requester = await upgraded.sign_in(row["staff_id"])

    [offer] = (await requester.get_json(f"/cover-requests/{row['id']}"))["offers"]

    assert (offer["staffId"], offer["status"]) == (row["replacement_id"], "agreed")
    assert offer["isFeasible"] is True

"""Leave that the first release stored keeps its charges, balances and decisions."""

from collections import Counter

import pytest


@pytest.fixture
async def admin(upgraded):
    roles = upgraded.stored_rows["staff_roles"]
    return await upgraded.sign_in(next(row["staff_id"] for row in roles if row["role"] == "admin"))


def sum_approved_days(requests):
    """Return the days that the first release subtracted, by person and year."""
    days = Counter()
    for row in requests:
        if (row["type"], row["status"]) == ("annual", "approved"):
            year = int(row["start_date"][:4])
            days[row["staff_id"], year] += row["start_year_days"]
            days[row["staff_id"], year + 1] += row["next_year_days"]
    return +days


async def test_every_balance_is_kept(upgraded, admin):
    approved_days = sum_approved_days(upgraded.stored_rows["leave_requests"])
    remaining_days, expected_days = {}, {}

    for row in upgraded.stored_rows["staff_entitlements"]:
        for balance in (await admin.get_json("/leave/ledger", staffId=row["staff_id"]))["balances"]:
            key = (row["staff_id"], balance["year"])
            remaining_days[key] = balance["remainingDays"]
            expected_days[key] = row["annual_leave_days"] - approved_days[key]

    assert approved_days
    assert approved_days.keys() <= remaining_days.keys()
    assert remaining_days == expected_days


async def test_every_request_keeps_its_charge_and_decision(upgraded, admin):
    stored_rows = [row for row in upgraded.stored_rows["leave_requests"] if row["decided_by"]]

    details = [await admin.get_json(f"/leave/requests/{row['id']}") for row in stored_rows]

    assert stored_rows
    assert [
        (detail["request"]["startYearDays"], detail["events"][-1]["kind"]) for detail in details
    ] == [(row["start_year_days"], row["status"]) for row in stored_rows]


async def test_decision_note_is_in_the_history(upgraded, admin):
    rows = upgraded.stored_rows["leave_requests"]
    request_id = next(row["id"] for row in rows if row["encrypted_decision_note"])

    detail = await admin.get_json(f"/leave/requests/{request_id}")

    assert detail["events"][-1]["note"] == detail["request"]["decisionNote"] != ""


async def test_former_default_follows_the_employment_type(upgraded, admin):
    rows = upgraded.stored_rows["staff_entitlements"]
    staff_id = next(row["staff_id"] for row in rows if row["annual_leave_days"] == 14)

    profile = await admin.get_json(f"/staff/{staff_id}")

    assert profile["entitlement"]["annualLeaveDays"] is None

from datetime import date
from uuid import uuid4

import pytest

from tests.support.leave import (
    create_approved_leave,
    get_remaining_days_by_year,
    insert_leave,
    request_leave,
)


async def put_rules(admin, policy, from_year=2027):
    rules = await admin.get_json("/employment/rules")
    rules["worker"] = {"policy": policy, "fromYear": from_year}
    return await admin.put("/employment/rules", json=rules)


async def post_adjustment(admin, user, **overrides):
    values = {"id": str(uuid4()), "staffId": user.id, "year": 2026, "days": 2.5, "note": "Travel"}
    return await admin.post("/leave/adjustments", json=values | overrides)


@pytest.fixture
def set_first_year(hospital, nurse):
    return lambda year: hospital.execute_owner_sql(
        "UPDATE leave_entitlements SET year = :year WHERE staff_id = :id", year=year, id=nurse.id
    )


async def test_raised_entitlement_leaves_last_year_used_up(hospital, admin, nurse):
    await insert_leave(hospital, nurse, date(2026, 7, 1), date(2026, 7, 14))

    await admin.patch(f"/staff/{nurse.id}", json={"annualLeaveDays": 20})

    assert (await get_remaining_days_by_year(nurse))[2026] == 0


async def test_invited_person_has_no_balance_before_this_year(admin):
    invite = {"email": f"{uuid4().hex}@example.org", "fullName": "Ali Can", "language": "tr"}
    staff = (await admin.post("/staff", json=invite | {"roles": ["staff"]})).json()

    balances = await admin.get_json("/leave/balances", staffId=staff["id"])

    assert 2026 not in [balance["year"] for balance in balances]


async def test_year_before_the_first_cannot_be_spent(nurse, set_first_year):
    await set_first_year(2027)

    error = (await request_leave(nurse, "2026-12-28", "2026-12-29"))["error"]

    assert (error["code"], error["params"]["remainingDays"]) == ("leave_balance_exceeded", 0)


async def test_rule_carries_days_from_its_year_on(admin, nurse):
    await put_rules(admin, "no_expiry")

    assert await get_remaining_days_by_year(nurse) == {2026: 14, 2027: 28, 2028: 42}


async def test_later_rule_keeps_the_earlier_years(admin, nurse):
    await put_rules(admin, "no_expiry")

    await put_rules(admin, "none", from_year=2028)

    assert await get_remaining_days_by_year(nurse) == {2026: 14, 2027: 28, 2028: 14}


async def test_rule_cannot_begin_in_a_past_year(admin):
    assert (await put_rules(admin, "one_year", from_year=2026)).status_code == 422


async def test_opening_balance_releases_the_first_year(admin, nurse, set_first_year):
    await set_first_year(2026)
    await put_rules(admin, "one_year")

    await admin.put("/leave/opening-balance", json={"staffId": nurse.id, "days": 6})

    assert (await get_remaining_days_by_year(nurse))[2027] == 20


async def test_days_that_next_years_leave_relies_on_cannot_be_spent(admin, manager, nurse):
    await put_rules(admin, "no_expiry", from_year=2028)
    await create_approved_leave(manager, nurse, "2028-07-01", "2028-07-26")

    error = (await request_leave(nurse, "2027-02-08", "2027-02-12"))["error"]

    assert (error["params"]["year"], error["params"]["remainingDays"]) == (2028, 2)


async def test_repeated_adjustment_counts_once(admin, nurse):
    adjustment_id = str(uuid4())

    for _ in range(2):
        (await post_adjustment(admin, nurse, id=adjustment_id)).raise_for_status()

    assert (await get_remaining_days_by_year(nurse))[2026] == 16.5


async def test_person_reads_the_note_of_an_adjustment(admin, nurse):
    await post_adjustment(admin, nurse)

    ledger = await nurse.get_json("/leave/ledger", staffId=nurse.id)

    assert [adjustment["note"] for adjustment in ledger["adjustments"]] == ["Travel"]


async def test_person_is_told_of_an_adjustment(admin, nurse, list_pushes):
    await post_adjustment(admin, nurse)

    assert [push.kind for push in await list_pushes(nurse)] == ["leave_balance_adjusted"]


async def test_year_before_the_first_cannot_be_adjusted(admin, nurse):
    assert (await post_adjustment(admin, nurse, year=2019)).status_code == 422


async def test_civil_servant_is_not_charged_weekday_holidays(hospital, nurse):
    await hospital.execute_owner_sql(
        "UPDATE employment_periods SET employment_type = 'civil_servant' WHERE staff_id = :id",
        id=nurse.id,
    )

    result = await request_leave(nurse, "2027-03-08", "2027-03-14")

    assert result["record"]["request"]["startYearDays"] == 3.5

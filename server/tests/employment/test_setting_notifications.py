"""A facility setting notifies exactly the people whose terms it changes."""

import pytest

from tests.support.notifications import list_inbox, list_inbox_kinds


async def update_rules(admin, **changes):
    rules = await admin.get_json("/employment/rules")
    (await admin.put("/employment/rules", json=rules | changes)).raise_for_status()


async def set_worker_carry_over(admin, policy, *, year_offset=0):
    year = (await admin.get_json("/employment/rules"))["worker"]["fromYear"] + year_offset
    await update_rules(admin, worker={"policy": policy, "fromYear": year})


async def update_facility(admin, **changes):
    facility = (await admin.get_json("/organization"))["facility"]
    fields = ("name", "timeZone", "currency", "leaveCounting", "minRestHours", "weeklyHours")
    settings = {field: facility[field] for field in fields}
    (await admin.put("/facility", json=settings | changes)).raise_for_status()


async def set_own_terms(admin, user, **terms):
    """The user's inbox then holds one own_profile_updated."""
    (await admin.patch(f"/staff/{user.id}", json=terms)).raise_for_status()


@pytest.fixture
async def civil_servant(admin, colleague):
    await set_own_terms(admin, colleague, employmentType="civil_servant")
    return colleague


async def test_new_default_type_opens_the_employment_history(admin, nurse):
    await update_rules(admin, defaultType="civil_servant")

    [entry] = await list_inbox(nurse)
    assert entry["kind"] == "default_type_changed"
    assert entry["path"] == f"staff/{nurse.id}/employment"


async def test_repeated_change_notifies_once(admin, nurse):
    await update_rules(admin, defaultType="civil_servant")
    await update_rules(admin, defaultType="civil_servant")

    assert await list_inbox_kinds(nurse) == ["default_type_changed"]


async def test_new_default_type_skips_a_person_with_their_own(admin, civil_servant):
    await update_rules(admin, defaultType="civil_servant")

    assert await list_inbox_kinds(civil_servant) == ["own_profile_updated"]


async def test_new_default_type_notifies_a_person_who_loses_the_facilitys_hours(admin, nurse):
    await update_facility(admin, weeklyHours=42)
    await set_own_terms(admin, nurse, employmentType="worker")

    await update_rules(admin, defaultType="civil_servant")

    assert (await list_inbox(nurse))[0]["body"].endswith("Your week is now 45 hours.")


@pytest.mark.parametrize(
    ("language", "expected_text"), [("en", "is now 42 hours."), ("tr", "artık 42 saat.")]
)
async def test_new_weekly_hours_are_named(admin, nurse, language, expected_text):
    await update_facility(admin, weeklyHours=42)

    [entry] = await list_inbox(nurse, language)
    assert entry["body"].endswith(expected_text)


async def test_new_weekly_hours_skip_a_person_with_their_own(admin, nurse):
    await set_own_terms(admin, nurse, weeklyHours=30)

    await update_facility(admin, weeklyHours=42)

    assert await list_inbox_kinds(nurse) == ["own_profile_updated"]


async def test_new_leave_counting_notifies_only_workers(admin, nurse, civil_servant):
    await update_facility(admin, leaveCounting="working_days")

    assert await list_inbox_kinds(nurse) == ["leave_counting_changed"]
    assert await list_inbox_kinds(civil_servant) == ["own_profile_updated"]


async def test_new_carry_over_notifies_only_its_type(admin, nurse, civil_servant):
    await set_worker_carry_over(admin, "no_expiry", year_offset=1)

    assert await list_inbox_kinds(nurse) == ["carry_over_changed"]
    assert await list_inbox_kinds(civil_servant) == ["own_profile_updated"]


async def test_carry_over_rule_without_an_effect_notifies_nobody(admin, nurse):
    await set_worker_carry_over(admin, "none", year_offset=1)

    assert await list_inbox(nurse) == []


async def test_new_rest_hours_notify_only_managers(admin, manager, nurse):
    await update_facility(admin, minRestHours=12)

    assert await list_inbox_kinds(manager) == ["min_rest_changed"]
    assert await list_inbox(nurse) == []


async def test_new_facility_name_notifies_nobody(admin, manager):
    await update_facility(admin, name="Liman Hastanesi")

    assert await list_inbox(manager) == []


async def test_new_start_date_notifies_the_person(admin, nurse):
    await set_own_terms(admin, nurse, startDate="2020-03-02")

    assert await list_inbox_kinds(nurse) == ["own_profile_updated"]

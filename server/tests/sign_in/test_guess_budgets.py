import asyncio
from uuid import uuid4

from koridor.auth.trusted_phones import MAX_TRUSTED_PHONE_COUNT
from koridor.sign_in import budgets
from tests.support.auth import get_link_token
from tests.support.notifications import list_inbox

CODE_COUNT = 1_000_000


def get_staff_id(response):
    return response.json()["tokens"]["staffId"]


async def list_alerts(user):
    return [(entry["kind"], entry["path"]) for entry in await list_inbox(user)]


def test_daily_chance_of_one_caller_is_under_five_in_ten_thousand():
    """The caller also holds a shared phone, and every phone that one member trusts."""
    guess_count = (
        budgets.FACILITY_GUESSES.limit
        + budgets.PHONE_GUESSES.limit
        + budgets.ADDRESS_GUESSES.limit * MAX_TRUSTED_PHONE_COUNT
    )

    assert guess_count / CODE_COUNT == 0.00035


async def test_eleventh_guess_at_an_address_is_not_checked(stranger_phone, nurse):
    error_codes = await stranger_phone.guess_wrongly(nurse.email, 11)

    assert error_codes == ["code_incorrect"] * 10 + ["code_checks_paused"]


async def test_untrusted_phones_share_the_budget_of_an_address(stranger_phone, new_phone, nurse):
    await stranger_phone.guess_wrongly(nurse.email, 10)

    response = await new_phone.sign_in(nurse.email)

    assert (response.status_code, response.json()["code"]) == (429, "code_checks_paused")


async def test_simultaneous_guesses_do_not_overspend(app, create_phone, nurse, monkeypatch):
    # Each phone has an IP address of its own.
    hold_slot = app.state.context.limits.sign_ins.hold_slot
    monkeypatch.setattr(
        app.state.context.limits.sign_ins, "hold_slot", lambda _: hold_slot(uuid4())
    )
    phones = [create_phone() for _ in range(4)]
    codes = [await phone.request_code(nurse.email) for phone in phones]
    wrong_code = next(code for code in (str(digit) * 6 for digit in range(5)) if code not in codes)

    responses = await asyncio.gather(
        *(phone.verify_code(nurse.email, wrong_code) for phone in phones * 5)
    )

    assert [response.json()["code"] for response in responses].count("code_incorrect") == 10


async def test_guesses_expire_after_a_day(hospital, stranger_phone, new_phone, nurse):
    await stranger_phone.guess_wrongly(nurse.email, 10)
    await hospital.execute_owner_sql(
        "UPDATE sign_in_budget_uses SET expires_at = expires_at - interval '24 h'"
    )

    assert get_staff_id(await new_phone.sign_in(nurse.email)) == nurse.id


async def test_facility_budget_pauses_addresses_that_nobody_guessed_at(
    set_limit, stranger_phone, new_phone, nurse, colleague
):
    set_limit("FACILITY_GUESSES", 3)
    await stranger_phone.guess_wrongly(colleague.email, 3)

    assert (await new_phone.sign_in(nurse.email)).json()["code"] == "code_checks_paused"


async def test_facility_budget_leaves_another_facility_alone(
    set_limit, stranger_phone, new_phone, nurse, other_facility_admin
):
    set_limit("FACILITY_GUESSES", 3)
    await stranger_phone.guess_wrongly(other_facility_admin.email, 3)

    assert get_staff_id(await new_phone.sign_in(nurse.email)) == nurse.id


async def test_unknown_address_pauses_with_the_facility(set_limit, hospital, stranger_phone, nurse):
    set_limit("FACILITY_GUESSES", 3)
    await hospital.execute_owner_sql(
        "UPDATE facilities SET created_at = (SELECT min(created_at) FROM facilities)"
        " - interval '1 s' WHERE id = :id",
        id=hospital.id,
    )
    await stranger_phone.guess_wrongly(nurse.email, 3)

    error_codes = await stranger_phone.guess_wrongly(f"{uuid4().hex}@example.org", 1)

    assert error_codes == ["code_checks_paused"]


async def test_admins_are_told_of_a_paused_address(stranger_phone, admin, manager, nurse):
    await stranger_phone.guess_wrongly(nurse.email, 10)

    assert await list_alerts(admin) == [("member_codes_paused", f"staff/{nurse.id}")]
    assert await list_alerts(manager) == []


async def test_admins_are_told_of_a_paused_facility_once_a_day(
    set_limit, stranger_phone, admin, nurse
):
    for limit in (2, 4):
        set_limit("FACILITY_GUESSES", limit)
        await stranger_phone.guess_wrongly(nurse.email, 2)

    assert await list_alerts(admin) == [("facility_codes_paused", "staff")]


async def test_link_signs_in_when_every_budget_is_spent(
    context, set_limit, stranger_phone, new_phone, nurse
):
    set_limit("FACILITY_GUESSES", 10)
    await stranger_phone.guess_wrongly(nurse.email, 10)
    for _ in range(3):
        await stranger_phone.request_code(nurse.email)

    rejection = await new_phone.post_code_request(nurse.email)
    response = await new_phone.verify_link(nurse.email, get_link_token(context, nurse.email))

    assert (rejection.status_code, get_staff_id(response)) == (429, nurse.id)


async def test_stranger_cannot_lock_out_a_trusted_phone(
    set_limit, stranger_phone, trusted_phone, nurse
):
    set_limit("FACILITY_GUESSES", 10)
    await stranger_phone.guess_wrongly(nurse.email, 25)

    assert get_staff_id(await trusted_phone.sign_in(nurse.email)) == nurse.id


async def test_stranger_neither_replaces_nor_spends_the_code_of_another_phone(
    stranger_phone, new_phone, nurse
):
    code = await new_phone.request_code(nurse.email)
    await stranger_phone.guess_wrongly(nurse.email, 5)

    assert get_staff_id(await new_phone.verify_code(nurse.email, code)) == nurse.id


async def test_trusted_phone_has_ten_guesses(trusted_phone, nurse):
    error_codes = await trusted_phone.guess_wrongly(nurse.email, 11)

    assert error_codes == ["code_incorrect"] * 10 + ["code_checks_paused"]


async def test_shared_phone_has_one_budget_for_all_its_members(
    set_limit, trusted_phone, nurse, colleague
):
    set_limit("PHONE_GUESSES", 3)
    await trusted_phone.sign_in(colleague.email)
    await trusted_phone.guess_wrongly(colleague.email, 3)

    assert await trusted_phone.guess_wrongly(nurse.email, 1) == ["code_checks_paused"]

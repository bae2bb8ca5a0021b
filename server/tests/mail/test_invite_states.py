import pytest

from koridor.mail.jobs import expire_mails
from tests.support.mail import advance_mail_queue
from tests.support.smtp import run_faulty_smtp_server
from tests.support.users import get_id


@pytest.fixture
def address(hospital):
    return f"{hospital.id}@example.org"


@pytest.fixture
def invite_person(context, admin):
    async def invite_and_dispatch(email):
        body = {"email": email, "fullName": "Ece Su", "roles": ["staff"], "language": "en"}
        staff_id = get_id(await admin.post("/staff", json=body))
        await context.background_tasks.wait_until_idle()
        return staff_id

    return invite_and_dispatch


async def get_state(admin, staff_id):
    invite = (await admin.get_json(f"/invites/{staff_id}"))["invite"]
    return invite["status"], invite["failureCause"], invite["replyCode"]


@pytest.mark.usefixtures("smtp")
async def test_accepted_invite_is_sent(admin, invite_person, address):
    staff_id = await invite_person(address)

    assert await get_state(admin, staff_id) == ("sent", None, None)


async def test_invite_names_the_server_address(smtp, invite_person, address):
    await invite_person(address)

    assert "enter: https://koridor.example.org" in smtp.messages[0].get_content()


async def test_invite_is_queued_with_its_cause_while_smtp_is_down(admin, invite_person, address):
    staff_id = await invite_person(address)

    assert await get_state(admin, staff_id) == ("queued", "server_unavailable", None)


async def test_rejected_invite_has_failed(smtp, admin, invite_person, address):
    smtp.recipient_replies[address] = "550 5.1.1 No such user"

    staff_id = await invite_person(address)

    assert await get_state(admin, staff_id) == ("failed", "recipient_refused", 550)


async def test_invite_fails_after_two_days_of_outage(context, admin, invite_person, address):
    staff_id = await invite_person(address)

    await advance_mail_queue(context, minutes=2 * 24 * 60)
    await expire_mails(context)

    assert await get_state(admin, staff_id) == ("failed", "server_unavailable", None)


async def test_overview_counts_each_state(smtp, admin, invite_person, address):
    smtp.recipient_replies = {f"a{address}": "550 No such user", f"b{address}": "452 Over quota"}
    failed_id, queued_id, _ = [await invite_person(prefix + address) for prefix in "abc"]

    overview = await admin.get_json("/invites")

    assert [overview[f"{state}Count"] for state in ("failed", "queued", "sent")] == [1, 1, 1]
    assert [invite["staffId"] for invite in overview["unsentInvites"]] == [failed_id, queued_id]


async def test_resending_failed_invites_skips_the_sent_ones(
    context, smtp, admin, invite_person, address
):
    smtp.recipient_replies = {prefix + address: "550 Relay denied" for prefix in "ab"}
    for prefix in "abc":
        await invite_person(prefix + address)
    smtp.recipient_replies = {}

    await admin.post("/invites/resend-failed")
    await context.background_tasks.wait_until_idle()

    assert sorted(smtp.recipients) == [prefix + address for prefix in "abc"]


async def test_corrected_address_replaces_the_queued_invite(
    context, admin, invite_person, address, smtp_port
):
    staff_id = await invite_person(f"typo{address}")
    await admin.patch(f"/staff/{staff_id}", json={"email": address})
    await context.background_tasks.wait_until_idle()

    async with run_faulty_smtp_server(smtp_port) as smtp:
        await advance_mail_queue(context)

    assert smtp.recipients == [address]


async def test_queued_invite_of_a_deactivated_person_is_dropped(
    context, admin, invite_person, address, smtp_port
):
    staff_id = await invite_person(address)
    await admin.post(f"/staff/{staff_id}/deactivate")

    async with run_faulty_smtp_server(smtp_port) as smtp:
        await advance_mail_queue(context)

    assert smtp.recipients == []


async def test_undeliverable_address_is_a_field_error(admin):
    body = {"email": "alı@example.org", "fullName": "Ali", "roles": ["staff"], "language": "tr"}

    response = await admin.post("/staff", json=body)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "email"})

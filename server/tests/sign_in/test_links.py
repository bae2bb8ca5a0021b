import pytest

from koridor.core.tokens import compute_digest
from koridor.sign_in.jobs import delete_expired_codes
from tests.support.auth import get_link_token


@pytest.fixture
async def link_token(context, new_phone, nurse):
    await new_phone.request_code(nurse.email)
    return get_link_token(context, nurse.email)


async def test_link_holds_the_address_and_the_token_in_its_fragment(context, nurse, link_token):
    address = nurse.email.replace("@", "%40")

    body = context.mailer.list_mails(nurse.email)[-1].body

    assert f"sign-in#email={address}&token={link_token}\n" in body
    assert len(link_token) == 43


async def test_link_works_once(new_phone, nurse, link_token):
    responses = [await new_phone.verify_link(nurse.email, link_token) for _ in range(2)]

    assert responses[0].json()["tokens"]["staffId"] == nurse.id
    assert responses[1].json()["code"] == "link_expired"


async def test_used_code_ends_its_link(context, new_phone, nurse):
    await new_phone.sign_in(nurse.email)

    response = await new_phone.verify_link(nurse.email, get_link_token(context, nurse.email))

    assert response.json()["code"] == "link_expired"


async def test_link_does_not_sign_in_another_address(new_phone, colleague, link_token):
    assert (await new_phone.verify_link(colleague.email, link_token)).status_code == 422


async def test_later_request_does_not_end_a_link(stranger_phone, new_phone, nurse, link_token):
    await stranger_phone.request_code(nurse.email)

    assert (await new_phone.verify_link(nurse.email, link_token)).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (31, 422)])
async def test_link_lasts_thirty_minutes(
    context, hospital, new_phone, nurse, link_token, age_minutes, expected_status
):
    await hospital.execute_owner_sql(
        "UPDATE login_codes SET created_at = now() - make_interval(mins => :age)"
        " WHERE link_digest = :digest",
        age=age_minutes,
        digest=compute_digest(context.settings, link_token),
    )

    assert (await new_phone.verify_link(nurse.email, link_token)).status_code == expected_status


async def test_cleanup_keeps_valid_links_and_counted_guesses(context, new_phone, nurse, link_token):
    await new_phone.guess_wrongly(nurse.email, 10)

    await delete_expired_codes(context)

    assert await new_phone.guess_wrongly(nurse.email, 1) == ["code_checks_paused"]
    assert (await new_phone.verify_link(nurse.email, link_token)).status_code == 200

import pytest

from koridor.auth import trusted_phones
from tests.support.auth import get_link_token


@pytest.fixture
def is_trusted(set_limit):
    """Return a function that tries a sign-in while codes are paused for untrusted phones."""

    async def try_sign_in(phone, user):
        set_limit("FACILITY_GUESSES", 0)
        return (await phone.sign_in(user.email)).is_success

    return try_sign_in


async def test_trust_outlives_sign_out(is_trusted, anonymous_client, new_phone, nurse):
    tokens = (await new_phone.sign_in(nurse.email)).json()["tokens"]

    await anonymous_client.post("/auth/sign-out", json=tokens)

    assert await is_trusted(new_phone, nurse)


async def test_link_makes_a_phone_trusted(context, is_trusted, new_phone, nurse):
    await new_phone.request_code(nurse.email)

    await new_phone.verify_link(nurse.email, get_link_token(context, nurse.email))

    assert await is_trusted(new_phone, nurse)


async def test_trust_does_not_extend_to_a_colleague(is_trusted, trusted_phone, colleague):
    assert not await is_trusted(trusted_phone, colleague)


async def test_trust_ends_after_180_days_without_use(is_trusted, hospital, trusted_phone, nurse):
    await hospital.execute_owner_sql(
        "UPDATE trusted_phones SET last_used_at = now() - interval '181 d' WHERE staff_id = :id",
        id=nurse.id,
    )

    assert not await is_trusted(trusted_phone, nurse)


async def test_least_recently_used_phone_loses_trust_beyond_the_limit(
    is_trusted, trusted_phone, new_phone, nurse, monkeypatch
):
    monkeypatch.setattr(trusted_phones, "MAX_TRUSTED_PHONE_COUNT", 1)

    await new_phone.sign_in(nurse.email)

    assert not await is_trusted(trusted_phone, nurse)
    assert await is_trusted(new_phone, nurse)

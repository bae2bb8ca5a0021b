from uuid import uuid4

import pytest

from koridor.core.tokens import compute_digest
from tests.support.auth import request_code, verify_code


@pytest.fixture
async def code(anonymous_client, context, nurse):
    return await request_code(anonymous_client, context, nurse.email)


def get_incorrect_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_correct_code_signs_in(anonymous_client, nurse, code):
    response = await verify_code(anonymous_client, nurse.email, code)

    assert response.json()["tokens"]["staffId"] == nurse.id


async def test_address_is_trimmed_and_compared_without_case(anonymous_client, context, hospital):
    suffix = f"{uuid4().hex}@example.org"
    user = await hospital.create_user(department_id=None, email=f"ismail{suffix}")
    code = await request_code(anonymous_client, context, user.email)

    response = await verify_code(anonymous_client, f" İSMAIL{suffix} ", code)

    assert response.json()["tokens"]["staffId"] == user.id


async def test_incorrect_code_is_rejected(anonymous_client, nurse, code):
    response = await verify_code(anonymous_client, nurse.email, get_incorrect_code(code))

    assert response.json()["code"] == "code_incorrect"


async def test_used_code_is_rejected(anonymous_client, nurse, code):
    await verify_code(anonymous_client, nurse.email, code)

    response = await verify_code(anonymous_client, nurse.email, code)

    assert response.json()["code"] == "code_expired"


async def test_code_older_than_ten_minutes_is_rejected(
    anonymous_client, context, hospital, nurse, code
):
    await hospital.execute_owner_sql(
        "UPDATE login_codes SET created_at = now() - interval '601 s' WHERE email_digest = :digest",
        digest=compute_digest(context.settings, nurse.email),
    )

    response = await verify_code(anonymous_client, nurse.email, code)

    assert response.json()["code"] == "code_expired"


async def test_sixth_attempt_is_rejected(anonymous_client, nurse, code):
    for _ in range(5):
        await verify_code(anonymous_client, nurse.email, get_incorrect_code(code))

    response = await verify_code(anonymous_client, nurse.email, code)

    assert response.json()["code"] == "code_attempts_exceeded"


async def test_sixth_code_for_one_address_is_rate_limited(anonymous_client, nurse):
    body = {"email": nurse.email, "language": "en"}

    responses = [await anonymous_client.post("/auth/request-code", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_mail_is_in_the_requested_language(anonymous_client, context, nurse):
    code = await request_code(anonymous_client, context, nurse.email, "tr")

    assert context.mailer.list_mails(nurse.email)[-1].subject == f"Koridor giriş kodunuz: {code}"


@pytest.mark.usefixtures("hospital")
async def test_unknown_address_gets_no_tokens_once_a_facility_exists(anonymous_client, context):
    email = f"{uuid4().hex}@example.org"
    code = await request_code(anonymous_client, context, email)

    response = await verify_code(anonymous_client, email, code)

    assert response.json() == {"tokens": None, "facilityCreationToken": None}

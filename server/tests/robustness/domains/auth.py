from uuid import uuid4

from tests.robustness.access_rules import ANY_USER, Rule
from tests.support.auth import get_link_token, request_code, verify_code

RULES = [
    Rule(
        "sign-in and health: public",
        ANY_USER,
        operations=[
            "requestCode",
            "verifyCode",
            "verifyLink",
            "refreshTokens",
            "endAuthSession",
            "createFacility",
            "checkHealth",
            "checkReadiness",
        ],
    ),
]


async def add_records(dataset, hospital, *, nurse, **_):
    context = hospital.app.state.context
    email = f"{uuid4().hex}@example.org"
    result = await verify_code(nurse, email, await request_code(nurse, context, email))
    dataset.add_values(
        email=email,
        code=await request_code(nurse, context, email),
        linkToken=get_link_token(context, email),
        facilityCreationToken=result.json()["facilityCreationToken"],
        refreshToken=nurse.tokens.refresh_token,
    )

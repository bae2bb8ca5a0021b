import asyncio
from uuid import uuid4

from dev.context import FIRST_ADMIN_EMAIL
from koridor.core.tokens import FACILITY_CREATION_TOKEN, encode_token
from tests.support.auth import request_code, verify_code
from tests.support.users import create_client


async def build_facility_body(app, email):
    client = create_client(app)
    code = await request_code(client, app.state.context, email)
    result = (await verify_code(client, email, code)).json()
    return {
        "facilityCreationToken": result["facilityCreationToken"],
        "name": "Clinic",
        "adminFullName": "Deniz Ak",
        "leaveCounting": "calendar_days",
        "language": "en",
    }


async def test_first_user_becomes_admin(empty_app):
    client = create_client(empty_app)
    body = await build_facility_body(empty_app, FIRST_ADMIN_EMAIL)

    tokens = (await client.post("/facilities", json=body)).json()

    response = await client.get(
        "/staff", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )
    assert [staff["roles"] for staff in response.json()["items"]] == [["admin"]]


async def test_two_simultaneous_requests_create_one_facility(empty_app):
    client = create_client(empty_app)
    bodies = [await build_facility_body(empty_app, FIRST_ADMIN_EMAIL) for _ in range(2)]

    responses = await asyncio.gather(*(client.post("/facilities", json=body) for body in bodies))

    assert sorted(response.status_code for response in responses) == [201, 403]


async def test_repeated_request_signs_in_to_the_same_facility(empty_app):
    client = create_client(empty_app)
    body = await build_facility_body(empty_app, FIRST_ADMIN_EMAIL) | {"id": str(uuid4())}
    first_tokens = (await client.post("/facilities", json=body)).json()

    tokens = (await client.post("/facilities", json=body)).json()

    assert tokens["staffId"] == first_tokens["staffId"]


async def test_known_facility_id_does_not_admit_a_stranger(empty_app):
    client = create_client(empty_app)
    body = await build_facility_body(empty_app, FIRST_ADMIN_EMAIL) | {"id": str(uuid4())}
    await client.post("/facilities", json=body)
    settings = empty_app.state.context.settings
    token = encode_token(settings, FACILITY_CREATION_TOKEN, sub="stranger@example.org")

    response = await client.post("/facilities", json=body | {"facilityCreationToken": token})

    assert response.json()["code"] == "facility_creation_closed"


async def test_stranger_on_a_new_server_gets_no_creation_token(empty_app):
    body = await build_facility_body(empty_app, "stranger@example.org")

    assert body["facilityCreationToken"] is None


async def test_creation_token_of_another_address_is_rejected(empty_app):
    settings = empty_app.state.context.settings
    token = encode_token(settings, FACILITY_CREATION_TOKEN, sub="stranger@example.org")
    body = await build_facility_body(empty_app, FIRST_ADMIN_EMAIL)

    response = await create_client(empty_app).post(
        "/facilities", json=body | {"facilityCreationToken": token}
    )

    assert response.json()["code"] == "facility_creation_closed"


async def test_employment_rules_chosen_at_set_up_are_stored(empty_app):
    client = create_client(empty_app)
    choices = {"employmentType": "civil_servant", "civilServantCarryOver": "one_year"}
    body = await build_facility_body(empty_app, FIRST_ADMIN_EMAIL) | choices

    tokens = (await client.post("/facilities", json=body)).json()

    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    rules = (await client.get("/employment/rules", headers=headers)).json()
    assert rules["defaultType"] == "civil_servant"
    assert (rules["civilServant"]["policy"], rules["worker"]["policy"]) == ("one_year", "none")

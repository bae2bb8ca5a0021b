import asyncio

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
    body = await build_facility_body(empty_app, "first@example.org")

    tokens = (await client.post("/facilities", json=body)).json()

    response = await client.get(
        "/staff", headers={"Authorization": f"Bearer {tokens['accessToken']}"}
    )
    assert [staff["roles"] for staff in response.json()["items"]] == [["admin"]]


async def test_two_simultaneous_first_users_create_one_facility(empty_app):
    client = create_client(empty_app)
    bodies = [await build_facility_body(empty_app, f"{name}@example.org") for name in "ab"]

    responses = await asyncio.gather(*(client.post("/facilities", json=body) for body in bodies))

    assert sorted(response.status_code for response in responses) == [201, 403]

from datetime import timedelta

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from koridor.auth.jobs import delete_expired_credentials
from koridor.core import tokens
from koridor.core.tokens import ACCESS_TOKEN, TokenType, decode_access_token, encode_token


async def refresh_tokens(user, refresh_token):
    return await user.post("/auth/refresh", json={"refreshToken": refresh_token})


async def rotate_token(user, refresh_token):
    return (await refresh_tokens(user, refresh_token)).json()["refreshToken"]


def replace_access_token(context, user, lifetime):
    claims = decode_access_token(context.settings, user.tokens.access_token)
    token_type = TokenType(ACCESS_TOKEN.audience, lifetime)
    token = encode_token(context.settings, token_type, sub=user.id, sid=str(claims.auth_session_id))
    user.tokens.access_token = token
    user.headers["Authorization"] = f"Bearer {token}"


async def test_request_without_a_token_is_unauthorized(anonymous_client):
    assert (await anonymous_client.get("/organization")).status_code == 401


async def test_expired_access_token_is_unauthorized(context, nurse):
    replace_access_token(context, nurse, timedelta(seconds=-5))

    assert (await nurse.get("/organization")).status_code == 401


async def test_access_token_expires_after_it_was_accepted(nurse, monkeypatch):
    await nurse.get("/organization")
    later = tokens.get_current_time() + ACCESS_TOKEN.lifetime
    monkeypatch.setattr(tokens, "get_current_time", lambda: later)

    assert (await nurse.get("/organization")).status_code == 401


async def test_refresh_token_is_not_an_access_token(nurse):
    headers = {"Authorization": f"Bearer {nurse.tokens.refresh_token}"}

    assert (await nurse.get("/organization", headers=headers)).status_code == 401


async def test_refresh_token_stays_valid_until_its_successor_is_used(nurse):
    await rotate_token(nurse, nurse.tokens.refresh_token)

    assert (await refresh_tokens(nurse, nurse.tokens.refresh_token)).status_code == 200


async def test_reuse_after_the_successor_was_used_revokes_the_family(nurse):
    second_token = await rotate_token(nurse, nurse.tokens.refresh_token)
    third_token = await rotate_token(nurse, second_token)

    await refresh_tokens(nurse, nurse.tokens.refresh_token)

    assert (await refresh_tokens(nurse, third_token)).status_code == 401


async def test_sign_out_invalidates_the_access_token(nurse):
    await nurse.post("/auth/sign-out", json={"refreshToken": nurse.tokens.refresh_token})

    assert (await nurse.get("/organization")).status_code == 401


async def test_sign_out_disconnects_the_socket(nurse, connect_socket):
    socket = await connect_socket(nurse)

    await nurse.post("/auth/sign-out", json={"refreshToken": nurse.tokens.refresh_token})

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_token_expiry_disconnects_the_socket(context, nurse, connect_socket):
    replace_access_token(context, nurse, timedelta(seconds=3))

    socket = await connect_socket(nurse)

    assert await socket.wait_for_event("disconnect") == "server disconnect"


async def test_deactivated_account_is_rejected_on_requests(hospital, nurse):
    await hospital.deactivate_user(nurse)

    assert (await nurse.get("/organization")).json()["code"] == "account_deactivated"


async def test_deactivated_account_is_rejected_on_refresh(hospital, nurse):
    await hospital.deactivate_user(nurse)

    response = await refresh_tokens(nurse, nurse.tokens.refresh_token)

    assert response.json()["code"] == "account_deactivated"


async def test_deactivated_account_cannot_open_a_socket(hospital, nurse, connect_socket):
    await hospital.deactivate_user(nurse)

    with pytest.raises(SocketConnectionError):
        await connect_socket(nurse)


async def test_cleanup_deletes_only_sessions_whose_tokens_expired(context, hospital, nurse, admin):
    await hospital.execute_owner_sql(
        "UPDATE refresh_tokens SET expires_at = now() - interval '1 s' FROM auth_sessions"
        " WHERE auth_sessions.id = auth_session_id AND staff_id = :id",
        id=nurse.id,
    )

    await delete_expired_credentials(context)

    remaining = await hospital.execute_owner_sql(
        "SELECT staff_id::text FROM auth_sessions WHERE staff_id = ANY(:ids)",
        ids=[nurse.id, admin.id],
    )
    assert remaining == [(admin.id,)]

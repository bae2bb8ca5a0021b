"""The life cycle of a socket: authentication, rooms, token expiry and client events."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from functools import partial
from typing import TypeVar

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from koridor.core.access import load_valid_actors, open_read_session
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.domain import ClientEvent, ScheduledJob
from koridor.core.errors import AppError, create_rate_limit_error
from koridor.core.schemas import ApiModel
from koridor.core.tokens import AccessClaims, create_invalid_token_error, decode_access_token
from koridor.core.validation import convert_validation_errors
from koridor.realtime.rooms import get_auth_session_room, get_staff_room, list_membership_rooms
from koridor.realtime.schemas import SocketCredentials, SocketFailure

PayloadT = TypeVar("PayloadT", bound=ApiModel)

# Each socket receives its own copy of every event.
MAX_SOCKETS_PER_PERSON = 20
ACCESS_CHECK_INTERVAL = timedelta(seconds=10)


def parse_payload(payload_type: type[PayloadT], arguments: Sequence[object]) -> PayloadT:
    try:
        return payload_type.model_validate(arguments[0] if arguments else None)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from error


def serialize_failure(error: AppError) -> dict[str, object]:
    return SocketFailure(status=error.status_code, error=error.body).model_dump(mode="json")


class SocketConnections:
    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._server = context.socket_server
        self._claims: dict[str, AccessClaims] = {}
        self._membership_rooms: dict[str, set[str]] = {}
        self._expiry_timers: dict[str, asyncio.TimerHandle] = {}

    async def handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            claims = self._decode_credentials([auth])
            self._require_socket_quota(claims)
            identity_rooms = [
                get_staff_room(claims.staff_id),
                get_auth_session_room(claims.auth_session_id),
            ]
            await self._join_rooms(socket_id, identity_rooms)
            async with open_read_session(self._context, claims) as (_, actor):
                membership_rooms = list_membership_rooms(actor)
        except AppError as error:
            raise SocketRefusedError(error.body.code, serialize_failure(error)) from error
        # A role change or sign-out while the actor was being read has closed an identity room.
        if not all(self._is_in_room(socket_id, room) for room in identity_rooms):
            raise SocketRefusedError(f"access of socket {socket_id} changed during authentication")
        await self._join_rooms(socket_id, membership_rooms)
        self._membership_rooms[socket_id] = set(membership_rooms)
        self._store_claims(socket_id, claims)

    async def handle_disconnect(self, socket_id: str, _reason: object = None) -> None:
        self._remove_claims(socket_id)
        self._membership_rooms.pop(socket_id, None)

    def list_jobs(self) -> list[ScheduledJob]:
        """A change of access reaches another worker through Redis, which may lose it."""
        if self._context.settings.redis_url is None:
            return []
        return [ScheduledJob(self.disconnect_outdated_sockets, ACCESS_CHECK_INTERVAL)]

    async def disconnect_outdated_sockets(self, context: AppContext) -> None:
        claims_by_socket = dict(self._claims)
        actors = await load_valid_actors(context, list(claims_by_socket.values()))
        for socket_id, claims in claims_by_socket.items():
            actor = actors.get(claims.auth_session_id)
            rooms = set(list_membership_rooms(actor)) if actor else None
            if self._membership_rooms.get(socket_id, rooms) != rooms:
                await self._server.disconnect(socket_id, ignore_queue=True)

    async def handle_token_refresh(self, socket_id: str, *arguments: object) -> object:
        try:
            claims = self._decode_credentials(arguments)
            if claims.auth_session_id != self._get_claims(socket_id).auth_session_id:
                raise create_invalid_token_error("token belongs to another session")
        except AppError as error:
            return serialize_failure(error)
        self._store_claims(socket_id, claims)
        return {"status": 200}

    async def handle_event(self, event: ClientEvent, socket_id: str, *arguments: object) -> object:
        try:
            payload = parse_payload(event.payload_type, arguments)
            result = await event.handle(self._context, self._get_claims(socket_id), payload)
        except AppError as error:
            return serialize_failure(error)
        return result.model_dump(mode="json")

    def _decode_credentials(self, arguments: Sequence[object]) -> AccessClaims:
        credentials = parse_payload(SocketCredentials, arguments)
        return decode_access_token(self._context.settings, credentials.token)

    def _require_socket_quota(self, claims: AccessClaims) -> None:
        sockets = self._server.manager.get_participants("/", get_staff_room(claims.staff_id))
        if len(list(sockets)) >= MAX_SOCKETS_PER_PERSON:
            raise create_rate_limit_error(
                "sockets", limit=MAX_SOCKETS_PER_PERSON, retry_after_seconds=30
            )

    async def _join_rooms(self, socket_id: str, rooms: Sequence[str]) -> None:
        for room in rooms:
            await self._server.enter_room(socket_id, room)

    def _is_in_room(self, socket_id: str, room: str) -> bool:
        # AsyncServer.rooms() would search every room of the worker.
        return socket_id in dict(self._server.manager.get_participants("/", room))

    def _get_claims(self, socket_id: str) -> AccessClaims:
        if socket_id not in self._claims:
            raise create_invalid_token_error(f"socket {socket_id} is not authenticated")
        return self._claims[socket_id]

    def _store_claims(self, socket_id: str, claims: AccessClaims) -> None:
        self._remove_claims(socket_id)
        self._claims[socket_id] = claims
        self._expiry_timers[socket_id] = asyncio.get_running_loop().call_later(
            (claims.expires_at - get_current_time()).total_seconds(),
            self._context.background_tasks.start_task,
            partial(self._server.disconnect, socket_id, ignore_queue=True),
        )

    def _remove_claims(self, socket_id: str) -> None:
        if self._claims.pop(socket_id, None) is not None:
            self._expiry_timers.pop(socket_id).cancel()


def register_socket_handlers(
    context: AppContext, client_events: Sequence[ClientEvent]
) -> SocketConnections:
    connections = SocketConnections(context)
    server = context.socket_server
    server.on("connect", connections.handle_connect)
    server.on("disconnect", connections.handle_disconnect)
    server.on("auth:refresh", connections.handle_token_refresh)
    for event in client_events:
        server.on(event.name, partial(connections.handle_event, event))
    return connections

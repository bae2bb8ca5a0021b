"""What services use to reach sockets. Everything is sent after the commit."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from typing import Any

from koridor.auth.tokens import AccessClaims
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.schemas import ApiModel
from koridor.realtime.schemas import QueryInvalidation, QueryTopic
from koridor.realtime.server import DISCONNECT_EVENT


@dataclass(frozen=True)
class ClientEvent:
    """An event that clients emit. The result of `handle` is its acknowledgement."""

    name: str
    payload_type: type[ApiModel]
    handle: Callable[[AppContext, AccessClaims, Any], Awaitable[ApiModel]]


def emit_event(session: Session, event: str, payload: ApiModel, *, rooms: Iterable[str]) -> None:
    room_names = list(set(rooms))
    # python-socketio broadcasts to every client when `to` is empty.
    if room_names:
        emit = session.context.socket_server.emit
        session.run_after_commit(partial(emit, event, payload, to=room_names))


def invalidate_queries(session: Session, *topics: QueryTopic, rooms: Iterable[str]) -> None:
    """Make the apps in `rooms` refetch `topics`. For changes that carry no single record."""
    emit_event(session, "query:invalidate", QueryInvalidation(topics=list(topics)), rooms=rooms)


def disconnect_sockets(session: Session, *, rooms: Iterable[str]) -> None:
    """Disconnect `rooms`. An app then reconnects, joins its current rooms and refetches."""
    emit_event(session, DISCONNECT_EVENT, ApiModel(), rooms=rooms)

"""What services use to reach sockets. Everything is sent after the commit."""

from collections.abc import Iterable
from functools import partial

from koridor.core.database import Session
from koridor.core.schemas import ApiModel
from koridor.realtime.schemas import QueryInvalidation, QueryTopic
from koridor.realtime.server import DISCONNECT_EVENT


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

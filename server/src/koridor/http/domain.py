from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum

from fastapi import APIRouter

from koridor.core.context import AppContext
from koridor.core.schemas import ApiModel
from koridor.realtime.events import ClientEvent
from koridor.sync.handlers import OutboxHandler


@dataclass(frozen=True)
class ScheduledJob:
    """Runs at start-up and then every `interval`, on every worker, so it must be idempotent."""

    run: Callable[[AppContext], Awaitable[object]]
    interval: timedelta


@dataclass(frozen=True, kw_only=True)
class Domain:
    """What one domain package adds to the application."""

    routers: Sequence[APIRouter] = ()
    error_codes: Sequence[StrEnum] = ()
    outbox_handlers: Sequence[OutboxHandler] = ()
    client_events: Sequence[ClientEvent] = ()
    # Payloads that the server emits, listed so that the OpenAPI file includes them.
    server_event_payloads: Sequence[type[ApiModel]] = ()
    jobs: Sequence[ScheduledJob] = ()

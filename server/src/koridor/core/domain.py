"""What a domain package adds to the application. Shared packages read it from the context."""

from collections.abc import Awaitable, Callable, Mapping, Sequence, Set
from dataclasses import dataclass, field
from datetime import date, timedelta
from enum import StrEnum
from typing import Any
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import SelectBase

from koridor.core.actor import Actor, Role
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.mailer import ComposedMail, MailKind
from koridor.core.notification_kinds import NotificationKind
from koridor.core.outbox_handlers import OutboxHandler
from koridor.core.personal_data import PersonalData
from koridor.core.schemas import ApiModel
from koridor.core.tokens import AccessClaims

# Selects, for a department's or team's id, the rows that prevent archiving it.
SelectDependents = Callable[[UUID], SelectBase]
DeactivationHandler = Callable[[Session, Actor, UUID], Awaitable[None]]
# Takes the id of the record that changed.
RecordHandler = Callable[[Session, Actor, UUID], Awaitable[None]]
DepartmentMoveHandler = Callable[[Session, Actor, Mapping[UUID, UUID]], Awaitable[None]]
RoleChangeHandler = Callable[[Session, Actor, UUID, Set[Role]], Awaitable[None]]
LeaveReductionHandler = Callable[[Session, Actor, UUID, date, date], Awaitable[None]]
# Writes a queued mail to a staff id at send time, or returns None if it is no longer needed.
MailComposer = Callable[[Session, UUID], Awaitable[ComposedMail | None]]


@dataclass(frozen=True)
class ScheduledJob:
    """Runs at start-up and then every `interval`, on every worker, so it must be idempotent."""

    run: Callable[[AppContext], Awaitable[object]]
    interval: timedelta


@dataclass(frozen=True)
class ClientEvent:
    """An event that clients emit. The result of `handle` is its acknowledgement."""

    name: str
    payload_type: type[ApiModel]
    handle: Callable[[AppContext, AccessClaims, Any], Awaitable[ApiModel]]


@dataclass(frozen=True)
class OpenWorkSource:
    """`list_items` takes a staff id and a limit, and returns rows that validate as `list_type`."""

    list_type: object
    list_items: Callable[[Session, UUID, int], Awaitable[Sequence[object]]]


@dataclass(frozen=True, kw_only=True)
class Domain:
    routers: Sequence[APIRouter] = ()
    error_codes: Sequence[StrEnum] = ()
    outbox_handlers: Sequence[OutboxHandler] = ()
    client_events: Sequence[ClientEvent] = ()
    # Payloads that the server emits, listed so that the OpenAPI file includes them.
    server_event_payloads: Sequence[type[ApiModel]] = ()
    jobs: Sequence[ScheduledJob] = ()
    notification_kinds: Sequence[NotificationKind] = ()
    mail_composers: Mapping[MailKind, MailComposer] = field(default_factory=dict)
    personal_data: PersonalData = field(default_factory=PersonalData)
    # Each key of these three is a field name in the API.
    open_work: Mapping[str, OpenWorkSource] = field(default_factory=dict)
    department_dependents: Mapping[str, SelectDependents] = field(default_factory=dict)
    team_dependents: Mapping[str, SelectDependents] = field(default_factory=dict)
    # Started with the facility's id after a change to its people or departments has committed.
    directory_change_handlers: Sequence[Callable[[AppContext, UUID], Awaitable[None]]] = ()
    deactivation_handlers: Sequence[DeactivationHandler] = ()
    # Called with the previous department of each person whom the transaction has moved.
    department_move_handlers: Sequence[DepartmentMoveHandler] = ()
    # Called with a person's new roles, before they are stored.
    role_change_handlers: Sequence[RoleChangeHandler] = ()
    # Called with a department's id, once the published shifts of an approval's weeks are written.
    week_publication_handlers: Sequence[RecordHandler] = ()
    # Called with a leave request's id, once it is stored as approved.
    leave_approval_handlers: Sequence[RecordHandler] = ()
    # Called with a leave request's id, and the first and last date that it no longer covers.
    leave_reduction_handlers: Sequence[LeaveReductionHandler] = ()

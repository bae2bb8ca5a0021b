"""Ticket reads. Row security limits every statement to the tickets that the actor may see."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, or_, select, true
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import defer

from koridor.assets.access import is_facility_maintainer, is_facility_reader
from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.local_time import get_dates_range
from koridor.core.pagination import (
    Page,
    PageQuery,
    SortColumns,
    fetch_row_page,
    select_fields,
)
from koridor.core.records import get_record
from koridor.core.scoped_pages import RecordFilter, fetch_scoped_page
from koridor.core.search import (
    build_candidate_condition,
    build_search_condition,
    build_search_term,
)
from koridor.directory.queries import get_facility, list_offline_department_ids
from koridor.maintenance.models import Ticket, TicketEvent, TicketStatus
from koridor.maintenance.schemas import (
    AssetSuggestion,
    AssetSuggestionQuery,
    TicketChange,
    TicketEventQuery,
    TicketEventRead,
    TicketQuery,
    TicketRead,
    TicketStatusFilter,
    TicketSummary,
)
from koridor.sync.queries import fetch_history_page, get_retention_start, list_item_events
from koridor.sync.schemas import OutboxItemBase

MAX_SUGGESTION_COUNT = 8
# A worker serves nobody else while it builds a page, and a ticket costs as much as three tasks.
MAX_OFFLINE_PAGE_SIZE = 100
HISTORY_FILTERS = (TicketStatusFilter.RESOLVED, TicketStatusFilter.CLOSED, TicketStatusFilter.ALL)
EQUALITY_FILTER_FIELDS = {"department_id", "technician_id", "plan_id", "asset_id", "category"}
# The filters that have an index of their own.
SCOPE_FILTER_FIELDS = ("department_id", "technician_id", "plan_id", "asset_id", "is_mine")
URGENCY_ORDER: SortColumns = (Ticket.urgency_rank, Ticket.reported_at, Ticket.id)
RECENCY_ORDER: SortColumns = (Ticket.cost_at, Ticket.id)
SELECT_TICKETS = select_fields(Ticket, TicketRead).add_columns(Ticket.urgency_rank, Ticket.cost_at)


async def list_tickets(session: Session, *, actor: Actor, query: TicketQuery) -> Page[TicketRead]:
    """List open tickets by urgency and age, or HISTORY_FILTERS from the most recent."""
    is_history = query.status in HISTORY_FILTERS
    conditions = await build_filter_conditions(session, actor, query)
    if is_history and is_facility_reader(actor) and query.search and not has_scope_filter(query):
        conditions.append(
            await build_candidate_condition(
                session, Ticket, function_name="find_ticket_ids", search=query.search
            )
        )
    rows, cursor = await fetch_scoped_page(
        session,
        SELECT_TICKETS,
        RecordFilter(Ticket, list_scopes(actor, query), conditions, query.search),
        query=query,
        sort_columns=RECENCY_ORDER if is_history else URGENCY_ORDER,
        descending=is_history,
    )
    return Page[TicketRead](items=rows, next_cursor=cursor)


def has_scope_filter(query: TicketQuery) -> bool:
    return any(getattr(query, field) for field in SCOPE_FILTER_FIELDS)


def list_scopes(actor: Actor, query: TicketQuery) -> list[ColumnElement[bool]]:
    """Split the read policy by index, for HISTORY_FILTERS without a scope filter."""
    if is_facility_reader(actor) or has_scope_filter(query) or query.status not in HISTORY_FILTERS:
        return [Ticket.facility_id == actor.facility_id]
    return [
        Ticket.reporter_id == actor.id,
        *(Ticket.department_id == department_id for department_id in actor.visible_department_ids),
    ]


async def build_filter_conditions(
    session: Session, actor: Actor, query: TicketQuery
) -> list[ColumnElement[bool]]:
    values = query.model_dump(by_alias=False, include=EQUALITY_FILTER_FIELDS, exclude_none=True)
    conditions = [build_status_condition(query.status)]
    conditions += [getattr(Ticket, field) == value for field, value in values.items()]
    if query.is_mine:
        conditions.append(build_participant_condition(actor))
    if query.cost_from is not None or query.cost_to is not None:
        facility = await get_facility(session, actor=actor)
        conditions.append(build_cost_condition(query, facility.zone_info))
    return conditions


def build_status_condition(status: TicketStatusFilter) -> ColumnElement[bool]:
    """A condition on `status` also names `is_open`, which selects the matching partial index."""
    if status == TicketStatusFilter.ALL:
        return true()
    if status == TicketStatusFilter.OPEN:
        return Ticket.is_open.expression
    if status in HISTORY_FILTERS:
        return and_(~Ticket.is_open, Ticket.status == TicketStatus(status))
    return and_(Ticket.is_open, Ticket.status == TicketStatus(status))


def build_participant_condition(actor: Actor) -> ColumnElement[bool]:
    return or_(Ticket.reporter_id == actor.id, Ticket.technician_id == actor.id)


def build_cost_condition(query: TicketQuery, time_zone: ZoneInfo) -> ColumnElement[bool]:
    """Match the tickets that contribute to the cost of the period."""
    if query.cost_from is None or query.cost_to is None or query.cost_to < query.cost_from:
        raise InvalidInputError(
            CoreErrorCode.INVALID_INPUT,
            f"costTo ({query.cost_to}) must be a date on or after costFrom ({query.cost_from})",
            field="costTo",
        )
    cost_range = get_dates_range(query.cost_from, query.cost_to, time_zone)
    return and_(
        Ticket.cost_at >= cost_range.start_at,
        Ticket.cost_at < cost_range.end_at,
        Ticket.total_cost > 0,
    )


async def list_offline_tickets(
    session: Session, *, actor: Actor, query: PageQuery
) -> Page[TicketRead]:
    """List the open and recently finished tickets of the actor and of their departments.

    A technician or a maintenance manager also gets every other open ticket of the facility.
    """
    department_ids = await list_offline_department_ids(session, actor=actor)
    is_own = or_(Ticket.department_id.in_(department_ids), build_participant_condition(actor))
    is_recently_finished = and_(~Ticket.is_open, Ticket.updated_at >= get_retention_start())
    statement = SELECT_TICKETS.where(
        Ticket.facility_id == actor.facility_id,
        or_(Ticket.is_open, is_recently_finished),
        or_(is_own, Ticket.is_open) if is_facility_maintainer(actor) else is_own,
    )
    query = query.model_copy(update={"limit": min(query.limit, MAX_OFFLINE_PAGE_SIZE)})
    rows, cursor = await fetch_row_page(session, statement, query=query, sort_columns=URGENCY_ORDER)
    return Page[TicketRead](items=rows, next_cursor=cursor)


async def get_ticket(session: Session, *, ticket_id: UUID) -> TicketRead:
    return TicketRead.model_validate(await get_record(session, Ticket, ticket_id))


async def list_ticket_events(session: Session, *, query: TicketEventQuery) -> Page[TicketEventRead]:
    condition = match_any_id(TicketEvent.ticket_id, query.ticket_ids)
    rows, cursor = await fetch_history_page(session, TicketEvent, condition, query=query)
    return Page[TicketEventRead](items=rows, next_cursor=cursor)


async def list_asset_suggestions(
    session: Session, *, query: AssetSuggestionQuery
) -> list[AssetSuggestion]:
    """List the department's matching assets: an exact match first, then the most recent."""
    search_term = build_search_term(query.search)
    # An asset is represented by its latest open ticket, or by its latest ticket if none is open.
    representative_ids = (
        select(Ticket.id)
        .ext(distinct_on(Ticket.normalized_asset))
        .where(
            Ticket.department_id == query.department_id,
            build_search_condition(Ticket.normalized_asset, query.search),
        )
        .order_by(Ticket.normalized_asset, Ticket.is_open.desc(), Ticket.reported_at.desc())
    )
    is_exact_match = Ticket.normalized_asset == search_term
    tickets = await session.scalars(
        select(Ticket)
        .options(defer(Ticket.materials), defer(Ticket.photos))
        .where(Ticket.id.in_(representative_ids))
        .order_by(is_exact_match.desc(), Ticket.reported_at.desc())
        .limit(MAX_SUGGESTION_COUNT)
    )
    return [
        AssetSuggestion(
            asset=ticket.asset,
            category=ticket.category,
            open_ticket=TicketSummary.model_validate(ticket) if ticket.is_open else None,
        )
        for ticket in tickets
    ]


async def load_ticket_change(
    session: Session, _actor: Actor, item: OutboxItemBase
) -> TicketChange | None:
    ticket = await session.get(Ticket, item.record_id)
    if ticket is None:
        return None
    condition = TicketEvent.ticket_id == ticket.id
    events = await list_item_events(session, TicketEvent, condition, item=item)
    return TicketChange.model_validate({"ticket": ticket, "events": events})

"""Reads. Row security limits every statement to the actor's own requests, except for an admin."""

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, SortColumns, fetch_page
from koridor.privacy.models import PrivacyRequest, PrivacyRequestStatus
from koridor.privacy.schemas import PrivacyRequestQuery, PrivacyRequestRead

CREATION_ORDER: SortColumns = (PrivacyRequest.created_at, PrivacyRequest.id)


async def list_privacy_requests(
    session: Session, *, query: PrivacyRequestQuery
) -> Page[PrivacyRequestRead]:
    """List pending requests from the nearest deadline, and any other list from the newest."""
    filters = query.model_dump(include={"staff_id", "status"}, exclude_none=True, by_alias=False)
    rows, cursor = await fetch_page(
        session,
        select(PrivacyRequest).filter_by(**filters),
        query=query,
        sort_columns=CREATION_ORDER,
        descending=query.status != PrivacyRequestStatus.PENDING,
    )
    return Page[PrivacyRequestRead](items=rows, next_cursor=cursor)


async def list_open_privacy_requests(session: Session, *, actor: Actor) -> list[PrivacyRequestRead]:
    """List the requests that the actor may complete, from the nearest deadline."""
    if not actor.is_admin:
        return []
    statement = select(PrivacyRequest).filter_by(status=PrivacyRequestStatus.PENDING)
    requests = await session.scalars(statement.order_by(*CREATION_ORDER))
    return [PrivacyRequestRead.model_validate(request) for request in requests]

from sqlalchemy import Select, select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.cover.models import CoverOffer, CoverRequest, CoverStatus


def select_undecided_cover_requests(actor: Actor) -> Select[CoverRequest]:
    """Select the requests with an offer that `actor` could accept, earliest shift first."""
    return (
        select(CoverRequest)
        .where(
            CoverRequest.department_id.in_(actor.managed_department_ids),
            CoverRequest.end_at > get_current_time(),
            CoverRequest.status == CoverStatus.OPEN,
            select(CoverOffer).where(CoverOffer.request_id == CoverRequest.id).exists(),
        )
        .order_by(CoverRequest.start_at, CoverRequest.id)
    )

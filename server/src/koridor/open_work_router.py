"""The work to reassign when a person is deactivated, with a list for each domain that has some."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter
from pydantic import create_model

from koridor.core.schemas import ApiModel
from koridor.directory.staff_readers import require_admin_of
from koridor.domains import DOMAINS
from koridor.http.dependencies import ActorDep, SessionDep

MAX_ITEM_COUNT = 200
SOURCES = {name: source for domain in DOMAINS for name, source in domain.open_work.items()}
FIELDS: dict[str, Any] = {name: source.list_type for name, source in SOURCES.items()}
StaffOpenWork: Any = create_model(
    "StaffOpenWork",
    __base__=ApiModel,
    __doc__=f"Each list holds its {MAX_ITEM_COUNT} most urgent or earliest items.",
    **FIELDS,
)

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("/{staff_id}/open-work")
async def get_staff_open_work(
    session: SessionDep, actor: ActorDep, staff_id: UUID
) -> StaffOpenWork:
    await require_admin_of(session, actor=actor, staff_id=staff_id)
    lists = {
        name: await source.list_items(session, staff_id, MAX_ITEM_COUNT)
        for name, source in SOURCES.items()
    }
    return StaffOpenWork.model_validate(lists)

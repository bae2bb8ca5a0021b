from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from koridor.announcements import export_service, queries, revision_queries, service
from koridor.announcements.schemas import (
    AnnouncementCreate,
    AnnouncementExportQuery,
    AnnouncementRead,
    AnnouncementRecipientRead,
    AnnouncementRevisionRead,
    AnnouncementUpdate,
)
from koridor.core.pagination import Page, PageQuery
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.http.downloads import create_download_response, describe_download

router = APIRouter(prefix="/announcements", tags=["announcements"])
CSV_MIME_TYPE = "text/csv"


@router.get("")
async def list_announcements(
    session: SessionDep, actor: ActorDep, query: Annotated[PageQuery, Query()]
) -> Page[AnnouncementRead]:
    return await queries.list_announcements(session, actor=actor, query=query)


@router.post("", status_code=201)
async def publish_announcement(
    session: SessionDep, actor: ActorDep, body: AnnouncementCreate
) -> AnnouncementRead:
    return await service.publish_announcement(session, actor=actor, values=body)


@router.get("/active")
async def list_active_announcements(session: SessionDep, actor: ActorDep) -> list[AnnouncementRead]:
    return await queries.list_active_announcements(session, actor=actor)


@router.get("/{announcement_id}")
async def get_announcement(
    session: SessionDep, actor: ActorDep, announcement_id: UUID
) -> AnnouncementRead:
    return await queries.get_announcement(session, actor=actor, announcement_id=announcement_id)


@router.put("/{announcement_id}")
async def update_announcement(
    session: SessionDep, actor: ActorDep, announcement_id: UUID, body: AnnouncementUpdate
) -> AnnouncementRead:
    return await service.update_announcement(
        session, actor=actor, announcement_id=announcement_id, values=body
    )


@router.post("/{announcement_id}/withdraw", status_code=204)
async def withdraw_announcement(
    session: SessionDep, actor: ActorDep, announcement_id: UUID
) -> None:
    await service.withdraw_announcement(session, actor=actor, announcement_id=announcement_id)


@router.post("/{announcement_id}/remind", status_code=204)
async def remind_announcement_recipients(
    session: SessionDep, actor: ActorDep, announcement_id: UUID
) -> None:
    await service.remind_recipients(session, actor=actor, announcement_id=announcement_id)


@router.get("/{announcement_id}/revisions")
async def list_announcement_revisions(
    session: SessionDep,
    actor: ActorDep,
    announcement_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> Page[AnnouncementRevisionRead]:
    return await revision_queries.list_revisions(
        session, actor=actor, announcement_id=announcement_id, query=query
    )


@router.get("/{announcement_id}/recipients")
async def list_announcement_recipients(
    session: SessionDep, actor: ActorDep, announcement_id: UUID
) -> list[AnnouncementRecipientRead]:
    return await queries.list_recipients(session, actor=actor, announcement_id=announcement_id)


@router.get(
    "/{announcement_id}/export", response_class=Response, responses=describe_download(CSV_MIME_TYPE)
)
async def export_announcement_recipients(
    session: SessionDep,
    actor: ActorDep,
    announcement_id: UUID,
    query: Annotated[AnnouncementExportQuery, Query()],
) -> Response:
    content = await export_service.export_recipients(
        session, actor=actor, announcement_id=announcement_id, language=query.language
    )
    return create_download_response(content, mime_type=CSV_MIME_TYPE, file_name="duyuru.csv")

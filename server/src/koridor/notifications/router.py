from typing import Annotated

from fastapi import APIRouter, Query

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.notifications import preference_service, queries
from koridor.notifications.schemas import (
    NotificationPreferences,
    NotificationPreferencesUpdate,
    NotificationQuery,
    NotificationRead,
    PushDeviceRegistration,
    UnreadNotificationCount,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    session: SessionDep, actor: ActorDep, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationRead]:
    return await queries.list_notifications(session, actor=actor, query=query)


@router.get("/unread-count")
async def count_unread_notifications(
    session: SessionDep, actor: ActorDep
) -> UnreadNotificationCount:
    return await queries.count_unread_notifications(session, actor=actor)


@router.get("/preferences")
async def get_notification_preferences(
    session: SessionDep, actor: ActorDep
) -> NotificationPreferences:
    return await preference_service.get_preferences(session, actor=actor)


@router.put("/preferences", status_code=204)
async def set_notification_preferences(
    session: SessionDep, actor: ActorDep, body: NotificationPreferencesUpdate
) -> None:
    await preference_service.set_preferences(session, actor=actor, preferences=body)


@router.put("/device", status_code=204)
async def register_push_device(
    session: SessionDep, actor: ActorDep, body: PushDeviceRegistration
) -> None:
    await preference_service.register_device(session, actor=actor, registration=body)

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.core.pagination import Page, PageQuery
from koridor.directory import staff_queries
from koridor.directory.staff_schemas import StaffListEntry, StaffRead
from koridor.http.dependencies import ActorDep, SessionDep
from koridor.staff import access_service, invite_service, profile_service, queries
from koridor.staff.schemas import (
    StaffInvite,
    StaffPhotoUpdate,
    StaffProfile,
    StaffRolesUpdate,
    StaffUpdate,
)

router = APIRouter(prefix="/staff", tags=["staff"])


@router.get("")
async def list_staff(
    session: SessionDep, query: Annotated[PageQuery, Query()]
) -> Page[StaffListEntry]:
    return await staff_queries.list_staff(session, query=query)


@router.post("", status_code=201)
async def invite_staff(session: SessionDep, actor: ActorDep, body: StaffInvite) -> StaffRead:
    return await invite_service.invite_staff(session, actor=actor, invite=body)


@router.get("/{staff_id}")
async def get_staff_profile(session: SessionDep, staff_id: UUID) -> StaffProfile:
    return await queries.get_staff_profile(session, staff_id=staff_id)


@router.patch("/{staff_id}")
async def update_staff(
    session: SessionDep, actor: ActorDep, staff_id: UUID, body: StaffUpdate
) -> StaffProfile:
    return await profile_service.update_staff(session, actor=actor, staff_id=staff_id, values=body)


@router.put("/{staff_id}/photo")
async def update_staff_photo(
    session: SessionDep, actor: ActorDep, staff_id: UUID, body: StaffPhotoUpdate
) -> StaffRead:
    return await profile_service.update_photo(
        session, actor=actor, staff_id=staff_id, file_id=body.file_id
    )


@router.put("/{staff_id}/roles")
async def update_staff_roles(
    session: SessionDep, actor: ActorDep, staff_id: UUID, body: StaffRolesUpdate
) -> StaffRead:
    return await access_service.update_roles(session, actor=actor, staff_id=staff_id, values=body)


@router.post("/{staff_id}/resend-invite", status_code=204)
async def resend_staff_invite(session: SessionDep, actor: ActorDep, staff_id: UUID) -> None:
    await invite_service.resend_invite(session, actor=actor, staff_id=staff_id)


@router.post("/{staff_id}/deactivate")
async def deactivate_staff(session: SessionDep, actor: ActorDep, staff_id: UUID) -> StaffRead:
    return await access_service.set_active_flag(
        session, actor=actor, staff_id=staff_id, is_active=False
    )


@router.post("/{staff_id}/reactivate")
async def reactivate_staff(session: SessionDep, actor: ActorDep, staff_id: UUID) -> StaffRead:
    return await access_service.set_active_flag(
        session, actor=actor, staff_id=staff_id, is_active=True
    )

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from koridor.core.pagination import Page
from koridor.http.dependencies import ActorDep, SessionDep, TransactionDep
from koridor.http.downloads import create_download_response, describe_download
from koridor.privacy import data_file_service, queries, service
from koridor.privacy.schemas import PrivacyRequestCreate, PrivacyRequestQuery, PrivacyRequestRead

router = APIRouter(prefix="/privacy-requests", tags=["privacy"])

JSON_MIME_TYPE = "application/json"


@router.get("")
async def list_privacy_requests(
    session: SessionDep, query: Annotated[PrivacyRequestQuery, Query()]
) -> Page[PrivacyRequestRead]:
    return await queries.list_privacy_requests(session, query=query)


@router.post("", status_code=201)
async def create_privacy_request(
    session: SessionDep, actor: ActorDep, body: PrivacyRequestCreate
) -> PrivacyRequestRead:
    return await service.create_privacy_request(session, actor=actor, values=body)


@router.post("/{request_id}/withdraw")
async def withdraw_privacy_request(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> PrivacyRequestRead:
    return await service.withdraw_privacy_request(session, actor=actor, request_id=request_id)


@router.post("/{request_id}/complete")
async def complete_privacy_request(
    session: SessionDep, actor: ActorDep, request_id: UUID
) -> PrivacyRequestRead:
    return await service.complete_privacy_request(session, actor=actor, request_id=request_id)


@router.get(
    "/{request_id}/data-file", response_class=Response, responses=describe_download(JSON_MIME_TYPE)
)
async def export_personal_data(
    session: TransactionDep, actor: ActorDep, request_id: UUID
) -> Response:
    content = await data_file_service.export_personal_data(
        session, actor=actor, request_id=request_id
    )
    return create_download_response(
        content, mime_type=JSON_MIME_TYPE, file_name="koridor-personal-data.json"
    )

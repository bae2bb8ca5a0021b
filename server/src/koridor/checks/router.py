from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from koridor.checks import copy_service, export_service, queries, service
from koridor.checks.models import TaskTemplate
from koridor.checks.schemas import (
    CheckLog,
    CheckLogExportQuery,
    CheckLogQuery,
    CheckReading,
    TaskTemplateCopy,
    TaskTemplateCreate,
    TaskTemplatePause,
    TaskTemplateQuery,
    TaskTemplateRead,
    TaskTemplateUpdate,
    TaskTemplateUsage,
)
from koridor.core.records import get_record
from koridor.http.dependencies import ActorDep, ClaimsDep, ContextDep, SessionDep
from koridor.http.downloads import create_download_response, describe_download

router = APIRouter(prefix="/task-templates", tags=["checks"])

PDF_MIME_TYPE = "application/pdf"


@router.get("")
async def list_task_templates(
    session: SessionDep, actor: ActorDep, query: Annotated[TaskTemplateQuery, Query()]
) -> list[TaskTemplateRead]:
    templates = await queries.list_templates(
        session, actor=actor, department_id=query.department_id
    )
    return [TaskTemplateRead.model_validate(template) for template in templates]


@router.post("", status_code=201)
async def create_task_template(
    session: SessionDep, actor: ActorDep, body: TaskTemplateCreate
) -> TaskTemplateRead:
    template = await service.create_template(session, actor=actor, values=body)
    return TaskTemplateRead.model_validate(template)


@router.get("/usage")
async def get_task_template_usage(session: SessionDep, actor: ActorDep) -> TaskTemplateUsage:
    return await queries.get_template_usage(session, actor=actor)


@router.get("/{template_id}")
async def get_task_template(session: SessionDep, template_id: UUID) -> TaskTemplateRead:
    return TaskTemplateRead.model_validate(await get_record(session, TaskTemplate, template_id))


@router.put("/{template_id}")
async def update_task_template(
    session: SessionDep, actor: ActorDep, template_id: UUID, body: TaskTemplateUpdate
) -> TaskTemplateRead:
    template = await service.update_template(
        session, actor=actor, template_id=template_id, values=body
    )
    return TaskTemplateRead.model_validate(template)


@router.delete("/{template_id}", status_code=204)
async def delete_task_template(session: SessionDep, actor: ActorDep, template_id: UUID) -> None:
    await service.delete_template(session, actor=actor, template_id=template_id)


@router.put("/{template_id}/pause", status_code=204)
async def set_task_template_paused(
    session: SessionDep, actor: ActorDep, template_id: UUID, body: TaskTemplatePause
) -> None:
    await service.set_template_paused(
        session, actor=actor, template_id=template_id, is_paused=body.is_paused
    )


@router.post("/{template_id}/copies", status_code=204)
async def copy_task_template(
    session: SessionDep, actor: ActorDep, template_id: UUID, body: TaskTemplateCopy
) -> None:
    await copy_service.copy_template(session, actor=actor, template_id=template_id, request=body)


@router.get("/{template_id}/readings")
async def list_check_readings(session: SessionDep, template_id: UUID) -> list[CheckReading]:
    return await queries.list_readings(session, template_id=template_id)


@router.get("/{template_id}/log")
async def get_check_log(
    session: SessionDep,
    actor: ActorDep,
    template_id: UUID,
    query: Annotated[CheckLogQuery, Query()],
) -> CheckLog:
    return await queries.get_check_log(
        session, actor=actor, template_id=template_id, month=query.month
    )


@router.get(
    "/{template_id}/log/export", response_class=Response, responses=describe_download(PDF_MIME_TYPE)
)
async def export_check_log(
    context: ContextDep,
    claims: ClaimsDep,
    template_id: UUID,
    query: Annotated[CheckLogExportQuery, Query()],
) -> Response:
    content = await export_service.export_check_log(
        context, claims=claims, template_id=template_id, query=query
    )
    file_name = f"koridor-checks-{query.month:%Y-%m}.pdf"
    return create_download_response(content, mime_type=PDF_MIME_TYPE, file_name=file_name)

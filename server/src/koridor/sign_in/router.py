from typing import Annotated

from fastapi import APIRouter, Depends, Request

from koridor.auth.schemas import SignInResult
from koridor.http.dependencies import ContextDep
from koridor.sign_in import code_service, verification_service
from koridor.sign_in.schemas import CodeRequest, CodeVerification, LinkVerification

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_client_host(request: Request) -> str:
    return request.client.host if request.client else ""


ClientHostDep = Annotated[str, Depends(get_client_host)]


@router.post("/request-code", status_code=204)
async def request_code(context: ContextDep, client_host: ClientHostDep, body: CodeRequest) -> None:
    await code_service.send_code(context, request=body, client_host=client_host)


@router.post("/verify")
async def verify_code(
    context: ContextDep, client_host: ClientHostDep, body: CodeVerification
) -> SignInResult:
    return await verification_service.verify_code(context, request=body, client_host=client_host)


@router.post("/verify-link")
async def verify_link(
    context: ContextDep, client_host: ClientHostDep, body: LinkVerification
) -> SignInResult:
    return await verification_service.verify_link(context, request=body, client_host=client_host)

from fastapi import APIRouter, Request

from koridor.auth import code_service, session_service
from koridor.auth.schemas import (
    CodeRequest,
    CodeVerification,
    RefreshRequest,
    SessionTokens,
    SignInResult,
)
from koridor.http.dependencies import ContextDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
async def request_code(context: ContextDep, request: Request, body: CodeRequest) -> None:
    client_host = request.client.host if request.client else ""
    await code_service.send_code(context, request=body, client_host=client_host)


@router.post("/verify")
async def verify_code(context: ContextDep, body: CodeVerification) -> SignInResult:
    return await code_service.verify_code(context, verification=body)


@router.post("/refresh")
async def refresh_tokens(context: ContextDep, body: RefreshRequest) -> SessionTokens:
    return await session_service.rotate_tokens(context, refresh_token=body.refresh_token)


@router.post("/sign-out", status_code=204)
async def end_auth_session(context: ContextDep, body: RefreshRequest) -> None:
    await session_service.end_auth_session(context, refresh_token=body.refresh_token)

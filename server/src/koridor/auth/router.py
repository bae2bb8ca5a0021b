from fastapi import APIRouter

from koridor.auth import session_service
from koridor.auth.schemas import RefreshRequest, SessionTokens, SignOutRequest
from koridor.http.dependencies import ContextDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/refresh")
async def refresh_tokens(context: ContextDep, body: RefreshRequest) -> SessionTokens:
    return await session_service.rotate_tokens(context, request=body)


@router.post("/sign-out", status_code=204)
async def end_auth_session(context: ContextDep, body: SignOutRequest) -> None:
    await session_service.end_auth_session(context, refresh_token=body.refresh_token)

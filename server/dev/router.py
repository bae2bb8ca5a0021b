"""Routes that only the development entry serves."""

from uuid import UUID

from fastapi import APIRouter

from dev.fake_mailer import FakeMailer
from dev.recording_push_gateway import RecordingPushGateway
from koridor.auth.schemas import SignInResult
from koridor.auth.session_service import sign_in_address
from koridor.core.mailer import Mail
from koridor.core.push import Push
from koridor.core.transactions import begin_owner_transaction
from koridor.http.dependencies import ContextDep
from koridor.sign_in.schemas import CodeRequest

router = APIRouter(prefix="/dev")


@router.post("/sign-in")
async def sign_in_without_code(context: ContextDep, body: CodeRequest) -> SignInResult:
    async with begin_owner_transaction(context) as session:
        return await sign_in_address(
            session, email=body.email, language=body.language, phone_key=body.phone_key
        )


@router.get("/mails")
async def list_mails(context: ContextDep, recipient: str) -> list[Mail]:
    assert isinstance(context.mailer, FakeMailer)
    return context.mailer.list_mails(recipient)


@router.get("/pushes/{staff_id}")
async def list_pushes(context: ContextDep, staff_id: UUID) -> list[Push]:
    assert isinstance(context.push_gateway, RecordingPushGateway)
    return context.push_gateway.list_pushes(staff_id)

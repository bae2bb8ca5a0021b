"""What the server knows of someone who has not signed in yet."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

from koridor.auth.session_service import find_staff_by_email
from koridor.auth.trusted_phones import compute_phone_digest, is_phone_trusted
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.tokens import compute_digest
from koridor.core.transactions import begin_owner_transaction
from koridor.directory.staff_models import Staff
from koridor.sign_in.schemas import CodeRequest


@dataclass(frozen=True)
class Caller:
    email_digest: str
    phone_digest: str | None
    # The active member with the address.
    member: Staff | None
    is_trusted: bool

    @property
    def budget_key(self) -> str:
        """A trusted phone has budgets of its own; the other phones of an address share theirs."""
        return f"{self.email_digest}:{self.phone_digest if self.is_trusted else 'untrusted'}"


@asynccontextmanager
async def begin_sign_in_transaction(
    context: AppContext, client_host: str
) -> AsyncIterator[Session]:
    async with (
        context.limits.sign_ins.hold_slot(client_host),
        begin_owner_transaction(context) as session,
    ):
        yield session


async def identify_caller(session: Session, request: CodeRequest) -> Caller:
    settings = session.context.settings
    phone_digest = compute_phone_digest(settings, request.phone_key)
    staff = await find_staff_by_email(session, request.email)
    member = staff if staff is not None and staff.is_active else None
    is_trusted = (
        member is not None
        and phone_digest is not None
        and await is_phone_trusted(session, staff_id=member.id, phone_digest=phone_digest)
    )
    return Caller(compute_digest(settings, request.email), phone_digest, member, is_trusted)

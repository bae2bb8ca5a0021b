from sqlalchemy import delete, exists

from koridor.auth.models import AuthSession, RefreshToken, TrustedPhone
from koridor.auth.trusted_phones import TRUST_LIFETIME
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.transactions import begin_owner_transaction


async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    has_token = exists().where(RefreshToken.auth_session_id == AuthSession.id)
    async with begin_owner_transaction(context) as session:
        await session.execute(delete(RefreshToken).where(RefreshToken.expires_at < now))
        await session.execute(delete(AuthSession).where(~has_token))
        await session.execute(
            delete(TrustedPhone).where(TrustedPhone.last_used_at < now - TRUST_LIFETIME)
        )

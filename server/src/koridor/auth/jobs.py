from sqlalchemy import delete, exists

from koridor.auth.code_service import RATE_LIMIT_WINDOW
from koridor.auth.models import AuthSession, LoginCode, RefreshToken
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.transactions import begin_owner_transaction


async def delete_expired_credentials(context: AppContext) -> None:
    now = get_current_time()
    has_token = exists().where(RefreshToken.auth_session_id == AuthSession.id)
    async with begin_owner_transaction(context) as session:
        # An expired code is kept while it still counts towards the rate limit.
        await session.execute(
            delete(LoginCode).where(LoginCode.created_at < now - RATE_LIMIT_WINDOW)
        )
        await session.execute(delete(RefreshToken).where(RefreshToken.expires_at < now))
        await session.execute(delete(AuthSession).where(~has_token))

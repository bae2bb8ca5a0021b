from sqlalchemy import delete

from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.transactions import begin_owner_transaction
from koridor.sign_in.models import LINK_LIFETIME, BudgetUse, LoginCode


async def delete_expired_codes(context: AppContext) -> None:
    now = get_current_time()
    async with begin_owner_transaction(context) as session:
        await session.execute(delete(LoginCode).where(LoginCode.created_at < now - LINK_LIFETIME))
        await session.execute(delete(BudgetUse).where(BudgetUse.expires_at < now))

"""Rolling budgets, counted in PostgreSQL so that they hold across workers and restarts.

docs/security-and-privacy.md derives the chance of guessing a code from these values.
"""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select

from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.records import acquire_advisory_lock
from koridor.core.tokens import compute_digest
from koridor.sign_in.models import BudgetUse

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class Budget:
    name: str
    limit: int
    window: timedelta


# For the untrusted phones of an address together, and for each of its trusted phones.
CODE_REQUESTS = Budget("codes", 5, timedelta(minutes=15))
ADDRESS_GUESSES = Budget("address_guesses", 10, DAY)
# For the untrusted phones of all addresses together.
FACILITY_GUESSES = Budget("facility_guesses", 200, DAY)
# For all members who trust one shared phone.
PHONE_GUESSES = Budget("phone_guesses", 50, DAY)
# For all addresses that cannot join.
OUTSIDER_MAILS = Budget("outsider_mails", 20, HOUR)
# For all addresses that could create a facility under ALLOW_MULTIPLE_FACILITIES.
FOUNDER_MAILS = Budget("founder_mails", 200, HOUR)
# For the untrusted phones behind one IP address. Signing in with a mail refunds it.
PRIORITY_MAILS = Budget("priority_mails", 50, timedelta(minutes=15))
ADMIN_ALERTS = Budget("admin_alerts", 1, DAY)


@dataclass(frozen=True)
class Balance:
    budget: Budget
    digest: str
    remaining_count: int
    # Until the oldest use expires.
    retry_after_seconds: int


async def lock_balance(session: Session, budget: Budget, *owner_keys: object) -> Balance:
    """The lock lasts until the commit, so simultaneous requests cannot overspend."""
    key = ":".join(map(str, [budget.name, *owner_keys]))
    digest = compute_digest(session.context.settings, key)
    await acquire_advisory_lock(session, digest)
    now = get_current_time()
    statement = select(func.count(), func.min(BudgetUse.expires_at)).where(
        BudgetUse.budget_digest == digest, BudgetUse.expires_at > now
    )
    use_count, first_expiry = (await session.execute(statement)).one()
    retry_after_seconds = ceil(((first_expiry or now) - now).total_seconds())
    return Balance(budget, digest, max(0, budget.limit - use_count), retry_after_seconds)


def spend_balance(session: Session, balance: Balance, *, use_id: UUID | None = None) -> UUID:
    """Record one use and return its id."""
    expires_at = get_current_time() + balance.budget.window
    use = BudgetUse(id=use_id or uuid4(), budget_digest=balance.digest, expires_at=expires_at)
    session.add(use)
    return use.id


async def refund_uses(session: Session, *use_ids: UUID) -> None:
    await session.execute(delete(BudgetUse).where(BudgetUse.id.in_(use_ids)))

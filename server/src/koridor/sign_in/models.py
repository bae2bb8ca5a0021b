from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base

CODE_LIFETIME = timedelta(minutes=10)
# Longer than the window of code requests: while an address can request none, it has a valid link.
LINK_LIFETIME = timedelta(minutes=30)


class LoginCode(Base):
    """The code and the link of one mail. Using either one ends both."""

    __tablename__ = "login_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_digest: Mapped[str]
    phone_digest: Mapped[str | None]
    code_hash: Mapped[str]
    link_digest: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class BudgetUse(Base):
    __tablename__ = "sign_in_budget_uses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    budget_digest: Mapped[str]
    expires_at: Mapped[datetime]

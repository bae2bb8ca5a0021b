from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base
from koridor.core.push import PushPlatform


class AuthSession(Base):
    """One sign-in on one device: the family of its refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    staff_id: Mapped[UUID]
    is_revoked: Mapped[bool] = mapped_column(default=False)
    push_token: Mapped[str | None]
    push_platform: Mapped[PushPlatform | None]
    created_at: Mapped[datetime]


class RefreshToken(Base):
    __tablename__ = "refresh_tokens"

    token_digest: Mapped[str] = mapped_column(primary_key=True)
    auth_session_id: Mapped[UUID]
    parent_digest: Mapped[str | None]
    is_superseded: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime]


class TrustedPhone(Base):
    __tablename__ = "trusted_phones"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    phone_digest: Mapped[str] = mapped_column(primary_key=True)
    last_used_at: Mapped[datetime]

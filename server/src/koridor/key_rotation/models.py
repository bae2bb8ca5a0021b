from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base


class EncryptionKeyId(Base):
    __tablename__ = "encryption_key_ids"

    key_id: Mapped[bytes] = mapped_column(primary_key=True)

from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.models import Base


class DutySettings(Base):
    """A facility without a row does not share its roster."""

    __tablename__ = "duty_settings"

    facility_id: Mapped[UUID] = mapped_column(primary_key=True)
    is_roster_shared: Mapped[bool]


class DepartmentPhone(Base):
    __tablename__ = "department_phones"

    department_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    phone: Mapped[str]

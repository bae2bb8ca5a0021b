from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from koridor.core.actor import Role
from koridor.core.models import Base, FacilityRecord
from koridor.core.schemas import Language
from koridor.directory.models import EmploymentType


class StaffRole(Base):
    __tablename__ = "staff_roles"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    role: Mapped[Role] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]


class StaffContact(Base):
    __tablename__ = "staff_contacts"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    email: Mapped[str]
    phone: Mapped[str | None]


class Staff(FacilityRecord):
    """The directory entry, which everyone in the facility reads."""

    __tablename__ = "staff"

    department_id: Mapped[UUID | None]
    full_name: Mapped[str]
    title: Mapped[str] = mapped_column(default="")
    photo_file_id: Mapped[UUID | None]
    language: Mapped[Language] = mapped_column(default=Language.TURKISH)
    is_active: Mapped[bool] = mapped_column(default=True)
    # After a deletion request: full_name is empty and the app shows a neutral label.
    is_anonymized: Mapped[bool] = mapped_column(default=False)
    # Null until the first sign-in.
    joined_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def roles(cls) -> Mapped[list[str]]:
        roles = select(StaffRole.role).where(StaffRole.staff_id == cls.id).order_by(StaffRole.role)
        return column_property(
            func.array(roles.correlate_except(StaffRole).scalar_subquery(), type_=ARRAY(Text)),
            expire_on_flush=False,
        )


class StaffEntitlement(Base):
    """Today's terms. Triggers insert this row with each staff row, and record its history."""

    __tablename__ = "staff_entitlements"

    staff_id: Mapped[UUID] = mapped_column(primary_key=True)
    facility_id: Mapped[UUID]
    # Null selects the statutory minimum of the person's employment type.
    annual_leave_days: Mapped[int | None]
    # Null selects the facility's default, here and in `employment_type`.
    weekly_hours: Mapped[int | None]
    employment_type: Mapped[EmploymentType | None]
    staff_number: Mapped[str | None]
    start_date: Mapped[date | None]
    # Null if the person's first month counts whole; see the view first_counted_dates.
    added_on: Mapped[date | None]


class FormerIdentifier(Base):
    """The keyed digest of an address or staff number that is no longer in use."""

    __tablename__ = "former_identifiers"

    facility_id: Mapped[UUID] = mapped_column(primary_key=True)
    digest: Mapped[str] = mapped_column(primary_key=True)
    # Null after a deletion.
    staff_id: Mapped[UUID | None]

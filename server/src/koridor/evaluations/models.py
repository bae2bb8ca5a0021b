from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from koridor.core.clock import get_current_time
from koridor.core.models import FacilityRecord


class Evaluation(FacilityRecord):
    __tablename__ = "evaluations"

    staff_id: Mapped[UUID]
    evaluator_id: Mapped[UUID]
    # A quarter, as YYYY-Qn.
    period: Mapped[str]
    quality: Mapped[int]
    punctuality: Mapped[int]
    teamwork: Mapped[int]
    initiative: Mapped[int]
    encrypted_comment: Mapped[bytes | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

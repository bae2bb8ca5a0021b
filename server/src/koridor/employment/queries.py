from collections import defaultdict
from collections.abc import Iterable, Mapping
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import Row, column, func, select, table

from koridor.core.actor import Actor
from koridor.core.conditions import match_id_parameter
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.local_time import ONE_DAY, get_local_date, get_month_start
from koridor.directory.models import EmploymentType
from koridor.directory.queries import get_facility
from koridor.directory.staff_readers import require_self_or_manager
from koridor.employment.errors import EmploymentErrorCode
from koridor.employment.history import EmploymentHistory, Terms
from koridor.employment.models import EmploymentPeriod
from koridor.employment.schemas import EmploymentPeriodRead

FIRST_COUNTED_DATES = table("first_counted_dates", column("staff_id"), column("first_counted_date"))
SELECT_PERIODS = select(EmploymentPeriod.__table__).where(
    match_id_parameter(EmploymentPeriod.staff_id, "staff_ids")
)
SELECT_FIRST_COUNTED_DATES = select(FIRST_COUNTED_DATES).where(
    match_id_parameter(FIRST_COUNTED_DATES.c.staff_id, "staff_ids")
)


async def load_employments(
    session: Session, *, staff_ids: Iterable[UUID]
) -> dict[UUID, EmploymentHistory]:
    """Requires an owner session: first counted dates depend on shifts that row security hides."""
    parameters = {"staff_ids": list(staff_ids)}
    first_dates = await session.execute(SELECT_FIRST_COUNTED_DATES, parameters)
    return group_periods(
        await session.execute(SELECT_PERIODS, parameters),
        {row.staff_id: row.first_counted_date for row in first_dates},
    )


async def load_employment(session: Session, *, staff_id: UUID) -> EmploymentHistory:
    """Load only the terms. Required hours need `load_employments`."""
    rows = await session.execute(SELECT_PERIODS, {"staff_ids": [staff_id]})
    return group_periods(rows, {})[staff_id]


def group_periods(
    rows: Iterable[Row[*tuple[Any, ...]]], first_counted_dates: Mapping[UUID, date | None]
) -> dict[UUID, EmploymentHistory]:
    periods = defaultdict(list)
    for row in sorted(rows, key=lambda row: row.valid_from):
        periods[row.staff_id].append(
            Terms(
                valid_from=row.valid_from,
                department_id=row.department_id,
                title=row.title,
                is_active=row.is_active,
                employment_type=EmploymentType(row.employment_type),
                weekly_hours=row.weekly_hours,
                start_date=row.start_date,
            )
        )
    return {
        staff_id: EmploymentHistory(terms, first_counted_dates.get(staff_id) or date.min)
        for staff_id, terms in periods.items()
    }


async def list_periods(
    session: Session, *, actor: Actor, staff_id: UUID
) -> list[EmploymentPeriodRead]:
    """List from the latest, without the period before the person was added."""
    await require_self_or_manager(session, actor=actor, staff_id=staff_id)
    history = await load_employment(session, staff_id=staff_id)
    return [EmploymentPeriodRead.model_validate(terms) for terms in history.periods[:0:-1]]


async def set_effective_date(session: Session, *, actor: Actor, day: date) -> None:
    """Make the history triggers date this transaction's changes from `day`.

    A month's payroll is prepared in the next one, so anything earlier is closed.
    """
    today = get_local_date((await get_facility(session, actor=actor)).zone_info)
    min_date = get_month_start(get_month_start(today) - ONE_DAY)
    if not min_date <= day <= today:
        raise InvalidInputError(
            EmploymentErrorCode.EFFECTIVE_DATE_OUT_OF_RANGE,
            f"effectiveDate ({day}) must be from {min_date} to {today}",
            field="effectiveDate",
        )
    await session.execute(select(func.set_config("app.effective_date", day.isoformat(), True)))

from datetime import date
from uuid import UUID

from sqlalchemy import select

from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.errors import ConflictError, ForbiddenError, InvalidInputError
from koridor.core.local_time import get_local_date
from koridor.core.records import acquire_advisory_lock, get_record
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_queries import require_active_staff
from koridor.directory.staff_readers import list_self_and_manager_rooms
from koridor.evaluations.errors import EvaluationErrorCode
from koridor.evaluations.models import Evaluation
from koridor.evaluations.notification_kinds import EvaluationNotification
from koridor.evaluations.queries import serialize_evaluation
from koridor.evaluations.schemas import EvaluationCreate, EvaluationRead, EvaluationUpdate
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic


def format_quarter(day: date) -> str:
    """Return YYYY-Qn, whose string order is chronological."""
    return f"{day.year}-Q{(day.month - 1) // 3 + 1}"


async def create_evaluation(
    session: Session, *, actor: Actor, values: EvaluationCreate
) -> EvaluationRead:
    staff = await get_record(session, Staff, values.staff_id)
    actor.require_manager_of(staff.department_id)
    if staff.id == actor.id:
        raise ForbiddenError(
            EvaluationErrorCode.SELF_EVALUATION, f"staffId ({staff.id}) must not be the evaluator"
        )
    facility = await get_facility(session, actor=actor)
    current_period = format_quarter(get_local_date(facility.zone_info))
    if values.period > current_period:
        raise InvalidInputError(
            EvaluationErrorCode.EVALUATION_IN_FUTURE,
            f"period ({values.period}) must not be after {current_period}",
            field="period",
        )
    await acquire_advisory_lock(session, f"evaluations:{staff.id}")
    if stored_evaluation := await session.get(Evaluation, values.id):
        return serialize_evaluation(session, stored_evaluation)
    await require_unevaluated_period(session, actor=actor, values=values)
    evaluation = Evaluation(
        id=values.id,
        facility_id=actor.facility_id,
        staff_id=staff.id,
        evaluator_id=actor.id,
        period=values.period,
    )
    notify_evaluated_staff(session, evaluation, EvaluationNotification.EVALUATION_CREATED)
    return await save_evaluation(session, evaluation, values)


async def update_evaluation(
    session: Session, *, evaluation_id: UUID, values: EvaluationUpdate
) -> EvaluationRead:
    evaluation = await lock_own_evaluation(session, evaluation_id)
    stored = serialize_evaluation(session, evaluation)
    if (stored.scores, stored.comment) != (values.scores, values.comment):
        notify_evaluated_staff(session, evaluation, EvaluationNotification.EVALUATION_UPDATED)
    return await save_evaluation(session, evaluation, values)


async def delete_evaluation(session: Session, *, evaluation_id: UUID) -> None:
    evaluation = await lock_own_evaluation(session, evaluation_id)
    await session.delete(evaluation)
    notify_evaluated_staff(session, evaluation, EvaluationNotification.EVALUATION_DELETED)
    await invalidate_evaluations(session, staff_id=evaluation.staff_id)


def notify_evaluated_staff(
    session: Session, evaluation: Evaluation, kind: EvaluationNotification
) -> None:
    year, _, quarter = evaluation.period.partition("-Q")
    send_notification(
        session,
        kind=kind,
        actor_id=evaluation.evaluator_id,
        record_id=evaluation.staff_id,
        recipient_ids=[evaluation.staff_id],
        details={"year": year, "quarter": quarter},
    )


async def lock_own_evaluation(session: Session, evaluation_id: UUID) -> Evaluation:
    """The UPDATE policy admits only the evaluator, while they manage the evaluated person."""
    return await get_record(session, Evaluation, evaluation_id, for_update=True)


async def require_unevaluated_period(
    session: Session, *, actor: Actor, values: EvaluationCreate
) -> None:
    existing_id = await session.scalar(
        select(Evaluation.id).filter_by(
            staff_id=values.staff_id, period=values.period, evaluator_id=actor.id
        )
    )
    if existing_id is not None:
        raise ConflictError(
            EvaluationErrorCode.EVALUATION_EXISTS,
            f"staff {actor.id} has evaluated staff {values.staff_id} for {values.period}",
            field="period",
            evaluationId=existing_id,
        )


async def save_evaluation(
    session: Session, evaluation: Evaluation, values: EvaluationUpdate
) -> EvaluationRead:
    await require_active_staff(session, staff_ids={evaluation.staff_id}, field="staffId")
    evaluation.quality = values.scores.quality
    evaluation.punctuality = values.scores.punctuality
    evaluation.teamwork = values.scores.teamwork
    evaluation.initiative = values.scores.initiative
    evaluation.encrypted_comment = session.context.cipher.encrypt_optional_text(values.comment)
    evaluation.updated_at = get_current_time()
    session.add(evaluation)
    await session.flush()
    await invalidate_evaluations(session, staff_id=evaluation.staff_id)
    return serialize_evaluation(session, evaluation)


async def invalidate_evaluations(session: Session, *, staff_id: UUID) -> None:
    rooms = list_self_and_manager_rooms(await session.get_one(Staff, staff_id))
    invalidate_queries(session, QueryTopic.EVALUATIONS, rooms=rooms)

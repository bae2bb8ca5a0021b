from statistics import fmean
from uuid import UUID

from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.pagination import Page, fetch_page
from koridor.core.records import get_record
from koridor.directory.staff_readers import require_self_or_manager
from koridor.evaluations.models import Evaluation
from koridor.evaluations.schemas import (
    EvaluationQuery,
    EvaluationRead,
    EvaluationScores,
    EvaluationTrendPoint,
)

TREND_QUARTER_COUNT = 8
SCORE_COLUMNS = (
    Evaluation.quality,
    Evaluation.punctuality,
    Evaluation.teamwork,
    Evaluation.initiative,
)


def serialize_evaluation(session: Session, evaluation: Evaluation) -> EvaluationRead:
    scores = EvaluationScores.model_validate(evaluation)
    return EvaluationRead(
        id=evaluation.id,
        staff_id=evaluation.staff_id,
        evaluator_id=evaluation.evaluator_id,
        period=evaluation.period,
        scores=scores,
        average_score=fmean(scores.model_dump().values()),
        comment=session.context.cipher.decrypt_optional_text(evaluation.encrypted_comment),
        updated_at=evaluation.updated_at,
    )


async def get_evaluation(session: Session, *, evaluation_id: UUID) -> EvaluationRead:
    return serialize_evaluation(session, await get_record(session, Evaluation, evaluation_id))


async def list_evaluations(
    session: Session, *, actor: Actor, query: EvaluationQuery
) -> Page[EvaluationRead]:
    """List one person's evaluations from the latest quarter."""
    await require_self_or_manager(session, actor=actor, staff_id=query.staff_id)
    evaluations, cursor = await fetch_page(
        session,
        select(Evaluation).filter_by(staff_id=query.staff_id),
        query=query,
        sort_columns=[Evaluation.period, Evaluation.evaluator_id],
        descending=True,
    )
    items = [serialize_evaluation(session, evaluation) for evaluation in evaluations]
    return Page[EvaluationRead](items=items, next_cursor=cursor)


async def get_evaluation_trend(
    session: Session, *, actor: Actor, staff_id: UUID
) -> list[EvaluationTrendPoint]:
    """Return the latest evaluated quarters in chronological order."""
    await require_self_or_manager(session, actor=actor, staff_id=staff_id)
    average_score = func.avg(sum(SCORE_COLUMNS) / len(SCORE_COLUMNS))
    rows = await session.execute(
        select(
            Evaluation.period,
            func.count().label("evaluation_count"),
            func.round(average_score, 2).label("average_score"),
            *(func.round(func.avg(column), 2).label(column.key) for column in SCORE_COLUMNS),
        )
        .where(Evaluation.staff_id == staff_id)
        .group_by(Evaluation.period)
        .order_by(Evaluation.period.desc())
        .limit(TREND_QUARTER_COUNT)
    )
    return [EvaluationTrendPoint.model_validate(row) for row in reversed(rows.all())]

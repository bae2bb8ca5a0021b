from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from koridor.core.pagination import PageQuery
from koridor.core.schemas import ApiModel, LongText

Score = Annotated[int, Field(ge=1, le=5, strict=True)]
Quarter = Annotated[str, Field(pattern=r"^20[0-9]{2}-Q[1-4]$", max_length=7)]


class EvaluationScores(ApiModel):
    quality: Score
    punctuality: Score
    teamwork: Score
    initiative: Score


class EvaluationRead(ApiModel):
    id: UUID
    staff_id: UUID
    evaluator_id: UUID
    period: str
    scores: EvaluationScores
    average_score: float
    comment: str
    updated_at: datetime


class EvaluationTrendPoint(ApiModel):
    """The mean scores of one quarter over all of its evaluators, to two decimals."""

    period: str
    evaluation_count: int
    quality: float
    punctuality: float
    teamwork: float
    initiative: float
    average_score: float


class EvaluationQuery(PageQuery):
    staff_id: UUID


class EvaluationUpdate(ApiModel):
    scores: EvaluationScores
    comment: LongText = ""


class EvaluationCreate(EvaluationUpdate):
    id: UUID = Field(default_factory=uuid4, description="A repeat returns the first result.")
    staff_id: UUID
    period: Quarter

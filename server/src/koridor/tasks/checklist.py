"""Checklists and the rules of their answers. The app's lib/tasks/checklist.ts mirrors them."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, model_validator

from koridor.core.schemas import ApiModel, Name, Text

MAX_ITEM_COUNT = 40
MAX_ANSWER_COUNT = 200

Reading = Annotated[float, Field(ge=-1_000_000, le=1_000_000, allow_inf_nan=False, strict=True)]
AnswerValue = StrictBool | Reading | Annotated[Text, Field(min_length=1, max_length=500)]


class ChecklistItemKind(StrEnum):
    TICK = auto()
    PASS_FAIL = auto()
    NUMBER = auto()
    TEXT = auto()


VALUE_TYPES: dict[ChecklistItemKind, type] = {
    ChecklistItemKind.TICK: bool,
    ChecklistItemKind.PASS_FAIL: bool,
    ChecklistItemKind.NUMBER: float,
    ChecklistItemKind.TEXT: str,
}


class ChecklistItem(ApiModel):
    id: UUID
    kind: ChecklistItemKind
    label: Name
    unit: Annotated[Text, Field(max_length=12)]
    minimum: Reading | None
    maximum: Reading | None
    asset_id: UUID | None = Field(description="The device that a failed answer is reported on.")

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        if self.minimum is not None and self.maximum is not None and self.minimum > self.maximum:
            raise ValueError(f"minimum ({self.minimum}) must not exceed maximum ({self.maximum})")
        return self


def require_unique_ids(items: list[ChecklistItem]) -> list[ChecklistItem]:
    if len({item.id for item in items}) < len(items):
        raise ValueError("checklist item ids must be unique")
    return items


Checklist = Annotated[
    list[ChecklistItem], Field(max_length=MAX_ITEM_COUNT), AfterValidator(require_unique_ids)
]


class ChecklistAnswer(ApiModel):
    id: UUID = Field(description="The id of the outbox item.")
    item_id: UUID
    value: bool | float | str
    answered_by: UUID
    answered_at: datetime


def dump_models(models: Iterable[ApiModel]) -> list[dict[str, Any]]:
    return [model.model_dump(mode="json") for model in models]


def parse_checklist(column: list[dict[str, Any]]) -> list[ChecklistItem]:
    return [ChecklistItem.model_validate(entry) for entry in column]


def parse_answers(column: list[dict[str, Any]]) -> list[ChecklistAnswer]:
    return [ChecklistAnswer.model_validate(entry) for entry in column]


def list_item_answers(
    item: ChecklistItem, answers: Iterable[ChecklistAnswer]
) -> list[ChecklistAnswer]:
    """List the answers in the order in which they were given. The last one is current."""
    item_answers = (answer for answer in answers if answer.item_id == item.id)
    return sorted(item_answers, key=lambda answer: answer.answered_at)


def find_current_answer(
    item: ChecklistItem, answers: Iterable[ChecklistAnswer]
) -> ChecklistAnswer | None:
    """Return None if the item has no answer, or its tick was taken back."""
    answer = next(reversed(list_item_answers(item, answers)), None)
    is_unticked = answer and item.kind == ChecklistItemKind.TICK and answer.value is False
    return None if is_unticked else answer


def is_failing(item: ChecklistItem, value: object) -> bool:
    if item.kind == ChecklistItemKind.NUMBER and isinstance(value, int | float):
        is_below = item.minimum is not None and value < item.minimum
        return is_below or (item.maximum is not None and value > item.maximum)
    return item.kind == ChecklistItemKind.PASS_FAIL and value is False


def calculate_progress(items: Sequence[ChecklistItem], answers: Sequence[ChecklistAnswer]) -> int:
    """Return the answered percentage of `items`, rounded down so that only all of them give 100."""
    answered_count = sum(find_current_answer(item, answers) is not None for item in items)
    return 100 * answered_count // len(items) if items else 0

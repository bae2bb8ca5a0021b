from enum import StrEnum, auto


class EvaluationErrorCode(StrEnum):
    EVALUATION_EXISTS = auto()
    EVALUATION_IN_FUTURE = auto()
    SELF_EVALUATION = auto()

from enum import StrEnum, auto

from koridor.core.schemas import ApiModel


class OptionalService(StrEnum):
    """A service without which most requests still succeed."""

    FILE_STORE = auto()
    REDIS = auto()


class Readiness(ApiModel):
    unavailable_services: list[OptionalService]

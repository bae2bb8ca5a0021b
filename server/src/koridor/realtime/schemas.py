from enum import StrEnum, auto

from koridor.core.errors import ErrorBody
from koridor.core.schemas import ApiModel, Token


class QueryTopic(StrEnum):
    """The first element of the app's query keys."""

    ANNOUNCEMENTS = auto()
    APPROVALS = auto()
    ASSETS = auto()
    CHAT = auto()
    CHECKS = auto()
    COVER = auto()
    DIRECTORY = auto()
    EVALUATIONS = auto()
    HOME = auto()
    LEAVE = auto()
    NOTIFICATIONS = auto()
    PLANS = auto()
    PRIVACY = auto()
    SHIFTS = auto()
    STAFF = auto()
    TASKS = auto()
    TICKETS = auto()


class QueryInvalidation(ApiModel):
    topics: list[QueryTopic]


class SocketCredentials(ApiModel):
    token: Token


class SocketFailure(ApiModel):
    """The acknowledgement of a client event that failed."""

    status: int
    error: ErrorBody

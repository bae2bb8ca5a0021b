"""The terms of outgoing mail. Services queue it through `koridor.mail.queue`."""

from dataclasses import dataclass
from enum import IntEnum, StrEnum, auto
from typing import Protocol

from sqlalchemy import Executable

from koridor.core.errors import CoreErrorCode, UnavailableError


class MailPriority(IntEnum):
    """A lower value is sent first."""

    CODE = 1
    CRITICAL_FAULT = 2
    ALERT = 3
    ANNOUNCEMENT = 4
    INVITE = 5


class MailKind(StrEnum):
    """A prepared mail is stored with its text. A domain composes the others at send time."""

    PREPARED = auto()
    ALERT = auto()
    INVITE = auto()


class MailFailureCause(StrEnum):
    # The values are stored and are part of the API, so they do not follow a renamed member.

    # These four concern the SMTP server or its settings, so every other mail would fail too.
    SERVER_UNAVAILABLE = auto()
    TLS_FAILED = auto()
    AUTHENTICATION_FAILED = auto()
    SENDER_REJECTED = "sender_refused"
    # A 4xx reply, such as a rate limit.
    DEFERRED = auto()
    # The connection ended during the transfer, so the server may have accepted the mail.
    UNCONFIRMED = auto()
    # A retry cannot help these two.
    RECIPIENT_REJECTED = "recipient_refused"
    MESSAGE_REJECTED = "message_refused"


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


@dataclass(frozen=True)
class ComposedMail:
    mail: Mail
    # Runs in the transaction that records the mail as sent or permanently rejected.
    completion_statement: Executable | None = None


class MailDeliveryError(UnavailableError):
    def __init__(self, cause: MailFailureCause, reply_code: int | None = None) -> None:
        super().__init__(
            CoreErrorCode.MAIL_UNAVAILABLE, f"mail delivery failed: {cause}, reply {reply_code}"
        )
        self.cause = cause
        self.reply_code = reply_code


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Return once the mail is accepted, or raise MailDeliveryError."""

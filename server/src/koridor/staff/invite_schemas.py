from datetime import datetime
from uuid import UUID

from pydantic import Field

from koridor.core.mailer import MailFailureCause
from koridor.core.schemas import ApiModel
from koridor.mail.models import MailStatus

MAX_LISTED_INVITES = 200


class InviteRead(ApiModel):
    staff_id: UUID
    status: MailStatus
    failure_cause: MailFailureCause | None = Field(
        description="Of the latest attempt. A queued invite with a cause waits for a retry."
    )
    reply_code: int | None
    attempted_at: datetime | None


class InviteState(ApiModel):
    invite: InviteRead | None = Field(description="Null if no invite of the person is recorded.")


class InviteOverview(ApiModel):
    """Covers the active people who have not signed in yet."""

    queued_count: int
    sent_count: int
    failed_count: int
    unsent_invites: list[InviteRead] = Field(
        description=f"Failed invites first, then queued ones; at most {MAX_LISTED_INVITES}."
    )

from enum import StrEnum, auto


class NotificationCategory(StrEnum):
    TASKS = auto()
    SHIFTS = auto()
    MAINTENANCE = auto()
    CHAT = auto()
    LEAVE = auto()
    APPROVALS = auto()


class NotificationKind(StrEnum):
    """Each group's comment names the record that `record_id` identifies."""

    # The task.
    TASK_ASSIGNED = auto()
    TASK_OFFERED_TO_TEAM = auto()
    TASK_UPDATED = auto()
    TASK_COMMENTED = auto()
    TASK_BLOCKED = auto()
    TASK_COMPLETED = auto()
    TASK_CANCELLED = auto()

    # The conversation. These are pushed but never stored in the inbox.
    MESSAGE_RECEIVED = auto()
    GROUP_MEMBER_ADDED = auto()

    # The leave request.
    LEAVE_REQUESTED = auto()
    LEAVE_APPROVED = auto()
    LEAVE_REJECTED = auto()
    LEAVE_CANCELLED = auto()
    LEAVE_RECORDED = auto()

    # The shift week. Its submitter gets APPROVED or RETURNED; assigned staff get PUBLISHED or,
    # when it is published again, CHANGED. Its managers get ASSIGNEE_DEACTIVATED.
    SHIFT_WEEK_SUBMITTED = auto()
    SHIFT_WEEK_APPROVED = auto()
    SHIFT_WEEK_RETURNED = auto()
    SHIFT_WEEK_PUBLISHED = auto()
    SHIFT_WEEK_CHANGED = auto()
    SHIFT_ASSIGNEE_DEACTIVATED = auto()

    # The cover request. The replacement gets OFFER_ACCEPTED; the replaced person gets FILLED.
    COVER_REQUESTED = auto()
    COVER_OFFERED = auto()
    COVER_OFFER_ACCEPTED = auto()
    COVER_OFFER_DECLINED = auto()
    COVER_FILLED = auto()
    COVER_CANCELLED = auto()

    # The ticket. PLANNED is a ticket that a maintenance plan created; it has no actor.
    # ESCALATED is a change of urgency to critical.
    # The technician gets ASSIGNED; the reporter gets TECHNICIAN_ASSIGNED.
    TICKET_REPORTED = auto()
    TICKET_PLANNED = auto()
    TICKET_ESCALATED = auto()
    TICKET_ASSIGNED = auto()
    TICKET_TECHNICIAN_ASSIGNED = auto()
    TICKET_TECHNICIAN_REMOVED = auto()
    TICKET_STARTED = auto()
    TICKET_PUT_ON_HOLD = auto()
    TICKET_CLOSED = auto()
    TICKET_RESOLVED = auto()
    TICKET_REOPENED = auto()

    # The privacy request.
    PRIVACY_REQUEST_CREATED = auto()
    PRIVACY_REQUEST_COMPLETED = auto()

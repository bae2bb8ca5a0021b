"""The category, subject and deep link of every notification kind."""

from dataclasses import dataclass
from enum import Enum, auto

from koridor.notifications.kinds import NotificationCategory, NotificationKind


class SubjectType(Enum):
    TASK = auto()
    CONVERSATION = auto()
    LEAVE_REQUEST = auto()
    SHIFT_WEEK = auto()
    COVER_REQUEST = auto()
    TICKET = auto()
    PRIVACY_REQUEST = auto()


@dataclass(frozen=True)
class Target:
    category: NotificationCategory
    subject_type: SubjectType
    path_template: str


TASK = Target(NotificationCategory.TASKS, SubjectType.TASK, "tasks/{record_id}")
CONVERSATION = Target(NotificationCategory.CHAT, SubjectType.CONVERSATION, "chat/{record_id}")
LEAVE = Target(NotificationCategory.LEAVE, SubjectType.LEAVE_REQUEST, "leave/{record_id}")
LEAVE_APPROVAL = Target(NotificationCategory.APPROVALS, SubjectType.LEAVE_REQUEST, "approvals")
WEEK_APPROVAL = Target(NotificationCategory.APPROVALS, SubjectType.SHIFT_WEEK, "approvals")
WEEK = Target(NotificationCategory.SHIFTS, SubjectType.SHIFT_WEEK, "shift-weeks/{record_id}")
OWN_SHIFTS = Target(NotificationCategory.SHIFTS, SubjectType.SHIFT_WEEK, "shifts")
COVER = Target(NotificationCategory.SHIFTS, SubjectType.COVER_REQUEST, "cover/{record_id}")
TICKET = Target(NotificationCategory.MAINTENANCE, SubjectType.TICKET, "tickets/{record_id}")
OWN_PRIVACY = Target(NotificationCategory.APPROVALS, SubjectType.PRIVACY_REQUEST, "privacy")
PRIVACY_QUEUE = Target(
    NotificationCategory.APPROVALS, SubjectType.PRIVACY_REQUEST, "privacy-requests"
)

TARGETS = {
    NotificationKind.TASK_ASSIGNED: TASK,
    NotificationKind.TASK_OFFERED_TO_TEAM: TASK,
    NotificationKind.TASK_UPDATED: TASK,
    NotificationKind.TASK_COMMENTED: TASK,
    NotificationKind.TASK_BLOCKED: TASK,
    NotificationKind.TASK_COMPLETED: TASK,
    NotificationKind.TASK_CANCELLED: TASK,
    NotificationKind.MESSAGE_RECEIVED: CONVERSATION,
    NotificationKind.GROUP_MEMBER_ADDED: CONVERSATION,
    NotificationKind.LEAVE_REQUESTED: LEAVE_APPROVAL,
    NotificationKind.LEAVE_APPROVED: LEAVE,
    NotificationKind.LEAVE_REJECTED: LEAVE,
    NotificationKind.LEAVE_CANCELLED: LEAVE,
    NotificationKind.LEAVE_RECORDED: LEAVE,
    NotificationKind.SHIFT_WEEK_SUBMITTED: WEEK_APPROVAL,
    NotificationKind.SHIFT_WEEK_APPROVED: WEEK,
    NotificationKind.SHIFT_WEEK_RETURNED: WEEK,
    NotificationKind.SHIFT_WEEK_PUBLISHED: OWN_SHIFTS,
    NotificationKind.SHIFT_WEEK_CHANGED: OWN_SHIFTS,
    NotificationKind.SHIFT_ASSIGNEE_DEACTIVATED: WEEK,
    NotificationKind.COVER_REQUESTED: COVER,
    NotificationKind.COVER_OFFERED: COVER,
    NotificationKind.COVER_OFFER_ACCEPTED: COVER,
    NotificationKind.COVER_OFFER_DECLINED: COVER,
    NotificationKind.COVER_FILLED: COVER,
    NotificationKind.COVER_CANCELLED: COVER,
    NotificationKind.TICKET_REPORTED: TICKET,
    NotificationKind.TICKET_PLANNED: TICKET,
    NotificationKind.TICKET_ESCALATED: TICKET,
    NotificationKind.TICKET_ASSIGNED: TICKET,
    NotificationKind.TICKET_TECHNICIAN_ASSIGNED: TICKET,
    NotificationKind.TICKET_TECHNICIAN_REMOVED: TICKET,
    NotificationKind.TICKET_STARTED: TICKET,
    NotificationKind.TICKET_PUT_ON_HOLD: TICKET,
    NotificationKind.TICKET_CLOSED: TICKET,
    NotificationKind.TICKET_RESOLVED: TICKET,
    NotificationKind.TICKET_REOPENED: TICKET,
    NotificationKind.PRIVACY_REQUEST_CREATED: PRIVACY_QUEUE,
    NotificationKind.PRIVACY_REQUEST_COMPLETED: OWN_PRIVACY,
}

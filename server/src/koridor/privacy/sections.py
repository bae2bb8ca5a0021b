"""The sections of the personal data file: one for each column that references a person."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from koridor.audit.models import AuditEvent
from koridor.auth.models import AuthSession
from koridor.chat.models import Conversation, ConversationMember, Message
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.evaluations.models import Evaluation
from koridor.facilities.models import DepartmentManager, TeamMember
from koridor.files.models import File
from koridor.leave.models import Absence, LeaveRequest, StaffEntitlement
from koridor.maintenance.models import Ticket, TicketEvent, TicketPhoto
from koridor.notifications.models import Notification, NotificationPreference
from koridor.privacy.models import PrivacyRequest
from koridor.shifts.models import PublishedAssignment, ShiftAssignment, ShiftWeek
from koridor.staff.models import Staff, StaffContact, StaffRole
from koridor.tasks.models import Task, TaskEvent


@dataclass(frozen=True)
class Section:
    """The rows in which `staff_column` is the person."""

    staff_column: InstrumentedAttribute[UUID | None]
    # Empty selects every column. A row that also describes someone else, or that the person may no
    # longer read, lists only the columns that describe the person's own part.
    column_names: tuple[str, ...] = ()
    # True where row security hides the rows from admins.
    is_private: bool = False


SECTIONS = {
    "profile": Section(Staff.id),
    "contactDetails": Section(StaffContact.staff_id),
    "roles": Section(StaffRole.staff_id),
    "managedDepartments": Section(DepartmentManager.staff_id),
    "teams": Section(TeamMember.staff_id),
    "entitlements": Section(StaffEntitlement.staff_id),
    "signInSessions": Section(AuthSession.staff_id, ("created_at", "is_revoked"), is_private=True),
    "assignedTasks": Section(
        Task.assignee_id,
        ("id", "department_id", "title", "description", "due_at", "status", "completed_at"),
    ),
    "createdTasks": Section(Task.created_by, ("id", "department_id", "title", "created_at")),
    "taskActivity": Section(TaskEvent.actor_id),
    "publishedShifts": Section(PublishedAssignment.staff_id),
    "plannedShifts": Section(ShiftAssignment.staff_id),
    "submittedShiftWeeks": Section(
        ShiftWeek.submitted_by, ("department_id", "week_start", "submitted_at")
    ),
    "decidedShiftWeeks": Section(ShiftWeek.approver_id, ("department_id", "week_start", "note")),
    "coverRequests": Section(CoverRequest.staff_id),
    "createdCoverRequests": Section(CoverRequest.created_by, ("id", "created_at")),
    "coverOffers": Section(CoverOffer.staff_id),
    "coveredShifts": Section(CoverRequest.replacement_id, ("id", "start_at", "end_at", "status")),
    "leave": Section(LeaveRequest.staff_id),
    "createdLeave": Section(LeaveRequest.created_by, ("id", "created_at")),
    "decidedLeave": Section(LeaveRequest.decided_by, ("id", "decided_at")),
    "absences": Section(Absence.staff_id),
    "recordedAbsences": Section(Absence.recorded_by, ("id", "recorded_at")),
    "evaluations": Section(Evaluation.staff_id),
    "writtenEvaluations": Section(Evaluation.evaluator_id, ("id", "period", "updated_at")),
    "reportedTickets": Section(
        Ticket.reporter_id, ("id", "number", "asset", "description", "urgency", "reported_at")
    ),
    "assignedTickets": Section(
        Ticket.technician_id, ("id", "number", "asset", "status", "resolution", "resolved_at")
    ),
    "ticketActivity": Section(TicketEvent.actor_id),
    "ticketPhotos": Section(TicketPhoto.added_by),
    "createdConversations": Section(
        Conversation.created_by, ("id", "kind", "created_at"), is_private=True
    ),
    "conversationMemberships": Section(ConversationMember.staff_id, is_private=True),
    "sentMessages": Section(Message.sender_id, is_private=True),
    "uploadedFiles": Section(File.uploader_id, is_private=True),
    "notifications": Section(Notification.staff_id, is_private=True),
    "notificationPreferences": Section(NotificationPreference.staff_id, is_private=True),
    "privacyRequests": Section(PrivacyRequest.staff_id),
    "completedPrivacyRequests": Section(PrivacyRequest.completed_by, ("id", "completed_at")),
    "auditEvents": Section(AuditEvent.subject_staff_id),
    "auditedActions": Section(AuditEvent.actor_id, ("action", "department_id", "created_at")),
}

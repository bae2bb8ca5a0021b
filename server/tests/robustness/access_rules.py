"""Who may read and write each kind of record, by the user names of the dataset."""

from collections.abc import Sequence
from dataclasses import dataclass

NOBODY = set()
ADMIN = {"admin"}
SELF = {"nurse"}
MANAGERS = ADMIN | {"manager"}
DEPARTMENT = MANAGERS | {"nurse", "colleague"}
TECHNICIANS = {"technician", "other_technician"}
REPORTER = {"other_nurse"}
CHAT_MEMBERS = {"nurse", "other_nurse"}
EVERYONE = DEPARTMENT | TECHNICIANS | {"other_manager", "other_nurse"}


@dataclass(frozen=True)
class Rule:
    name: str
    permitted_users: set[str]
    operations: Sequence[str] = ()
    # PostgreSQL must enforce the rule without the services.
    statements: Sequence[str] = ()


ACCESS_RULES = [
    Rule(
        "directory: read",
        EVERYONE,
        operations=["getStaffProfile"],
        statements=[
            "SELECT 1 FROM facilities WHERE id = :facilityId",
            "SELECT 1 FROM departments WHERE id = :departmentId",
            "SELECT 1 FROM teams WHERE id = :teamId",
            "SELECT 1 FROM staff WHERE id = :staffId",
            "SELECT 1 FROM staff_roles WHERE staff_id = :staffId",
            "SELECT 1 FROM directory_changes WHERE record_id = :staffId",
        ],
    ),
    Rule(
        "directory: write",
        ADMIN,
        operations=[
            "updateDepartment",
            "createTeam",
            "updateTeam",
            "deleteDepartment",
            "deleteTeam",
            "archiveDepartment",
            "archiveTeam",
            "restoreDepartment",
            "restoreTeam",
            "updateStaffRoles",
            "deactivateStaff",
            "reassignStaffTasks",
            "reassignStaffTickets",
        ],
        statements=[
            "UPDATE facilities SET name = 'New' WHERE id = :facilityId",
            "UPDATE departments SET name = 'New' WHERE id = :departmentId",
            "UPDATE teams SET name = 'New' WHERE id = :teamId",
            "UPDATE staff SET title = 'New' WHERE id = :staffId",
            "INSERT INTO staff_roles VALUES (:staffId, 'admin', :facilityId)",
            "UPDATE staff_entitlements SET annual_leave_days = 30 WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "photo: write",
        ADMIN | SELF,
        statements=["UPDATE staff SET photo_file_id = :fileId WHERE id = :staffId"],
    ),
    Rule(
        "contact: read",
        MANAGERS | SELF,
        statements=["SELECT 1 FROM staff_contacts WHERE staff_id = :staffId"],
    ),
    Rule(
        "contact: write email",
        ADMIN,
        statements=["UPDATE staff_contacts SET email = :email WHERE staff_id = :staffId"],
    ),
    Rule(
        "contact: write phone",
        ADMIN | SELF,
        statements=["UPDATE staff_contacts SET phone = '+905005550100' WHERE staff_id = :staffId"],
    ),
    Rule(
        "task: read",
        DEPARTMENT,
        operations=["getTask", "listTaskEvents"],
        statements=[
            "SELECT 1 FROM tasks WHERE id = :taskId",
            "SELECT 1 FROM task_events WHERE task_id = :taskId",
        ],
    ),
    Rule(
        "task: write",
        MANAGERS,
        operations=["task.create", "task.update"],
        statements=["UPDATE tasks SET title = 'New' WHERE id = :taskId"],
    ),
    Rule(
        "task: set progress",
        MANAGERS | SELF,
        operations=["task.set_status", "task.set_progress"],
        statements=["UPDATE tasks SET status = 'in_progress', progress = 50 WHERE id = :taskId"],
    ),
    Rule("task: claim", {"colleague"}, operations=["task.claim"]),
    Rule("task: comment", DEPARTMENT, operations=["task.comment"]),
    Rule(
        "shift week: read",
        MANAGERS,
        operations=["getShiftWeek", "getShiftWeekById", "listStaffAvailability", "proposeAutofill"],
        statements=[
            "SELECT 1 FROM shift_weeks WHERE id = :weekId",
            "SELECT 1 FROM shifts WHERE week_id = :weekId",
            "SELECT 1 FROM shift_assignments WHERE week_id = :weekId",
        ],
    ),
    Rule(
        "shift week: write",
        MANAGERS,
        operations=[
            "shift.create",
            "shift.update",
            "shift.delete",
            "copyShiftWeek",
            "submitShiftWeek",
            "shift.assign",
            "shift.set_role",
            "shift.unassign",
            "applyAutofill",
        ],
        statements=[
            "UPDATE shifts SET headcount = 9 WHERE week_id = :weekId",
            "DELETE FROM shift_assignments WHERE week_id = :weekId",
        ],
    ),
    Rule(
        "shift week: decide the manager's submission",
        ADMIN,
        operations=["approveShiftWeek", "returnShiftWeek"],
    ),
    Rule(
        "published shift: read",
        MANAGERS | SELF,
        statements=[
            "SELECT 1 FROM published_shifts WHERE department_id = :departmentId",
            "SELECT 1 FROM published_assignments WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "published shift: write",
        NOBODY,
        statements=[
            "UPDATE published_shifts SET headcount = 9",
            "DELETE FROM published_assignments",
        ],
    ),
    Rule(
        "cover request: read",
        DEPARTMENT,
        operations=["getCoverRequest"],
        statements=["SELECT 1 FROM cover_requests WHERE staff_id = :staffId"],
    ),
    Rule(
        "cover request: ask",
        MANAGERS | SELF,
        operations=["createCoverRequest", "cancelCoverRequest"],
    ),
    Rule("cover request: offer", DEPARTMENT - SELF, operations=["offerCover"]),
    Rule(
        "cover request: decide",
        MANAGERS,
        operations=["listCoverCandidates", "acceptCoverOffer"],
        statements=[
            "UPDATE cover_requests SET status = 'accepted', replacement_id = :memberIds"
            " WHERE staff_id = :staffId"
        ],
    ),
    Rule(
        "ticket: read",
        DEPARTMENT | REPORTER | TECHNICIANS,
        operations=["getTicket", "listTicketEvents"],
        statements=[
            "SELECT 1 FROM tickets WHERE id = :ticketId",
            "SELECT 1 FROM ticket_materials WHERE ticket_id = :ticketId",
            "SELECT 1 FROM files WHERE owner_id = :ticketId",
        ],
    ),
    Rule("ticket: report", EVERYONE, operations=["ticket.create"]),
    Rule(
        "ticket: edit photos",
        MANAGERS | REPORTER | {"technician"},
        operations=["ticket.remove_photo"],
        statements=["DELETE FROM ticket_photos WHERE ticket_id = :ticketId"],
    ),
    Rule("ticket: claim", TECHNICIANS, operations=["ticket.claim"]),
    Rule(
        "ticket: write",
        MANAGERS | {"technician"},
        operations=[
            "ticket.update",
            "ticket.assign",
            "ticket.set_status",
            "ticket.set_labour_cost",
            "ticket.add_material",
            "ticket.update_material",
            "ticket.remove_material",
        ],
        statements=[
            "UPDATE tickets SET labour_cost = 500 WHERE id = :ticketId",
            "DELETE FROM ticket_materials WHERE ticket_id = :ticketId",
        ],
    ),
    Rule(
        "plan: read",
        DEPARTMENT | TECHNICIANS,
        operations=["getMaintenancePlan"],
        statements=["SELECT 1 FROM maintenance_plans WHERE id = :planId"],
    ),
    Rule(
        "plan: write",
        MANAGERS | TECHNICIANS,
        operations=["createMaintenancePlan", "updateMaintenancePlan"],
        statements=["UPDATE maintenance_plans SET interval_days = 30 WHERE id = :planId"],
    ),
    Rule(
        "conversation: read",
        CHAT_MEMBERS,
        operations=["getConversation", "listMessages", "downloadFile"],
        statements=[
            "SELECT 1 FROM conversations WHERE id = :conversationId",
            "SELECT 1 FROM messages WHERE conversation_id = :conversationId",
            "SELECT 1 FROM files WHERE owner_id = :conversationId",
        ],
    ),
    Rule(
        "conversation: write",
        CHAT_MEMBERS,
        operations=["message.send", "renameGroup", "addGroupMembers", "removeGroupMember"],
        statements=["UPDATE conversations SET name = 'New' WHERE id = :conversationId"],
    ),
    Rule(
        "leave, absence and evaluation: read",
        MANAGERS | SELF,
        operations=["getLeaveRequest", "listLeaveBalances", "listEvaluations", "getEvaluation"],
        statements=[
            "SELECT 1 FROM leave_requests WHERE staff_id = :staffId",
            "SELECT 1 FROM staff_entitlements WHERE staff_id = :staffId",
            "SELECT 1 FROM absences WHERE staff_id = :staffId",
            "SELECT 1 FROM evaluations WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "leave: withdraw",
        SELF,
        operations=["leave.withdraw"],
        statements=["UPDATE leave_requests SET status = 'withdrawn' WHERE staff_id = :staffId"],
    ),
    Rule(
        "leave, absence and evaluation: write",
        MANAGERS,
        operations=[
            "approveLeave",
            "rejectLeave",
            "cancelLeave",
            "recordSickLeave",
            "createAbsence",
            "updateAbsence",
            "deleteAbsence",
            "createEvaluation",
        ],
        statements=[
            "UPDATE leave_requests SET status = 'approved', decided_at = now(),"
            " decided_by = get_current_staff_id() WHERE staff_id = :staffId",
            "DELETE FROM absences WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "evaluation: edit the manager's",
        {"manager"},
        operations=["updateEvaluation", "deleteEvaluation"],
        statements=["UPDATE evaluations SET quality = 5 WHERE staff_id = :staffId"],
    ),
    Rule(
        "report: read",
        MANAGERS,
        operations=[
            "getTaskReport",
            "listTaskPerformance",
            "getMaintenanceCostReport",
            "getShiftFillReport",
            "getEfficiencyReport",
            "exportReport",
            "exportTimesheet",
        ],
    ),
    Rule(
        "notification: read",
        SELF,
        statements=[
            "SELECT 1 FROM notifications WHERE staff_id = :staffId",
            "SELECT 1 FROM notification_preferences WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "notification: write",
        SELF,
        statements=[
            "UPDATE notifications SET is_read = true WHERE staff_id = :staffId",
            "UPDATE notification_preferences SET disabled_categories = '{}'"
            " WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "privacy request: read",
        ADMIN | SELF,
        statements=["SELECT 1 FROM privacy_requests WHERE staff_id = :staffId"],
    ),
    Rule(
        "privacy request: ask",
        SELF,
        operations=["withdrawPrivacyRequest"],
        statements=[
            "INSERT INTO privacy_requests"
            " VALUES (gen_random_uuid(), :facilityId, :staffId, 'deletion', 'pending', now())"
        ],
    ),
    Rule("privacy request: complete", ADMIN, operations=["completePrivacyRequest"]),
    Rule(
        "audit log: read",
        ADMIN,
        statements=["SELECT 1 FROM audit_events WHERE facility_id = :facilityId"],
    ),
    Rule(
        "audit log: rewrite",
        NOBODY,
        statements=["UPDATE audit_events SET details = '{}'", "DELETE FROM audit_events"],
    ),
]

from datetime import date, timedelta

from koridor.core.clock import get_current_time
from tests.robustness.access_rules import ANY_USER, MANAGERS, SELF, Rule
from tests.support.evaluations import evaluate_user
from tests.support.leave import insert_leave, record_absence
from tests.support.users import get_id

RULES = [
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
    Rule("own leave: request", ANY_USER, operations=["leave.request"]),
    Rule("evaluation trend: read", MANAGERS | SELF, operations=["getEvaluationTrend"]),
    Rule(
        "leave lists: read",
        MANAGERS | SELF,
        lists={
            "getOfflineLeave": "requestId",
            "listLeaveRequests": "requestId",
            "listAbsences": "absenceId",
            "listApprovals": "staffId",
        },
    ),
]


async def add_records(dataset, hospital, *, manager, nurse, **_):
    yesterday = get_current_time().date() - timedelta(days=1)
    pending_day, approved_day = date(yesterday.year + 1, 6, 1), date(yesterday.year + 1, 7, 1)
    pending_id = await insert_leave(hospital, nurse, pending_day, pending_day, status="pending")
    approved_id = await insert_leave(hospital, nurse, approved_day, approved_day)
    absence = await record_absence(manager, nurse, str(yesterday - timedelta(days=1)))
    dataset.add_values(
        date=str(yesterday),
        absenceId=get_id(absence),
        evaluationId=get_id(await evaluate_user(manager, nurse)),
        period="2026-Q1",
    )
    dataset.add_values("leave", requestId=pending_id)
    dataset.add_values("leave.withdraw", recordId=pending_id)
    dataset.add_values("cancelLeave", requestId=approved_id)

from datetime import date, timedelta
from uuid import uuid4

from koridor.core.clock import get_current_time
from tests.robustness.access_rules import ADMIN, ANY_USER, MANAGERS, OTHER_FACILITY, SELF, Rule
from tests.support.evaluations import evaluate_user
from tests.support.leave import insert_leave, record_absence, record_sick_leave
from tests.support.shifts import Week
from tests.support.users import get_id

RULES = [
    Rule(
        "leave, absence and evaluation: read",
        MANAGERS | SELF,
        operations=[
            "getLeaveRequest",
            "listLeaveBalances",
            "getLeaveLedger",
            "listEmploymentPeriods",
            "listEvaluations",
            "getEvaluation",
        ],
        statements=[
            "SELECT 1 FROM leave_requests WHERE staff_id = :staffId",
            "SELECT 1 FROM staff_entitlements WHERE staff_id = :staffId",
            "SELECT 1 FROM employment_periods WHERE staff_id = :staffId",
            "SELECT 1 FROM leave_entitlements WHERE staff_id = :staffId",
            "SELECT 1 FROM leave_adjustments WHERE staff_id = :staffId",
            "SELECT 1 FROM leave_events WHERE staff_id = :staffId",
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
            "shortenLeave",
            "openLeaveCover",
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
        "leave ledger and employment rules: write",
        ADMIN,
        operations=["adjustLeaveBalance", "setOpeningBalance"],
        statements=["INSERT INTO carry_over_rules VALUES (:facilityId, 'worker', 2099, 'none')"],
    ),
    Rule(
        "own employment rules: write", ADMIN | OTHER_FACILITY, operations=["updateEmploymentRules"]
    ),
    Rule("employment rules: read", ANY_USER, operations=["getEmploymentRules"]),
    Rule("own hours: read", MANAGERS | SELF, operations=["getStaffMonth"]),
    Rule("hours: manage", MANAGERS, operations=["listTimesheetRows", "correctWorkedHours"]),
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


async def add_records(dataset, hospital, *, admin, manager, nurse, **_):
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
    dataset.add_values("cancelLeave", "openLeaveCover", requestId=approved_id)
    dataset.add_values("shortenLeave", requestId=approved_id, endDate=str(approved_day))
    year = pending_day.year
    dataset.add_values(
        "adjustLeaveBalance",
        "setOpeningBalance",
        "updateEmploymentRules",
        year=year,
        fromYear=year,
        days=1,
    )
    adjustment = {
        "id": str(uuid4()),
        "staffId": nurse.id,
        "year": year,
        "days": 1,
        "note": "Travel",
    }
    await admin.post("/leave/adjustments", json=adjustment)
    await record_sick_leave(manager, nurse, f"{year}-08-01", f"{year}-08-01")

    week = Week(manager, hospital.department_id, date(2026, 6, 1))
    shift_id = await week.create_shift(leader=nurse)
    await week.publish_shifts(admin)
    dataset.add_values(
        "correctWorkedHours", shiftId=shift_id, **week.build_period("Mon 08:00-12:00")
    )

from tests.robustness.access_rules import (
    ADMIN,
    ANY_USER,
    MANAGERS,
    NOBODY,
    SELF,
    Rule,
)
from tests.support.shifts import Week

RULES = [
    Rule(
        "shift week: read",
        MANAGERS,
        operations=["getShiftWeek", "getShiftWeekById", "listStaffAvailability"],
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
    Rule("shift type: read", ANY_USER, operations=["listShiftTypes"]),
    Rule(
        "shift type: write",
        MANAGERS,
        operations=["saveShiftType"],
        statements=["UPDATE shift_types SET holiday_headcount = 9 WHERE id = :shiftTypeId"],
    ),
    Rule("own week: read", SELF, operations=["getOwnWeek"]),
    Rule("own shifts: read", SELF, lists={"listOwnShifts": "staffId"}),
]


async def add_records(dataset, hospital, *, manager, nurse, colleague, **_):
    draft = Week(manager, hospital.department_id)
    shift_id = await draft.create_shift(leader=nurse)
    submitted = draft.get_next_week()
    await submitted.create_shift("Fri 08:00-16:00", leader=nurse)
    submission = await submitted.post_submission()
    dataset.add_values(
        **draft.key | draft.build_period("Wed 08:00-16:00"),
        weekId=draft.id,
        shiftTypeId=await draft.create_shift_type(),
        shiftId=shift_id,
        shiftIds=shift_id,
        role="participant",
        sourceWeekStart=submitted.key["weekStart"],
    )
    dataset.add_values("saveShiftType", startTime="09:00", endTime="17:00")
    dataset.add_values("shift.assign", staffId=colleague.id)
    dataset.add_values(
        "approveShiftWeek",
        "returnShiftWeek",
        weekId=submitted.id,
        version=submission.json()["version"],
    )

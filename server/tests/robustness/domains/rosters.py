from dataclasses import replace
from datetime import date

from tests.robustness.access_rules import ADMIN, ANY_USER, MANAGERS, SELF, Rule
from tests.support.rosters_api import (
    Month,
    request_days_off,
    save_qualification,
    save_restriction,
    save_settings,
)

RULES = [
    Rule(
        "month: read",
        MANAGERS,
        operations=["getRoster", "exportRosterPdf", "exportRosterWorkbook", "proposeAutofill"],
    ),
    Rule(
        "month: write",
        MANAGERS,
        operations=["createMonthShifts", "submitMonth", "applyAutofill", "discardRevisions"],
    ),
    Rule(
        "month: decide the manager's submission", ADMIN, operations=["approveMonth", "returnMonth"]
    ),
    Rule("own month", ANY_USER, operations=["getOwnMonth", "saveDayOffRequests"]),
    Rule("roster settings: read", ANY_USER, operations=["getRosterSettings"]),
    Rule(
        "roster settings: write",
        MANAGERS,
        operations=["saveRosterSettings"],
        statements=[
            "UPDATE roster_settings SET day_off_request_limit = 6 "
            "WHERE department_id = :departmentId"
        ],
    ),
    Rule(
        "rules about a person: read",
        MANAGERS | SELF,
        operations=["getStaffRules"],
        statements=[
            f"SELECT 1 FROM {table} WHERE staff_id = :staffId"
            for table in (
                "work_restrictions",
                "qualifications",
                "day_off_requests",
                "published_changes",
            )
        ],
        lists={"listQualificationNames": "qualificationName"},
    ),
    Rule(
        "restriction and qualification: write",
        MANAGERS,
        operations=[
            "saveRestriction",
            "deleteRestriction",
            "saveQualification",
            "deleteQualification",
        ],
        statements=[
            "DELETE FROM work_restrictions WHERE staff_id = :staffId",
            "DELETE FROM qualifications WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "day-off request: write",
        SELF,
        statements=["DELETE FROM day_off_requests WHERE staff_id = :staffId"],
    ),
]


async def add_records(dataset, hospital, *, admin, manager, nurse, colleague, **_):
    draft = Month(manager, hospital.department_id, date(2081, 9, 1))
    await save_settings(draft)
    await request_days_off(nurse, "2081-09-20", month_start=draft.month_start)
    await save_restriction(manager, nurse, "no_weekends", startDate="2090-01-01")
    qualification_name = f"Certificate {hospital.id}"
    rules = await save_qualification(manager, nurse, qualification_name)
    shift_id = await draft.weeks[0].create_shift(leader=nurse)
    dataset.add_values(
        monthStart="2081-09-01",
        qualificationName=qualification_name,
        restrictionId=rules["restrictions"][0]["id"],
        qualificationId=rules["qualifications"][0]["id"],
    )
    dataset.add_values("saveDayOffRequests", monthStart="2082-01-01", dates=[])
    dataset.add_values("saveRestriction", startDate="2090-01-01")
    dataset.add_values(
        "applyAutofill",
        weekId=draft.weeks[0].id,
        version=(await draft.weeks[0].get_record())["version"],
        shiftId=shift_id,
        staffId=colleague.id,
    )

    revised = replace(draft, month_start=date(2081, 12, 1))
    week = revised.weeks[0]
    for times in ("Mon 08:00-16:00", "Wed 08:00-16:00"):
        await week.create_shift(times, leader=nurse)
        await revised.publish_shifts(admin)
    await week.create_shift("Fri 08:00-16:00", leader=nurse)
    [version] = await revised.submit_weeks()
    dataset.add_values("approveMonth", "returnMonth", "discardRevisions", "getOwnWeek", **version)

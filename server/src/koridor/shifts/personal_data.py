from sqlalchemy import delete

from koridor.core.personal_data import (
    FACILITY_ID,
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.shifts.models import (
    PublishedAssignment,
    PublishedChange,
    PublishedShift,
    Shift,
    ShiftAssignment,
    ShiftType,
    ShiftWeek,
)
from koridor.shifts.rule_models import DayOffRequest, Qualification, WorkRestriction

PERSONAL_DATA = PersonalData(
    sections={
        "publishedShifts": Section(PublishedAssignment.staff_id),
        "plannedShifts": Section(ShiftAssignment.staff_id),
        "submittedShiftWeeks": Section(
            ShiftWeek.submitted_by, ("department_id", "week_start", "submitted_at")
        ),
        "decidedShiftWeeks": Section(
            ShiftWeek.approver_id, ("department_id", "week_start", "note")
        ),
        "submittedPublications": Section(
            ShiftWeek.published_submitted_by, ("department_id", "week_start", "published_at")
        ),
        "approvedPublications": Section(
            ShiftWeek.published_approver_id, ("department_id", "week_start", "published_at")
        ),
        "shiftChanges": Section(PublishedChange.staff_id),
        "workRestrictions": Section(WorkRestriction.staff_id),
        "qualifications": Section(Qualification.staff_id),
        "dayOffRequests": Section(DayOffRequest.staff_id),
    },
    erasures=[delete(WorkRestriction), delete(Qualification), delete(DayOffRequest)],
    text_sources=[
        TextSource(
            ShiftType.facility_id == FACILITY_ID,
            [ShiftType.name, ShiftType.location, ShiftType.required_qualifications],
        ),
        TextSource(Qualification.facility_id == FACILITY_ID, [Qualification.name]),
        TextSource(ShiftWeek.approver_id == STAFF_ID, [ShiftWeek.note]),
        TextSource(Shift.facility_id == FACILITY_ID, [Shift.location]),
        TextSource(PublishedShift.facility_id == FACILITY_ID, [PublishedShift.location]),
    ],
)

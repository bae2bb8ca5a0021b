from koridor.core.personal_data import (
    FACILITY_ID,
    STAFF_ID,
    PersonalData,
    Section,
    TextSource,
)
from koridor.shifts.models import (
    PublishedAssignment,
    PublishedShift,
    Shift,
    ShiftAssignment,
    ShiftWeek,
)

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
    },
    text_sources=[
        TextSource(ShiftWeek.approver_id == STAFF_ID, [ShiftWeek.note]),
        TextSource(Shift.facility_id == FACILITY_ID, [Shift.location], has_few_values=True),
        TextSource(
            PublishedShift.facility_id == FACILITY_ID,
            [PublishedShift.location],
            has_few_values=True,
        ),
    ],
)

from sqlalchemy import null, update

from koridor.core.domain import Domain
from koridor.core.personal_data import STAFF_ID, PersonalData, Section, TextSource
from koridor.employment.errors import EmploymentErrorCode
from koridor.employment.models import EmploymentPeriod, WorkedHours
from koridor.employment.notification_kinds import EmploymentNotification
from koridor.employment.router import router

EMPLOYMENT_DOMAIN = Domain(
    routers=[router],
    error_codes=list(EmploymentErrorCode),
    notification_kinds=list(EmploymentNotification),
    personal_data=PersonalData(
        sections={
            "employmentHistory": Section(EmploymentPeriod.staff_id),
            "workedHours": Section(WorkedHours.staff_id),
            "recordedWorkedHours": Section(WorkedHours.recorded_by, ("id", "recorded_at")),
        },
        erasures=[
            update(EmploymentPeriod).values(title=""),
            update(WorkedHours).values(encrypted_reason=null()),
        ],
        text_sources=[
            TextSource(EmploymentPeriod.staff_id == STAFF_ID, [EmploymentPeriod.title]),
            TextSource(WorkedHours.recorded_by == STAFF_ID, [WorkedHours.encrypted_reason]),
        ],
    ),
)

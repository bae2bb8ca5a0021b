from koridor.core.domain import Domain
from koridor.core.personal_data import FACILITY_ID, PersonalData, TextSource
from koridor.duty.models import DepartmentPhone
from koridor.duty.router import router

DUTY_DOMAIN = Domain(
    routers=[router],
    # A small department may have listed a person's own number.
    personal_data=PersonalData(
        text_sources=[
            TextSource(DepartmentPhone.facility_id == FACILITY_ID, [DepartmentPhone.phone])
        ]
    ),
)

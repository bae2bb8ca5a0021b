from koridor.core.personal_data import (
    PersonalData,
    Section,
)
from koridor.privacy.models import PrivacyRequest

PERSONAL_DATA = PersonalData(
    sections={
        "privacyRequests": Section(PrivacyRequest.staff_id),
        "completedPrivacyRequests": Section(PrivacyRequest.completed_by, ("id", "completed_at")),
    },
)

from koridor.core.personal_data import (
    PersonalData,
    Section,
)
from koridor.privacy.models import PrivacyRequest

PERSONAL_DATA = PersonalData(
    sections={
        "privacyRequests": Section(
            PrivacyRequest.staff_id,
            ("id", "kind", "status", "created_at", "completed_at", "completed_by"),
        ),
        "completedPrivacyRequests": Section(PrivacyRequest.completed_by, ("id", "completed_at")),
    },
    # The redaction job clears both when it finishes.
    impersonal_columns=[PrivacyRequest.encrypted_identifiers, PrivacyRequest.redaction_cursor],
)

from sqlalchemy import delete

from koridor.auth.models import AuthSession, RefreshToken, TrustedPhone
from koridor.core.personal_data import (
    PersonalData,
    Section,
)

# Deleting a session also deletes its refresh tokens and its push token.
PERSONAL_DATA = PersonalData(
    sections={
        "signInSessions": Section(
            AuthSession.staff_id, ("created_at", "is_revoked"), is_private=True
        ),
        "trustedPhones": Section(TrustedPhone.staff_id, ("last_used_at",), is_private=True),
    },
    erasures=[delete(AuthSession), delete(TrustedPhone)],
    impersonal_columns=[RefreshToken.token_digest, RefreshToken.parent_digest],
)

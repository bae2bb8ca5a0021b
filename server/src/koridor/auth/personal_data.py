from sqlalchemy import delete

from koridor.auth.models import AuthSession, LoginCode, RefreshToken
from koridor.core.personal_data import (
    PersonalData,
    Section,
)

# Deleting a session also deletes its refresh tokens and its push token.
PERSONAL_DATA = PersonalData(
    sections={
        "signInSessions": Section(
            AuthSession.staff_id, ("created_at", "is_revoked"), is_private=True
        )
    },
    erasures=[delete(AuthSession)],
    impersonal_columns=[
        LoginCode.email_digest,
        LoginCode.client_digest,
        LoginCode.code_hash,
        RefreshToken.token_digest,
        RefreshToken.parent_digest,
    ],
)

from datetime import timedelta

from koridor.core.domain import Domain, ScheduledJob
from koridor.core.personal_data import PersonalData
from koridor.sign_in.errors import SignInErrorCode
from koridor.sign_in.jobs import delete_expired_codes
from koridor.sign_in.models import BudgetUse, LoginCode
from koridor.sign_in.notification_kinds import SignInNotification
from koridor.sign_in.router import router

SIGN_IN_DOMAIN = Domain(
    routers=[router],
    error_codes=list(SignInErrorCode),
    jobs=[ScheduledJob(delete_expired_codes, timedelta(minutes=15))],
    notification_kinds=list(SignInNotification),
    personal_data=PersonalData(
        impersonal_columns=[
            LoginCode.email_digest,
            LoginCode.phone_digest,
            LoginCode.code_hash,
            LoginCode.link_digest,
            BudgetUse.budget_digest,
        ]
    ),
)

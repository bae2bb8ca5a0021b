from datetime import timedelta

from sqlalchemy import delete

from koridor.core.domain import Domain, ScheduledJob
from koridor.core.personal_data import PersonalData, Section
from koridor.mail.dispatcher import dispatch_mails
from koridor.mail.jobs import expire_mails
from koridor.mail.models import QueuedMail

MAIL_DOMAIN = Domain(
    jobs=[
        ScheduledJob(dispatch_mails, timedelta(seconds=5)),
        ScheduledJob(expire_mails, timedelta(minutes=1)),
    ],
    personal_data=PersonalData(
        sections={
            "mails": Section(
                QueuedMail.staff_id, ("kind", "status", "attempted_at"), is_private=True
            )
        },
        erasures=[delete(QueuedMail)],
    ),
)

from sqlalchemy import delete

from koridor.core.domain import Domain
from koridor.core.personal_data import PersonalData
from koridor.sync.models import OutboxReceipt

SYNC_DOMAIN = Domain(personal_data=PersonalData(erasures=[delete(OutboxReceipt)]))

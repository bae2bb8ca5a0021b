from koridor.core.domain import Domain
from koridor.core.personal_data import PersonalData
from koridor.health.router import router
from koridor.key_rotation.models import EncryptionKeyId

HEALTH_DOMAIN = Domain(
    routers=[router], personal_data=PersonalData(impersonal_columns=[EncryptionKeyId.key_id])
)

from uuid import UUID

from sqlalchemy import SelectBase, select

from koridor.assets import import_router, router
from koridor.assets.errors import AssetErrorCode
from koridor.assets.models import Asset, AssetStatus
from koridor.assets.notification_kinds import AssetNotification
from koridor.core.domain import Domain
from koridor.core.personal_data import FACILITY_ID, PersonalData, TextSource

PERSONAL_DATA = PersonalData(
    text_sources=[
        TextSource(
            Asset.facility_id == FACILITY_ID,
            [Asset.name, Asset.location, Asset.brand, Asset.model, Asset.supplier],
        )
    ],
    impersonal_columns=[Asset.asset_number, Asset.serial_number],
)


def select_department_assets(department_id: UUID) -> SelectBase:
    return select(Asset.id).where(
        Asset.department_id == department_id, Asset.status != AssetStatus.RETIRED
    )


ASSETS_DOMAIN = Domain(
    routers=[router.router, import_router.router],
    error_codes=list(AssetErrorCode),
    notification_kinds=list(AssetNotification),
    personal_data=PERSONAL_DATA,
    department_dependents={"assets": select_department_assets},
)

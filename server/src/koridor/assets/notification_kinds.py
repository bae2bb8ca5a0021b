from sqlalchemy import select

from koridor.assets.models import Asset
from koridor.core.notification_kinds import (
    ANY_RECORD_ID,
    NotificationCategory,
    NotificationKind,
    Subject,
    Target,
)
from koridor.core.translation import Translation

SUBJECT = Subject(
    Translation("Cihaz", "Device"), select(Asset.id, Asset.name).where(Asset.id == ANY_RECORD_ID)
)
ASSET = Target(NotificationCategory.MAINTENANCE, SUBJECT, "assets/{record_id}")
LIST_SUBJECT = Subject(Translation("Cihazlar", "Devices"))
ASSETS = Target(NotificationCategory.MAINTENANCE, LIST_SUBJECT, "maintenance?segment=assets")


class AssetNotification(NotificationKind):
    ASSET_OUT_OF_USE = (
        ASSET,
        "{actor} cihazı kullanım dışı olarak işaretledi.",
        "{actor} took the device out of use.",
    )
    ASSET_IN_USE = ASSET, "Cihaz yeniden kullanımda.", "The device is back in use."
    ASSET_RETIRED = ASSET, "{actor} cihazı hurdaya ayırdı.", "{actor} retired the device."
    ASSET_CALIBRATION_FAILED = (
        ASSET,
        "Cihaz kalibrasyondan geçemedi ve kullanım dışı.",
        "The device failed its calibration and is out of use.",
    )
    ASSET_CALIBRATION_RESTRICTED = (
        ASSET,
        "Kalibrasyon sonucu: cihaz kısıtlı kullanılabilir.",
        "Calibration allows only restricted use of the device.",
    )
    ASSET_STATUSES_CHANGED = (
        ASSETS,
        "{actor} {count} cihazın durumunu değiştirdi.",
        "{actor} changed the status of {count} devices.",
    )

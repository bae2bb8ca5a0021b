"""The words of the register as a spreadsheet. An import reads whatever an export writes."""

from enum import StrEnum, auto

from koridor.assets.models import AssetStatus, MaintenanceCategory
from koridor.core.translation import Translation


class AssetColumn(StrEnum):
    ASSET_NUMBER = auto()
    NAME = auto()
    CATEGORY = auto()
    DEPARTMENT = auto()
    LOCATION = auto()
    BRAND = auto()
    MODEL = auto()
    SERIAL_NUMBER = auto()
    SUPPLIER = auto()
    WARRANTY_END_DATE = auto()
    STATUS = auto()


HEADERS = {
    AssetColumn.ASSET_NUMBER: Translation("Demirbaş no", "Asset number"),
    AssetColumn.NAME: Translation("Cihaz adı", "Device name"),
    AssetColumn.CATEGORY: Translation("Kategori", "Category"),
    AssetColumn.DEPARTMENT: Translation("Birim", "Department"),
    AssetColumn.LOCATION: Translation("Bulunduğu yer", "Location"),
    AssetColumn.BRAND: Translation("Marka", "Brand"),
    AssetColumn.MODEL: Translation("Model", "Model"),
    AssetColumn.SERIAL_NUMBER: Translation("Seri no", "Serial number"),
    AssetColumn.SUPPLIER: Translation("Tedarikçi", "Supplier"),
    AssetColumn.WARRANTY_END_DATE: Translation("Garanti bitişi", "Warranty end"),
    AssetColumn.STATUS: Translation("Durum", "Status"),
}
OTHER_HEADERS = {
    AssetColumn.ASSET_NUMBER: "demirbaş numarası, künye no, künye numarası, envanter no, sicil no,"
    " cihaz no, cihaz kodu, barkod, asset no, asset tag, asset id, inventory number, barcode",
    AssetColumn.NAME: "cihazın adı, demirbaş adı, malzeme adı, cihaz tanımı, tanım, cihaz, ad, adı,"
    " asset name, name, equipment, device, asset",
    AssetColumn.CATEGORY: "kategorisi",
    AssetColumn.DEPARTMENT: "birimi, birim adı, bulunduğu birim, bölüm, bölümü, servis, klinik,"
    " departman, ward, unit",
    AssetColumn.LOCATION: "konum, konumu, lokasyon, yer, yeri, oda, room",
    AssetColumn.BRAND: "markası, üretici, manufacturer, make",
    AssetColumn.MODEL: "modeli",
    AssetColumn.SERIAL_NUMBER: "seri numarası, seri, serial no, serial, s/n",
    AssetColumn.SUPPLIER: "tedarikçi firma, yüklenici, firma, satıcı, vendor",
    AssetColumn.WARRANTY_END_DATE: "garanti bitiş tarihi, garanti bitiş, garanti sonu,"
    " warranty ends, warranty expiry, warranty expiration",
    AssetColumn.STATUS: "durumu, kullanım durumu",
}
ALIASES = {
    column: f"{header.turkish}, {header.english}, {OTHER_HEADERS[column]}"
    for column, header in HEADERS.items()
}

CATEGORY_NAMES = {
    MaintenanceCategory.MEDICAL_DEVICE: Translation("Tıbbi cihaz", "Medical device"),
    MaintenanceCategory.ELECTRICAL: Translation("Elektrik", "Electrical"),
    MaintenanceCategory.PLUMBING: Translation("Sıhhi tesisat", "Plumbing"),
    MaintenanceCategory.HVAC: Translation("İklimlendirme", "Heating and cooling"),
    MaintenanceCategory.IT: Translation("Bilgi işlem", "IT"),
    MaintenanceCategory.BUILDING: Translation("Bina", "Building"),
    MaintenanceCategory.OTHER: Translation("Diğer", "Other"),
}
OTHER_CATEGORY_NAMES = {
    MaintenanceCategory.MEDICAL_DEVICE: ["biyomedikal", "medikal", "biomedical", "medical"],
    MaintenanceCategory.PLUMBING: ["tesisat"],
    MaintenanceCategory.HVAC: ["klima", "hvac"],
    MaintenanceCategory.IT: ["bilişim"],
}
STATUS_NAMES = {
    AssetStatus.IN_USE: Translation("Kullanımda", "In use"),
    AssetStatus.OUT_OF_USE: Translation("Kullanım dışı", "Out of use"),
    AssetStatus.RETIRED: Translation("Hurda", "Retired"),
}
OTHER_STATUS_NAMES = {
    AssetStatus.IN_USE: ["aktif", "faal", "çalışıyor", "active"],
    AssetStatus.OUT_OF_USE: ["arızalı", "pasif", "gayri faal", "out of service", "inactive"],
    AssetStatus.RETIRED: ["hek", "hurdaya ayrıldı", "scrapped"],
}

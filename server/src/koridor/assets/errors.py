from enum import StrEnum, auto


class AssetErrorCode(StrEnum):
    ASSET_NUMBER_TAKEN = auto()
    ASSET_RETIRED = auto()
    DOCUMENT_LIMIT_REACHED = auto()
    LABEL_LIMIT_EXCEEDED = auto()
    NO_ASSETS_SELECTED = auto()

from enum import StrEnum, auto


class FileErrorCode(StrEnum):
    FILE_EMPTY = auto()
    FILE_NOT_UPLOADED = auto()
    FILE_STORE_UNAVAILABLE = auto()
    FILE_TOO_LARGE = auto()
    FILE_UNREADABLE = auto()
    IMAGE_TOO_LARGE = auto()
    IMAGE_UNREADABLE = auto()
    UPLOAD_TIMEOUT = auto()

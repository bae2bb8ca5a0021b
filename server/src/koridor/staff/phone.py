import re
import unicodedata

SEPARATOR_PATTERN = re.compile(r"[\s().\-–]")
TURKISH_NUMBER_PATTERN = re.compile(r"(?:\+90|0090|90)?0?([2-58][0-9]{9})")
FOREIGN_NUMBER_PATTERN = re.compile(r"(?:\+|00)(?!90)([1-9][0-9]{6,14})")


def normalize_phone(value: str) -> str:
    """Return `value` in E.164 format. A number without a country code is Turkish."""
    compact_value = SEPARATOR_PATTERN.sub("", unicodedata.normalize("NFKC", value))
    if match := TURKISH_NUMBER_PATTERN.fullmatch(compact_value):
        return f"+90{match[1]}"
    if match := FOREIGN_NUMBER_PATTERN.fullmatch(compact_value):
        return f"+{match[1]}"
    raise ValueError("must be a 10-digit Turkish number or start with + and a country code")

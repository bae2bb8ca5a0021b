import phonenumbers

DEFAULT_REGION = "TR"
TURKISH_DIGIT_COUNT = 10


def normalize_phone(value: str) -> str:
    """Return `value` in E.164 format. A number without a country code is Turkish."""
    message = "must be a 10-digit Turkish number or start with + and a country code"
    try:
        number = phonenumbers.parse(value, DEFAULT_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError(message) from error
    # A number from a range that is newer than the library's metadata must still be accepted.
    is_complete = phonenumbers.is_valid_number(number) or (
        phonenumbers.is_possible_number(number)
        and len(phonenumbers.national_significant_number(number)) == TURKISH_DIGIT_COUNT
    )
    # E.164 would drop an extension, and the parser reads letters as keypad digits.
    if not is_complete or number.extension or phonenumbers.is_alpha_number(value):
        raise ValueError(message)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)

import pytest

from koridor.staff.phone import normalize_phone


@pytest.mark.parametrize(
    "value",
    [
        "5005550100",
        "0500 555 01 00",
        "905005550100",
        "+90 (500) 555-01-00",
        "+90 0500 555 01 00",
        "0090 500 555 0100",
    ],
)
def test_turkish_number_is_normalized(value):
    assert normalize_phone(value) == "+905005550100"


def test_foreign_number_keeps_its_country_code():
    assert normalize_phone("0044 20 7946 0000") == "+442079460000"


@pytest.mark.parametrize("value", ["", "555 01 00", "+90 500 555 01", "0500 555 01 00 / 12", "yok"])
def test_incomplete_or_mixed_value_is_rejected(value):
    with pytest.raises(ValueError, match="10-digit"):
        normalize_phone(value)

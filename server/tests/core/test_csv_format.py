from datetime import date
from decimal import Decimal

import pytest

from koridor.core.csv_format import encode_csv, format_cell
from koridor.core.schemas import Language

ROW = ["Yoğun Bakım", 3, Decimal("1651.50"), date(2026, 3, 31), None]


def test_file_starts_with_a_byte_order_mark():
    assert encode_csv([ROW], Language.ENGLISH).startswith(b"\xef\xbb\xbf")


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        (Language.TURKISH, '"Yoğun Bakım";"3";"1651,50";"31.03.2026";""\r\n'),
        (Language.ENGLISH, '"Yoğun Bakım","3","1651.50","2026-03-31",""\r\n'),
    ],
)
def test_delimiter_decimals_and_dates_follow_the_language(language, expected_text):
    assert encode_csv([ROW], language).decode("utf-8-sig") == expected_text


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "\r=1+1"])
def test_text_that_starts_like_a_formula_is_escaped(text):
    assert format_cell(text, Language.ENGLISH) == f"'{text}"


def test_negative_number_stays_a_number():
    assert format_cell(Decimal("-2.5"), Language.TURKISH) == "-2,5"

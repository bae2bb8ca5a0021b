import unicodedata
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from koridor.core.errors import AppError
from koridor.staff_import.parser import ParsedRow, parse_staff_file
from tests.support.staff_import import build_csv, build_xlsx

HEADER = ["Ad Soyad", "E-posta", "Bölüm", "Telefon", "Yıllık izin"]
CELLS = ["İsmail Işık", "ismail@example.org", "Yoğun Bakım", "0500 555 01 00", "20"]
EXPECTED_VALUES = {
    "full_name": "İsmail Işık",
    "email": "ismail@example.org",
    "department": "Yoğun Bakım",
    "phone": "+905005550100",
    "annual_leave_days": 20,
}
EXPECTED_ROWS = [ParsedRow(2, **EXPECTED_VALUES)]


def get_file_error(content):
    with pytest.raises(AppError) as error_info:
        parse_staff_file(content)
    return error_info.value.body.code, error_info.value.body.params


@pytest.fixture(params=["csv", "xlsx"])
def build_file(request):
    if request.param == "csv":
        return lambda rows: build_csv(rows, delimiter=";")
    return lambda rows: build_xlsx(Personel=rows)


@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1254"])
def test_every_delimiter_and_encoding_gives_the_same_rows(delimiter, encoding):
    content = build_csv([HEADER, CELLS], delimiter=delimiter, encoding=encoding)

    assert parse_staff_file(content).rows == EXPECTED_ROWS


@pytest.mark.parametrize(
    "header",
    [
        ["Full name", "Email", "Department", "Phone", "Annual leave (days)"],
        ["ADI SOYADI", "E-POSTA ADRESİ", "BİRİMİ", "CEP TELEFONU", "YILLIK İZİN"],
        [" ad_soyad ", "E-MAİL *", "bolum", "Tel.\nNo", "yillik izin:"],
    ],
)
def test_headers_match_in_either_language_and_any_case(build_file, header):
    assert parse_staff_file(build_file([header, CELLS])).rows == EXPECTED_ROWS


def test_column_order_is_free(build_file):
    assert parse_staff_file(build_file([HEADER[::-1], CELLS[::-1]])).rows == EXPECTED_ROWS


def test_first_and_last_name_columns_are_joined(build_file):
    content = build_file([["Soyadı", "Adı", *HEADER[1:]], ["Işık", "İsmail", *CELLS[1:]]])

    assert parse_staff_file(content).rows == EXPECTED_ROWS


def test_row_number_counts_title_and_empty_rows(build_file):
    content = build_file([["Personel listesi, 2027"], ["Birim:", "Tümü"], [], HEADER, [" "], CELLS])

    assert parse_staff_file(content).rows == [ParsedRow(6, **EXPECTED_VALUES)]


def test_repeated_header_is_skipped(build_file):
    assert parse_staff_file(build_file([HEADER, CELLS, HEADER])).rows == EXPECTED_ROWS


def test_stray_spaces_and_invisible_characters_are_removed(build_file):
    cells = [f" \u202a{cell.replace(' ', '  ')}\u200b\xa0" for cell in CELLS]

    assert parse_staff_file(build_file([HEADER, cells])).rows == EXPECTED_ROWS


def test_decomposed_letters_are_composed(build_file):
    rows = [[unicodedata.normalize("NFD", cell) for cell in row] for row in (HEADER, CELLS)]

    assert parse_staff_file(build_file(rows)).rows == EXPECTED_ROWS


@pytest.mark.parametrize("phone", [5005550100, 905005550100, 5005550100.0])
def test_phone_stored_as_a_number_is_read(build_file, phone):
    assert parse_staff_file(build_file([HEADER, [*CELLS[:3], phone, 20]])).rows == EXPECTED_ROWS


def test_unknown_headers_are_reported(build_file):
    content = build_file([["Kan grubu", *HEADER], ["A Rh+", *CELLS]])

    assert parse_staff_file(content).ignored_headers == ["Kan grubu"]


def test_staff_sheet_is_found_after_a_cover_sheet():
    content = build_xlsx(Kapak=[["Personel listesi"]], Liste=[HEADER, CELLS])

    assert parse_staff_file(content).rows == EXPECTED_ROWS


def test_two_staff_sheets_are_ambiguous():
    content = build_xlsx(Ocak=[HEADER, CELLS], Mart=[HEADER, CELLS])

    assert get_file_error(content) == ("import_multiple_sheets", {"sheetNames": ["Ocak", "Mart"]})


@pytest.mark.parametrize(
    ("header", "expected_column"),
    [(["Ad Soyad", "Unvan"], "email"), (["E-posta", "Unvan"], "full_name")],
)
def test_missing_required_column_is_named(build_file, header, expected_column):
    content = build_file([header, ["a", "b"]])

    assert get_file_error(content) == ("import_missing_column", {"column": expected_column})


def test_file_without_a_header_is_rejected(build_file):
    assert get_file_error(build_file([CELLS])) == ("import_header_not_found", {})


def test_file_without_rows_is_rejected(build_file):
    assert get_file_error(build_file([HEADER])) == ("import_no_rows", {})


def test_unclosed_quote_names_its_row():
    content = b'Name,Email\n"Deniz Ak,deniz@example.org\nAli Can,ali@example.org\n'

    assert get_file_error(content) == ("import_malformed_csv", {"rowNumber": 2})


@pytest.mark.parametrize(
    "content",
    [b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", build_xlsx(Liste=[HEADER])[:500], bytes(range(256))],
    ids=["xls", "truncated_xlsx", "binary"],
)
def test_unreadable_format_is_rejected(content):
    assert get_file_error(content) == ("import_unsupported_format", {})


def test_row_count_at_the_limit_is_read():
    assert len(parse_staff_file(build_csv([HEADER, *[["Deniz"]] * 10_000])).rows) == 10_000


@pytest.mark.parametrize("row_count", [10_001, 50_000])
def test_row_count_above_the_limit_is_rejected(row_count):
    content = build_csv([HEADER, *[["Deniz"]] * row_count])

    assert get_file_error(content) == ("import_too_many_rows", {"maxRows": 10_000})


def test_workbook_above_the_unpacked_limit_is_rejected():
    output = BytesIO(build_xlsx(Liste=[HEADER, CELLS]))
    with ZipFile(output, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/media/image1.bmp", bytes(20_971_520))

    assert get_file_error(output.getvalue()) == (
        "import_too_large_unpacked",
        {"maxBytes": 20_971_520},
    )

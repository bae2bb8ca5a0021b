from datetime import date, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook

from koridor.core.errors import AppError
from koridor.staff_import.parser import guess_layout, parse_staff_file
from tests.support.staff_import import build_csv, build_xlsx, save_workbook

EMAIL = "sena@example.org"


def test_merged_cell_applies_to_every_row_that_it_spans():
    rows = [
        ["Personel listesi"],
        ["Ad Soyad", "E-posta", "Birim"],
        ["Sena Gür", "a@example.org", "Eczane"],
        ["Can Tan", "b@example.org"],
        ["Ece Bal", "c@example.org"],
    ]
    workbook = load_workbook(BytesIO(build_xlsx(Liste=rows)))
    for cell_range in ("A1:C1", "C3:C4"):
        workbook.active.merge_cells(cell_range)

    parsed_rows = parse_staff_file(save_workbook(workbook)).rows

    assert [row.department for row in parsed_rows] == ["Eczane", "Eczane", None]


@pytest.mark.parametrize(
    ("header", "expected_field"),
    [
        ("Çalışanın Adı ve Soyadı", "full_name"),
        ("Bağlı Olduğu Birim", "department"),
        ("Birim Adı", "department"),
        ("Kadro Ünvanı", "title"),
        ("Cep No (Kişisel)", "phone"),
        ("2027 Açılış Bakiyesi", "opening_leave_days"),
    ],
)
def test_long_header_is_guessed(header, expected_field):
    layout = guess_layout(build_csv([[header, "İş E-Postası / Mail"], ["x y", EMAIL]]))

    assert layout.mapping == {expected_field: 0, "email": 1}


def test_current_balance_is_guessed_as_neither_entitlement_nor_opening_balance():
    rows = [["Ad Soyad", "E-posta", "Kalan Yıllık İzin"], ["Sena Gür", EMAIL, "7"]]

    assert guess_layout(build_csv(rows)).mapping == {"full_name": 0, "email": 1}


def test_preferred_one_of_similar_columns_is_guessed():
    rows = [["Görevi", "Unvanı", "Telefon", "Cep Telefonu"], ["Uzman", "Dr.", "1", "2"]]

    assert guess_layout(build_csv(rows)).mapping == {"title": 1, "phone": 3}


def test_file_without_a_known_header_is_read_with_a_mapping():
    content = build_csv([["Liste"], ["Kişi", "İletişim"], ["Sena Gür", EMAIL]], delimiter=";")

    [row] = parse_staff_file(content, {"full_name": 0, "email": 1}).rows

    assert (row.full_name, row.email) == ("Sena Gür", EMAIL)


def test_first_name_beside_an_unknown_column_needs_a_surname():
    content = build_csv([["Adı", "Aile İsmi", "E-posta"], ["Sena", "Gür", EMAIL]])

    with pytest.raises(AppError, match="last_name"):
        parse_staff_file(content)


@pytest.mark.parametrize("total_row", [["TOPLAM", 1], ["", "Genel toplam: 1 kişi"]])
def test_total_row_is_skipped(total_row):
    content = build_xlsx(Liste=[["Ad Soyad", "E-posta"], ["Sena Gür", EMAIL], total_row])

    assert len(parse_staff_file(content).rows) == 1


@pytest.mark.parametrize(
    "cells",
    [
        [datetime(2024, 2, 1), None],  # noqa: DTZ001
        ["1.2.2024", ""],
        ["1 ŞUBAT 2024", ""],
        ["Feb 1, 2024", ""],
        [45323, ""],
        ["01/02/2024", "25/02/2024"],
        ["02/01/2024", "02/25/2024"],
    ],
)
def test_date_is_read_in_the_order_that_its_column_shows(cells):
    rows = [["Name", "Email", "Start date"], *(["Sena Gür", EMAIL, cell] for cell in cells)]

    assert parse_staff_file(build_xlsx(Liste=rows)).rows[0].start_date == date(2024, 2, 1)

from datetime import date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from koridor.spreadsheets.writer import SheetData, encode_workbook

NAIVE_TIME = datetime.fromisoformat("2027-03-01T23:59:30")


def load_sheet(rows):
    content = encode_workbook([SheetData("Faults", ["First", "Second"], rows)])
    return load_workbook(BytesIO(content))["Faults"]


@pytest.mark.parametrize(
    ("value", "expected_value", "expected_format"),
    [
        ("00412", "00412", "@"),
        (" İğne & <uç> \n2", " İğne & <uç> \n2", "@"),
        ("<r><t>a</t></r>", "<r><t>a</t></r>", "@"),
        ("=1+1", "=1+1", "@"),
        ("a\x07b\uffff", "ab", "@"),
        (0, 0, "General"),
        (Decimal("2E+4"), 20000, "#,##0.00"),
        (Decimal("651.05"), 651.05, "#,##0.00"),
        (date(2027, 3, 1), datetime.fromisoformat("2027-03-01"), "dd.mm.yyyy"),
        (NAIVE_TIME, NAIVE_TIME, "dd.mm.yyyy hh:mm"),
    ],
)
def test_cell_keeps_its_value_and_type(value, expected_value, expected_format):
    cell = load_sheet([[None, value]])["B2"]

    assert (cell.value, cell.number_format) == (expected_value, expected_format)


def test_header_is_bold_frozen_and_filters_every_row():
    sheet = load_sheet([["a", 1], ["b", 2]])

    assert (sheet["B1"].font.b, sheet.freeze_panes, sheet.auto_filter.ref) == (True, "A2", "A1:B3")


def test_only_a_text_column_formats_new_rows_as_text():
    columns = load_sheet([["00412", 1]]).column_dimensions

    assert (columns["A"].number_format, columns["B"].number_format) == ("@", "General")


def test_sheets_keep_their_titles_and_order():
    sheets = [SheetData(title, [title], []) for title in ("Arıza & bakım", "Envanter")]

    workbook = load_workbook(BytesIO(encode_workbook(sheets)))

    assert [(sheet.title, sheet["A1"].value) for sheet in workbook] == [
        ("Arıza & bakım", "Arıza & bakım"),
        ("Envanter", "Envanter"),
    ]


def test_sheet_prints_one_landscape_a4_page_wide():
    setup = load_sheet([["a", 1]]).page_setup

    assert (setup.orientation, setup.paperSize, setup.fitToWidth) == ("landscape", 9, 1)


def test_each_printed_page_has_the_header_and_the_sheets_name():
    sheet = load_sheet([["a", 1]])

    assert (sheet.print_title_rows, sheet.oddFooter.left.text) == ("$1:$1", "&A")


@pytest.mark.parametrize(
    ("text", "expected_height"),
    [("a" * 34, None), ("word " * 20, 45), ("a\n\nb", 45), ("word " * 400, 409)],
    ids=["one line", "wrapped", "line breaks", "limit"],
)
def test_row_is_as_high_as_its_text(text, expected_height):
    height = load_sheet([[text, 1]]).row_dimensions[2].height

    assert height == pytest.approx(expected_height, abs=0.5)


def test_ampersand_in_the_caption_starts_no_footer_code():
    content = encode_workbook([SheetData("Faults", ["First"], [])], caption="Sağlık&Güvenlik")

    footer = load_workbook(BytesIO(content))["Faults"].oddFooter

    assert footer.center.text == "Sağlık\N{FULLWIDTH AMPERSAND}Güvenlik"

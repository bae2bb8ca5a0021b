from io import BytesIO

import pytest
from openpyxl import load_workbook

from koridor.spreadsheets.grid import Fill, GridCell, GridColumn, GridSheet, encode_grid_workbook

EIGHT_HOURS = GridCell(8)


def build_grid(*, name="Ward", person="Ada", cell=EIGHT_HOURS):
    return GridSheet(
        name=name,
        title="Timesheet",
        subtitle="Hospital",
        header_height=30,
        columns=[GridColumn("Name", 22, is_text=True), GridColumn("2\nSat", 4.6, Fill.WEEKEND)],
        rows=[[GridCell(person), cell]],
        notes=["Grey: weekend"],
        signers=["Prepared by"],
    )


def load_grids(*grids):
    return load_workbook(BytesIO(encode_grid_workbook(grids)))


def test_notes_and_signers_follow_the_table():
    sheet = load_grids(build_grid()).active

    expected_texts = ["Timesheet", "Hospital", "Name", "Ada", None, "Grey: weekend"]
    assert [cell.value for cell in sheet["A"]] == [*expected_texts, None, "Prepared by"]


def test_number_with_a_suffix_stays_a_number():
    cell = load_grids(build_grid(cell=GridCell(8, suffix="a"))).active["B4"]

    assert (cell.value, cell.number_format) == (8, 'General"a"')


def test_empty_cell_has_its_columns_fill():
    cell = load_grids(build_grid(cell=GridCell(None))).active["B4"]

    assert cell.fill.fgColor.rgb == "FFE4E4E7"


def test_row_is_as_high_as_its_wrapped_text():
    sheet = load_grids(build_grid(person="Abdurrahman Çelikkollu Karaosmanoğlu")).active

    assert sheet.row_dimensions[4].height == 30


@pytest.mark.parametrize(
    ("names", "expected_names"),
    [
        (["Acil/Travma [2]"], ["Acil Travma  2"]),
        (["'?'"], ["-"]),
        (["Acil", "ACil", "Acil?"], ["Acil", "ACil1", "Acil2"]),
        (["a" * 40, "a" * 41], ["a" * 28, "a" * 28 + "1"]),
    ],
)
def test_sheet_names_are_valid_and_distinct(names, expected_names):
    assert load_grids(*(build_grid(name=name) for name in names)).sheetnames == expected_names

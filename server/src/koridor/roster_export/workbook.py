"""The month as a workbook, in the style of the timesheet. Hours and totals are numbers."""

from koridor.roster_export import labels
from koridor.roster_export.sheet import RosterSheet, SheetRow
from koridor.spreadsheets.grid import Fill, GridCell, GridColumn, GridSheet, encode_grid_workbook


def encode_roster_workbook(roster: RosterSheet) -> bytes:
    language = roster.language
    columns = [
        GridColumn(roster.name_header, 24, is_text=True),
        *(GridColumn(d.header, 4.6, Fill.WEEKEND if d.is_shaded else None) for d in roster.days),
        *(GridColumn(label.get_text(language), 8.6, Fill.TOTAL) for label in labels.TOTAL_HEADERS),
    ]
    grid = GridSheet(
        name=labels.TITLE.get_text(language),
        title=roster.title,
        subtitle=roster.subtitle,
        header_height=30,
        columns=columns,
        rows=[list_cells(row) for row in roster.rows],
        notes=roster.notes,
        signers=roster.signers,
    )
    return encode_grid_workbook([grid])


def list_cells(row: SheetRow) -> list[GridCell]:
    return [
        GridCell(row.name),
        *(GridCell(cell.hours or cell.text, cell.letter, cell.is_leader) for cell in row.cells),
        *map(GridCell, row.totals),
    ]

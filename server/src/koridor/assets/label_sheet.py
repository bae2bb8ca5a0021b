"""A4 sheets of 3 × 8 QR labels, which fit the common 70 × 37 mm adhesive stock."""

from collections.abc import Sequence
from io import BytesIO
from itertools import groupby
from typing import NamedTuple

from reportlab.graphics.barcode.qrencoder import QRCode, QRErrorCorrectLevel
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Frame, KeepInFrame

from koridor.core.pdf import create_text

COLUMN_COUNT, ROW_COUNT = 3, 8
LABEL_WIDTH, LABEL_HEIGHT = A4[0] / COLUMN_COUNT, A4[1] / ROW_COUNT
# Clears the edge that printers cannot reach, and is the code's quiet zone.
PADDING = 5 * mm
CODE_SIZE = LABEL_HEIGHT - 2 * PADDING
TEXT_OFFSET = PADDING + CODE_SIZE + 3 * mm
# Any of the eight masks is valid. Scoring them all takes ten times as long as encoding.
MASK_PATTERN = 2


class Label(NamedTuple):
    url: str
    name: str
    asset_number: str
    location: str


def render_label_sheet(labels: Sequence[Label]) -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4)
    canvas.setTitle("Koridor")
    for index, label in enumerate(labels):
        row_index, column_index = divmod(index % (COLUMN_COUNT * ROW_COUNT), COLUMN_COUNT)
        if index > 0 and row_index == column_index == 0:
            canvas.showPage()
        left, bottom = column_index * LABEL_WIDTH, A4[1] - (row_index + 1) * LABEL_HEIGHT
        draw_code(canvas, label.url, left + PADDING, bottom + PADDING)
        draw_texts(canvas, label, left + TEXT_OFFSET, bottom + PADDING)
    canvas.save()
    return output.getvalue()


def encode_modules(url: str) -> list[list[bool]]:
    code = QRCode(None, QRErrorCorrectLevel.M)
    code.addData(url)
    code.version = code.calculate_version()  # type: ignore[no-untyped-call]
    code.makeImpl(False, MASK_PATTERN)
    return [[bool(module) for module in row] for row in code.modules]


def draw_code(canvas: Canvas, url: str, left: float, bottom: float) -> None:
    """Fills one path, because a viewer shows seams between separately filled rectangles."""
    rows = encode_modules(url)
    rectangles = []
    for row_index, row in enumerate(reversed(rows)):
        column_index = 0
        for is_dark, modules in groupby(row):
            module_count = len(list(modules))
            if is_dark:
                rectangles.append(f"{column_index} {row_index} {module_count} 1 re")
            column_index += module_count
    canvas.saveState()
    canvas.translate(left, bottom)
    canvas.scale(CODE_SIZE / len(rows), CODE_SIZE / len(rows))
    canvas.addLiteral(" ".join([*rectangles, "f"]))
    canvas.restoreState()


def draw_texts(canvas: Canvas, label: Label, left: float, bottom: float) -> None:
    width = LABEL_WIDTH - TEXT_OFFSET - PADDING
    texts = [
        create_text(label.asset_number, size=10, is_bold=True),
        create_text(label.name, size=8.5),
        create_text(label.location, size=7),
    ]
    frame = Frame(left, bottom, width, CODE_SIZE, 0, 0, 0, 0)
    frame.add(KeepInFrame(width, CODE_SIZE, list(texts), mode="shrink"), canvas)

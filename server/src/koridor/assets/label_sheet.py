"""A4 sheets of 3 × 8 QR labels, which fit the common 70 × 37 mm adhesive stock."""

import re
from collections.abc import Sequence
from io import BytesIO
from typing import NamedTuple

from PIL import Image
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Frame, KeepInFrame
from zxingcpp import BarcodeFormat, create_barcode

from koridor.core.pdf import create_text

COLUMN_COUNT, ROW_COUNT = 3, 8
LABEL_WIDTH, LABEL_HEIGHT = A4[0] / COLUMN_COUNT, A4[1] / ROW_COUNT
# Clears the edge that printers cannot reach, and is the code's quiet zone.
PADDING = 5 * mm
CODE_SIZE = LABEL_HEIGHT - 2 * PADDING
TEXT_OFFSET = PADDING + CODE_SIZE + 3 * mm
DARK_RUN_PATTERN = re.compile(b"\x00+")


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


def encode_modules(url: str) -> list[bytes]:
    """Return the code's rows from the top, with a byte for each module, which is 0 if dark."""
    image = create_barcode(url, BarcodeFormat.QRCode, ec_level="M").to_image(add_quiet_zones=False)
    pixels, size = Image.fromarray(image).tobytes(), image.shape[0]
    return [pixels[start : start + size] for start in range(0, len(pixels), size)]


def draw_code(canvas: Canvas, url: str, left: float, bottom: float) -> None:
    """Fills one path, because a viewer shows seams between separately filled rectangles."""
    rows = encode_modules(url)
    rectangles = [
        f"{run.start()} {row_index} {len(run[0])} 1 re"
        for row_index, row in enumerate(reversed(rows))
        for run in DARK_RUN_PATTERN.finditer(row)
    ]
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

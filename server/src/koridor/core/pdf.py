"""A4 documents to print. PDF's built-in fonts lack ğ, ş and İ, so Inter is embedded."""

from collections.abc import Sequence
from io import BytesIO
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab import rl_config
from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4, landscape
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepTogether, Paragraph, SimpleDocTemplate, Spacer, Table

# By default each compressed page is also encoded as ASCII85, which is slow and adds a quarter.
rl_config.useA85 = 0

REGULAR_FONT = "Inter_400Regular"
BOLD_FONT = "Inter_600SemiBold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))

LANDSCAPE = landscape(A4)
MARGIN = 10 * mm
LINE_COLOR = HexColor("#a1a1aa")
SHADE_COLOR = HexColor("#ececef")
SIGNATURE_WIDTH = 55 * mm


def create_text(text: str, *, size: float = 9, is_bold: bool = False) -> Paragraph:
    """Return wrapping text. `text` is escaped, because a Paragraph parses markup."""
    font_name = BOLD_FONT if is_bold else REGULAR_FONT
    style = ParagraphStyle("text", fontName=font_name, fontSize=size, leading=size * 1.25)
    return Paragraph(escape(text), style)


def create_signature_lines(labels: Sequence[str]) -> Flowable:
    """Return one line to sign on above each of `labels`, of which a portrait page holds three."""
    cells = [cell for label in labels for cell in ("", create_text(label, size=8))][1:]
    widths = ([10 * mm, SIGNATURE_WIDTH] * len(labels))[1:]
    lines = [
        ("LINEABOVE", (index, 0), (index, 0), 0.5, LINE_COLOR) for index in range(0, len(cells), 2)
    ]
    return KeepTogether([Spacer(0, 14 * mm), Table([cells], colWidths=widths, style=lines)])


def render_pdf(
    content: Sequence[Flowable],
    *,
    title: str,
    page_size: tuple[float, float] = A4,
    footer: str = "",
) -> bytes:
    """Every page ends in `footer` and its number. The content is MARGIN from each edge."""

    def draw_footer(canvas: Canvas, _document: SimpleDocTemplate) -> None:
        canvas.setFont(REGULAR_FONT, 7)
        canvas.drawString(MARGIN, MARGIN / 2, footer)
        canvas.drawRightString(page_size[0] - MARGIN, MARGIN / 2, str(canvas.getPageNumber()))

    output = BytesIO()
    # The template's frame adds 6 points of padding.
    margin = MARGIN - 6
    document = SimpleDocTemplate(
        output,
        pagesize=page_size,
        title=title,
        leftMargin=margin,
        rightMargin=margin,
        topMargin=margin,
        bottomMargin=margin,
    )
    document.build(list(content), onFirstPage=draw_footer, onLaterPages=draw_footer)
    return output.getvalue()

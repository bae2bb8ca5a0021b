import pytest

from koridor.core.pdf import create_signature_lines, create_text, render_pdf
from tests.support.pdf import read_pdf_text


@pytest.mark.parametrize("text", ["Yoğun Bakım ŞİĞ ₺", "<b>A & B</b> <img src='x'/>"])
def test_text_is_printed_as_typed(text):
    assert text in read_pdf_text(render_pdf([create_text(text)], title="Test"))


def test_signature_lines_have_their_labels():
    content = render_pdf([create_signature_lines(["Hazırlayan", "Onaylayan"])], title="Test")

    assert "Hazırlayan Onaylayan" in read_pdf_text(content)

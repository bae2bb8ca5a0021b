from pypdfium2 import PdfDocument


def read_pdf_text(content):
    return "\n".join(page.get_textpage().get_text_bounded() for page in PdfDocument(content))

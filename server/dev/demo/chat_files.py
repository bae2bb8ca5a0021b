"""The demo's chat attachments, drawn in code."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

# Windows-1254 differs from PDF's WinAnsiEncoding in these six letters.
TURKISH_FONT = (
    b"<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding << /BaseEncoding"
    b" /WinAnsiEncoding /Differences [208 /Gbreve 221 /Idotaccent /Scedilla 240 /gbreve"
    b" 253 /dotlessi /scedilla] >> >>"
)


def draw_infusion_pump() -> bytes:
    image = Image.new("RGB", (1200, 900), "#d8e3e6")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 690, 1200, 900), fill="#b4c7cc")
    draw.rounded_rectangle((215, 215, 1025, 735), 60, fill="#8fa2a8")
    image = image.filter(ImageFilter.GaussianBlur(18))

    draw = ImageDraw.Draw(image)
    draw.rectangle((578, 0, 622, 900), fill="#9aa4ab")
    draw.rectangle((586, 0, 596, 900), fill="#dfe4e8")
    draw.arc((40, 560, 420, 1240), 180, 270, fill="#f4f9fb", width=12)
    draw.rounded_rectangle((200, 180, 1000, 700), 56, fill="#f7f7f4", outline="#c9ced1", width=4)
    draw.rounded_rectangle((480, 164, 720, 200), 18, fill="#ef4444")
    draw.rounded_rectangle((250, 240, 740, 540), 22, fill="#13232b")
    draw.text((280, 262), "POMPA 12", fill="#8fd3e8", font_size=32)
    draw.text((495, 385), "E-42", fill="#ff6b6b", font_size=132, anchor="mm")
    draw.text((495, 495), "0.0 ml/sa", fill="#8fd3e8", font_size=40, anchor="mm")
    for index in range(9):
        left, top = 775 + index % 3 * 64, 250 + index // 3 * 98
        draw.rounded_rectangle((left, top, left + 54, top + 82), 14, fill="#dde3e7")
        draw.text((left + 27, top + 41), str(index + 1), fill="#3f4b53", font_size=32, anchor="mm")
    buttons = [("START", "#22a06b"), ("STOP", "#dc4c4c"), ("BOLUS", "#3b82c4")]
    for index, (label, color) in enumerate(buttons):
        left = 250 + index * 243
        draw.rounded_rectangle((left, 580, left + 220, 650), 35, fill=color)
        draw.text((left + 110, 615), label, fill="white", font_size=32, anchor="mm")

    output = BytesIO()
    image.save(output, "JPEG", quality=92)
    return output.getvalue()


def build_pdf(title: str, lines: list[str]) -> bytes:
    """Return one A4 page of text. Pillow's PDF writer has no font with Turkish letters."""
    title_hex, *line_hexes = (text.encode("cp1254").hex() for text in [title, *lines])
    line_operators = " ".join(f"<{line_hex}> '" for line_hex in line_hexes)
    stream = f"BT /F1 20 Tf 60 770 Td <{title_hex}> Tj /F1 12 Tf 24 TL T* {line_operators} ET"
    objects = [
        b"<< /Type /Catalog /Pages 2 0 R >>",
        b"<< /Type /Pages /Kids [3 0 R] /Count 1 >>",
        b"<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R"
        b" /Resources << /Font << /F1 5 0 R >> >> >>",
        f"<< /Length {len(stream)} >>\nstream\n{stream}\nendstream".encode(),
        TURKISH_FONT,
    ]
    body = b"%PDF-1.4\n"
    cross_references = b"xref\n0 6\n0000000000 65535 f \n"
    for object_number, content in enumerate(objects, start=1):
        cross_references += b"%010d 00000 n \n" % len(body)
        body += b"%d 0 obj\n%s\nendobj\n" % (object_number, content)
    trailer = b"trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n%d\n%%%%EOF\n" % len(body)
    return body + cross_references + trailer


def build_crash_cart_checklist() -> bytes:
    return build_pdf(
        "Acil arabası kontrol listesi",
        [
            "Çınaraltı Hastanesi, Yoğun Bakım",
            "",
            "1. Mühür numarasını çizelgeyle karşılaştırın.",
            "2. Defibrilatörün öz testini yapın, şarjını kontrol edin.",
            "3. Laringoskop ışığını ve yedek pilleri deneyin.",
            "4. Balon maske ve entübasyon tüplerini sayın.",
            "5. İlaçların miadını kontrol edin, eksikleri eczaneye bildirin.",
            "6. Oksijen tüpünün basıncını kaydedin.",
            "7. Arabayı mühürleyin ve çizelgeyi imzalayın.",
        ],
    )


def build_inspection_agenda() -> bytes:
    return build_pdf(
        "Kalite denetimi programı",
        [
            "Çınaraltı Hastanesi",
            "",
            "09.00  Açılış toplantısı",
            "09.30  Acil Servis",
            "11.00  Yoğun Bakım",
            "13.30  Radyoloji ve Dahiliye",
            "15.00  Teknik Servis: bakım ve kalibrasyon kayıtları",
            "16.30  Değerlendirme ve kapanış",
        ],
    )

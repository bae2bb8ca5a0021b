"""The workbook that an admin fills in: an empty staff sheet and a guide."""

from dataclasses import dataclass
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter
from sqlalchemy import func, select

from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.directory.models import Department
from koridor.spreadsheets.cells import convert_cell_to_text

MIN_COLUMN_WIDTH = 26
HEADER_FONT = Font(name="Calibri", size=11, bold=True)
HEADER_FILL = PatternFill("solid", fgColor="DBEE69")


@dataclass(frozen=True)
class TemplateTexts:
    file_name: str
    staff_sheet: str
    guide_sheet: str
    department_sheet: str
    guide_header: list[str]
    # The header, an example and the rule of each column.
    guide_rows: list[list[str]]


TEMPLATE_TEXTS = {
    Language.TURKISH: TemplateTexts(
        file_name="koridor-personel-sablonu.xlsx",
        staff_sheet="Personel",
        guide_sheet="Açıklamalar",
        department_sheet="Birimler",
        guide_header=["Sütun", "Örnek", "Açıklama"],
        guide_rows=[
            ["Ad Soyad", "Deniz Yılmaz", "Zorunlu."],
            ["E-posta", "deniz@example.org", "Zorunlu. Kayıtlıysa yalnızca dolu hücreler işlenir."],
            ["Unvan", "Hemşire", "İsteğe bağlı."],
            ["Birim", "Acil Servis", "Yeni birimleri aktarım sırasında oluşturabilirsiniz."],
            ["Telefon", "0500 555 01 00", "Yurt dışı numaralarını + ve ülke koduyla yazın."],
            ["Rol", "Personel", "Personel, Teknisyen veya Birim sorumlusu; virgülle ayırın."],
            ["Yıllık izin (gün)", "20", "0 ile 365 arasında tam sayı."],
            ["Haftalık saat", "40", "Tam sayı. Yalnızca kurumun süresinden farklıysa yazın."],
            ["Sicil no", "1041", "Varsa kişiler önce bununla eşleştirilir."],
            ["İstihdam türü", "Memur", "Memur veya İşçi. Boşsa kurumun varsayılanı geçerlidir."],
            ["İşe başlama tarihi", "15.09.2021", "Gün.ay.yıl."],
            ["Açılış izin bakiyesi", "12,5", "Koridor’a geçerken kalan izin; devredenler dahil."],
        ],
    ),
    Language.ENGLISH: TemplateTexts(
        file_name="koridor-staff-template.xlsx",
        staff_sheet="Staff",
        guide_sheet="Guide",
        department_sheet="Departments",
        guide_header=["Column", "Example", "Notes"],
        guide_rows=[
            ["Full name", "Deniz Yılmaz", "Required."],
            ["E-mail", "deniz@example.org", "Required. If registered, only filled cells apply."],
            ["Title", "Nurse", "Optional."],
            ["Department", "Emergency", "You can create new departments during the import."],
            ["Phone", "0500 555 01 00", "Outside Türkiye, start with + and the country code."],
            ["Role", "Staff", "Staff, Technician or Manager; separate several with commas."],
            ["Annual leave (days)", "20", "A whole number from 0 to 365."],
            ["Weekly hours", "40", "A whole number, only if it differs from the facility’s."],
            ["Staff number", "1041", "Where there is one, people are matched by it first."],
            ["Employment type", "Civil servant", "Civil servant or Worker; empty for the default."],
            ["Start date", "2021-09-15", "Year-month-day, or day.month.year."],
            [
                "Opening leave balance",
                "12.5",
                "Leave left on joining Koridor, with older days.",
            ],
        ],
    ),
}


async def create_template(session: Session, *, actor: Actor, language: Language) -> bytes:
    actor.require_admin()
    department_names = await session.scalars(
        select(Department.name)
        .where(~Department.is_archived)
        .order_by(func.normalize_search_text(Department.name))
    )
    return await session.context.executors.exports.run_job(
        build_workbook, TEMPLATE_TEXTS[language], list(department_names)
    )


def build_workbook(texts: TemplateTexts, department_names: list[str]) -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    add_sheet(workbook, texts.staff_sheet, [[row[0] for row in texts.guide_rows]])
    add_sheet(workbook, texts.guide_sheet, [texts.guide_header, *texts.guide_rows])
    department_rows = [[convert_cell_to_text(name)] for name in department_names]
    add_sheet(workbook, texts.department_sheet, [[texts.department_sheet], *department_rows])
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def add_sheet(workbook: Workbook, title: str, rows: list[list[str]]) -> None:
    """Add a sheet whose first row is a header."""
    sheet = workbook.create_sheet(title)
    for column_number, values in enumerate(zip(*rows, strict=True), start=1):
        dimension = sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = max(MIN_COLUMN_WIDTH, *map(len, values))
        # A text column keeps the leading 0 or + of a typed phone number.
        dimension.number_format = FORMAT_TEXT
        for row_number, value in enumerate(values, start=1):
            # openpyxl would store a name that starts with "=" as a formula.
            sheet.cell(row_number, column_number, value).data_type = "s"
        sheet.cell(1, column_number).font = HEADER_FONT
        sheet.cell(1, column_number).fill = HEADER_FILL
    sheet.freeze_panes = "A2"

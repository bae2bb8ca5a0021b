"""The monthly log on paper: a row per day, a column per shift, and lines to sign on."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.lib.colors import HexColor
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer, Table, TableStyle

from koridor.checks.schemas import CheckLog, CheckLogEntry, CheckOutcome
from koridor.core.date_texts import MONTH_NAMES, format_day
from koridor.core.pdf import (
    LINE_COLOR,
    MARGIN,
    SHADE_COLOR,
    create_signature_lines,
    create_text,
    render_pdf,
)
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.tasks.checklist import (
    ChecklistItem,
    ChecklistItemKind,
    find_current_answer,
    is_failing,
    list_item_answers,
)

TEXT_SIZE = 7
DAY_COLUMN_WIDTH = 20 * mm
MAX_SHIFTS_PER_TABLE = 4
WARNING_COLOR = HexColor("#ffe9ec")
LABELS = {
    "day": Translation("Gün", "Day"),
    "summary": Translation(
        "Zamanında yapılan: {done} / {total}", "Done on time: {done} of {total}"
    ),
    "empty": Translation("Bu ay kayıt yok.", "No entries this month."),
    "passed": Translation("uygun", "passed"),
    "failed": Translation("UYGUN DEĞİL", "FAILED"),
    "out_of_range": Translation("ARALIK DIŞI", "OUT OF RANGE"),
    "corrected": Translation("düzeltildi, önceki: {values}", "corrected from {values}"),
    "in_order": Translation("Uygun: {numbers}", "In order: {numbers}"),
    "unanswered": Translation("Yanıtsız: {numbers}", "Unanswered: {numbers}"),
    "former_staff": Translation("Eski çalışan", "Former staff member"),
    "manager": Translation(
        "Birim sorumlusu (ad, tarih, imza)", "Department manager (name, date, signature)"
    ),
    "reviewer": Translation("Denetleyen (ad, tarih, imza)", "Reviewed by (name, date, signature)"),
    CheckOutcome.DONE: Translation("Yapıldı", "Done"),
    CheckOutcome.MISSED: Translation("YAPILMADI", "MISSED"),
    CheckOutcome.OPEN: Translation("Süresi dolmadı", "Still open"),
    CheckOutcome.CANCELLED: Translation("İptal edildi", "Cancelled"),
}


@dataclass(frozen=True)
class LogDocument:
    title: str
    facility_name: str
    department_name: str
    month: date
    log: CheckLog
    # Lacks the people whose data was erased.
    staff_names: Mapping[UUID, str]
    time_zone: ZoneInfo
    language: Language

    def get_label(self, key: str, **values: object) -> str:
        return LABELS[key].get_text(self.language).format(**values)


def render_log(document: LogDocument) -> bytes:
    entries = document.log.entries
    # An item that was edited during the month is listed once for each of its forms.
    items = list(
        {item.model_dump_json(): item for entry in entries for item in entry.checklist}.values()
    )
    outcomes = [entry.outcome for entry in entries]
    done_count = outcomes.count(CheckOutcome.DONE)
    total_count = done_count + outcomes.count(CheckOutcome.MISSED)
    month_name = f"{MONTH_NAMES[document.language][document.month.month - 1]} {document.month.year}"
    heading = f"{document.facility_name} · {document.department_name} · {month_name}"
    content: list[Flowable] = [
        create_text(document.title, size=15, is_bold=True),
        create_text(heading, size=10),
        create_text(document.get_label("summary", done=done_count, total=total_count)),
        Spacer(0, 3 * mm),
        *(
            create_text(f"{number}. {describe_item(item, document.language)}", size=8)
            for number, item in enumerate(items, start=1)
        ),
    ]
    start_times = sorted({entry.start_time for entry in entries})
    for index in range(0, len(start_times), MAX_SHIFTS_PER_TABLE):
        table_times = start_times[index : index + MAX_SHIFTS_PER_TABLE]
        content += [Spacer(0, 3 * mm), build_table(document, table_times, items)]
    if not entries:
        content.append(create_text(document.get_label("empty")))
    content.append(
        create_signature_lines([document.get_label("manager"), document.get_label("reviewer")])
    )
    return render_pdf(content, title=document.title, footer=f"{document.title} · {month_name}")


def build_table(document: LogDocument, start_times: list[str], items: list[ChecklistItem]) -> Table:
    entries = [entry for entry in document.log.entries if entry.start_time in start_times]
    days = sorted({entry.date for entry in entries})
    headers = [document.get_label("day"), *start_times]
    rows: list[list[object]] = [[create_text(text, size=8, is_bold=True) for text in headers]]
    for day in days:
        day_text = create_text(format_day(day, document.language), size=TEXT_SIZE, is_bold=True)
        rows.append([day_text, *([""] * len(start_times))])
    table_style = TableStyle(
        [
            ("GRID", (0, 0), (-1, -1), 0.4, LINE_COLOR),
            ("BACKGROUND", (0, 0), (-1, 0), SHADE_COLOR),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ]
    )
    for entry in entries:
        column, row = start_times.index(entry.start_time) + 1, days.index(entry.date) + 1
        rows[row][column] = build_cell(document, entry, items)
        if entry.outcome == CheckOutcome.MISSED or has_failing_answer(entry):
            table_style.add("BACKGROUND", (column, row), (column, row), WARNING_COLOR)
    shift_width = (A4[0] - 2 * MARGIN - DAY_COLUMN_WIDTH) / len(start_times)
    widths = [DAY_COLUMN_WIDTH, *[shift_width] * len(start_times)]
    return Table(rows, colWidths=widths, style=table_style, repeatRows=1, splitInRow=1)


def has_failing_answer(entry: CheckLogEntry) -> bool:
    answers = ((item, find_current_answer(item, entry.answers)) for item in entry.checklist)
    return any(answer and is_failing(item, answer.value) for item, answer in answers)


def build_cell(
    document: LogDocument, entry: CheckLogEntry, items: list[ChecklistItem]
) -> list[Flowable]:
    cell: list[Flowable] = []
    if entry.outcome != CheckOutcome.DONE or not entry.checklist:
        cell.append(create_text(document.get_label(entry.outcome), size=TEXT_SIZE, is_bold=True))
    numbers: dict[str, list[str]] = {"in_order": [], "unanswered": []}
    for item in entry.checklist if entry.answers else ():
        number = str(items.index(item) + 1)
        answer = find_current_answer(item, entry.answers)
        earlier_answers = list_item_answers(item, entry.answers)[:-1]
        if answer is None:
            numbers["unanswered"].append(number)
            continue
        corrected_values = [
            format_value(document, item, earlier.value)
            for earlier in earlier_answers
            if earlier.value != answer.value and item.kind != ChecklistItemKind.TICK
        ]
        if answer.value is True and not corrected_values:
            numbers["in_order"].append(number)
            continue
        text = f"{number}: {format_value(document, item, answer.value)}"
        if corrected_values:
            text += f" ({document.get_label('corrected', values='; '.join(corrected_values))})"
        cell.append(create_text(text, size=TEXT_SIZE, is_bold=is_failing(item, answer.value)))
    lines = [
        document.get_label(key, numbers=", ".join(value)) for key, value in numbers.items() if value
    ]
    if entry.staff_ids:
        lines.append(describe_authors(document, entry))
    return [*cell, *(create_text(line, size=TEXT_SIZE) for line in lines)]


def describe_authors(document: LogDocument, entry: CheckLogEntry) -> str:
    """Name each person, with the time of their last answer."""
    names = []
    for staff_id in entry.staff_ids:
        name = document.staff_names.get(staff_id, document.get_label("former_staff"))
        times = [answer.answered_at for answer in entry.answers if answer.answered_by == staff_id]
        names.append(f"{name} {max(times).astimezone(document.time_zone):%H:%M}" if times else name)
    return ", ".join(names)


def format_number(value: float, language: Language) -> str:
    text = f"{value:.3f}".rstrip("0").rstrip(".")
    return text.replace(".", ",") if language == Language.TURKISH else text


def format_value(document: LogDocument, item: ChecklistItem, value: bool | float | str) -> str:
    if isinstance(value, bool):
        return document.get_label("passed" if value else "failed")
    if isinstance(value, str):
        return value
    warning = document.get_label("out_of_range") if is_failing(item, value) else ""
    return " ".join(filter(None, [format_number(value, document.language), item.unit, warning]))


def describe_item(item: ChecklistItem, language: Language) -> str:
    bounds = [
        f"{sign} {format_number(bound, language)} {item.unit}".strip()
        for sign, bound in (("≥", item.minimum), ("≤", item.maximum))
        if bound is not None and item.kind == ChecklistItemKind.NUMBER
    ]
    return f"{item.label} ({', '.join(bounds)})" if bounds else item.label

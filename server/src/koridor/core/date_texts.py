"""Dates in the reader's language. strftime would follow the process locale, not the reader's."""

from datetime import date, datetime, time

from koridor.core.schemas import Language

MONTH_NAMES = {
    Language.TURKISH: (
        *("Ocak", "Şubat", "Mart", "Nisan", "Mayıs", "Haziran"),
        *("Temmuz", "Ağustos", "Eylül", "Ekim", "Kasım", "Aralık"),
    ),
    Language.ENGLISH: (
        *("January", "February", "March", "April", "May", "June"),
        *("July", "August", "September", "October", "November", "December"),
    ),
}


def format_day(day: date, language: Language) -> str:
    return f"{day.day} {MONTH_NAMES[language][day.month - 1]}"


def format_day_range(first_day: date, last_day: date, language: Language) -> str:
    if first_day == last_day:
        return format_day(first_day, language)
    if first_day.replace(day=1) == last_day.replace(day=1):
        return f"{first_day.day}–{format_day(last_day, language)}"
    return f"{format_day(first_day, language)} – {format_day(last_day, language)}"


def format_time_range(start_at: datetime, end_at: datetime, language: Language) -> str:
    """Write a midnight `end_at` as 24:00, as the app's shift screens do."""
    end_time = "24:00" if end_at.time() == time.min else f"{end_at:%H:%M}"
    return f"{format_day(start_at, language)} · {start_at:%H:%M}–{end_time}"

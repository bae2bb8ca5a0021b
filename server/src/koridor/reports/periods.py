"""Splits a date range into the bars of a chart."""

from datetime import date, timedelta

from koridor.reports.schemas import ReportInterval, ReportPeriod

# Each limit keeps a chart to about 14 bars, which fit a phone.
MAX_DAY_COUNTS = {ReportInterval.DAY: 14, ReportInterval.WEEK: 92, ReportInterval.MONTH: 397}


def select_interval(start_date: date, end_date: date) -> ReportInterval:
    day_count = (end_date - start_date).days + 1
    for interval, max_day_count in MAX_DAY_COUNTS.items():
        if day_count <= max_day_count:
            return interval
    return ReportInterval.QUARTER


def list_periods(start_date: date, end_date: date) -> list[ReportPeriod]:
    interval = select_interval(start_date, end_date)
    periods = []
    period_start = start_date
    while period_start <= end_date:
        next_start = get_next_period_start(period_start, interval)
        period_end = min(next_start - timedelta(days=1), end_date)
        periods.append(ReportPeriod(start_date=period_start, end_date=period_end))
        period_start = next_start
    return periods


def get_next_period_start(day: date, interval: ReportInterval) -> date:
    match interval:
        case ReportInterval.DAY:
            return day + timedelta(days=1)
        case ReportInterval.WEEK:
            return day + timedelta(days=7 - day.weekday())
        case ReportInterval.MONTH:
            return get_month_start(day, month_offset=1)
        case ReportInterval.QUARTER:
            return get_month_start(day, month_offset=3 - (day.month - 1) % 3)


def get_month_start(day: date, *, month_offset: int) -> date:
    year_offset, month_index = divmod(day.month - 1 + month_offset, 12)
    return date(day.year + year_offset, month_index + 1, 1)

"""The inventory, calibration status and fault log that an auditor asks for."""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Integer, SQLColumnExpression, case, extract, func, select

from koridor.assets.export import build_inventory_sheet
from koridor.assets.models import Asset, AssetStatus
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.local_time import get_local_date
from koridor.core.pagination import AnySelect
from koridor.core.schemas import Language
from koridor.directory.models import Department
from koridor.directory.staff_models import Staff
from koridor.maintenance.asset_queries import (
    DUE_PERIOD,
    build_calibration_due_date,
)
from koridor.maintenance.models import (
    Calibration,
    CalibrationResult,
    Ticket,
    TicketStatus,
    TicketUrgency,
)
from koridor.reports.audit_labels import LABELS
from koridor.reports.errors import ReportErrorCode
from koridor.reports.scope import ReportScope
from koridor.spreadsheets.writer import CellValue, SheetData

Timestamp = SQLColumnExpression[datetime | None]

MAX_FAULT_COUNT = 50_000
ASSET_COLUMNS = ("asset_number", "asset", "serial_number", "department")
RESULT_COLUMNS = ("result", "report_number", "calibration_date", "valid_until", "certificate")
FAULT_COLUMNS = (
    *("number", "asset_number", "asset", "department", "description", "urgency", "status"),
    *("reported_at", "responded_at", "resolved_at", "response_minutes", "repair_minutes"),
    *("response_on_time", "repair_on_time", "technician", "resolution", "total_cost"),
)
RESULT_ATTRIBUTES = (
    Calibration.result,
    Calibration.report_number,
    Calibration.calibration_date,
    Calibration.valid_until,
    Calibration.certificate_file_id,
)
SELECT_ASSETS = select(Asset.asset_number, Asset.name, Asset.serial_number, Department.name).join(
    Department, Department.id == Asset.department_id
)


class AuditWorkbook:
    def __init__(self, session: Session, scope: ReportScope, language: Language) -> None:
        self._session, self._scope, self._language = session, scope, language
        self._is_asset_in_scope = match_any_id(Asset.department_id, scope.department_ids)

    async def build_sheets(self) -> list[SheetData]:
        return [
            await build_inventory_sheet(self._session, [self._is_asset_in_scope], self._language),
            await self._build_status_sheet(),
            await self._build_calibration_sheet(),
            await self._build_fault_sheet(),
        ]

    def _get_label(self, key: str | None) -> str | None:
        return key and LABELS[key].get_text(self._language)

    def _create_sheet(
        self, title_key: str, column_keys: tuple[str, ...], rows: Sequence[Sequence[CellValue]]
    ) -> SheetData:
        title, *headers = (
            LABELS[key].get_text(self._language) for key in (title_key, *column_keys)
        )
        return SheetData(title, headers, rows)

    async def _build_status_sheet(self) -> SheetData:
        """Shows today's status, whatever the period."""
        due_date = build_calibration_due_date()
        statement = (
            SELECT_ASSETS.add_columns(due_date, *RESULT_ATTRIBUTES)
            .outerjoin(Calibration, (Calibration.asset_id == Asset.id) & Calibration.is_latest)
            .where(self._is_asset_in_scope, Asset.status != AssetStatus.RETIRED)
            .order_by(due_date, Asset.normalized_number)
        )
        today = get_local_date(self._scope.time_zone)
        rows = [
            [
                *row[:4],
                self._get_label(classify_calibration(row.due_date, row.result, today)),
                row.due_date,
                *self._format_result(*row[5:]),
            ]
            for row in await self._session.execute(statement)
            if row.due_date is not None
        ]
        columns = (*ASSET_COLUMNS, "current_state", "due_date", *RESULT_COLUMNS)
        return self._create_sheet("calibration_status", columns, rows)

    async def _build_calibration_sheet(self) -> SheetData:
        scope = self._scope
        statement = (
            SELECT_ASSETS.add_columns(*RESULT_ATTRIBUTES)
            .join(Calibration, Calibration.asset_id == Asset.id)
            .where(self._is_asset_in_scope)
            .where(Calibration.calibration_date.between(scope.start_date, scope.end_date))
            .order_by(Calibration.calibration_date, Calibration.recorded_at)
        )
        rows = [
            [*row[:4], *self._format_result(*row[4:])]
            for row in await self._session.execute(statement)
        ]
        return self._create_sheet("calibration_log", ASSET_COLUMNS + RESULT_COLUMNS, rows)

    def _format_result(
        self,
        result: str | None,
        report_number: str | None,
        calibration_date: date | None,
        valid_until: date | None,
        certificate_file_id: object,
    ) -> list[CellValue]:
        certificate = self._get_label(result and ("yes" if certificate_file_id else "no"))
        return [self._get_label(result), report_number, calibration_date, valid_until, certificate]

    def _build_label_column(
        self, key: SQLColumnExpression[Any], keys: Iterable[str]
    ) -> ColumnElement[str]:
        return case({str(name): self._get_label(name) for name in keys}, value=key)

    def _build_on_time_column(self, reached_at: Timestamp, due_at: Timestamp) -> ColumnElement[str]:
        """The value is null without a deadline, and while an outstanding one has not passed."""
        return case(
            (func.coalesce(reached_at, get_current_time()) > due_at, self._get_label("no")),
            (reached_at <= due_at, self._get_label("yes")),
        )

    def _select_faults(self) -> AnySelect:
        """Select the cells of FAULT_COLUMNS. Formatting them in Python would stall the worker."""
        scope = self._scope
        times = (Ticket.reported_at, Ticket.responded_at, Ticket.resolved_at)
        return (
            select(Ticket.number, Asset.asset_number, Ticket.asset, Department.name)
            .add_columns(
                Ticket.description,
                self._build_label_column(Ticket.urgency, TicketUrgency),
                self._build_label_column(Ticket.status, TicketStatus),
                *(build_local_time(time, scope.time_zone) for time in times),
                build_minute_count(Ticket.reported_at, Ticket.responded_at),
                build_minute_count(Ticket.reported_at, Ticket.resolved_at),
                self._build_on_time_column(Ticket.responded_at, Ticket.response_due_at),
                self._build_on_time_column(Ticket.resolved_at, Ticket.repair_due_at),
                # An anonymised person's name is empty.
                case(
                    (Staff.full_name == "", self._get_label("anonymized_staff")),
                    else_=Staff.full_name,
                ),
                Ticket.resolution,
                Ticket.total_cost,
            )
            .select_from(Ticket)
            .join(Department, Department.id == Ticket.department_id)
            .outerjoin(Asset, Asset.id == Ticket.asset_id)
            .outerjoin(Staff, Staff.id == Ticket.technician_id)
            .where(match_any_id(Ticket.department_id, scope.department_ids))
            .where(Ticket.plan_id.is_(None), scope.build_range_condition(Ticket.reported_at))
            .order_by(Ticket.number)
        )

    async def _build_fault_sheet(self) -> SheetData:
        result = await self._session.execute(self._select_faults().limit(MAX_FAULT_COUNT + 1))
        rows = [tuple(row) for row in result]
        if len(rows) > MAX_FAULT_COUNT:
            raise InvalidInputError(
                ReportErrorCode.REPORT_TOO_MANY_FAULTS,
                f"the range has more than {MAX_FAULT_COUNT} faults",
                maxCount=MAX_FAULT_COUNT,
            )
        return self._create_sheet("fault_log", FAULT_COLUMNS, rows)


def classify_calibration(due_date: date, result: str | None, today: date) -> str:
    if result == CalibrationResult.FAILED:
        return "failed"
    if due_date < today:
        return "overdue"
    if due_date <= today + DUE_PERIOD:
        return "due_soon"
    return "valid" if result else "no_result"


def build_local_time(time: Timestamp, time_zone: ZoneInfo) -> ColumnElement[datetime]:
    return func.date_trunc("second", func.timezone(time_zone.key, time))


def build_minute_count(start_at: Timestamp, end_at: Timestamp) -> ColumnElement[int]:
    return (extract("epoch", end_at - start_at) / 60).cast(Integer)

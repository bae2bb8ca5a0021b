"""The inventory, calibration status and fault log that an auditor asks for."""

from datetime import date, datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from koridor.assets.export import build_inventory_sheet
from koridor.assets.models import Asset, AssetStatus
from koridor.core.clock import get_current_time
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.local_time import get_local_date
from koridor.core.schemas import Language
from koridor.directory.models import Department
from koridor.directory.staff_models import Staff
from koridor.maintenance.asset_queries import (
    DUE_PERIOD,
    build_calibration_due_date,
)
from koridor.maintenance.models import Calibration, CalibrationResult, Ticket
from koridor.reports.audit_labels import LABELS
from koridor.reports.errors import ReportErrorCode
from koridor.reports.scope import ReportScope
from koridor.spreadsheets.writer import CellValue, SheetData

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
        self, title_key: str, column_keys: tuple[str, ...], rows: list[list[CellValue]]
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

    async def _build_fault_sheet(self) -> SheetData:
        scope, get_label = self._scope, self._get_label
        statement = (
            select(Ticket.number, Asset.asset_number, Ticket.asset, Department.name)
            .add_columns(Ticket.description, Ticket.urgency, Ticket.status, Ticket.reported_at)
            .add_columns(Ticket.responded_at, Ticket.resolved_at, Ticket.response_due_at)
            .add_columns(
                Ticket.repair_due_at, Staff.full_name, Ticket.resolution, Ticket.total_cost
            )
            .select_from(Ticket)
            .join(Department, Department.id == Ticket.department_id)
            .outerjoin(Asset, Asset.id == Ticket.asset_id)
            .outerjoin(Staff, Staff.id == Ticket.technician_id)
            .where(match_any_id(Ticket.department_id, scope.department_ids))
            .where(Ticket.plan_id.is_(None), scope.build_range_condition(Ticket.reported_at))
            .order_by(Ticket.number)
            .limit(MAX_FAULT_COUNT + 1)
        )
        faults = (await self._session.execute(statement)).all()
        if len(faults) > MAX_FAULT_COUNT:
            raise InvalidInputError(
                ReportErrorCode.REPORT_TOO_MANY_FAULTS,
                f"the range has more than {MAX_FAULT_COUNT} faults",
                maxCount=MAX_FAULT_COUNT,
            )
        rows = [
            [
                *row[:5],
                get_label(row.urgency),
                get_label(row.status),
                *(convert_to_local_time(time, scope.time_zone) for time in row[7:10]),
                count_minutes(row.reported_at, row.responded_at),
                count_minutes(row.reported_at, row.resolved_at),
                get_label(classify_deadline(row.responded_at, row.response_due_at)),
                get_label(classify_deadline(row.resolved_at, row.repair_due_at)),
                # An anonymised person's name is empty.
                get_label("anonymized_staff") if row.full_name == "" else row.full_name,
                row.resolution,
                row.total_cost,
            ]
            for row in faults
        ]
        return self._create_sheet("fault_log", FAULT_COLUMNS, rows)


def classify_calibration(due_date: date, result: str | None, today: date) -> str:
    if result == CalibrationResult.FAILED:
        return "failed"
    if due_date < today:
        return "overdue"
    if due_date <= today + DUE_PERIOD:
        return "due_soon"
    return "valid" if result else "no_result"


def classify_deadline(reached_at: datetime | None, due_at: datetime | None) -> str | None:
    if due_at is None:
        return None
    if (reached_at or get_current_time()) > due_at:
        return "no"
    return "yes" if reached_at else None


def convert_to_local_time(time: datetime | None, time_zone: ZoneInfo) -> datetime | None:
    return time and time.astimezone(time_zone).replace(tzinfo=None, microsecond=0)


def count_minutes(start_at: datetime, end_at: datetime | None) -> int | None:
    return None if end_at is None else round((end_at - start_at).total_seconds() / 60)

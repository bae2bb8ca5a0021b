"""Preview and confirmation. Assets are matched by number, and an empty cell changes nothing."""

from collections.abc import Callable, Sequence
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, func, insert, literal, select, update

from koridor.assets.access import is_asset_editor, is_facility_maintainer
from koridor.assets.import_plan import (
    ImportPlan,
    Register,
    SavedAsset,
    SavedDepartment,
    Values,
    build_plan,
)
from koridor.assets.import_schemas import (
    AssetImportConfirmation,
    AssetImportOptions,
    AssetImportPreview,
    AssetImportResult,
)
from koridor.assets.models import Asset, AssetStatus, MaintenanceCategory
from koridor.assets.notifications import notify_status_changes
from koridor.assets.service import publish_assets
from koridor.assets.vocabulary import ALIASES, AssetColumn
from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.errors import ConflictError, require_permission
from koridor.core.records import acquire_advisory_lock
from koridor.core.tokens import AccessClaims
from koridor.directory.models import Department
from koridor.files.content import FileVariant
from koridor.files.transfer_service import download_file
from koridor.spreadsheets.errors import SpreadsheetErrorCode, create_missing_column_error
from koridor.spreadsheets.table import Table, read_table

ATTRIBUTES = {column: column.value for column in AssetColumn} | {
    AssetColumn.DEPARTMENT: "department_id"
}
PARSERS: dict[AssetColumn, Callable[[str], object]] = {
    AssetColumn.DEPARTMENT: UUID,
    AssetColumn.CATEGORY: MaintenanceCategory,
    AssetColumn.STATUS: AssetStatus,
    AssetColumn.WARRANTY_END_DATE: date.fromisoformat,
}
# Rows with the same keys are inserted in one statement.
DEFAULT_VALUES = dict.fromkeys(ATTRIBUTES.values(), "") | {
    "category": MaintenanceCategory.MEDICAL_DEVICE,
    "status": AssetStatus.IN_USE,
    "warranty_end_date": None,
}


async def load_table(
    context: AppContext, *, claims: AccessClaims, options: AssetImportOptions
) -> Table[AssetColumn]:
    async with begin_actor_transaction(context, claims) as (_, actor):
        is_editor = is_facility_maintainer(actor) or actor.is_admin or actor.managed_department_ids
        require_permission(bool(is_editor), f"staff {actor.id} edits no department's assets")
    download = await download_file(
        context, claims=claims, file_id=options.file_id, variant=FileVariant.ORIGINAL
    )
    return await context.executors.exports.run_job(
        read_table, download.content, ALIASES, options.mapping
    )


async def preview_import(
    context: AppContext, *, claims: AccessClaims, options: AssetImportOptions
) -> AssetImportPreview:
    table = await load_table(context, claims=claims, options=options)
    async with begin_actor_transaction(context, claims) as (session, actor):
        register = await load_register(session, actor, table)
    return (await context.executors.exports.run_job(build_plan, table.rows, register)).preview


async def confirm_import(
    context: AppContext, *, claims: AccessClaims, confirmation: AssetImportConfirmation
) -> AssetImportResult:
    """Apply exactly the preview that `confirmation.digest` identifies, without its invalid rows."""
    table = await load_table(context, claims=claims, options=confirmation)
    async with begin_actor_transaction(context, claims) as (session, actor):
        await acquire_advisory_lock(session, f"asset-import:{actor.facility_id}")
        register = await load_register(session, actor, table)
        plan = await context.executors.exports.run_job(build_plan, table.rows, register)
        if plan.preview.digest != confirmation.digest:
            raise ConflictError(
                SpreadsheetErrorCode.IMPORT_PREVIEW_OUTDATED,
                "digest differs from that of the current preview",
            )
        await apply_plan(session, actor, plan)
        if plan.created or plan.updated:
            publish_assets(session, actor, *(department.id for department in register.departments))
    return AssetImportResult.model_validate(dict(plan.preview))


async def load_register(session: Session, actor: Actor, table: Table[AssetColumn]) -> Register:
    if AssetColumn.ASSET_NUMBER not in table.layout.mapping:
        raise create_missing_column_error(AssetColumn.ASSET_NUMBER)
    departments = [
        SavedDepartment(row.id, row.name, is_asset_editor(actor, row.id) and not row.is_archived)
        for row in await session.scalars(select(Department))
    ]
    columns = [getattr(Asset, attribute) for attribute in ATTRIBUTES.values()]
    statement = select(Asset.id, *columns).filter_by(facility_id=actor.facility_id)
    assets = [
        SavedAsset(row.id, format_values(row[1:]))
        for row in await session.execute(statement)
        if is_asset_editor(actor, row.department_id)
    ]
    numbers = [row.texts[AssetColumn.ASSET_NUMBER] for row in table.rows]
    taken_numbers = await session.scalars(
        select(func.list_taken_asset_numbers(literal(numbers, ARRAY(Text))))
    )
    editable_numbers = {asset.values[AssetColumn.ASSET_NUMBER] for asset in assets}
    return Register(assets, list(set(taken_numbers) - editable_numbers), departments)


def format_values(row: Sequence[object]) -> Values:
    return {column: str(value) for column, value in zip(ATTRIBUTES, row, strict=True) if value}


def parse_values(values: Values) -> dict[str, object]:
    fields = {ATTRIBUTES[column]: PARSERS.get(column, str)(text) for column, text in values.items()}
    if AssetColumn.STATUS in values:
        fields["status_set_at"] = get_current_time()
    return fields


async def apply_plan(session: Session, actor: Actor, plan: ImportPlan) -> None:
    if plan.created:
        defaults = DEFAULT_VALUES | {
            "facility_id": actor.facility_id,
            "status_set_at": get_current_time(),
        }
        rows = [defaults | {"id": uuid4()} | parse_values(values) for values in plan.created]
        await session.execute(insert(Asset).execution_options(render_nulls=True), rows)
    if plan.updated:
        # Adjacent rows that change the same columns share a statement.
        assets = sorted(plan.updated, key=lambda asset: list(asset.values))
        rows = [{"id": asset.id} | parse_values(asset.values) for asset in assets]
        await session.execute(update(Asset), rows)
        asset_ids = [asset.id for asset in assets if AssetColumn.STATUS in asset.values]
        await notify_status_changes(session, asset_ids, actor=actor)

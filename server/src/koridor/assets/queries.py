"""Asset reads. Row security limits all but the label lookup to the assets that the actor reads."""

from uuid import UUID

from sqlalchemy import ColumnElement, Interval, Text, func, select, text

from koridor.assets.access import is_facility_maintainer, is_facility_reader
from koridor.assets.models import Asset, AssetDocument, AssetOutage, AssetStatus
from koridor.assets.schemas import (
    AssetDetail,
    AssetFilter,
    AssetLookupQuery,
    AssetMatch,
    AssetQuery,
    AssetRead,
    AssetSetVersion,
    AssetSummary,
    OfflineAssetVersions,
)
from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import CoreErrorCode, InvalidInputError
from koridor.core.pagination import Page, fetch_row_page, select_fields
from koridor.core.records import get_record
from koridor.core.rows import parse_rows
from koridor.core.search import build_candidate_condition, build_search_condition
from koridor.directory.queries import list_offline_department_ids
from koridor.files.models import File
from koridor.files.service import serialize_file

FIND_LABELS = text("SELECT * FROM find_asset_labels(:asset_id, :code)")
SELECT_SUMMARIES = select_fields(Asset, AssetSummary).add_columns(Asset.normalized_name)
MAX_SEARCH_WORD_COUNT = 8


def list_search_words(asset_filter: AssetFilter) -> list[str]:
    return (asset_filter.search or "").split()[:MAX_SEARCH_WORD_COUNT]


def build_filter_conditions(actor: Actor, asset_filter: AssetFilter) -> list[ColumnElement[bool]]:
    conditions = [Asset.facility_id == actor.facility_id]
    if not is_facility_reader(actor):
        conditions.append(match_any_id(Asset.department_id, actor.visible_department_ids))
    for field in ("department_id", "category", "status"):
        if (value := getattr(asset_filter, field)) is not None:
            conditions.append(getattr(Asset, field) == value)
    if asset_filter.status is None and not asset_filter.includes_retired:
        conditions.append(Asset.status != AssetStatus.RETIRED)
    words = list_search_words(asset_filter)
    return conditions + [build_search_condition(Asset.search_text, word) for word in words]


async def list_assets(session: Session, *, actor: Actor, query: AssetQuery) -> Page[AssetSummary]:
    conditions = build_filter_conditions(actor, query)
    if is_facility_reader(actor) and query.search and query.department_id is None:
        search = " ".join(list_search_words(query))
        conditions.append(
            await build_candidate_condition(
                session, Asset, function_name="find_asset_ids", search=search
            )
        )
    rows, cursor = await fetch_row_page(
        session,
        SELECT_SUMMARIES.where(*conditions),
        query=query,
        sort_columns=[Asset.normalized_name, Asset.id],
    )
    return Page[AssetSummary](items=rows, next_cursor=cursor)


async def get_offline_versions(session: Session, *, actor: Actor) -> OfflineAssetVersions:
    """List the departments whose assets the actor's phone keeps, to fetch only changes."""
    condition = Asset.facility_id == actor.facility_id
    if not is_facility_maintainer(actor):
        department_ids = await list_offline_department_ids(session, actor=actor)
        condition = match_any_id(Asset.department_id, department_ids)
    digest = func.sum(func.uuid_hash_extended(Asset.id, Asset.version)).cast(Text)
    statement = select(Asset.department_id, digest.label("digest")).group_by(Asset.department_id)
    versions = parse_rows(AssetSetVersion, await session.execute(statement.where(condition)))
    has_assets = bool(versions) or await session.scalar(select(func.has_facility_assets()))
    return OfflineAssetVersions(has_assets=has_assets, departments=versions)


async def find_labels(session: Session, *, query: AssetLookupQuery) -> list[AssetMatch]:
    """Manufacturers number independently, so a serial number can match several assets."""
    rows = await session.execute(FIND_LABELS, {"asset_id": query.asset_id, "code": query.code})
    return parse_rows(AssetMatch, rows)


async def get_label(session: Session, asset_id: UUID) -> AssetMatch:
    labels = await find_labels(session, query=AssetLookupQuery(asset_id=asset_id))
    if not labels:
        raise InvalidInputError(
            CoreErrorCode.UNKNOWN_REFERENCE,
            f"assetId: {asset_id} is not an asset of the facility",
            field="assetId",
        )
    return labels[0]


async def get_asset_detail(session: Session, *, asset_id: UUID) -> AssetDetail:
    asset = await get_record(session, Asset, asset_id)
    duration = func.coalesce(AssetOutage.end_at, func.now()) - AssetOutage.start_at
    downtime = await session.scalar(
        select(func.sum(duration).cast(Interval)).where(AssetOutage.asset_id == asset_id)
    )
    files = await session.scalars(
        select(File)
        .join(AssetDocument, AssetDocument.file_id == File.id)
        .where(AssetDocument.asset_id == asset_id)
        .order_by(File.created_at)
    )
    return AssetDetail(
        **dict(AssetRead.model_validate(asset)),
        downtime_seconds=max(0, int(downtime.total_seconds())) if downtime else 0,
        documents=[serialize_file(session, file) for file in files],
    )

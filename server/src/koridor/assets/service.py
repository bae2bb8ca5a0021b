"""Asset edits. They need a connection, so they are REST routes and not outbox items."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from koridor.assets.access import list_department_reader_rooms, require_asset_editor
from koridor.assets.errors import AssetErrorCode
from koridor.assets.models import Asset, AssetDocument
from koridor.assets.notifications import notify_status_change
from koridor.assets.schemas import AssetCreate, AssetRead, AssetUpdate
from koridor.core.actor import Actor
from koridor.core.clock import get_current_time
from koridor.core.database import Session
from koridor.core.database_errors import get_constraint_name
from koridor.core.errors import ConflictError
from koridor.core.records import acquire_advisory_lock, find_record, get_record
from koridor.files.models import FileOwnerKind
from koridor.files.service import attach_file, detach_file
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic

MAX_DOCUMENT_COUNT = 30


async def create_asset(session: Session, *, actor: Actor, values: AssetCreate) -> AssetRead:
    require_asset_editor(actor, values.department_id)
    await acquire_advisory_lock(session, f"assets:{values.id}")
    asset = await find_record(session, Asset, values.id)
    if asset is None:
        fields = values.model_dump(by_alias=False, exclude={"photo_file_id"})
        asset = Asset(facility_id=actor.facility_id, **fields)
        session.add(asset)
        await flush_asset(session, asset)
        await replace_photo(session, actor, asset, values.photo_file_id)
        publish_assets(session, actor, asset.department_id)
    return AssetRead.model_validate(asset)


async def update_asset(
    session: Session, *, actor: Actor, asset_id: UUID, values: AssetUpdate
) -> AssetRead:
    asset = await get_record(session, Asset, asset_id, for_update=True)
    require_asset_editor(actor, values.department_id or asset.department_id)
    previous_department_id, previous_status = asset.department_id, asset.status
    changes = values.model_dump(by_alias=False, exclude_unset=True)
    photo_file_id = changes.pop("photo_file_id", asset.photo_file_id)
    for field, value in changes.items():
        setattr(asset, field, value)
    if asset.status != previous_status:
        asset.status_set_at = get_current_time()
    await flush_asset(session, asset)
    await replace_photo(session, actor, asset, photo_file_id)
    record = AssetRead.model_validate(asset)
    if asset.status != previous_status:
        await notify_status_change(session, record, actor=actor)
    publish_assets(session, actor, previous_department_id, asset.department_id)
    return record


async def flush_asset(session: Session, asset: Asset) -> None:
    """The constraint does the check, because it also sees assets that row security hides."""
    message = f"assetNumber of asset {asset.id} belongs to another asset"
    try:
        await session.flush()
    except IntegrityError as error:
        if get_constraint_name(error) != "assets_number_key":
            raise
        code = AssetErrorCode.ASSET_NUMBER_TAKEN
        raise ConflictError(code, message, field="assetNumber") from error


async def replace_photo(session: Session, actor: Actor, asset: Asset, file_id: UUID | None) -> None:
    previous_file_id = asset.photo_file_id
    if file_id == previous_file_id:
        return
    if file_id is not None:
        await attach_asset_file(session, actor, asset, file_id, require_image=True)
    asset.photo_file_id = file_id
    await session.flush()
    if previous_file_id is not None:
        await detach_file(session, file_id=previous_file_id)


async def add_document(session: Session, *, actor: Actor, asset_id: UUID, file_id: UUID) -> None:
    asset = await get_record(session, Asset, asset_id, for_update=True)
    statement = select(AssetDocument.file_id).filter_by(asset_id=asset_id)
    file_ids = set(await session.scalars(statement))
    if file_id in file_ids:
        return
    if len(file_ids) >= MAX_DOCUMENT_COUNT:
        raise ConflictError(
            AssetErrorCode.DOCUMENT_LIMIT_REACHED,
            f"asset {asset_id} already has {MAX_DOCUMENT_COUNT} documents",
            maxCount=MAX_DOCUMENT_COUNT,
        )
    await attach_asset_file(session, actor, asset, file_id, require_image=False)
    session.add(AssetDocument(file_id=file_id, facility_id=asset.facility_id, asset_id=asset_id))
    publish_assets(session, actor, asset.department_id)


async def remove_document(session: Session, *, actor: Actor, asset_id: UUID, file_id: UUID) -> None:
    """Removing an absent document succeeds, so that the request can be repeated."""
    asset = await get_record(session, Asset, asset_id, for_update=True)
    statement = delete(AssetDocument).filter_by(asset_id=asset_id, file_id=file_id)
    if await session.scalar(statement.returning(AssetDocument.file_id)):
        await detach_file(session, file_id=file_id)
        publish_assets(session, actor, asset.department_id)


async def attach_asset_file(
    session: Session, actor: Actor, asset: Asset, file_id: UUID, *, require_image: bool
) -> None:
    await attach_file(
        session,
        actor=actor,
        file_id=file_id,
        owner_kind=FileOwnerKind.ASSET,
        owner_id=asset.id,
        require_image=require_image,
    )


def publish_assets(session: Session, actor: Actor, *department_ids: UUID) -> None:
    """Plans follow their asset's department and retirement, so they are fetched again too."""
    rooms = list_department_reader_rooms(actor.facility_id, *department_ids)
    invalidate_queries(session, QueryTopic.ASSETS, QueryTopic.PLANS, rooms=rooms)

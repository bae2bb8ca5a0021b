from sqlalchemy import select

from koridor.assets.errors import AssetErrorCode
from koridor.assets.label_sheet import Label
from koridor.assets.models import Asset
from koridor.assets.queries import build_filter_conditions
from koridor.assets.schemas import MAX_LABEL_COUNT, LabelSheetCreate
from koridor.core.actor import Actor
from koridor.core.conditions import match_any_id
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.core.links import build_open_url
from koridor.directory.models import Department


async def list_labels(session: Session, *, actor: Actor, values: LabelSheetCreate) -> list[Label]:
    """Labels are in the order of a walk: by department, then location."""
    statement = (
        select(Asset.id, Asset.name, Asset.asset_number, Department.name, Asset.location)
        .join(Department, Department.id == Asset.department_id)
        .where(*build_filter_conditions(actor, values))
        .order_by(Department.name, Asset.location, Asset.normalized_number)
        .limit(MAX_LABEL_COUNT + 1)
    )
    if values.asset_ids is not None:
        statement = statement.where(match_any_id(Asset.id, values.asset_ids))
    rows = (await session.execute(statement)).all()
    if not rows:
        raise InvalidInputError(AssetErrorCode.NO_ASSETS_SELECTED, "the selection has no asset")
    if len(rows) > MAX_LABEL_COUNT:
        raise InvalidInputError(
            AssetErrorCode.LABEL_LIMIT_EXCEEDED,
            f"the selection has more than {MAX_LABEL_COUNT} assets",
            maxCount=MAX_LABEL_COUNT,
        )
    return [
        Label(
            url=build_open_url(session.context.settings, f"assets/{asset_id}"),
            name=name,
            asset_number=asset_number,
            location=" · ".join(filter(None, [department_name, location])),
        )
        for asset_id, name, asset_number, department_name, location in rows
    ]

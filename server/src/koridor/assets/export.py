from collections.abc import Sequence

from sqlalchemy import ColumnElement, select

from koridor.assets.models import Asset
from koridor.assets.vocabulary import CATEGORY_NAMES, HEADERS, STATUS_NAMES, AssetColumn
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.directory.models import Department
from koridor.spreadsheets.writer import SheetData

TITLE = Translation("Envanter", "Inventory")
SELECT_INVENTORY = (
    select(
        *(
            Department.name.label(column)
            if column == AssetColumn.DEPARTMENT
            else getattr(Asset, column)
            for column in AssetColumn
        )
    )
    .join(Department, Department.id == Asset.department_id)
    .order_by(Department.name, Asset.normalized_number)
)


async def build_inventory_sheet(
    session: Session, conditions: Sequence[ColumnElement[bool]], language: Language
) -> SheetData:
    rows = []
    for row in await session.execute(SELECT_INVENTORY.where(*conditions)):
        names = {
            AssetColumn.CATEGORY: CATEGORY_NAMES[row.category].get_text(language),
            AssetColumn.STATUS: STATUS_NAMES[row.status].get_text(language),
        }
        rows.append(list((row._asdict() | names).values()))
    headers = [HEADERS[column].get_text(language) for column in AssetColumn]
    return SheetData(TITLE.get_text(language), headers, rows)

from pydantic import Field

from koridor.core.schemas import Language
from koridor.rosters.schemas import RosterKey


class RosterExportQuery(RosterKey):
    language: Language = Language.TURKISH
    shows_leave_types: bool = Field(default=False, description="False for the copy on the wall.")

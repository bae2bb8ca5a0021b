"""The list of who confirmed an announcement, as a spreadsheet."""

from uuid import UUID

from sqlalchemy import and_, func, select

from koridor.announcements.models import (
    Announcement,
    AnnouncementConfirmation,
    AnnouncementRecipient,
)
from koridor.announcements.queries import require_editor
from koridor.core.actor import Actor
from koridor.core.csv_format import CsvRow, encode_csv
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.core.schemas import Language
from koridor.core.translation import Translation
from koridor.directory.models import Department
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff

HEADERS = (
    Translation("Ad soyad", "Name"),
    Translation("Birim", "Department"),
    Translation("Durum", "Status"),
    Translation("Tarih", "Date"),
    Translation("Saat", "Time"),
    Translation("Sürüm", "Version"),
)
CONFIRMED = Translation("Okudu", "Confirmed")
CONFIRMED_EARLIER_TEXT = Translation(
    "Düzeltmeden önceki metni okudu", "Confirmed before the correction"
)
UNCONFIRMED = Translation("Onaylamadı", "Not confirmed")
FORMER_STAFF = Translation("Eski çalışan", "Former staff member")


async def export_recipients(
    session: Session, *, actor: Actor, announcement_id: UUID, language: Language
) -> bytes:
    """List each confirmation, and each recipient who has none."""
    announcement = await get_record(session, Announcement, announcement_id)
    require_editor(actor, announcement)
    time_zone = (await get_facility(session, actor=actor)).zone_info
    recipients = await session.execute(
        select(
            Staff.full_name,
            Department.name,
            AnnouncementConfirmation.revision,
            AnnouncementConfirmation.confirmed_at,
        )
        .join(AnnouncementRecipient, AnnouncementRecipient.staff_id == Staff.id)
        .outerjoin(
            AnnouncementConfirmation,
            and_(
                AnnouncementConfirmation.announcement_id == announcement_id,
                AnnouncementConfirmation.staff_id == Staff.id,
            ),
        )
        .outerjoin(Department, Department.id == Staff.department_id)
        .where(AnnouncementRecipient.announcement_id == announcement_id)
        .order_by(
            func.normalize_search_text(Staff.full_name), Staff.id, AnnouncementConfirmation.revision
        )
    )
    statuses = {None: UNCONFIRMED, announcement.revision: CONFIRMED}
    rows: list[CsvRow] = [[announcement.title], [header.get_text(language) for header in HEADERS]]
    for full_name, department_name, revision, confirmed_at in recipients:
        status = statuses.get(revision, CONFIRMED_EARLIER_TEXT).get_text(language)
        local_time = confirmed_at and confirmed_at.astimezone(time_zone)
        time_cells = [local_time.date(), f"{local_time:%H:%M}"] if local_time else [None, None]
        name = full_name or FORMER_STAFF.get_text(language)
        rows.append([name, department_name, status, *time_cells, revision])
    return encode_csv(rows, language)

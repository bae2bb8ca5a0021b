"""Three announcements: an urgent one, a corrected one to a department and one that has ended."""

from datetime import timedelta

from sqlalchemy import select

from dev.demo.chat_texts import AYSE, CHECKLIST, ELIF, ZEYNEP
from dev.demo.files import store_file
from dev.demo.hospital import DemoHospital
from koridor.announcements.models import (
    Announcement,
    AnnouncementAttachment,
    AnnouncementConfirmation,
    AnnouncementRecipient,
)
from koridor.announcements.recipients import UPDATE_RECIPIENTS
from koridor.core.database import Session
from koridor.core.local_time import get_day_range
from koridor.files.models import FileOwnerKind

CONFIRMED_SHARE = 0.8


async def seed_announcements(session: Session, hospital: DemoHospital) -> None:
    await seed_announcement(
        session,
        hospital,
        Announcement(
            author_id=hospital.staff[AYSE].id,
            title="Perşembe günü oksijen hattında çalışma",
            is_urgent=True,
            department_ids=[],
            created_at=hospital.now - timedelta(hours=3),
        ),
        "3. ve 4. katlar 02:00–04:00 arasında tüple çalışacak. "
        "Vardiya başında biriminizin tüplerini kontrol edin.",
        unconfirmed_name=ZEYNEP,
    )
    ward_notice = Announcement(
        author_id=hospital.staff[ELIF].id,
        title="Acil arabası kontrol listesi yenilendi",
        is_urgent=False,
        department_ids=[hospital.departments["Yoğun Bakım"].id],
        created_at=hospital.now - timedelta(days=2),
    )
    await seed_announcement(
        session,
        hospital,
        ward_notice,
        "Yeni liste ektedir. Çarşambadan itibaren bunu kullanıyoruz.",
    )
    ward_notice.encrypted_body = session.context.cipher.encrypt_text(
        "Yeni liste ektedir. Pazartesiden itibaren bunu kullanıyoruz."
    )
    ward_notice.revision = 2
    ward_notice.corrected_by = ward_notice.author_id
    ward_notice.corrected_at = hospital.now - timedelta(days=1)
    await seed_confirmations(session, hospital, ward_notice)
    await seed_attachment(session, ward_notice)
    past_notice = Announcement(
        author_id=hospital.staff[AYSE].id,
        title="Grip aşısı günleri",
        is_urgent=False,
        department_ids=[],
        created_at=hospital.now - timedelta(days=30),
    )
    await seed_announcement(
        session,
        hospital,
        past_notice,
        "Aşılar bu hafta 10:00–15:00 arasında zemin katta yapılıyor.",
    )
    past_notice.end_at = get_day_range(past_notice.end_date, hospital.facility.zone_info).end_at


async def seed_announcement(
    session: Session,
    hospital: DemoHospital,
    announcement: Announcement,
    body: str,
    *,
    unconfirmed_name: str | None = None,
) -> None:
    announcement.facility_id = hospital.facility.id
    announcement.encrypted_body = session.context.cipher.encrypt_text(body)
    announcement.roles = []
    announcement.end_date = announcement.created_at.date() + timedelta(days=7)
    # Only an active announcement gets recipients.
    last_day = max(announcement.end_date, hospital.now.date())
    announcement.end_at = get_day_range(last_day, hospital.facility.zone_info).end_at
    session.add(announcement)
    await session.flush()
    await session.execute(UPDATE_RECIPIENTS, {"announcement_id": announcement.id})
    await seed_confirmations(session, hospital, announcement, unconfirmed_name=unconfirmed_name)


async def seed_confirmations(
    session: Session,
    hospital: DemoHospital,
    announcement: Announcement,
    *,
    unconfirmed_name: str | None = None,
) -> None:
    published_at = announcement.corrected_at or announcement.created_at
    statement = select(AnnouncementRecipient).filter_by(announcement_id=announcement.id)
    recipients = {row.staff_id: row for row in await session.scalars(statement)}
    for name, staff in hospital.staff.items():
        is_confirmed = name != unconfirmed_name and (
            name in (AYSE, ELIF, ZEYNEP) or hospital.random.random() < CONFIRMED_SHARE
        )
        if is_confirmed and staff.id in recipients:
            confirmed_at = published_at + timedelta(minutes=hospital.random.randint(2, 170))
            recipients[staff.id].confirmed_revision = announcement.revision
            recipients[staff.id].confirmed_at = confirmed_at
            session.add(
                AnnouncementConfirmation(
                    announcement_id=announcement.id,
                    staff_id=staff.id,
                    revision=announcement.revision,
                    facility_id=announcement.facility_id,
                    confirmed_at=confirmed_at,
                )
            )


async def seed_attachment(session: Session, announcement: Announcement) -> None:
    file = await store_file(
        session,
        facility_id=announcement.facility_id,
        uploader_id=announcement.author_id,
        name=CHECKLIST.name,
        mime_type=CHECKLIST.mime_type,
        content=CHECKLIST.build_content(),
        owner_kind=FileOwnerKind.ANNOUNCEMENT,
        owner_id=announcement.id,
    )
    session.add(
        AnnouncementAttachment(
            file_id=file.id, announcement_id=announcement.id, facility_id=file.facility_id
        )
    )

"""The device register, linked to the demo's tickets by name, and its calibrations."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select, update

from dev.demo.files import store_file
from dev.demo.hospital import DemoHospital
from dev.demo.maintenance import TicketSeed, apply_work, build_history
from dev.demo.maintenance_photos import draw_infusion_pump, render_photo
from dev.demo.maintenance_texts import DemoWork
from koridor.assets.models import (
    Asset,
    AssetDocument,
    AssetOutage,
    AssetStatus,
    MaintenanceCategory,
)
from koridor.core.database import Session
from koridor.core.pdf import create_text, render_pdf
from koridor.files.models import File, FileOwnerKind
from koridor.maintenance.jobs import build_planned_ticket
from koridor.maintenance.models import (
    Calibration,
    CalibrationResult,
    MaintenancePlan,
    Ticket,
    TicketStatus,
)

MEDICAL_DEVICE, ELECTRICAL, PLUMBING, HVAC, IT, BUILDING, _ = MaintenanceCategory
PASSED, RESTRICTED = CalibrationResult.PASSED, CalibrationResult.RESTRICTED
VALIDITY_DAY_COUNT = 365
LEAD_DAY_COUNT = 14
CALIBRATION_WORK = DemoWork(
    "", MEDICAL_DEVICE, "Yıllık kalibrasyon.", "Ölçümler yapıldı, etiketi yenilendi.", 900
)


class DemoAsset(NamedTuple):
    name: str
    location: str
    brand: str
    model: str
    category: MaintenanceCategory = MEDICAL_DEVICE
    calibration_due_in_days: int | None = None
    result: CalibrationResult = PASSED


ASSETS = {
    "Yoğun Bakım": [
        DemoAsset("İnfüzyon pompası 5", "yatak 4", "Vela", "VP7", calibration_due_in_days=19),
        DemoAsset("İnfüzyon pompası 12", "yatak 2", "Vela", "VP7", calibration_due_in_days=140),
        DemoAsset("İnfüzyon pompası 14", "depo", "Vela", "VP7", calibration_due_in_days=140),
        DemoAsset("Ventilatör 1", "yatak 1", "Nefes", "V500", calibration_due_in_days=200),
        DemoAsset("Ventilatör 2", "yatak 3", "Nefes", "V500", MEDICAL_DEVICE, 75, RESTRICTED),
        DemoAsset("Hasta başı monitörü 4", "yatak 4", "Ritim", "M12", calibration_due_in_days=9),
        DemoAsset("Hasta yatağı 3", "yatak 3", "Konfor", "E4"),
        DemoAsset("İlaç dolabı", "ilaç odası", "Serin", "MD-300", HVAC, 260),
    ],
    "Acil Servis": [
        DemoAsset("Defibrilatör 1", "kırmızı alan", "Ritim", "D6", calibration_due_in_days=-4),
        DemoAsset("Defibrilatör 2", "sarı alan", "Ritim", "D6", calibration_due_in_days=110),
        DemoAsset("EKG cihazı 1", "triyaj", "Ritim", "E12", calibration_due_in_days=27),
        DemoAsset("Transport monitörü", "gözlem", "Ritim", "T3", calibration_due_in_days=300),
        DemoAsset("Triyaj bileklik yazıcısı", "triyaj", "Etiket", "B2", IT),
    ],
    "Radyoloji": [
        DemoAsset("Mobil röntgen", "koridor", "Işın", "MX40", calibration_due_in_days=180),
        DemoAsset("BT odası kliması", "BT odası", "Serin", "K48", HVAC),
        DemoAsset("MR soğutma grubu", "çatı", "Serin", "CH90", HVAC),
    ],
    "Dahiliye": [DemoAsset("Aspiratör 1", "tedavi odası", "Nefes", "A20")],
    "Teknik Servis": [
        DemoAsset("Jeneratör", "enerji odası", "Güç", "G630", ELECTRICAL),
        DemoAsset("Hidrofor", "kazan dairesi", "Akış", "H3", PLUMBING),
        DemoAsset("Sedye asansörü", "A blok", "Dikey", "S1600", BUILDING),
    ],
}
OUT_OF_USE_NAMES = ("İnfüzyon pompası 12", "Defibrilatör 2")


async def seed_assets(session: Session, hospital: DemoHospital) -> None:
    hospital.departments["Teknik Servis"].is_maintenance = True
    demos = [(name, demo) for name, demos in ASSETS.items() for demo in demos]
    for index, (department_name, demo) in enumerate(demos):
        asset = build_asset(hospital, department_name, demo, index)
        session.add(asset)
        await session.flush()
        await link_records(session, asset)
        if demo.calibration_due_in_days is not None:
            await seed_calibration(
                session, hospital, asset, demo.calibration_due_in_days, demo.result
            )
        if demo.model == "VP7":
            await seed_files(session, hospital, asset)


def build_asset(hospital: DemoHospital, department_name: str, demo: DemoAsset, index: int) -> Asset:
    prefix = "BM" if demo.category == MEDICAL_DEVICE else "TS"
    return Asset(
        id=uuid4(),
        facility_id=hospital.facility.id,
        department_id=hospital.departments[department_name].id,
        name=demo.name,
        asset_number=f"{prefix}-{412 + index:04}",
        category=demo.category,
        location=demo.location,
        brand=demo.brand,
        model=demo.model,
        serial_number=f"{demo.model}-{220431 + index * 37}",
        supplier=f"{demo.brand} Teknik A.Ş.",
        warranty_end_date=hospital.now.date() + timedelta(days=[63, 400, -220][index % 3]),
        status_set_at=hospital.now - timedelta(days=VALIDITY_DAY_COUNT),
    )


async def link_records(session: Session, asset: Asset) -> None:
    match = {"department_id": asset.department_id, "asset": asset.name}
    await session.execute(update(MaintenancePlan).filter_by(**match).values(asset_id=asset.id))
    for ticket in await session.scalars(select(Ticket).filter_by(**match)):
        ticket.asset_id = asset.id
        if ticket.plan_id is None and ticket.resolved_at is not None:
            times = {"start_at": ticket.reported_at, "end_at": ticket.resolved_at}
            session.add(AssetOutage(facility_id=asset.facility_id, asset_id=asset.id, **times))
        elif asset.name in OUT_OF_USE_NAMES:
            asset.status, asset.status_set_at = AssetStatus.OUT_OF_USE, ticket.reported_at


async def seed_calibration(
    session: Session,
    hospital: DemoHospital,
    asset: Asset,
    due_in_days: int,
    result: CalibrationResult,
) -> None:
    """Add a yearly plan and last year's result. The job opens the tickets that are due."""
    plan = MaintenancePlan(
        id=uuid4(),
        facility_id=asset.facility_id,
        department_id=asset.department_id,
        asset=asset.name,
        asset_id=asset.id,
        is_calibration=True,
        category=asset.category,
        description=CALIBRATION_WORK.description,
        interval_months=12,
        lead_days=LEAD_DAY_COUNT,
        next_due=hospital.now.date() + timedelta(days=due_in_days),
    )
    plan.day_of_month = plan.next_due.day
    session.add(plan)
    await session.flush()
    start_at = hospital.get_local_time(day_offset=due_in_days - VALIDITY_DAY_COUNT, hour=9)
    ticket = build_planned_ticket(plan, due_date=start_at.date(), created_at=start_at)
    apply_work(hospital, ticket, CALIBRATION_WORK, TicketStatus.CLOSED)
    session.add(ticket)
    await session.flush()
    session.add_all(build_history(TicketSeed(ticket, CALIBRATION_WORK)))
    report_number = f"KLB-{start_at.year}-{asset.asset_number[-4:]}"
    certificate = await store_pdf(session, hospital, f"Sertifika {report_number}", ticket)
    session.add(
        Calibration(
            facility_id=asset.facility_id,
            asset_id=asset.id,
            ticket_id=ticket.id,
            result=result,
            report_number=report_number,
            calibration_date=start_at.date(),
            valid_until=plan.next_due,
            certificate_file_id=certificate.id,
            recorded_at=ticket.updated_at,
        )
    )


async def seed_files(session: Session, hospital: DemoHospital, asset: Asset) -> None:
    manual = await store_pdf(session, hospital, f"{asset.model} kullanım kılavuzu", asset)
    session.add(AssetDocument(file_id=manual.id, facility_id=asset.facility_id, asset_id=asset.id))
    photo = await store_file(
        session,
        facility_id=asset.facility_id,
        uploader_id=manual.uploader_id,
        name=f"{asset.asset_number}.jpg",
        mime_type="image/jpeg",
        content=render_photo(draw_infusion_pump),
        owner_kind=FileOwnerKind.ASSET,
        owner_id=asset.id,
    )
    asset.photo_file_id = photo.id


async def store_pdf(
    session: Session, hospital: DemoHospital, title: str, owner: Asset | Ticket
) -> File:
    return await store_file(
        session,
        facility_id=owner.facility_id,
        uploader_id=hospital.staff["Okan Koç"].id,
        name=f"{title}.pdf",
        mime_type="application/pdf",
        content=render_pdf([create_text(title, size=16, is_bold=True)], title=title),
        owner_kind=FileOwnerKind.ASSET if isinstance(owner, Asset) else FileOwnerKind.TICKET,
        owner_id=owner.id,
    )

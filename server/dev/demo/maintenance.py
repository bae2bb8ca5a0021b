"""Current tickets in every status, ten weeks of closed tickets for the reports, and plans."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from dev.demo.files import store_file
from dev.demo.hospital import DemoHospital
from dev.demo.maintenance_history_texts import COMMON_FAULTS, DEPARTMENT_FAULTS, PLANS, DemoPlan
from dev.demo.maintenance_photos import DrawPhoto, render_photo
from dev.demo.maintenance_texts import CURRENT_TICKETS, DemoTicket, DemoWork
from dev.demo.tasks import HISTORY_DAY_COUNT
from koridor.assets.models import MaintenanceCategory
from koridor.core.database import Session
from koridor.files.models import FileOwnerKind
from koridor.maintenance.jobs import build_planned_ticket
from koridor.maintenance.models import (
    MaintenancePlan,
    Ticket,
    TicketEvent,
    TicketEventKind,
    TicketMaterial,
    TicketPhoto,
    TicketStatus,
    TicketUrgency,
)

# The status changes that follow the assignment, by final status.
STATUS_PATHS = {
    TicketStatus.ASSIGNED: [],
    TicketStatus.IN_PROGRESS: [TicketStatus.IN_PROGRESS],
    TicketStatus.ON_HOLD: [TicketStatus.IN_PROGRESS, TicketStatus.ON_HOLD],
    TicketStatus.RESOLVED: [TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED],
    TicketStatus.CLOSED: [TicketStatus.IN_PROGRESS, TicketStatus.RESOLVED, TicketStatus.CLOSED],
}


@dataclass(frozen=True)
class TicketSeed:
    ticket: Ticket
    work: DemoWork
    draw_photos: Sequence[DrawPhoto] = ()


async def seed_maintenance(session: Session, hospital: DemoHospital) -> None:
    seeds = [build_current_fault(hospital, demo) for demo in CURRENT_TICKETS]
    seeds += [
        build_closed_fault(hospital, department_name, work)
        for department_name, faults in DEPARTMENT_FAULTS.items()
        for work in faults * 3 + COMMON_FAULTS * 2
    ]
    for demo in PLANS:
        plan = build_plan(hospital, demo)
        session.add(plan)
        seeds += build_plan_tickets(hospital, plan, demo)
    await session.flush()

    # The order of insertion decides the ticket numbers.
    seeds.sort(key=lambda seed: seed.ticket.reported_at)
    session.add_all(seed.ticket for seed in seeds)
    await session.flush()
    for seed in seeds:
        session.add_all([*build_materials(seed), *build_history(seed)])
        await seed_photos(session, seed)
    await session.flush()


def build_fault(
    hospital: DemoHospital, reporter_name: str, work: DemoWork, reported_at: datetime
) -> Ticket:
    reporter = hospital.staff[reporter_name]
    return Ticket(
        id=uuid4(),
        facility_id=reporter.facility_id,
        department_id=reporter.department_id,
        asset=work.asset,
        category=work.category,
        description=work.description,
        reporter_id=reporter.id,
        reported_at=reported_at,
        updated_at=reported_at,
    )


def build_current_fault(hospital: DemoHospital, demo: DemoTicket) -> TicketSeed:
    reported_at = hospital.now - timedelta(hours=demo.age_hours)
    ticket = build_fault(hospital, demo.reporter_name, demo.work, reported_at)
    ticket.urgency = demo.urgency
    if demo.technician_name is not None:
        apply_work(hospital, ticket, demo.work, demo.status)
        ticket.technician_id = hospital.staff[demo.technician_name].id
    return TicketSeed(ticket, demo.work, demo.draw_photos)


def build_closed_fault(hospital: DemoHospital, department_name: str, work: DemoWork) -> TicketSeed:
    random = hospital.random
    reported_at = hospital.get_local_time(
        day_offset=-random.randint(2, HISTORY_DAY_COUNT),
        hour=random.randint(7, 13),
        minute=random.randrange(60),
    )
    reporter = random.choice(hospital.list_members(department_name))
    ticket = build_fault(hospital, reporter.full_name, work, reported_at)
    ticket.urgency = random.choices(list(TicketUrgency), weights=[3, 6, 2, 0])[0]
    apply_work(hospital, ticket, work, TicketStatus.CLOSED)
    return TicketSeed(ticket, work)


def build_plan(hospital: DemoHospital, demo: DemoPlan) -> MaintenancePlan:
    return MaintenancePlan(
        id=uuid4(),
        facility_id=hospital.facility.id,
        department_id=hospital.departments[demo.department_name].id,
        asset=demo.work.asset,
        category=demo.work.category,
        description=demo.work.description,
        interval_days=demo.interval_days,
        next_due=hospital.now.date() + timedelta(days=demo.due_in_days),
        is_active=demo.is_active,
    )


def build_plan_tickets(
    hospital: DemoHospital, plan: MaintenancePlan, demo: DemoPlan
) -> list[TicketSeed]:
    """Build the tickets of past due dates. Only a ticket that is due today is still open."""
    seeds = []
    latest_day_offset = demo.due_in_days - demo.interval_days
    for day_offset in range(latest_day_offset, -HISTORY_DAY_COUNT, -demo.interval_days):
        created_at = hospital.get_local_time(day_offset=day_offset, hour=0)
        ticket = build_planned_ticket(plan, due_date=created_at.date(), created_at=created_at)
        if day_offset < 0:
            # Work on a planned ticket starts with the day shift.
            ticket.updated_at = hospital.get_local_time(day_offset=day_offset, hour=8)
            apply_work(hospital, ticket, demo.work, TicketStatus.CLOSED)
        seeds.append(TicketSeed(ticket, demo.work))
    return seeds


def apply_work(
    hospital: DemoHospital, ticket: Ticket, work: DemoWork, status: TicketStatus
) -> None:
    is_biomedical = work.category == MaintenanceCategory.MEDICAL_DEVICE
    names = ["Okan Koç", "Seda Altın"] if is_biomedical else ["Ramazan Gül", "Erdal Çiftçi"]
    duration = timedelta(minutes=hospital.random.randint(45, 480))
    ticket.technician_id = hospital.staff[hospital.random.choice(names)].id
    ticket.status, ticket.labour_cost = status, Decimal(work.labour_cost)
    ticket.updated_at = min(ticket.updated_at + duration, hospital.now - timedelta(minutes=25))
    if status != TicketStatus.ASSIGNED:
        ticket.responded_at = ticket.updated_at - timedelta(minutes=30)
    if status in (TicketStatus.RESOLVED, TicketStatus.CLOSED):
        ticket.resolution, ticket.resolved_at = work.note, ticket.updated_at
    if status == TicketStatus.CLOSED:
        ticket.updated_at += timedelta(minutes=20)


def build_materials(seed: TicketSeed) -> list[TicketMaterial]:
    ticket = seed.ticket
    return [
        TicketMaterial(
            facility_id=ticket.facility_id,
            ticket_id=ticket.id,
            name=name,
            quantity=Decimal(quantity),
            unit=unit,
            unit_cost=Decimal(unit_cost),
            created_at=ticket.reported_at + timedelta(minutes=30 + index),
            updated_at=ticket.updated_at,
        )
        for index, (name, quantity, unit, unit_cost) in enumerate(seed.work.materials)
    ]


def build_history(seed: TicketSeed) -> list[TicketEvent]:
    ticket = seed.ticket

    def build_event(
        kind: TicketEventKind, actor_id: UUID | None, at: datetime, **payload: object
    ) -> TicketEvent:
        return TicketEvent(
            facility_id=ticket.facility_id,
            ticket_id=ticket.id,
            actor_id=actor_id,
            outbox_item_id=uuid4() if actor_id else None,
            kind=kind,
            payload=payload,
            at=at,
        )

    events = [build_event(TicketEventKind.CREATE, ticket.reporter_id, ticket.reported_at)]
    actor_id = ticket.technician_id
    if actor_id is None:
        return events
    finished_at = ticket.resolved_at or ticket.updated_at
    assigned_at = finished_at - timedelta(minutes=40)
    events.append(
        build_event(TicketEventKind.ASSIGN, actor_id, assigned_at, technicianId=str(actor_id))
    )
    times_and_notes = {
        TicketStatus.IN_PROGRESS: (assigned_at + timedelta(minutes=10), None),
        TicketStatus.ON_HOLD: (finished_at, seed.work.note),
        TicketStatus.RESOLVED: (finished_at, seed.work.note),
        TicketStatus.CLOSED: (ticket.updated_at, None),
    }
    for status in STATUS_PATHS[ticket.status]:
        at, note = times_and_notes[status]
        events.append(build_event(TicketEventKind.STATUS, actor_id, at, status=status, text=note))
    return events


async def seed_photos(session: Session, seed: TicketSeed) -> None:
    ticket = seed.ticket
    if ticket.reporter_id is None:
        return
    for slot_index, draw_photo in enumerate(seed.draw_photos):
        file = await store_file(
            session,
            facility_id=ticket.facility_id,
            uploader_id=ticket.reporter_id,
            name=f"ariza-{ticket.number}-{slot_index + 1}.jpg",
            mime_type="image/jpeg",
            content=render_photo(draw_photo),
            owner_kind=FileOwnerKind.TICKET,
            owner_id=ticket.id,
        )
        session.add(
            TicketPhoto(
                file_id=file.id,
                facility_id=ticket.facility_id,
                ticket_id=ticket.id,
                slot_index=slot_index,
                added_by=ticket.reporter_id,
                taken_at=ticket.reported_at,
            )
        )

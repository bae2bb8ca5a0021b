"""Ward checks with six weeks of answers, a few of them missed, failed or corrected."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.demo.hospital import DemoHospital
from koridor.assets.models import Asset
from koridor.checks.models import TaskTemplate
from koridor.checks.occurrences import lock_calendar, sync_occurrences
from koridor.core.database import Session
from koridor.shifts.models import PublishedAssignment
from koridor.tasks.checklist import (
    ChecklistAnswer,
    ChecklistItem,
    ChecklistItemKind,
    dump_models,
    parse_checklist,
)
from koridor.tasks.models import IS_OCCURRENCE, Task, TaskPriority, TaskStatus

HISTORY_DURATION = timedelta(days=42)
TICK, PASS_FAIL, NUMBER, _ = ChecklistItemKind
FRIDGE = ("İlaç buzdolabı", [("Sıcaklık", NUMBER), ("Kapı tam kapanıyor", PASS_FAIL)])
CRASH_CART = (
    "Acil arabası kontrolü",
    [
        ("Mühür sağlam", PASS_FAIL),
        ("Defibrilatör testi başarılı", PASS_FAIL),
        ("Oksijen tüpü yarıdan fazla dolu", PASS_FAIL),
        ("Miatlar kontrol edildi", TICK),
    ],
)
WARD_ROUND = (
    "Günlük servis kontrolü",
    [
        ("Narkotik ilaçlar sayıldı", TICK),
        ("Çağrı zilleri çalışıyor", PASS_FAIL),
        ("Kan dolabı", NUMBER),
        ("El antiseptikleri dolu", TICK),
    ],
)
DAILY_SCHEDULE = {"kind": "weekly", "weekdays": list(range(7)), "startTime": "08:00"}


async def seed_checks(session: Session, hospital: DemoHospital) -> None:
    calendar = await lock_calendar(session, hospital.facility.id)
    team_template = build_template(hospital, "Yoğun Bakım", *WARD_ROUND)
    team_template.team_id = hospital.teams_by_member["Zeynep Aydın"].id
    templates = [team_template]
    for department_name in ("Yoğun Bakım", "Acil Servis"):
        shift_types = calendar.list_shift_types(hospital.departments[department_name].id)
        for title, items in (FRIDGE, CRASH_CART):
            template = build_template(hospital, department_name, title, items)
            template.schedule = {
                "kind": "shifts",
                "shiftTypeIds": [str(entry.id) for entry in shift_types],
            }
            await link_defibrillator(session, template)
            templates.append(template)
    session.add_all(templates)
    await sync_occurrences(session, templates, calendar, now=hospital.now)

    assignments = (await session.scalars(select(PublishedAssignment))).all()
    statement = select(Task, Task.opens_at).where(IS_OCCURRENCE, Task.due_at < hospital.now)
    for task, opens_at in await session.execute(statement.order_by(Task.opens_at, Task.title)):
        if opens_at is not None and hospital.random.random() > 0.04:
            answered_at = opens_at + timedelta(minutes=hospital.random.randint(5, 50))
            staff_id = choose_author(hospital, task, assignments, answered_at)
            answer_checklist(hospital, task, staff_id, answered_at)


async def link_defibrillator(session: Session, template: TaskTemplate) -> None:
    statement = select(Asset.id).filter_by(
        department_id=template.department_id, name="Defibrilatör 1"
    )
    if (asset_id := await session.scalar(statement)) is not None:
        for item in template.checklist:
            if item["label"].startswith("Defibrilatör"):
                item["assetId"] = str(asset_id)


def build_template(
    hospital: DemoHospital,
    department_name: str,
    title: str,
    items: list[tuple[str, ChecklistItemKind]],
) -> TaskTemplate:
    return TaskTemplate(
        id=uuid4(),
        facility_id=hospital.facility.id,
        department_id=hospital.departments[department_name].id,
        title=title,
        description="",
        priority=TaskPriority.NORMAL,
        checklist=dump_models(build_item(label, kind) for label, kind in items),
        schedule=DAILY_SCHEDULE,
        generated_until=hospital.now - HISTORY_DURATION,
        updated_by=hospital.list_members(department_name)[0].id,
    )


def build_item(label: str, kind: ChecklistItemKind) -> ChecklistItem:
    unit, minimum, maximum = ("°C", 2.0, 8.0) if kind == NUMBER else ("", None, None)
    return ChecklistItem(
        id=uuid4(),
        kind=kind,
        label=label,
        unit=unit,
        minimum=minimum,
        maximum=maximum,
        asset_id=None,
    )


def choose_author(
    hospital: DemoHospital, task: Task, assignments: Sequence[PublishedAssignment], at: datetime
) -> UUID:
    on_shift_ids = [
        entry.staff_id
        for entry in assignments
        if entry.department_id == task.department_id and entry.start_at <= at < entry.end_at
    ]
    members = [
        staff.id for staff in hospital.staff.values() if staff.department_id == task.department_id
    ]
    return hospital.random.choice(on_shift_ids or members)


def answer_checklist(hospital: DemoHospital, task: Task, staff_id: UUID, at: datetime) -> None:
    random = hospital.random
    answers = []
    for item in parse_checklist(task.checklist):
        is_failing = item.kind != TICK and random.random() < 0.02
        temperature = round(random.uniform(8.3, 9.6) if is_failing else random.gauss(4.6, 0.6), 1)
        values = [temperature if item.kind == NUMBER else not is_failing]
        if item.kind == NUMBER and random.random() < 0.02:
            values.insert(0, round(temperature * 10))
        answers += [
            ChecklistAnswer(
                id=uuid4(), item_id=item.id, value=value, answered_by=staff_id, answered_at=at
            )
            for value in values
        ]
    task.answers = dump_models(answers)
    task.status, task.progress, task.completed_at, task.updated_at = TaskStatus.DONE, 100, at, at

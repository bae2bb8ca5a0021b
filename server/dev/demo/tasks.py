"""Today's tasks with their history, and ten weeks of closed tasks for the reports."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from dev.demo.hospital import DemoHospital
from dev.demo.task_texts import CURRENT_TASKS, ROUTINE_TITLES, DemoTask
from koridor.core.database import Session
from koridor.tasks.models import Task, TaskEvent, TaskEventKind, TaskPriority, TaskStatus

HISTORY_DAY_COUNT = 70


async def seed_tasks(session: Session, hospital: DemoHospital) -> None:
    current_tasks = [(build_current_task(hospital, demo), demo.note) for demo in CURRENT_TASKS]
    closed_tasks = [
        (build_closed_task(hospital, department_name, title, day_offset), "")
        for day_offset in range(-HISTORY_DAY_COUNT, 0)
        for department_name, titles in ROUTINE_TITLES.items()
        for title in hospital.random.sample(titles, hospital.random.randint(1, 2))
    ]
    tasks = current_tasks + closed_tasks
    session.add_all(task for task, _ in tasks)
    await session.flush()
    session.add_all(event for task, note in tasks for event in build_history(task, note))
    await session.flush()


def build_task(hospital: DemoHospital, member_name: str, title: str, created_at: datetime) -> Task:
    member = hospital.staff[member_name]
    manager = next(s for s in hospital.staff.values() if s.department_id == member.department_id)
    return Task(
        id=uuid4(),
        facility_id=member.facility_id,
        department_id=member.department_id,
        team_id=hospital.teams_by_member[member_name].id,
        assignee_id=member.id,
        title=title,
        created_by=manager.id,
        created_at=created_at,
    )


def build_current_task(hospital: DemoHospital, demo: DemoTask) -> Task:
    current_hour = hospital.now.replace(minute=0, second=0, microsecond=0)
    age = timedelta(
        hours=max(0, -(demo.due_in_hours or 0)), minutes=hospital.random.randint(150, 400)
    )
    task = build_task(hospital, demo.member_name, demo.title, hospital.now - age)
    task.description, task.priority = demo.description, demo.priority
    task.status, task.progress = demo.status, demo.progress
    task.updated_at = task.created_at + timedelta(minutes=90)
    if demo.due_in_hours is not None:
        task.due_at = current_hour + timedelta(hours=demo.due_in_hours)
    if demo.is_unclaimed:
        task.assignee_id = None
    return task


def build_closed_task(
    hospital: DemoHospital, department_name: str, title: str, day_offset: int
) -> Task:
    random = hospital.random
    member = random.choice(hospital.list_members(department_name)[1:])
    due_at = hospital.get_local_time(day_offset=day_offset, hour=random.choice([12, 16, 20]))
    task = build_task(hospital, member.full_name, title, due_at - timedelta(hours=5))
    task.due_at = due_at
    task.priority = random.choices(list(TaskPriority), weights=[2, 6, 3, 1])[0]
    task.updated_at = due_at + timedelta(minutes=random.randint(-200, 25))
    if random.random() < 0.05:
        task.status = TaskStatus.CANCELLED
    else:
        task.status, task.progress, task.completed_at = TaskStatus.DONE, 100, task.updated_at
    return task


def build_history(task: Task, note: str) -> list[TaskEvent]:
    def build_event(
        kind: TaskEventKind, actor_id: UUID, at: datetime, **payload: object
    ) -> TaskEvent:
        return TaskEvent(
            facility_id=task.facility_id,
            task_id=task.id,
            actor_id=actor_id,
            outbox_item_id=uuid4(),
            kind=kind,
            payload=payload,
            at=at,
        )

    events = [build_event(TaskEventKind.CREATE, task.created_by, task.created_at)]
    if task.assignee_id is None or task.status == TaskStatus.OPEN:
        return events
    started_at = task.created_at + timedelta(minutes=35)
    events.append(
        build_event(TaskEventKind.STATUS, task.assignee_id, started_at, status="in_progress")
    )
    if task.status != TaskStatus.IN_PROGRESS:
        actor_id = task.created_by if task.status == TaskStatus.CANCELLED else task.assignee_id
        payload = {"status": task.status, "text": note or None}
        events.append(build_event(TaskEventKind.STATUS, actor_id, task.updated_at, **payload))
    elif note:
        events.append(
            build_event(TaskEventKind.COMMENT, task.assignee_id, task.updated_at, text=note)
        )
    return events

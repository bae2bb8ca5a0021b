"""The inbox entries that the other seeds' recent records would have caused."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from dev.demo.hospital import DemoHospital
from koridor.core.actor import Role
from koridor.core.database import Session
from koridor.core.notification_kinds import NotificationKind
from koridor.cover.models import CoverOffer, CoverRequest
from koridor.cover.notification_kinds import CoverNotification
from koridor.cover.schedules import load_published_schedules
from koridor.directory.models import DepartmentManager
from koridor.directory.staff_models import Staff, StaffRole
from koridor.leave.models import LeaveRequest, LeaveStatus
from koridor.leave.notification_kinds import LeaveNotification
from koridor.maintenance.models import Ticket
from koridor.maintenance.notification_kinds import TicketNotification
from koridor.notifications.models import Notification
from koridor.privacy.models import PrivacyRequest
from koridor.privacy.notification_kinds import PrivacyNotification
from koridor.shifts.models import PublishedAssignment, ShiftWeek, ShiftWeekStatus
from koridor.shifts.notification_kinds import ShiftNotification
from koridor.tasks.models import IS_ONE_OFF, Task, TaskStatus
from koridor.tasks.notification_kinds import TaskNotification
from koridor.tasks.notifications import KINDS_BY_STATUS

INBOX_PERIOD = timedelta(days=14)
UNREAD_PERIOD = timedelta(hours=6)
LEAVE_DECISION_KINDS = {
    LeaveStatus.APPROVED: LeaveNotification.LEAVE_APPROVED,
    LeaveStatus.REJECTED: LeaveNotification.LEAVE_REJECTED,
}


@dataclass(frozen=True)
class InboxSeeder:
    session: Session
    hospital: DemoHospital

    @property
    def start_time(self) -> datetime:
        return self.hospital.now - INBOX_PERIOD

    def add_entries(
        self,
        kind: NotificationKind,
        record_id: UUID,
        actor_id: UUID | None,
        created_at: datetime | None,
        recipient_ids: Iterable[UUID | None],
    ) -> None:
        if created_at is None or not self.start_time < created_at <= self.hospital.now:
            return
        self.session.add_all(
            Notification(
                facility_id=self.hospital.facility.id,
                staff_id=staff_id,
                actor_id=actor_id,
                kind=kind.key,
                record_id=record_id,
                is_read=created_at < self.hospital.now - UNREAD_PERIOD,
                created_at=created_at,
            )
            for staff_id in set(recipient_ids) - {None, actor_id}
        )

    async def list_role_member_ids(self, role: Role) -> list[UUID]:
        return list(await self.session.scalars(select(StaffRole.staff_id).filter_by(role=role)))


async def seed_notifications(session: Session, hospital: DemoHospital) -> None:
    seeder = InboxSeeder(session, hospital)
    await seed_task_entries(seeder)
    await seed_leave_entries(seeder)
    await seed_week_entries(seeder)
    await seed_cover_request_entries(seeder)
    await seed_cover_offer_entries(seeder)
    await seed_ticket_entries(seeder)
    await seed_privacy_entries(seeder)


async def seed_task_entries(seeder: InboxSeeder) -> None:
    recent_tasks = select(Task).where(IS_ONE_OFF, Task.updated_at > seeder.start_time)
    for task in await seeder.session.scalars(recent_tasks):
        kind = TaskNotification.TASK_ASSIGNED
        seeder.add_entries(kind, task.id, task.created_by, task.created_at, [task.assignee_id])
        if task.status in (TaskStatus.BLOCKED, TaskStatus.DONE):
            kind = KINDS_BY_STATUS[task.status]
            seeder.add_entries(kind, task.id, task.assignee_id, task.updated_at, [task.created_by])


async def seed_leave_entries(seeder: InboxSeeder) -> None:
    rows = await seeder.session.execute(
        select(LeaveRequest, func.array_agg(DepartmentManager.staff_id))
        .join(Staff, Staff.id == LeaveRequest.staff_id)
        .join(DepartmentManager, DepartmentManager.department_id == Staff.department_id)
        .where(LeaveRequest.created_by == LeaveRequest.staff_id)
        .group_by(LeaveRequest.id)
    )
    admin_ids = await seeder.list_role_member_ids(Role.ADMIN)
    for leave, manager_ids in rows:
        approver_ids = set(manager_ids) - {leave.staff_id} or admin_ids
        kind = LeaveNotification.LEAVE_REQUESTED
        seeder.add_entries(kind, leave.id, leave.staff_id, leave.created_at, approver_ids)
        if leave.status in LEAVE_DECISION_KINDS:
            kind = LEAVE_DECISION_KINDS[leave.status]
            seeder.add_entries(kind, leave.id, leave.decided_by, leave.decided_at, [leave.staff_id])


async def seed_week_entries(seeder: InboxSeeder) -> None:
    rows = await seeder.session.execute(
        select(ShiftWeek, func.array_agg(PublishedAssignment.staff_id.distinct()))
        .outerjoin(PublishedAssignment, PublishedAssignment.week_id == ShiftWeek.id)
        .group_by(ShiftWeek.id)
    )
    admin_ids = await seeder.list_role_member_ids(Role.ADMIN)
    for week, staff_ids in rows:
        if week.status == ShiftWeekStatus.SUBMITTED:
            kind = ShiftNotification.SHIFT_WEEK_SUBMITTED
            seeder.add_entries(kind, week.id, week.submitted_by, week.submitted_at, admin_ids)
        elif week.status == ShiftWeekStatus.RETURNED:
            kind = ShiftNotification.SHIFT_WEEK_RETURNED
            seeder.add_entries(
                kind, week.id, week.approver_id, week.updated_at, [week.submitted_by]
            )
        kind = ShiftNotification.SHIFT_WEEK_PUBLISHED
        seeder.add_entries(kind, week.id, week.approver_id, week.published_at, staff_ids)


async def seed_cover_request_entries(seeder: InboxSeeder) -> None:
    session = seeder.session
    for request in await session.scalars(select(CoverRequest)):
        members = select(Staff.id).filter_by(department_id=request.department_id)
        member_ids = list(await session.scalars(members.where(Staff.id != request.staff_id)))
        schedules = await load_published_schedules(session, [request], member_ids)
        eligible_ids = [colleague.staff_id for colleague in schedules.list_colleagues(request)]
        kind = CoverNotification.COVER_REQUESTED
        seeder.add_entries(kind, request.id, request.created_by, request.created_at, eligible_ids)


async def seed_cover_offer_entries(seeder: InboxSeeder) -> None:
    rows = await seeder.session.execute(
        select(CoverOffer, DepartmentManager.staff_id)
        .join(CoverRequest, CoverRequest.id == CoverOffer.request_id)
        .join(DepartmentManager, DepartmentManager.department_id == CoverRequest.department_id)
    )
    kind = CoverNotification.COVER_AWAITS_APPROVAL
    for offer, manager_id in rows:
        seeder.add_entries(kind, offer.request_id, offer.staff_id, offer.created_at, [manager_id])


async def seed_ticket_entries(seeder: InboxSeeder) -> None:
    technician_ids = await seeder.list_role_member_ids(Role.TECHNICIAN)
    recent_tickets = select(Ticket).where(Ticket.updated_at > seeder.start_time)
    for ticket in await seeder.session.scalars(recent_tickets):
        is_planned = ticket.plan_id is not None
        kind = (
            TicketNotification.TICKET_PLANNED if is_planned else TicketNotification.TICKET_REPORTED
        )
        seeder.add_entries(kind, ticket.id, ticket.reporter_id, ticket.reported_at, technician_ids)
        kind = TicketNotification.TICKET_RESOLVED
        seeder.add_entries(
            kind, ticket.id, ticket.technician_id, ticket.resolved_at, [ticket.reporter_id]
        )


async def seed_privacy_entries(seeder: InboxSeeder) -> None:
    admin_ids = await seeder.list_role_member_ids(Role.ADMIN)
    for request in await seeder.session.scalars(select(PrivacyRequest)):
        kind = PrivacyNotification.PRIVACY_REQUEST_CREATED
        seeder.add_entries(kind, request.id, request.staff_id, request.created_at, admin_ids)
        kind = PrivacyNotification.PRIVACY_REQUEST_COMPLETED
        seeder.add_entries(
            kind, request.id, request.completed_by, request.completed_at, [request.staff_id]
        )

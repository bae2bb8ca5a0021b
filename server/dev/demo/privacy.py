"""Privacy requests, and an audit log that matches the records of the other seeds."""

from datetime import datetime, timedelta
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import select

from dev.demo.hospital import DemoHospital
from koridor.audit.models import AuditAction, AuditEvent
from koridor.core.database import Session
from koridor.leave.models import LeaveRequest, LeaveStatus
from koridor.privacy.models import PrivacyRequest, PrivacyRequestKind, PrivacyRequestStatus
from koridor.shifts.models import ShiftWeek, ShiftWeekStatus

ADMIN_NAME = "Ayşe Yıldırım"
LEAVE_ACTIONS = {
    LeaveStatus.APPROVED: AuditAction.LEAVE_APPROVED,
    LeaveStatus.REJECTED: AuditAction.LEAVE_REJECTED,
    LeaveStatus.CANCELLED: AuditAction.LEAVE_CANCELLED,
}


async def seed_privacy(session: Session, hospital: DemoHospital) -> None:
    requests = build_data_requests(hospital)
    events = [
        *build_request_events(requests),
        *build_administration_events(hospital),
        *await build_leave_events(session),
        *await build_shift_week_events(session),
    ]
    for record in (*requests, *events):
        record.facility_id = hospital.facility.id
        session.add(record)


def build_data_requests(hospital: DemoHospital) -> list[PrivacyRequest]:
    return [
        PrivacyRequest(
            staff_id=hospital.staff["Ceren Aktaş"].id,
            kind=PrivacyRequestKind.DATA,
            created_at=hospital.get_local_time(day_offset=-6, hour=17, minute=42),
        ),
        PrivacyRequest(
            staff_id=hospital.staff["Zeynep Aydın"].id,
            kind=PrivacyRequestKind.DATA,
            status=PrivacyRequestStatus.COMPLETED,
            created_at=hospital.get_local_time(day_offset=-12, hour=20, minute=8),
            completed_at=hospital.get_local_time(day_offset=-9, hour=9, minute=35),
            completed_by=hospital.staff[ADMIN_NAME].id,
        ),
    ]


def build_event(
    action: AuditAction,
    actor_id: UUID | None,
    created_at: datetime | None,
    *,
    subject_staff_id: UUID | None = None,
    department_id: UUID | None = None,
    **details: object,
) -> AuditEvent:
    return AuditEvent(
        actor_id=actor_id,
        action=action,
        subject_staff_id=subject_staff_id,
        department_id=department_id,
        details=to_jsonable_python(details),
        created_at=created_at,
    )


def build_request_events(requests: list[PrivacyRequest]) -> list[AuditEvent]:
    return [
        build_event(action, actor_id, time, subject_staff_id=request.staff_id, kind=request.kind)
        for request in requests
        for action, actor_id, time in [
            (AuditAction.PRIVACY_REQUEST_CREATED, request.staff_id, request.created_at),
            (AuditAction.PRIVACY_REQUEST_COMPLETED, request.completed_by, request.completed_at),
        ]
        if time is not None
    ]


def build_administration_events(hospital: DemoHospital) -> list[AuditEvent]:
    admin, manager = hospital.staff[ADMIN_NAME], hospital.staff["Elif Kaya"]
    invitations = [
        build_event(
            AuditAction.STAFF_INVITED,
            admin.id,
            staff.joined_at.replace(hour=10) - timedelta(days=1),
            subject_staff_id=staff.id,
            addedRoles=staff.roles,
        )
        for staff in hospital.staff.values()
        if staff is not admin and staff.joined_at is not None
    ]
    role_change = build_event(
        AuditAction.ROLES_CHANGED,
        admin.id,
        hospital.get_local_time(day_offset=-85, hour=11, minute=20),
        subject_staff_id=manager.id,
        addedRoles=[],
        removedRoles=[],
        addedDepartmentIds=[hospital.departments["Acil Servis"].id],
        removedDepartmentIds=[],
    )
    exports = [
        build_event(
            AuditAction.REPORT_EXPORTED,
            actor.id,
            exported_at,
            department_id=actor.department_id,
            startDate=exported_at.date() - timedelta(days=41),
            endDate=exported_at.date(),
        )
        for actor, exported_at in [
            (admin, hospital.get_local_time(day_offset=-1, hour=16, minute=5)),
            (manager, hospital.get_local_time(day_offset=-4, hour=8, minute=50)),
        ]
    ]
    creations = [
        build_event(
            AuditAction.DEPARTMENT_CREATED,
            admin.id,
            min(event.created_at for event in invitations) - timedelta(minutes=index),
            recordId=department.id,
            recordName=department.name,
        )
        for index, department in enumerate(hospital.departments.values(), start=1)
    ]
    return [*creations, *invitations, role_change, *exports]


async def build_leave_events(session: Session) -> list[AuditEvent]:
    statement = select(LeaveRequest).where(LeaveRequest.decided_at.is_not(None))
    return [
        build_event(
            LEAVE_ACTIONS[leave.status],
            leave.decided_by,
            leave.decided_at,
            subject_staff_id=leave.staff_id,
            requestId=leave.id,
            startDate=leave.start_date,
            endDate=leave.end_date,
        )
        for leave in await session.scalars(statement)
    ]


async def build_shift_week_events(session: Session) -> list[AuditEvent]:
    statement = select(ShiftWeek).filter_by(status=ShiftWeekStatus.PUBLISHED)
    return [
        build_event(
            AuditAction.SHIFT_WEEK_APPROVED,
            week.approver_id,
            week.published_at,
            department_id=week.department_id,
            weekId=week.id,
            weekStart=week.week_start,
        )
        for week in await session.scalars(statement)
    ]

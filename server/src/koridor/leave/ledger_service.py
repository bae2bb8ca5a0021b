"""The ledger's entries, which only an admin writes."""

from decimal import Decimal
from uuid import UUID

from koridor.audit.models import AuditAction
from koridor.audit.service import record_audit_event
from koridor.core.actor import Actor
from koridor.core.database import Session
from koridor.core.errors import InvalidInputError
from koridor.directory.locks import lock_staff
from koridor.directory.models import CarryOverPolicy
from koridor.directory.queries import get_facility
from koridor.directory.staff_models import Staff
from koridor.directory.staff_readers import list_self_and_manager_rooms, require_self_or_manager
from koridor.leave.access import acquire_leave_locks
from koridor.leave.balances import list_adjustments, load_ledger
from koridor.leave.calendar import list_leave_years
from koridor.leave.errors import LeaveErrorCode
from koridor.leave.ledger import Ledger, calculate_ledger
from koridor.leave.models import AdjustmentKind, LeaveAdjustment
from koridor.leave.notification_kinds import LeaveNotification
from koridor.leave.schemas import LeaveAdjustmentCreate, LeaveLedgerRead, OpeningBalanceUpdate
from koridor.leave.serializers import serialize_adjustment
from koridor.notifications.service import send_notification
from koridor.realtime.events import invalidate_queries
from koridor.realtime.schemas import QueryTopic


async def get_ledger(session: Session, *, actor: Actor, staff_id: UUID) -> LeaveLedgerRead:
    await require_self_or_manager(session, actor=actor, staff_id=staff_id)
    last_year = list_leave_years(await get_facility(session, actor=actor))[-1]
    ledger = await load_ledger(session, staff_id=staff_id, last_year=last_year)
    adjustments = await list_adjustments(session, staff_id=staff_id)
    return LeaveLedgerRead(
        first_year=ledger.first_year,
        opening_days=ledger.opening_days,
        has_carry_over=any(policy != CarryOverPolicy.NONE for policy in ledger.policies.values()),
        balances=calculate_ledger(ledger, last_year),
        adjustments=[serialize_adjustment(session, adjustment) for adjustment in adjustments],
    )


async def adjust_balance(
    session: Session, *, actor: Actor, values: LeaveAdjustmentCreate
) -> LeaveLedgerRead:
    staff, ledger, last_year = await lock_ledger(session, actor=actor, staff_id=values.staff_id)
    if not ledger.first_year <= values.year <= last_year:
        raise InvalidInputError(
            LeaveErrorCode.LEAVE_YEAR_OUT_OF_RANGE,
            f"year ({values.year}) must be from {ledger.first_year} to {last_year}",
            field="year",
            minYear=ledger.first_year,
            maxYear=last_year,
        )
    if await session.get(LeaveAdjustment, values.id) is None:
        adjustment = LeaveAdjustment(
            id=values.id,
            year=values.year,
            kind=AdjustmentKind.MANUAL,
            days=Decimal(values.days),
            encrypted_note=session.context.cipher.encrypt_text(values.note),
        )
        append_adjustment(session, adjustment, actor=actor, staff=staff)
    return await get_ledger(session, actor=actor, staff_id=staff.id)


async def set_opening_balance(
    session: Session, *, actor: Actor, values: OpeningBalanceUpdate
) -> LeaveLedgerRead:
    staff, ledger, _ = await lock_ledger(session, actor=actor, staff_id=values.staff_id)
    if values.days != ledger.opening_days:
        previous_days = ledger.entitlements[ledger.first_year] + (ledger.opening_difference or 0)
        adjustment = LeaveAdjustment(
            year=ledger.first_year,
            kind=AdjustmentKind.OPENING,
            days=Decimal(values.days - previous_days),
        )
        append_adjustment(session, adjustment, actor=actor, staff=staff)
    return await get_ledger(session, actor=actor, staff_id=staff.id)


async def lock_ledger(
    session: Session, *, actor: Actor, staff_id: UUID
) -> tuple[Staff, Ledger, int]:
    """Return the person, their ledger and its last year."""
    actor.require_admin()
    # A leave request takes this lock and then references the staff row, so the order is the same.
    await acquire_leave_locks(session, [staff_id])
    staff = await lock_staff(session, actor=actor, staff_id=staff_id)
    last_year = list_leave_years(await get_facility(session, actor=actor))[-1]
    return staff, await load_ledger(session, staff_id=staff_id, last_year=last_year), last_year


def append_adjustment(
    session: Session, adjustment: LeaveAdjustment, *, actor: Actor, staff: Staff
) -> None:
    adjustment.facility_id = actor.facility_id
    adjustment.staff_id = staff.id
    adjustment.created_by = actor.id
    session.add(adjustment)
    record_audit_event(
        session,
        actor=actor,
        action=AuditAction.LEAVE_BALANCE_ADJUSTED,
        subject_staff_id=staff.id,
        details={"year": adjustment.year, "days": float(adjustment.days)},
    )
    if adjustment.days:
        send_notification(
            session,
            kind=LeaveNotification.LEAVE_BALANCE_ADJUSTED,
            actor_id=actor.id,
            record_id=staff.id,
            recipient_ids=[staff.id],
        )
    invalidate_queries(session, QueryTopic.LEAVE, rooms=list_self_and_manager_rooms(staff))

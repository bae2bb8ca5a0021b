import pytest
from sqlalchemy.exc import DBAPIError

from koridor.audit.models import AuditEvent
from tests.support.reports import parse_local_time


@pytest.fixture(autouse=True)
async def audit_events(hospital, admin, manager, nurse):
    await hospital.insert_rows(
        *(
            AuditEvent(
                facility_id=hospital.id,
                actor_id=actor.id,
                action=action,
                subject_staff_id=subject.id,
                details={},
                created_at=parse_local_time(created_at),
            )
            for created_at, actor, action, subject in [
                ("2026-03-01", admin, "staff_invited", nurse),
                ("2026-03-02", admin, "roles_changed", manager),
                ("2026-03-03", manager, "leave_approved", nurse),
            ]
        )
    )


async def list_actions(user, **filters):
    return [event["action"] for event in (await user.get_json("/audit-events", **filters))["items"]]


async def test_log_starts_with_the_newest_event(admin):
    assert await list_actions(admin) == ["leave_approved", "roles_changed", "staff_invited"]


async def test_cursor_continues_after_the_first_page(admin):
    first_page = await admin.get_json("/audit-events", limit=2)

    assert await list_actions(admin, cursor=first_page["nextCursor"]) == ["staff_invited"]


async def test_action_filter(admin):
    assert await list_actions(admin, actions=["roles_changed"]) == ["roles_changed"]


async def test_staff_filter_matches_the_actor_and_the_subject(admin, manager):
    assert await list_actions(admin, staffId=manager.id) == ["leave_approved", "roles_changed"]


async def test_manager_has_no_access(manager):
    assert (await manager.get("/audit-events")).status_code == 403


async def test_direct_query_by_a_manager_returns_no_rows(manager):
    assert await manager.execute_sql("SELECT id FROM audit_events") == []


async def test_log_never_crosses_a_facility(other_facility_admin):
    assert await list_actions(other_facility_admin) == []


@pytest.mark.parametrize(
    "statement", ["DELETE FROM audit_events", "UPDATE audit_events SET details = '{}'"]
)
async def test_log_is_append_only(admin, statement):
    with pytest.raises(DBAPIError, match="permission denied"):
        await admin.execute_sql(statement)

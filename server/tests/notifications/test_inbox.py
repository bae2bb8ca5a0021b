from koridor.notifications.inbox_service import delete_expired_notifications
from tests.support.notifications import list_inbox
from tests.support.tasks import create_task


async def test_entry_is_rendered_in_the_requested_language(notify_users, hospital, manager, nurse):
    task_id = await create_task(manager, hospital.department_id, title="Çarşaf {sayımı}")
    await notify_users(nurse, actor=manager, record_id=task_id)

    [entry] = await list_inbox(nurse, language="tr")

    assert (entry["title"], entry["body"], entry["path"]) == (
        "Çarşaf {sayımı}",
        "Deniz Ak size bir görev atadı.",
        f"tasks/{task_id}",
    )


async def test_title_omits_a_record_that_the_reader_cannot_see(
    notify_users, hospital, admin, nurse
):
    task_id = await create_task(admin, hospital.other_department_id)

    await notify_users(nurse, record_id=task_id)

    assert [entry["title"] for entry in await list_inbox(nurse)] == ["Task"]


async def test_body_omits_the_name_of_an_anonymized_actor(notify_users, hospital, colleague, nurse):
    await notify_users(nurse, kind="task_commented", actor=colleague)

    await hospital.execute_owner_sql(
        "UPDATE staff SET full_name = '', is_anonymized = true, is_active = false WHERE id = :id",
        id=colleague.id,
    )

    assert (await list_inbox(nurse))[0]["body"] == "A former colleague commented on the task."


async def test_pages_run_from_the_newest_entry(notify_users, nurse):
    for kind in ("task_assigned", "leave_approved", "ticket_resolved"):
        await notify_users(nurse, kind=kind)

    first_page = await nurse.get_json("/notifications", language="en", limit=2)
    last_page = await nurse.get_json(
        "/notifications", language="en", cursor=first_page["nextCursor"]
    )

    assert [[entry["kind"] for entry in page["items"]] for page in (first_page, last_page)] == [
        ["ticket_resolved", "leave_approved"],
        ["task_assigned"],
    ]


async def test_marking_one_entry_lowers_the_unread_count(notify_users, nurse):
    await notify_users(nurse)
    await notify_users(nurse)

    await nurse.send_item("notification.mark_read", (await list_inbox(nurse))[0]["id"])

    assert (await nurse.get_json("/notifications/unread-count"))["unreadCount"] == 1


async def test_marking_all_leaves_a_later_arrival_unread(notify_users, nurse):
    await notify_users(nurse)
    await notify_users(nurse)
    newest_seen_id = (await list_inbox(nurse))[0]["id"]
    await notify_users(nurse)

    await nurse.send_item("notification.mark_all_read", newest_seen_id)

    assert [entry["isRead"] for entry in await list_inbox(nurse)] == [False, True, True]


async def test_marking_the_entry_of_another_person_is_forbidden(notify_users, nurse, admin):
    await notify_users(nurse)

    result = await admin.send_item("notification.mark_read", (await list_inbox(nurse))[0]["id"])

    assert result["status"] == 403


async def test_new_entry_invalidates_the_inbox(notify_users, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await notify_users(nurse)

    assert await socket.list_events("query:invalidate") == [{"topics": ["notifications"]}]


async def test_read_mark_invalidates_the_inbox(notify_users, nurse, connect_socket):
    await notify_users(nurse)
    socket = await connect_socket(nurse)

    await nurse.send_item("notification.mark_read", (await list_inbox(nurse))[0]["id"])

    assert await socket.list_events("query:invalidate") == [{"topics": ["notifications"]}]


async def test_entries_older_than_90_days_are_deleted(notify_users, context, hospital, nurse):
    await notify_users(nurse, kind="task_assigned")
    await hospital.execute_owner_sql(
        "UPDATE notifications SET created_at = now() - interval '91 days' WHERE staff_id = :id",
        id=nurse.id,
    )
    await notify_users(nurse, kind="leave_approved")

    await delete_expired_notifications(context)

    assert [entry["kind"] for entry in await list_inbox(nurse)] == ["leave_approved"]

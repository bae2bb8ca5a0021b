async def list_invalidated_topics(socket):
    events = await socket.list_events("query:invalidate")
    return {topic for event in events for topic in event["topics"]}


async def test_edit_reaches_an_admin(week, admin, connect_socket):
    socket = await connect_socket(admin)

    shift_id = await week.create_shift()

    record = await socket.wait_for_event("shift-week:update")
    assert (record["version"], record["shifts"][0]["id"]) == (1, shift_id)


async def test_draft_does_not_reach_its_staff(week, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await week.create_shift(leader=nurse)

    assert await socket.list_events("shift-week:update") == []


async def test_publishing_invalidates_own_shifts(submitted_week, admin, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await submitted_week.post_decision(admin, "approve")

    assert "shifts" in await list_invalidated_topics(socket)


async def test_starting_a_revision_invalidates_own_shifts(published_week, nurse, connect_socket):
    socket = await connect_socket(nurse)

    await published_week.create_shift()

    assert "shifts" in await list_invalidated_topics(socket)


async def test_editing_a_submitted_week_invalidates_approvals(
    submitted_week, admin, connect_socket
):
    socket = await connect_socket(admin)

    await submitted_week.create_shift()

    assert "approvals" in await list_invalidated_topics(socket)


async def test_assignment_elsewhere_invalidates_the_home_department(
    other_department_week, manager, nurse, connect_socket
):
    socket = await connect_socket(manager)

    await other_department_week.create_shift(leader=nurse)

    assert await list_invalidated_topics(socket) == {"shifts"}

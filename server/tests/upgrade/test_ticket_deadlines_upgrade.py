async def test_stored_tickets_get_their_deadlines_and_response_times(upgraded):
    rows = await upgraded.execute_owner_sql(
        "SELECT DISTINCT repair_due_at IS NOT NULL,"
        " (response_due_at IS NULL) = (plan_id IS NOT NULL),"
        " status NOT IN ('in_progress', 'resolved', 'closed') OR responded_at IS NOT NULL"
        " FROM tickets"
    )

    assert rows == [(True, True, True)]

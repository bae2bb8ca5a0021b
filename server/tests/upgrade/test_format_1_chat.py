async def test_stored_group_is_owned_by_its_creator(upgraded):
    [group] = [row for row in upgraded.stored_rows["conversations"] if row["kind"] == "group"]

    owners = await upgraded.execute_owner_sql(
        "SELECT staff_id::text FROM conversation_members WHERE is_owner"
    )

    assert owners == [(group["created_by"],)]

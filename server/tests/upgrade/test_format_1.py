"""What the first release stored opens whole after every migration."""

import pytest

# Columns that a migration converts or moves, by table. Each has a test of its own.
MIGRATED_COLUMNS = {
    "alembic_version": {"version_num"},
    "cover_requests": {"status", "replacement_id"},
    "staff_entitlements": {"annual_leave_days"},
}
# Tables whose rows expire within minutes.
TRANSIENT_TABLES = {"login_codes"}


async def list_missing_rows(upgraded, table):
    statement = f"SELECT to_json(t) FROM set_config('TimeZone', 'UTC', true), {table} t"
    current_rows = [row for (row,) in await upgraded.execute_owner_sql(statement)]
    migrated_columns = MIGRATED_COLUMNS.get(table, ())
    kept_rows = [
        {name: value for name, value in row.items() if name not in migrated_columns}
        for row in upgraded.stored_rows[table]
    ]
    return [
        row for row in kept_rows if not any(row.items() <= other.items() for other in current_rows)
    ]


async def test_every_stored_value_is_kept(upgraded):
    tables = upgraded.stored_rows.keys() - TRANSIENT_TABLES

    missing_rows = {table: await list_missing_rows(upgraded, table) for table in tables}

    assert {table: rows for table, rows in missing_rows.items() if rows} == {}


@pytest.mark.parametrize(
    ("table", "reader_column", "path"),
    [
        ("tasks", "created_by", "/tasks/{id}"),
        ("tasks", "created_by", "/tasks/events?taskIds={id}"),
        ("tickets", "reporter_id", "/tickets/{id}"),
        ("tickets", "reporter_id", "/tickets/events?ticketIds={id}"),
        ("leave_requests", "staff_id", "/leave/requests/{id}"),
        ("cover_requests", "staff_id", "/cover-requests/{id}"),
        ("evaluations", "staff_id", "/evaluations/{id}"),
        ("conversation_members", "staff_id", "/conversations/{conversation_id}/messages"),
        ("notifications", "staff_id", "/notifications?language=tr"),
        ("files", "uploader_id", "/files/{id}"),
    ],
)
async def test_every_stored_record_opens(upgraded, table, reader_column, path):
    status_codes = set()
    for row in upgraded.stored_rows[table]:
        reader = await upgraded.sign_in(row[reader_column])
        status_codes.add((await reader.get(path.format_map(row))).status_code)

    assert status_codes == {200}


async def test_stored_message_is_decrypted(upgraded):
    message = max(upgraded.stored_rows["messages"], key=lambda row: row["sequence_number"])
    sender = await upgraded.sign_in(message["sender_id"])

    page = await sender.get_json(f"/conversations/{message['conversation_id']}/messages")

    assert "Pompa 12 kullanım dışı." in [item["body"] for item in page["messages"]]

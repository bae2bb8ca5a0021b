"""Migration 0031 derives the revision history of the announcements that 0030 stored."""

from uuid import uuid4

import asyncpg
import pytest
from sqlalchemy import make_url

from dev.database import create_database, drop_database

# The latest audit event is not a correction, so it must not name the editor.
ROWS_AT_0030 = """
INSERT INTO facilities VALUES
    (gen_random_uuid(), 'Liman', 'Europe/Istanbul', 'TRY', 'calendar_days', 11, 45, now());

INSERT INTO staff (id, facility_id, full_name, title, language, is_active)
SELECT gen_random_uuid(), id, full_name, '', 'en', true
FROM facilities, unnest(ARRAY['Author', 'Admin', 'Current', 'Outdated', 'Unread']) AS full_name;

INSERT INTO announcements (
    id, facility_id, author_id, title, encrypted_body, is_urgent, department_ids, roles,
    end_date, end_at, revision, created_at
)
SELECT gen_random_uuid(), facility_id, id, v.title, '', false, '{}', '{}',
    '2026-03-31', '2026-04-01Z', revision, '2026-03-01Z'
FROM (VALUES ('Original', 1), ('Corrected', 3)) AS v (title, revision), staff
WHERE full_name = 'Author';

INSERT INTO audit_events (id, facility_id, actor_id, action, details, created_at)
SELECT gen_random_uuid(), s.facility_id, s.id, action,
    jsonb_build_object('announcementId', a.id), v.created_at::timestamptz
FROM (VALUES
    ('Author', 'announcement_corrected', '2026-03-02Z'),
    ('Admin', 'announcement_corrected', '2026-03-04Z'),
    ('Author', 'announcement_withdrawn', '2026-03-06Z')
) AS v (full_name, action, created_at)
JOIN staff s USING (full_name) JOIN announcements a ON a.title = 'Corrected';

INSERT INTO announcement_recipients
SELECT a.id, s.id, s.facility_id, v.revision, confirmed_at::timestamptz
FROM (VALUES ('Current', 3, '2026-03-05Z'), ('Outdated', 2, '2026-03-03Z'), ('Unread', 0, NULL))
    AS v (full_name, revision, confirmed_at)
JOIN staff s USING (full_name) JOIN announcements a ON a.title = 'Corrected';

INSERT INTO files (
    id, facility_id, uploader_id, encrypted_name, mime_type, size_bytes, is_stored, owner_kind,
    owner_id, created_at
)
SELECT gen_random_uuid(), facility_id, author_id, '', 'application/pdf', 1, true, 'announcement',
    id, created_at
FROM announcements;

INSERT INTO announcement_attachments SELECT id, owner_id, facility_id FROM files;
"""


@pytest.fixture(scope="module")
async def connection(app):
    """Depends on `app`, whose migrations create the role that every database shares."""
    database_name = f"koridor_test_{uuid4().hex}"
    url = make_url(await create_database(database_name, revision="0030"))
    connection = await asyncpg.connect(
        url.set(drivername="postgresql").render_as_string(hide_password=False)
    )
    try:
        await connection.execute(ROWS_AT_0030)
        await create_database(database_name)
        await connection.execute("SET TIME ZONE 'UTC'")
        yield connection
    finally:
        await connection.close()
        await drop_database(database_name)


async def fetch_rows(connection, statement):
    return {tuple(row) for row in await connection.fetch(statement)}


async def test_a_correction_is_attributed_to_its_latest_editor(connection):
    rows = await fetch_rows(
        connection,
        "SELECT a.title, full_name FROM announcements a LEFT JOIN staff s ON s.id = corrected_by",
    )

    assert rows == {("Original", None), ("Corrected", "Admin")}


async def test_a_confirmation_keeps_its_revision_and_time(connection):
    rows = await fetch_rows(
        connection,
        "SELECT full_name, revision, confirmed_at::text"
        " FROM announcement_confirmations JOIN staff s ON s.id = staff_id",
    )

    assert rows == {
        ("Current", 3, "2026-03-05 00:00:00+00"),
        ("Outdated", 2, "2026-03-03 00:00:00+00"),
    }


async def test_an_attachment_begins_at_the_current_revision(connection):
    rows = await fetch_rows(
        connection,
        "SELECT title, first_revision, last_revision"
        " FROM announcement_attachments JOIN announcements a ON a.id = announcement_id",
    )

    assert rows == {("Original", 1, None), ("Corrected", 3, None)}

"""Applies a preview with one statement per table, whatever the row count."""

from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text

from koridor.core.actor import Actor, Role
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.directory.former_identifiers import store_former_identifiers
from koridor.directory.staff_errors import convert_email_taken_error
from koridor.staff_import.schemas import StaffImportPreview, StaffImportValues

ROW_SOURCE = """
WITH imported AS (
    SELECT *, CAST(:facility_id AS uuid) AS facility_id, CAST(:language AS text) AS language,
        CAST(:actor_id AS uuid) AS actor_id
    FROM json_to_recordset(CAST(CAST(:rows AS text) AS json)) AS imported_row (
        staff_id uuid, full_name text, email text, title text, department text, phone text,
        added_roles text[], annual_leave_days integer, weekly_hours integer,
        staff_number text, employment_type text, start_date date, opening_leave_days numeric,
        begins_managing boolean
    )
)
"""
INSERT_DEPARTMENTS = """
INSERT INTO departments (id, facility_id, name)
SELECT gen_random_uuid(), facility_id, department FROM imported
WHERE department IS NOT NULL AND department NOT IN (SELECT name FROM departments)
GROUP BY facility_id, department
"""
UPSERT_STAFF = """
INSERT INTO staff (id, facility_id, department_id, full_name, title, language, is_active)
SELECT staff_id, imported.facility_id, departments.id, full_name, title, language, true
FROM imported LEFT JOIN departments ON departments.name = imported.department
ON CONFLICT (id) DO UPDATE
SET department_id = excluded.department_id, full_name = excluded.full_name, title = excluded.title
"""
UPSERT_CONTACTS = """
INSERT INTO staff_contacts (staff_id, facility_id, email, phone)
SELECT staff_id, facility_id, email, phone FROM imported
ON CONFLICT (staff_id) DO UPDATE SET email = excluded.email, phone = excluded.phone
"""
UPDATE_ENTITLEMENTS = """
UPDATE staff_entitlements AS stored
SET annual_leave_days = imported.annual_leave_days,
    weekly_hours = imported.weekly_hours, staff_number = imported.staff_number,
    employment_type = imported.employment_type, start_date = imported.start_date
FROM imported WHERE stored.staff_id = imported.staff_id
"""
INSERT_OPENING_BALANCES = """
INSERT INTO leave_adjustments (id, facility_id, staff_id, year, kind, days, created_by, created_at)
SELECT gen_random_uuid(), facility_id, staff_id, first_year.year, 'opening',
    opening_leave_days - first_year.days - coalesce(opening.days, 0), actor_id, now()
FROM imported, LATERAL (
    SELECT year, days FROM leave_entitlements WHERE staff_id = imported.staff_id
    ORDER BY year LIMIT 1
) AS first_year, LATERAL (
    SELECT sum(days) AS days FROM leave_adjustments
    WHERE staff_id = imported.staff_id AND kind = 'opening'
) AS opening
WHERE opening_leave_days IS NOT NULL
    AND opening_leave_days IS DISTINCT FROM first_year.days + opening.days
"""
INSERT_ROLES = """
INSERT INTO staff_roles (staff_id, facility_id, role)
SELECT staff_id, facility_id, unnest(added_roles) FROM imported
ON CONFLICT DO NOTHING
"""
INSERT_MANAGERS = """
INSERT INTO department_managers (department_id, staff_id, facility_id)
SELECT departments.id, staff_id, imported.facility_id
FROM imported JOIN departments ON departments.name = imported.department
WHERE begins_managing
ON CONFLICT DO NOTHING
"""
STATEMENTS = (
    INSERT_DEPARTMENTS,
    UPSERT_STAFF,
    UPSERT_CONTACTS,
    UPDATE_ENTITLEMENTS,
    INSERT_OPENING_BALANCES,
    INSERT_ROLES,
    INSERT_MANAGERS,
)


async def apply_preview(
    session: Session, preview: StaffImportPreview, *, actor: Actor, language: Language
) -> list[UUID]:
    """Return the ids of the created people, in the preview's order."""
    created_rows = {uuid4(): row for row in preview.created}
    rows = [build_row(staff_id, row.values, None) for staff_id, row in created_rows.items()]
    rows += [
        build_row(row.staff_id, row.values, row.previous_values)
        # Without its own cell, an opening balance follows a change of the entitlement.
        | ({} if row.has_opening_cell else {"opening_leave_days": None})
        for row in preview.updated
    ]
    parameters = {
        "rows": to_json(rows).decode(),
        "facility_id": actor.facility_id,
        "actor_id": actor.id,
        "language": language,
    }
    with convert_email_taken_error():
        for statement in STATEMENTS:
            await session.execute(text(ROW_SOURCE + statement), parameters)
    former_addresses = {
        row.previous_values.email: row.staff_id
        for row in preview.updated
        if row.previous_values.email != row.values.email
    }
    await store_former_identifiers(
        session, facility_id=actor.facility_id, staff_ids=former_addresses
    )
    return list(created_rows)


def build_row(
    staff_id: UUID, values: StaffImportValues, previous: StaffImportValues | None
) -> dict[str, object]:
    added_roles = [role for role in values.roles if not previous or role not in previous.roles]
    has_moved = previous is not None and previous.department != values.department
    return values.model_dump(by_alias=False) | {
        "staff_id": staff_id,
        "added_roles": added_roles,
        # A manager manages the department in which they get the role, or into which they move.
        "begins_managing": Role.MANAGER in (values.roles if has_moved else added_roles),
    }

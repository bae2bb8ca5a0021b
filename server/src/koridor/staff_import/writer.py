"""Applies a preview with one statement per table, whatever the row count."""

from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import text

from koridor.core.actor import Role
from koridor.core.database import Session
from koridor.core.schemas import Language
from koridor.directory.staff_errors import convert_email_taken_error
from koridor.staff_import.schemas import StaffImportPreview, StaffImportValues

ROW_SOURCE = """
WITH imported AS (
    SELECT *, CAST(:facility_id AS uuid) AS facility_id, CAST(:language AS text) AS language
    FROM json_to_recordset(CAST(CAST(:rows AS text) AS json)) AS imported_row (
        staff_id uuid, full_name text, email text, title text, department text, phone text,
        added_roles text[], annual_leave_days integer, weekly_hours integer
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
ON CONFLICT (staff_id) DO UPDATE SET phone = excluded.phone
"""
UPDATE_ENTITLEMENTS = """
UPDATE staff_entitlements AS stored
SET annual_leave_days = coalesce(imported.annual_leave_days, stored.annual_leave_days),
    weekly_hours = imported.weekly_hours
FROM imported WHERE stored.staff_id = imported.staff_id
"""
INSERT_ROLES = """
INSERT INTO staff_roles (staff_id, facility_id, role)
SELECT staff_id, facility_id, unnest(added_roles) FROM imported
ON CONFLICT DO NOTHING
"""
# A person who gains the manager role manages their own department.
INSERT_MANAGERS = """
INSERT INTO department_managers (department_id, staff_id, facility_id)
SELECT departments.id, staff_id, imported.facility_id
FROM imported JOIN departments ON departments.name = imported.department
WHERE 'manager' = ANY (added_roles)
ON CONFLICT DO NOTHING
"""
STATEMENTS = (
    INSERT_DEPARTMENTS,
    UPSERT_STAFF,
    UPSERT_CONTACTS,
    UPDATE_ENTITLEMENTS,
    INSERT_ROLES,
    INSERT_MANAGERS,
)


async def apply_preview(
    session: Session, preview: StaffImportPreview, *, facility_id: UUID, language: Language
) -> None:
    rows = [build_row(uuid4(), row.values, previous_roles=[]) for row in preview.created]
    rows += [
        build_row(row.staff_id, row.values, previous_roles=row.previous_values.roles)
        for row in preview.updated
    ]
    parameters = {"rows": to_json(rows).decode(), "facility_id": facility_id, "language": language}
    with convert_email_taken_error():
        for statement in STATEMENTS:
            await session.execute(text(ROW_SOURCE + statement), parameters)


def build_row(
    staff_id: UUID, values: StaffImportValues, *, previous_roles: list[Role]
) -> dict[str, object]:
    added_roles = [role for role in values.roles if role not in previous_roles]
    return {"staff_id": staff_id, "added_roles": added_roles, **values.model_dump(by_alias=False)}

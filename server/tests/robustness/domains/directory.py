from uuid import uuid4

from tests.robustness.access_rules import (
    ADMIN,
    ANY_USER,
    EVERYONE,
    MANAGERS,
    NOBODY,
    OTHER_FACILITY,
    SELF,
    Rule,
)
from tests.support.files import upload_image
from tests.support.staff_import import upload_and_preview
from tests.support.users import get_id

RULES = [
    Rule(
        "directory: read",
        EVERYONE,
        operations=["getStaffProfile"],
        statements=[
            "SELECT 1 FROM facilities WHERE id = :facilityId",
            "SELECT 1 FROM departments WHERE id = :departmentId",
            "SELECT 1 FROM teams WHERE id = :teamId",
            "SELECT 1 FROM staff WHERE id = :staffId",
            "SELECT 1 FROM staff_roles WHERE staff_id = :staffId",
            "SELECT 1 FROM directory_changes WHERE record_id = :staffId",
        ],
        lists={"getDirectory": "departmentId", "listStaff": "staffId"},
    ),
    Rule(
        "directory: write",
        ADMIN,
        operations=[
            "updateDepartment",
            "createTeam",
            "updateTeam",
            "deleteDepartment",
            "deleteTeam",
            "archiveDepartment",
            "archiveTeam",
            "restoreDepartment",
            "restoreTeam",
            "updateStaffRoles",
            "deactivateStaff",
            "reassignStaffTasks",
            "reassignStaffTickets",
        ],
        statements=[
            "UPDATE facilities SET name = 'New' WHERE id = :facilityId",
            "UPDATE departments SET name = 'New' WHERE id = :departmentId",
            "UPDATE teams SET name = 'New' WHERE id = :teamId",
            "UPDATE staff SET title = 'New' WHERE id = :staffId",
            "INSERT INTO staff_roles VALUES (:staffId, 'admin', :facilityId)",
            "UPDATE staff_entitlements SET annual_leave_days = 30 WHERE staff_id = :staffId",
        ],
    ),
    Rule(
        "photo: write",
        ADMIN | SELF,
        statements=["UPDATE staff SET photo_file_id = :fileId WHERE id = :staffId"],
    ),
    Rule(
        "contact: read",
        MANAGERS | SELF,
        statements=["SELECT 1 FROM staff_contacts WHERE staff_id = :staffId"],
    ),
    Rule(
        "contact: write email",
        ADMIN,
        statements=["UPDATE staff_contacts SET email = :email WHERE staff_id = :staffId"],
    ),
    Rule(
        "contact: write phone",
        ADMIN | SELF,
        statements=["UPDATE staff_contacts SET phone = '+905005550100' WHERE staff_id = :staffId"],
    ),
    Rule(
        "audit log: read",
        ADMIN,
        statements=["SELECT 1 FROM audit_events WHERE facility_id = :facilityId"],
    ),
    Rule(
        "audit log: rewrite",
        NOBODY,
        statements=["UPDATE audit_events SET details = '{}'", "DELETE FROM audit_events"],
    ),
    Rule(
        "own facility: read",
        ANY_USER,
        operations=["listTimeZones", "getDirectoryUpdate", "uploadFile", "getHomeSummary"],
    ),
    Rule(
        "own facility: administer",
        ADMIN | OTHER_FACILITY,
        operations=["updateFacility", "listAuditEvents", "downloadStaffImportTemplate"],
    ),
    Rule(
        "staff: administer",
        ADMIN,
        operations=[
            "createDepartment",
            "inviteStaff",
            "updateStaff",
            "resendStaffInvite",
            "reactivateStaff",
            "getStaffOpenWork",
            "getStaffImportColumns",
            "previewStaffImport",
            "confirmStaffImport",
        ],
    ),
    Rule("photo: use the nurse upload", SELF, operations=["updateStaffPhoto"]),
]


async def add_records(dataset, hospital, *, admin, manager, nurse, colleague, **_):
    dataset.add_values(
        facilityId=hospital.id,
        departmentId=hospital.department_id,
        managedDepartmentIds=hospital.department_id,
        teamId=await hospital.create_team(nurse),
        staffId=nurse.id,
        staffIds=nurse.id,
        excludedStaffIds=manager.id,
        managerIds=manager.id,
        memberIds=colleague.id,
        roles="manager",
        timeZone="Europe/Istanbul",
        currency="TRY",
        fileId=await upload_image(nurse),
    )
    unused_department = await admin.post("/departments", json={"name": "Unused", "managerIds": []})
    dataset.add_values(
        "deleteDepartment", "archiveDepartment", departmentId=get_id(unused_department)
    )
    invite = {"email": f"{uuid4().hex}@example.org", "fullName": "Ali Can", "language": "en"}
    invited_id = get_id(await admin.post("/staff", json=invite | {"roles": ["staff"]}))
    dataset.add_values("resendStaffInvite", staffId=invited_id)
    _, confirmation = await upload_and_preview(admin, [["Name", "Email"], ["Ece Su", nurse.email]])
    dataset.add_values("staff-import", **confirmation)

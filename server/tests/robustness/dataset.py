"""A facility in which every operation has a valid request."""

from collections import defaultdict
from datetime import date, timedelta
from uuid import uuid4

from koridor.core.clock import get_current_time
from tests.support import cover, privacy
from tests.support.auth import request_code, verify_code
from tests.support.chat import post_group, send_message
from tests.support.evaluations import evaluate_user
from tests.support.files import upload_file, upload_image
from tests.support.hospital import create_test_hospital
from tests.support.leave import insert_leave, record_absence
from tests.support.maintenance import add_material, assign_ticket, create_ticket, insert_plan
from tests.support.notifications import list_inbox, set_preferences
from tests.support.shifts import MONDAY, Week
from tests.support.staff_import import upload_and_preview
from tests.support.tasks import create_task


class Dataset:
    """The records belong to the nurse and the nurse's department; `other_` users are outside it."""

    def __init__(self, hospital, users):
        self.hospital = hospital
        self.users = users
        self._values_by_scope = defaultdict(dict)

    def add_values(self, *scopes, **values):
        """Set field values for the named tags and operations, or with no scope for all."""
        for scope in scopes or [None]:
            self._values_by_scope[scope] |= values

    def get_common_values(self):
        return self._values_by_scope[None]

    def get_values(self, operation):
        by_scope = self._values_by_scope
        return self.get_common_values() | by_scope[operation.tag] | by_scope[operation.name]


def get_id(response):
    return response.raise_for_status().json()["id"]


async def create_dataset(app):
    hospital = await create_test_hospital(app)
    users = {
        "admin": await hospital.create_user(department_id=None, roles=["admin"]),
        "manager": await hospital.create_manager(hospital.department_id),
        "nurse": await hospital.create_user(department_id=hospital.department_id),
        "colleague": await hospital.create_user(department_id=hospital.department_id),
        "technician": await hospital.create_user(department_id=None, roles=["technician"]),
        "other_manager": await hospital.create_manager(hospital.other_department_id),
        "other_nurse": await hospital.create_user(department_id=hospital.other_department_id),
        "other_technician": await hospital.create_user(department_id=None, roles=["technician"]),
    }
    dataset = Dataset(hospital, users)
    for add_records in (
        add_staff,
        add_sign_in,
        add_tasks,
        add_shifts,
        add_cover,
        add_maintenance,
        add_chat,
        add_leave,
        add_personal_records,
    ):
        await add_records(dataset, hospital, **users)
    # Later than every record above, so that no edit is superseded.
    dataset.add_values(**{"date-time": get_current_time().isoformat()})
    return dataset


async def add_staff(dataset, hospital, *, admin, manager, nurse, colleague, **_):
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


async def add_sign_in(dataset, hospital, *, nurse, **_):
    context = hospital.app.state.context
    email = f"{uuid4().hex}@example.org"
    result = await verify_code(nurse, email, await request_code(nurse, context, email))
    dataset.add_values(
        email=email,
        code=await request_code(nurse, context, email),
        facilityCreationToken=result.json()["facilityCreationToken"],
        refreshToken=nurse.tokens.refresh_token,
    )


async def add_tasks(dataset, hospital, *, manager, nurse, colleague, **_):
    team_id = await hospital.create_team(colleague)
    team_task_id = await create_task(manager, hospital.department_id, teamId=team_id)
    task_id = await create_task(manager, hospital.department_id, assigneeId=nurse.id)
    dataset.add_values(taskId=task_id, taskIds=task_id, teamIds=team_id, assigneeId=nurse.id)
    dataset.add_values("task", recordId=task_id)
    dataset.add_values("task.claim", recordId=team_task_id)
    dataset.add_values("task.create", recordId=str(uuid4()))


async def add_shifts(dataset, hospital, *, manager, nurse, colleague, **_):
    draft = Week(manager, hospital.department_id)
    shift_id = await draft.create_shift(leader=nurse)
    submitted = draft.get_next_week()
    await submitted.create_shift("Fri 08:00-16:00", leader=nurse)
    submission = await submitted.post_submission()
    dataset.add_values(
        **draft.key | draft.build_period("Wed 08:00-16:00"),
        weekId=draft.id,
        weekVersion=(await draft.get_record())["version"],
        shiftId=shift_id,
        shiftIds=shift_id,
        role="participant",
        sourceWeekStart=submitted.key["weekStart"],
    )
    dataset.add_values("applyAutofill", "shift.assign", staffId=colleague.id)
    dataset.add_values(
        "approveShiftWeek",
        "returnShiftWeek",
        weekId=submitted.id,
        version=submission.json()["version"],
    )


async def add_cover(dataset, hospital, *, admin, manager, nurse, colleague, **_):
    week = Week(manager, hospital.department_id, MONDAY - timedelta(weeks=1))
    requested_shift_id = await week.create_shift(leader=nurse)
    shift_id = await week.create_shift("Fri 08:00-16:00", leader=nurse)
    await week.publish(admin)
    request_id = get_id(await cover.post_request(nurse, requested_shift_id))
    await cover.offer_cover(f"/cover-requests/{request_id}", colleague)
    dataset.add_values("cover", requestId=request_id, shiftId=shift_id)
    dataset.add_values("acceptCoverOffer", staffId=colleague.id)


async def add_maintenance(dataset, hospital, *, manager, nurse, technician, other_nurse, **_):
    """The reporter is from another department, and the ticket is assigned to the technician."""
    photo_id, material_id = await upload_image(other_nurse), str(uuid4())
    ticket_id = await create_ticket(other_nurse, hospital.department_id, photoFileIds=[photo_id])
    await assign_ticket(manager, ticket_id, technician.id)
    await add_material(technician, ticket_id, materialId=material_id)
    dataset.add_values(
        ticketId=ticket_id,
        ticketIds=ticket_id,
        technicianId=technician.id,
        photoFileIds=[],
        planId=await insert_plan(hospital, next_due=MONDAY),
    )
    dataset.add_values("ticket", recordId=ticket_id)
    dataset.add_values("ticket.create", recordId=str(uuid4()))
    dataset.add_values("ticket.claim", recordId=await create_ticket(nurse, hospital.department_id))
    dataset.add_values("ticket.set_status", status="in_progress")
    dataset.add_values("ticket.add_photo", fileId=await upload_image(other_nurse))
    dataset.add_values("ticket.remove_photo", fileId=photo_id)
    dataset.add_values("ticket.update_material", "ticket.remove_material", materialId=material_id)


async def add_chat(dataset, _hospital, *, nurse, other_nurse, **_):
    conversation_id = get_id(await post_group(nurse, other_nurse))
    file_id = await upload_file(nurse)
    await send_message(nurse, conversation_id, fileId=file_id)
    dataset.add_values(conversationId=conversation_id)
    dataset.add_values("message", "conversation", "replayOutbox", recordId=conversation_id)
    dataset.add_values("downloadFile", fileId=file_id)


async def add_leave(dataset, hospital, *, manager, nurse, **_):
    yesterday = get_current_time().date() - timedelta(days=1)
    pending_day, approved_day = date(yesterday.year + 1, 6, 1), date(yesterday.year + 1, 7, 1)
    pending_id = await insert_leave(hospital, nurse, pending_day, pending_day, status="pending")
    approved_id = await insert_leave(hospital, nurse, approved_day, approved_day)
    absence = await record_absence(manager, nurse, str(yesterday - timedelta(days=1)))
    dataset.add_values(
        date=str(yesterday),
        absenceId=get_id(absence),
        evaluationId=get_id(await evaluate_user(manager, nurse)),
        period="2026-Q1",
    )
    dataset.add_values("leave", requestId=pending_id)
    dataset.add_values("leave.withdraw", recordId=pending_id)
    dataset.add_values("cancelLeave", requestId=approved_id)


async def add_personal_records(dataset, hospital, *, admin, nurse, **_):
    completed_id = await privacy.create_completed_request(nurse, "data", admin=admin)
    dataset.add_values("privacy", requestId=await privacy.create_request(nurse, "data"))
    dataset.add_values("createPrivacyRequest", kind="deletion")
    dataset.add_values("exportPersonalData", requestId=completed_id)
    await set_preferences(nurse)
    await hospital.app.state.context.background_tasks.wait_until_idle()
    dataset.add_values("notification", recordId=(await list_inbox(nurse))[0]["id"])

async def set_roles(user, staff_id, *roles, department_ids=()):
    body = {"roles": roles, "managedDepartmentIds": department_ids}
    return await user.put(f"/staff/{staff_id}/roles", json=body)


async def list_audit_details(admin, action):
    rows = await admin.execute_sql(
        "SELECT details FROM audit_events WHERE action = :action ORDER BY created_at", action=action
    )
    return [row.details for row in rows]


async def get_manager_ids_by_department(user):
    departments = (await user.get_json("/organization"))["departments"]
    return {department["name"]: department["managerIds"] for department in departments}


async def list_mail_subjects(context, email):
    await context.background_tasks.wait_until_idle()
    return [mail.subject for mail in context.mailer.list_mails(email)]


async def list_team_member_ids(user, team_id):
    entries = (await user.get_json("/staff"))["items"]
    return [entry["id"] for entry in entries if team_id in entry["teamIds"]]

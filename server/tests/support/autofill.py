def list_staff_ids(proposal):
    return [entry["staffId"] for entry in proposal["assignments"]]


def list_exclusions(entry):
    return {group["reason"]: group["staffIds"] for group in entry["exclusions"]}


async def post_application(month, proposal):
    return await month.manager.post("/rosters/autofill/apply", json=proposal)


async def publish_and_delete_shift(week, approver, user, times):
    shift_id = await week.create_shift(times, leader=user, headcount=1)
    await week.publish_shifts(approver)
    await week.apply_item("shift.delete", shiftIds=[shift_id])

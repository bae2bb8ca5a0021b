async def create_request(user, kind):
    response = await user.post("/privacy-requests", json={"kind": kind})
    return response.raise_for_status().json()["id"]


async def complete_request(admin, request_id):
    """Also wait for a deletion's redaction job."""
    response = await admin.post(f"/privacy-requests/{request_id}/complete")
    await admin.app.state.context.background_tasks.wait_until_idle()
    return response


async def create_completed_request(user, kind, *, admin):
    request_id = await create_request(user, kind)
    (await complete_request(admin, request_id)).raise_for_status()
    return request_id


async def download_data_file(user, request_id):
    return await user.get(f"/privacy-requests/{request_id}/data-file")

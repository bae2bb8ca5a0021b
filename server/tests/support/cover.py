async def post_request(user, shift_id, assigned_user=None):
    body = {"shiftId": shift_id, "staffId": (assigned_user or user).id}
    return await user.post("/cover-requests", json=body)


async def create_request(user, shift_id, assigned_user=None):
    """Ask for cover and return the request's path."""
    response = await post_request(user, shift_id, assigned_user)
    return f"/cover-requests/{response.raise_for_status().json()['id']}"


async def offer_cover(request_path, *users):
    for user in users:
        (await user.put(f"{request_path}/offer")).raise_for_status()


async def accept_offer(manager, request_path, user, **body):
    return await manager.post(f"{request_path}/accept", json={"staffId": user.id, **body})

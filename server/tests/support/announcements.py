from datetime import timedelta
from uuid import uuid4

from koridor.core.clock import get_current_time


def build_content(**overrides):
    end_date = get_current_time().date() + timedelta(days=7)
    content = {"title": "Oxygen line work", "body": "Use cylinders on Thursday.", "isUrgent": False}
    return content | {"endDate": str(end_date), "fileIds": []} | overrides


async def post_announcement(author, **overrides):
    audience = {"id": str(uuid4()), "departmentIds": [], "roles": []}
    return await author.post("/announcements", json=audience | build_content(**overrides))


async def publish_announcement(author, **overrides):
    """Return the announcement's path."""
    response = await post_announcement(author, **overrides)
    return f"/announcements/{response.raise_for_status().json()['id']}"


async def confirm_announcement(user, path, revision=1):
    return await user.send_item(
        "announcement.confirm", path.rpartition("/")[2], {"revision": revision}
    )


async def get_confirmations(author, path):
    """Return, by staff id, whether each recipient has confirmed the current text."""
    recipients = await author.get_json(f"{path}/recipients")
    return {entry["staffId"]: entry["confirmedAt"] is not None for entry in recipients}

from uuid import uuid4


async def list_inbox(user, language="en"):
    return (await user.get_json("/notifications", language=language))["items"]


async def set_preferences(user, *, language="en", disabled_categories=()):
    body = {"language": language, "disabledCategories": disabled_categories}
    (await user.put("/notifications/preferences", json=body)).raise_for_status()


async def register_device(user, token=None):
    body = {"token": token or uuid4().hex}
    (await user.put("/notifications/device", json=body)).raise_for_status()
    return body["token"]


async def list_inbox_kinds(user):
    return [entry["kind"] for entry in await list_inbox(user)]

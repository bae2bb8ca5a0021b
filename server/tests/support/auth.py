import re


async def post_code_request(client, email, language="en", **fields):
    body = {"email": email, "language": language, **fields}
    return await client.post("/auth/request-code", json=body)


async def request_code(client, context, email, language="en", **fields):
    """Request a sign-in code and return it from the fake mailer."""
    (await post_code_request(client, email, language, **fields)).raise_for_status()
    return context.mailer.list_mails(email)[-1].subject[-6:]


async def verify_code(client, email, code, **fields):
    body = {"email": email, "code": code, "language": "en", **fields}
    return await client.post("/auth/verify", json=body)


def get_link_token(context, email, *, mail_index=-1):
    return re.search(r"&token=(\S+)", context.mailer.list_mails(email)[mail_index].body)[1]


async def verify_link(client, email, link_token, **fields):
    body = {"email": email, "linkToken": link_token, "language": "en", **fields}
    return await client.post("/auth/verify-link", json=body)

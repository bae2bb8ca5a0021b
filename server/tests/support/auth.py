async def request_code(client, context, email, language="en"):
    """Request a sign-in code and return it from the fake mailer."""
    response = await client.post("/auth/request-code", json={"email": email, "language": language})
    response.raise_for_status()
    return context.mailer.list_mails(email)[-1].subject[-6:]


async def verify_code(client, email, code):
    return await client.post("/auth/verify", json={"email": email, "code": code, "language": "en"})

import re

from koridor.mail import queue
from tests.support.auth import post_code_request, verify_code
from tests.support.mail import advance_mail_queue
from tests.support.smtp import run_faulty_smtp_server


async def test_request_says_so_while_smtp_is_down(anonymous_client, nurse):
    response = await post_code_request(anonymous_client, nurse.email)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_code_of_a_rejected_request_is_not_sent_later(
    anonymous_client, context, nurse, smtp_port
):
    await post_code_request(anonymous_client, nurse.email)

    async with run_faulty_smtp_server(smtp_port) as smtp:
        await advance_mail_queue(context, minutes=1)

    assert smtp.messages == []


async def test_code_that_smtp_accepts_after_the_response_works(
    anonymous_client, context, nurse, smtp, monkeypatch
):
    monkeypatch.setattr(queue, "CONFIRMATION_TIMEOUT_SECONDS", 0.05)
    smtp.is_replying.clear()
    (await post_code_request(anonymous_client, nurse.email)).raise_for_status()

    smtp.is_replying.set()
    await context.background_tasks.wait_until_idle()

    code = re.search(r"\d{6}", smtp.messages[0]["Subject"])[0]
    assert (await verify_code(anonymous_client, nurse.email, code)).status_code == 200

from uuid import uuid4

import pytest

from koridor.core.attempt_replay import AttemptReplay
from koridor.core.errors import CoreErrorCode, UnavailableError
from koridor.core.mailer import MailPriority
from koridor.sign_in import code_service


def create_unknown_email():
    return f"{uuid4().hex}@example.org"


@pytest.fixture
def priorities(set_limit, monkeypatch):
    """The priority of each queued code, while an IP address may have one unused priority mail."""
    set_limit("PRIORITY_MAILS", 1)
    recorded_priorities = []
    queue_mail = code_service.queue_mail

    async def record_priority(session, mail, **options):
        recorded_priorities.append(options["priority"])
        return await queue_mail(session, mail, **options)

    monkeypatch.setattr(code_service, "queue_mail", record_priority)
    return recorded_priorities


async def test_unused_codes_of_one_ip_address_queue_behind_those_of_a_trusted_phone(
    priorities, stranger_phone, trusted_phone, nurse
):
    for phone in (stranger_phone, stranger_phone, trusted_phone):
        await phone.request_code(nurse.email)

    assert priorities == [MailPriority.CODE, MailPriority.INVITE, MailPriority.CODE]


async def test_people_who_join_from_one_ip_address_keep_their_priority(
    priorities, create_phone, nurse, colleague
):
    for user in (nurse, colleague):
        await create_phone().sign_in(user.email)

    assert priorities == [MailPriority.CODE, MailPriority.CODE]


@pytest.mark.usefixtures("hospital")
async def test_unknown_addresses_share_twenty_mails_an_hour(context, stranger_phone):
    emails = [create_unknown_email() for _ in range(22)]

    responses = [await stranger_phone.post_code_request(email) for email in emails]

    assert [len(context.mailer.list_mails(email)) for email in emails] == [1] * 20 + [0] * 2
    assert {response.status_code for response in responses} == {204}


async def test_deactivated_address_uses_the_budget_of_unknown_ones(
    context, set_limit, hospital, stranger_phone, nurse
):
    set_limit("OUTSIDER_MAILS", 0)
    await hospital.deactivate_user(nurse)

    await stranger_phone.post_code_request(nurse.email)

    assert context.mailer.list_mails(nurse.email) == []


async def test_member_signs_in_behind_an_ip_address_that_sent_many_requests(
    set_limit, stranger_phone, new_phone, nurse
):
    set_limit("OUTSIDER_MAILS", 1)
    for _ in range(30):
        await stranger_phone.post_code_request(create_unknown_email())

    assert (await new_phone.sign_in(nurse.email)).status_code == 200


async def test_unmailed_address_gets_the_same_answers_as_a_member(set_limit, stranger_phone, nurse):
    set_limit("OUTSIDER_MAILS", 0)

    async def collect_answers(email):
        requests = [await stranger_phone.post_code_request(email) for _ in range(6)]
        # One run in a million guesses the code.
        guess = await stranger_phone.verify_code(email, "000000")
        return [response.status_code for response in requests], guess.json()

    assert await collect_answers(create_unknown_email()) == await collect_answers(nurse.email)


async def test_skipped_attempt_fails_as_the_last_real_one_did():
    async def fail_attempt():
        raise UnavailableError(CoreErrorCode.MAIL_UNAVAILABLE, "SMTP is down")

    attempts = AttemptReplay()
    with pytest.raises(UnavailableError):
        await attempts.record_attempt(fail_attempt())

    with pytest.raises(UnavailableError, match="SMTP is down"):
        await attempts.replay_attempt()

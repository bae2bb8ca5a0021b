"""The address and text of a queued mail."""

from cryptography.exceptions import InvalidTag
from pydantic import TypeAdapter

from koridor.core.database import Session
from koridor.core.encryption import Cipher, UnknownKeyError
from koridor.core.mailer import ComposedMail, Mail
from koridor.mail.models import QueuedMail

MAIL_ADAPTER = TypeAdapter(Mail)


def encrypt_mail(cipher: Cipher, mail: Mail) -> bytes:
    return cipher.encrypt_bytes(MAIL_ADAPTER.dump_json(mail))


def decrypt_mail(cipher: Cipher, content: bytes) -> Mail | None:
    """Return None if the key was removed, which must not block the queue."""
    try:
        return MAIL_ADAPTER.validate_json(cipher.decrypt_bytes(content))
    except (UnknownKeyError, InvalidTag):
        return None


async def compose_mail(session: Session, queued_mail: QueuedMail) -> ComposedMail | None:
    """Return None if there is nothing to send any more."""
    context = session.context
    if queued_mail.encrypted_content is not None:
        mail = decrypt_mail(context.cipher, queued_mail.encrypted_content)
        return ComposedMail(mail) if mail else None
    assert queued_mail.staff_id is not None
    composers = {
        kind: compose
        for domain in context.domains
        for kind, compose in domain.mail_composers.items()
    }
    return await composers[queued_mail.kind](session, queued_mail.staff_id)

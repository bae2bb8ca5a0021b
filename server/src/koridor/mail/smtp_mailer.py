import ssl
from contextlib import suppress
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from email_validator import EmailNotValidError, validate_email

from koridor.core.mailer import Mail, MailDeliveryError, MailFailureCause
from koridor.core.settings import SmtpSettings
from koridor.mail.oauth import OAuthTokenSource

CONNECT_TIMEOUT_SECONDS = 10
# A server that scans a mail before accepting it is slow, and a retry would deliver it twice.
TRANSFER_TIMEOUT_SECONDS = 120
QUIT_TIMEOUT_SECONDS = 1
SERVICE_CLOSING_CODE = 421
SMTP_ERRORS = (aiosmtplib.SMTPException, OSError)


class SmtpMailer:
    """Its errors drop their cause, because SMTP replies quote the recipient's address."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()
        if settings.ca_file is not None:
            self._tls_context.load_verify_locations(settings.ca_file)
        self._token_source = (
            OAuthTokenSource(settings, self._tls_context) if settings.oauth_token_url else None
        )

    async def send_mail(self, mail: Mail) -> None:
        message = self._build_message(mail)
        client = await self._open_connection()
        try:
            await client.send_message(message, timeout=TRANSFER_TIMEOUT_SECONDS)
            with suppress(*SMTP_ERRORS):
                await client.quit(timeout=QUIT_TIMEOUT_SECONDS)
        except SMTP_ERRORS as error:
            raise convert_transfer_error(error) from None
        finally:
            client.close()

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = encode_address(mail.recipient)
        message["Subject"] = " ".join(mail.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self._settings.host)
        # Suppresses out-of-office replies (RFC 3834).
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body)
        return message

    async def _open_connection(self) -> aiosmtplib.SMTP:
        settings, token_source = self._settings, self._token_source
        password = None if token_source else settings.password
        client = aiosmtplib.SMTP(
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=password.get_secret_value() if password else None,
            oauth_token_generator=token_source.get_token if token_source else None,
            use_tls=settings.get_security() == "tls",
            start_tls=settings.get_security() == "starttls",
            tls_context=self._tls_context,
            timeout=CONNECT_TIMEOUT_SECONDS,
        )
        try:
            await client.connect()
            if client.is_ehlo_or_helo_needed:
                await greet_server(client)
        except SMTP_ERRORS as error:
            client.close()
            if token_source and isinstance(error, aiosmtplib.SMTPAuthenticationError):
                token_source.discard_token()
            raise convert_connection_error(error) from None
        return client


async def greet_server(client: aiosmtplib.SMTP) -> None:
    try:
        await client.ehlo()
    except aiosmtplib.SMTPHeloError:
        await client.helo()


def encode_address(address: str) -> str:
    """Return the address with its domain in ASCII, which needs no SMTPUTF8 extension."""
    try:
        return (
            validate_email(address, allow_smtputf8=False, check_deliverability=False).ascii_email
            or address
        )
    except EmailNotValidError:
        raise MailDeliveryError(MailFailureCause.RECIPIENT_REJECTED) from None


def convert_connection_error(error: Exception) -> MailDeliveryError:
    reply_code = error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
    if isinstance(error, aiosmtplib.SMTPAuthenticationError):
        return MailDeliveryError(MailFailureCause.AUTHENTICATION_FAILED, reply_code)
    if isinstance(error, ssl.SSLError) or isinstance(error.__cause__, ssl.SSLError):
        return MailDeliveryError(MailFailureCause.TLS_FAILED)
    return MailDeliveryError(MailFailureCause.SERVER_UNAVAILABLE, reply_code)


def convert_transfer_error(error: Exception) -> MailDeliveryError:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
    if not isinstance(error, aiosmtplib.SMTPResponseException):
        return MailDeliveryError(MailFailureCause.UNCONFIRMED)
    return MailDeliveryError(get_rejection_cause(error), error.code)


def get_rejection_cause(error: aiosmtplib.SMTPResponseException) -> MailFailureCause:
    if error.code == SERVICE_CLOSING_CODE:
        return MailFailureCause.SERVER_UNAVAILABLE
    if error.code < 500:
        return MailFailureCause.DEFERRED
    if isinstance(error, aiosmtplib.SMTPSenderRefused):
        return MailFailureCause.SENDER_REJECTED
    if isinstance(error, aiosmtplib.SMTPRecipientRefused):
        return MailFailureCause.RECIPIENT_REJECTED
    return MailFailureCause.MESSAGE_REJECTED

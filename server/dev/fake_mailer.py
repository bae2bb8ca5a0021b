from koridor.core.mailer import Mail


class FakeMailer:
    """Records each mail and prints its subject, which holds the sign-in code."""

    def __init__(self) -> None:
        self._mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self._mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)

    def list_mails(self, recipient: str) -> list[Mail]:
        return [mail for mail in self._mails if mail.recipient == recipient]

"""Search in one conversation. Bodies are encrypted and have no index, so it decrypts in batches."""

from uuid import UUID

from sqlalchemy import Select, select

from koridor.chat.message_queries import load_messages
from koridor.chat.models import Conversation, Message, MessageKind
from koridor.chat.schemas import MessageSearch, MessageSearchResult
from koridor.core.database import Session
from koridor.core.records import get_record
from koridor.core.search import normalize_search_text
from koridor.files.models import File

# Other requests run between two batches.
BATCH_SIZE = 500
MAX_SCANNED_COUNT = 30_000
MAX_MATCH_COUNT = 30


def select_batch(
    conversation_id: UUID, before_number: int
) -> Select[UUID, int, bytes | None, bytes]:
    return (
        select(Message.id, Message.sequence_number, Message.encrypted_body, File.encrypted_name)
        .outerjoin(File, File.id == Message.file_id)
        .where(
            Message.conversation_id == conversation_id,
            Message.sequence_number.between(before_number - BATCH_SIZE, before_number - 1),
            Message.kind == MessageKind.USER,
        )
        .order_by(Message.sequence_number.desc())
    )


async def search_messages(
    session: Session, *, conversation_id: UUID, search: MessageSearch
) -> MessageSearchResult:
    """Match bodies and file names, ignoring case and diacritics."""
    conversation = await get_record(session, Conversation, conversation_id)
    decrypt_text = session.context.cipher.decrypt_optional_text
    term = normalize_search_text(search.text)
    end_number = conversation.last_sequence_number + 1
    before_number = min(search.before_sequence_number or end_number, end_number)
    stop_number = max(1, before_number - MAX_SCANNED_COUNT)
    matches: list[tuple[UUID, int]] = []
    while before_number > stop_number and len(matches) <= MAX_MATCH_COUNT:
        rows = await session.execute(select_batch(conversation_id, before_number))
        matches += [
            (message_id, sequence_number)
            for message_id, sequence_number, body, file_name in rows
            if term in normalize_search_text(f"{decrypt_text(body)} {decrypt_text(file_name)}")
        ]
        before_number -= BATCH_SIZE
    if len(matches) > MAX_MATCH_COUNT:
        matches = matches[:MAX_MATCH_COUNT]
        _, before_number = matches[-1]
    return MessageSearchResult(
        messages=await load_messages(session, [message_id for message_id, _ in matches]),
        before_sequence_number=before_number if before_number > 1 else None,
    )

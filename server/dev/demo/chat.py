"""Channels, groups and direct chats. Every demo login has unread messages."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.demo.chat_texts import CHANNEL_MESSAGES, DIRECT_MESSAGES, GROUPS, DemoGroup, DemoMessage
from dev.demo.files import store_file
from dev.demo.hospital import DemoHospital
from koridor.chat.models import (
    Conversation,
    ConversationKind,
    ConversationMember,
    Message,
    MessageKind,
)
from koridor.core.database import Session
from koridor.files.models import FileOwnerKind

CONVERSATION_AGE = timedelta(days=5)
UNREAD_PERIOD = timedelta(hours=1)
NIGHT_TEAM_UNREAD_PERIOD = timedelta(hours=9)


async def seed_chat(session: Session, hospital: DemoHospital) -> None:
    for department_name, demo_messages in CHANNEL_MESSAGES.items():
        channel_id = hospital.departments[department_name].id
        await seed_messages(session, hospital, channel_id, demo_messages)
    for demo_group in GROUPS:
        await seed_group(session, hospital, demo_group)
    for (creator_name, peer_name), demo_messages in DIRECT_MESSAGES.items():
        direct_chat = build_conversation(hospital, ConversationKind.DIRECT, creator_name)
        direct_chat.peer_id = hospital.staff[peer_name].id
        session.add(direct_chat)
        await session.flush()
        await seed_messages(session, hospital, direct_chat.id, demo_messages)


def build_conversation(
    hospital: DemoHospital, kind: ConversationKind, creator_name: str
) -> Conversation:
    return Conversation(
        facility_id=hospital.facility.id,
        kind=kind,
        created_by=hospital.staff[creator_name].id,
        created_at=hospital.now - CONVERSATION_AGE,
    )


async def seed_group(session: Session, hospital: DemoHospital, demo: DemoGroup) -> None:
    creator_name, *added_names = demo.member_names
    group = build_conversation(hospital, ConversationKind.GROUP, creator_name)
    group.name = demo.name
    session.add(group)
    await session.flush()
    group_keys = {"facility_id": group.facility_id, "conversation_id": group.id}
    session.add_all(
        ConversationMember(staff_id=hospital.staff[name].id, **group_keys) for name in added_names
    )
    await session.flush()
    session.add(
        Message(
            sender_id=group.created_by,
            kind=MessageKind.GROUP_CREATED,
            encrypted_body=session.context.cipher.encrypt_text(demo.name),
            sent_at=group.created_at,
            **group_keys,
        )
    )
    await session.flush()
    await seed_messages(session, hospital, group.id, demo.messages)


async def seed_messages(
    session: Session, hospital: DemoHospital, conversation_id: UUID, demos: list[DemoMessage]
) -> None:
    messages = [
        Message(
            facility_id=hospital.facility.id,
            conversation_id=conversation_id,
            sender_id=hospital.staff[demo.sender_name].id,
            encrypted_body=session.context.cipher.encrypt_text(demo.body),
            file_id=await seed_attachment(session, hospital, conversation_id, demo),
            mentioned_staff_ids=[
                staff.id for name, staff in hospital.staff.items() if f"@{name}" in demo.body
            ],
            sent_at=hospital.now - timedelta(minutes=demo.age_minutes),
        )
        for demo in demos
    ]
    session.add_all(messages)
    await session.flush()
    for message, demo in zip(messages, demos, strict=True):
        if demo.is_reply:
            message.quoted_sequence_number = message.sequence_number - 1
    await seed_read_marks(session, hospital, conversation_id, messages)


async def seed_attachment(
    session: Session, hospital: DemoHospital, conversation_id: UUID, demo: DemoMessage
) -> UUID | None:
    if demo.attachment is None:
        return None
    file = await store_file(
        session,
        facility_id=hospital.facility.id,
        uploader_id=hospital.staff[demo.sender_name].id,
        name=demo.attachment.name,
        mime_type=demo.attachment.mime_type,
        content=demo.attachment.build_content(),
        owner_kind=FileOwnerKind.CONVERSATION,
        owner_id=conversation_id,
    )
    return file.id


async def seed_read_marks(
    session: Session, hospital: DemoHospital, conversation_id: UUID, messages: list[Message]
) -> None:
    night_team_ids = {
        hospital.staff[name].id
        for name, team in hospital.teams_by_member.items()
        if team.name == "Gece ekibi"
    }
    statement = select(ConversationMember).filter_by(conversation_id=conversation_id)
    for member in await session.scalars(statement):
        is_on_night_team = member.staff_id in night_team_ids
        read_until = hospital.now - (
            NIGHT_TEAM_UNREAD_PERIOD if is_on_night_team else UNREAD_PERIOD
        )
        read_delay = timedelta(minutes=hospital.random.randint(1, 8))
        for message in messages:
            if message.sent_at < read_until or message.sender_id == member.staff_id:
                member.last_read_sequence_number = message.sequence_number
                member.last_read_at = message.sent_at + read_delay

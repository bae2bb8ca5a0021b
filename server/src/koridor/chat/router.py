from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from koridor.chat import conversation_queries, conversation_service, message_queries, message_search
from koridor.chat.schemas import (
    ConversationMute,
    ConversationRead,
    DirectConversationCreate,
    GroupCreate,
    GroupMembersAdd,
    GroupUpdate,
    MessagePage,
    MessageQuery,
    MessageSearch,
    MessageSearchResult,
    MessageSyncRequest,
)
from koridor.core.pagination import Page, PageQuery
from koridor.http.dependencies import ActorDep, SessionDep

router = APIRouter(prefix="/conversations", tags=["chat"])


@router.get("")
async def list_conversations(
    session: SessionDep, actor: ActorDep, query: Annotated[PageQuery, Query()]
) -> Page[ConversationRead]:
    return await conversation_queries.list_conversations(session, actor=actor, query=query)


@router.post("/direct")
async def open_direct_conversation(
    session: SessionDep, actor: ActorDep, body: DirectConversationCreate
) -> ConversationRead:
    return await conversation_service.open_direct_conversation(
        session, actor=actor, peer_id=body.staff_id
    )


@router.post("/groups")
async def create_group(session: SessionDep, actor: ActorDep, body: GroupCreate) -> ConversationRead:
    return await conversation_service.create_group(session, actor=actor, values=body)


@router.post("/sync")
async def sync_messages(session: SessionDep, body: MessageSyncRequest) -> list[MessagePage]:
    return await message_queries.sync_messages(session, request=body)


@router.get("/{conversation_id}")
async def get_conversation(
    session: SessionDep, actor: ActorDep, conversation_id: UUID
) -> ConversationRead:
    return await conversation_queries.get_conversation(
        session, actor=actor, conversation_id=conversation_id
    )


@router.patch("/{conversation_id}")
async def rename_group(
    session: SessionDep, actor: ActorDep, conversation_id: UUID, body: GroupUpdate
) -> ConversationRead:
    return await conversation_service.rename_group(
        session, actor=actor, conversation_id=conversation_id, name=body.name
    )


@router.post("/{conversation_id}/members")
async def add_group_members(
    session: SessionDep, actor: ActorDep, conversation_id: UUID, body: GroupMembersAdd
) -> ConversationRead:
    return await conversation_service.add_group_members(
        session, actor=actor, conversation_id=conversation_id, staff_ids=body.member_ids
    )


@router.delete("/{conversation_id}/members/{staff_id}", status_code=204)
async def remove_group_member(
    session: SessionDep, actor: ActorDep, conversation_id: UUID, staff_id: UUID
) -> None:
    await conversation_service.remove_group_member(
        session, actor=actor, conversation_id=conversation_id, staff_id=staff_id
    )


@router.get("/{conversation_id}/messages")
async def list_messages(
    session: SessionDep, conversation_id: UUID, query: Annotated[MessageQuery, Query()]
) -> MessagePage:
    return await message_queries.list_messages(
        session, conversation_id=conversation_id, query=query
    )


@router.put("/{conversation_id}/owners/{staff_id}")
async def add_group_owner(
    session: SessionDep, actor: ActorDep, conversation_id: UUID, staff_id: UUID
) -> ConversationRead:
    return await conversation_service.add_group_owner(
        session, actor=actor, conversation_id=conversation_id, staff_id=staff_id
    )


@router.put("/{conversation_id}/mute")
async def set_conversation_muted(
    session: SessionDep, actor: ActorDep, conversation_id: UUID, body: ConversationMute
) -> ConversationRead:
    return await conversation_service.set_conversation_muted(
        session, actor=actor, conversation_id=conversation_id, is_muted=body.is_muted
    )


@router.post("/{conversation_id}/messages/search")
async def search_messages(
    session: SessionDep, conversation_id: UUID, body: MessageSearch
) -> MessageSearchResult:
    """A POST, so that the search text stays out of a proxy's access log."""
    return await message_search.search_messages(
        session, conversation_id=conversation_id, search=body
    )

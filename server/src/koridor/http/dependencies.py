"""Dependency aliases for routes. A transaction commits before its response is sent.

FastAPI resolves the whole chain again for each parameter that uses it, so the chain is short.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.tokens import AccessClaims, decode_access_token

CredentialsDep = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


ContextDep = Annotated[AppContext, Depends(get_context)]


async def get_claims(request: Request, credentials: CredentialsDep) -> AccessClaims:
    context = await get_context(request)
    return decode_access_token(context.settings, credentials.credentials if credentials else "")


ClaimsDep = Annotated[AccessClaims, Depends(get_claims)]


async def begin_request_transaction(
    request: Request, credentials: CredentialsDep
) -> AsyncIterator[tuple[Session, Actor]]:
    claims = await get_claims(request, credentials)
    async with begin_actor_transaction(await get_context(request), claims) as transaction:
        yield transaction


TransactionDep = Annotated[
    tuple[Session, Actor], Depends(begin_request_transaction, scope="function")
]


async def get_session(transaction: TransactionDep) -> Session:
    return transaction[0]


async def get_actor(transaction: TransactionDep) -> Actor:
    return transaction[1]


SessionDep = Annotated[Session, Depends(get_session)]
ActorDep = Annotated[Actor, Depends(get_actor)]

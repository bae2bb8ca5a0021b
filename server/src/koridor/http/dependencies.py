"""Dependency aliases for routes. A transaction commits before its response is sent.

FastAPI resolves a dependency's whole chain again for each parameter that uses it. The two that need
the access token therefore extend HTTPBearer, which also describes them in the OpenAPI file, instead
of depending on it.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from koridor.core.access import begin_actor_transaction
from koridor.core.actor import Actor
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.tokens import AccessClaims, decode_access_token

SCHEME_NAME = "HTTPBearer"


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


def read_claims(context: AppContext, request: Request) -> AccessClaims:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return decode_access_token(context.settings, token if scheme.lower() == "bearer" else "")


class BearerClaims(HTTPBearer):
    async def __call__(self, request: Request) -> AccessClaims:  # type: ignore[override]
        return read_claims(await get_context(request), request)


class BearerTransaction(HTTPBearer):
    async def __call__(self, request: Request) -> AsyncIterator[Session]:  # type: ignore[override]
        context = await get_context(request)
        claims = read_claims(context, request)
        async with begin_actor_transaction(context, claims) as (session, actor):
            session.info["actor"] = actor
            yield session


ContextDep = Annotated[AppContext, Depends(get_context)]
ClaimsDep = Annotated[AccessClaims, Depends(BearerClaims(scheme_name=SCHEME_NAME))]
SessionDep = Annotated[
    Session, Depends(BearerTransaction(scheme_name=SCHEME_NAME), scope="function")
]


# For a GET that writes, or changes a local setting.
TransactionDep = SessionDep


async def get_actor(session: SessionDep) -> Actor:
    actor: Actor = session.info["actor"]
    return actor


ActorDep = Annotated[Actor, Depends(get_actor)]

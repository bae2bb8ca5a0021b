"""Dependency aliases for routes. A transaction commits before its response is sent.

FastAPI resolves a dependency's whole chain again for each parameter that uses it, so none of these
has a sub-dependency. Those that need the access token extend HTTPBearer, which also describes them
in the OpenAPI file, and ActorDep must follow the route's SessionDep or TransactionDep.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param

from koridor.core.access import begin_actor_transaction, open_read_session
from koridor.core.actor import Actor
from koridor.core.context import AppContext
from koridor.core.database import Session
from koridor.core.tokens import AccessClaims, decode_access_token

SCHEME_NAME = "HTTPBearer"
ACTOR_SCOPE_KEY = "koridor.actor"


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


def read_claims(context: AppContext, request: Request) -> AccessClaims:
    scheme, token = get_authorization_scheme_param(request.headers.get("authorization"))
    return decode_access_token(context.settings, token if scheme.lower() == "bearer" else "")


class BearerClaims(HTTPBearer):
    async def __call__(self, request: Request) -> AccessClaims:  # type: ignore[override]
        return read_claims(await get_context(request), request)


class BearerSession(HTTPBearer):
    def __init__(self, *, read_only_method: str | None) -> None:
        super().__init__(scheme_name=SCHEME_NAME)
        self._read_only_method = read_only_method

    async def __call__(self, request: Request) -> AsyncIterator[Session]:  # type: ignore[override]
        context = await get_context(request)
        is_read_only = request.method == self._read_only_method
        open_session = open_read_session if is_read_only else begin_actor_transaction
        async with open_session(context, read_claims(context, request)) as (session, actor):
            request.scope[ACTOR_SCOPE_KEY] = actor
            yield session


async def get_actor(request: Request) -> Actor:
    actor: Actor = request.scope[ACTOR_SCOPE_KEY]
    return actor


ContextDep = Annotated[AppContext, Depends(get_context)]
ClaimsDep = Annotated[AccessClaims, Depends(BearerClaims(scheme_name=SCHEME_NAME))]
# A read session for GET, and a transaction for every other method.
SessionDep = Annotated[Session, Depends(BearerSession(read_only_method="GET"), scope="function")]
# For a GET that writes, or changes a local setting.
TransactionDep = Annotated[Session, Depends(BearerSession(read_only_method=None), scope="function")]
ActorDep = Annotated[Actor, Depends(get_actor)]

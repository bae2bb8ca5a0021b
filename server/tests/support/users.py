from uuid import uuid4

from httpx import ASGITransport, AsyncClient
from sqlalchemy import text

from koridor.core.clock import get_current_time

BASE_URL = "http://koridor.test"


def create_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url=BASE_URL)


def build_item(kind, record_id, payload=None, *, updated_at=None):
    return {
        "id": str(uuid4()),
        "kind": kind,
        "recordId": str(record_id),
        "payload": payload,
        "updatedAt": (updated_at or get_current_time()).isoformat(),
    }


async def execute_sql(engine, statement, parameters=None, *, staff_id=""):
    """Run one statement and return its rows, or the affected row count if it returns none."""
    async with engine.begin() as connection:
        await connection.execute(
            text("SELECT set_config('app.staff_id', :staff_id, true)"), {"staff_id": staff_id}
        )
        result = await connection.execute(text(statement), parameters)
        return result.all() if result.returns_rows else result.rowcount


class User(AsyncClient):
    """An HTTP client that is signed in as one staff member."""

    def __init__(self, app, email, tokens):
        super().__init__(
            transport=ASGITransport(app),
            base_url=BASE_URL,
            headers={"Authorization": f"Bearer {tokens.access_token}"},
        )
        self.app = app
        self.id = str(tokens.staff_id)
        self.email = email
        self.tokens = tokens
        self._engine = app.state.context.database.restricted_engine

    async def send_items(self, *items):
        response = await self.post("/sync/outbox", json={"items": items})
        return response.raise_for_status().json()["results"]

    async def send_item(self, kind, record_id, payload=None, *, updated_at=None):
        results = await self.send_items(build_item(kind, record_id, payload, updated_at=updated_at))
        return results[0]

    async def get_json(self, path, **params):
        return (await self.get(path, params=params)).raise_for_status().json()

    async def execute_sql(self, statement, **parameters):
        """Run raw SQL as the restricted role with this user's identity."""
        return await execute_sql(self._engine, statement, parameters, staff_id=self.id)


def get_id(response):
    return response.raise_for_status().json()["id"]

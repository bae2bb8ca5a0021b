from dataclasses import replace
from uuid import uuid4

import pytest

from koridor.sign_in import budgets
from tests.support.auth import post_code_request, request_code, verify_code, verify_link
from tests.support.users import create_client, execute_sql


class Phone:
    """An installation of the app, with its own key."""

    def __init__(self, app):
        self.key = str(uuid4())
        self._client = create_client(app)
        self._context = app.state.context

    async def post_code_request(self, email):
        return await post_code_request(self._client, email, phoneKey=self.key)

    async def request_code(self, email):
        return await request_code(self._client, self._context, email, phoneKey=self.key)

    async def verify_code(self, email, code):
        return await verify_code(self._client, email, code, phoneKey=self.key)

    async def verify_link(self, email, link_token):
        return await verify_link(self._client, email, link_token, phoneKey=self.key)

    async def sign_in(self, email):
        return await self.verify_code(email, await self.request_code(email))

    async def guess_wrongly(self, email, guess_count):
        """Request a code for each five guesses, and return the error code of each guess."""
        error_codes = []
        for index in range(guess_count):
            if index % 5 == 0:
                wrong_code = f"{(int(await self.request_code(email)) + 1) % 1_000_000:06d}"
            error_codes.append((await self.verify_code(email, wrong_code)).json()["code"])
        return error_codes


@pytest.fixture(autouse=True)
async def reset_budgets(context):
    """Some budgets are shared by every facility, and so with the tests of other directories."""
    statement = "DELETE FROM sign_in_budget_uses"
    await execute_sql(context.database.owner_engine, statement)
    yield
    await execute_sql(context.database.owner_engine, statement)


@pytest.fixture
def create_phone(app):
    return lambda: Phone(app)


@pytest.fixture
def stranger_phone(create_phone):
    return create_phone()


@pytest.fixture
def new_phone(create_phone):
    return create_phone()


@pytest.fixture
async def trusted_phone(create_phone, nurse):
    """The nurse has refreshed her session on this phone."""
    phone = create_phone()
    body = {"refreshToken": nurse.tokens.refresh_token, "phoneKey": phone.key}
    (await nurse.post("/auth/refresh", json=body)).raise_for_status()
    return phone


@pytest.fixture
def set_limit(monkeypatch):
    def replace_limit(name, limit):
        monkeypatch.setattr(budgets, name, replace(getattr(budgets, name), limit=limit))

    return replace_limit

import asyncio

import pytest
from sqlalchemy import make_url

from koridor.core.database import create_engine
from tests.support.users import execute_sql

SSL_REQUEST = (8).to_bytes(4) + (80877103).to_bytes(4)


async def test_url_options_of_a_managed_database_are_accepted(context):
    url = make_url(context.settings.database_url).update_query_string(
        "sslmode=prefer&channel_binding=prefer&connect_timeout=5&application_name=ward"
    )
    engine = create_engine(url.render_as_string(hide_password=False))

    rows = await execute_sql(engine, "SHOW application_name")
    await engine.dispose()

    assert rows == [("ward",)]


async def test_sslmode_require_rejects_a_server_without_tls():
    requests = []

    async def decline_tls(reader, writer):
        requests.append(await reader.readexactly(len(SSL_REQUEST)))
        writer.write(b"N")
        writer.close()

    async with await asyncio.start_server(decline_tls, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]
        engine = create_engine(f"postgres://koridor@127.0.0.1:{port}/koridor?sslmode=require")
        with pytest.raises(ConnectionError, match="rejected SSL upgrade"):
            await engine.connect()

    assert requests == [SSL_REQUEST]

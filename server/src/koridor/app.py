"""Assembles the application from its domains."""

import gc
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from koridor.core.context import AppContext
from koridor.core.errors import ErrorBody
from koridor.domains import DOMAINS
from koridor.health.startup import StartupError, run_startup_checks
from koridor.http.body_limit import BodyLimitMiddleware
from koridor.http.cache_control import NoStoreMiddleware
from koridor.http.error_handler import register_error_handler
from koridor.http.request_log import RequestLogMiddleware
from koridor.open_work_router import router as open_work_router
from koridor.outbox_batch.router import router as outbox_router
from koridor.realtime.connections import register_socket_handlers
from koridor.realtime.server import shut_down_socket_server
from koridor.realtime.websocket_dispatch import WebSocketDispatchMiddleware
from koridor.scheduler import run_scheduler

logger = logging.getLogger(__name__)

# At Python's default of 700, a request's objects outlive several collections and cause full ones.
# A higher value makes each collection longer: about 10 ms at 20,000.
GC_ALLOCATION_THRESHOLD = 5000


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    try:
        await run_startup_checks(context)
    except StartupError as error:
        # The log omits the message of an exception.
        logger.critical("cannot start: %s", error)
        raise
    # A full collection would otherwise scan every imported module and pause all requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    jobs = [job for domain in DOMAINS for job in domain.jobs]
    with run_scheduler(context, jobs + app.state.sockets.list_jobs()):
        logger.info("worker started")
        if context.settings.public_url is None:
            logger.warning("PUBLIC_URL is not set, so many mail clients will not open the links")
        yield
    await context.background_tasks.stop_tasks()
    await shut_down_socket_server(context.socket_server)
    context.executors.shut_down()
    await context.database.close_connections()
    logger.info("worker stopped")


def create_api() -> FastAPI:
    api = FastAPI(
        title="Koridor",
        lifespan=run_lifespan,
        openapi_url=None,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    # Routers are tried in order, and every edit uses this one.
    api.include_router(outbox_router)
    for domain in DOMAINS:
        for router in domain.routers:
            api.include_router(router)
    api.include_router(open_work_router)
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(NoStoreMiddleware)
    api.add_middleware(RequestLogMiddleware)
    register_error_handler(api)
    return api


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.state.sockets = register_socket_handlers(
        context, [event for domain in DOMAINS for event in domain.client_events]
    )
    app.add_middleware(WebSocketDispatchMiddleware, socket_server=context.socket_server)
    return app

"""Runs the production server. WEB_CONCURRENCY sets the number of workers."""

import argparse
import sys
from contextlib import suppress

import uvicorn
from uvicorn.supervisors import Multiprocess

from koridor.core.settings import Settings, SmtpSettings
from koridor.server_options import SERVER_OPTIONS

# The exit status of a uvicorn worker whose start-up failed.
STARTUP_FAILURE_STATUS = 3


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m koridor", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--fd", type=int, help="listen on this inherited socket instead")
    return parser.parse_args()


def run_server(config: uvicorn.Config) -> bool:
    """Return False if a worker could not start, which `uvicorn.run` reports only for one worker."""
    if config.workers == 1:
        server = uvicorn.Server(config)
        with suppress(KeyboardInterrupt):
            server.run()
        return server.started
    supervisor = Multiprocess(config, sockets=[config.bind_socket()])
    supervisor.run()
    return all(worker.exitcode != STARTUP_FAILURE_STATUS for worker in supervisor.processes)


if __name__ == "__main__":
    arguments = parse_arguments()
    # The supervisor would restart a worker with invalid settings forever.
    Settings()
    SmtpSettings()
    config = uvicorn.Config(
        "koridor.main:create_production_app",
        factory=True,
        log_level="warning",
        **vars(arguments),
        **SERVER_OPTIONS,
    )
    if not run_server(config):
        sys.exit(STARTUP_FAILURE_STATUS)

"""Runs the production server. WEB_CONCURRENCY sets the number of workers."""

import argparse

import uvicorn

from koridor.server_options import SERVER_OPTIONS


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m koridor", description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--fd", type=int, help="listen on this inherited socket instead")
    return parser.parse_args()


if __name__ == "__main__":
    uvicorn.run(
        "koridor.main:create_production_app",
        factory=True,
        log_level="warning",
        **vars(parse_arguments()),
        **SERVER_OPTIONS,
    )

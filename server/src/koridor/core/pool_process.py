"""What each process of a pool runs. It imports this at its start, so the imports stay few."""

import gc
import multiprocessing
import os
import signal
import threading
from collections.abc import Callable
from multiprocessing.connection import Connection
from typing import TypeVar

ResultT = TypeVar("ResultT")
ProgressT = TypeVar("ProgressT")

NICE_INCREMENT = 10
# At the default of 700, collections take up to a quarter of a large workbook's time.
GC_ALLOCATION_THRESHOLD = 5000


def initialize_process() -> None:
    os.nice(NICE_INCREMENT)
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # A terminal sends SIGINT to the whole process group; the worker shuts its pools down itself.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=exit_with_parent, daemon=True).start()


def exit_with_parent() -> None:
    """A pool process would otherwise outlive a worker that was killed."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)


def call_with_reporter(
    function: Callable[[Callable[[ProgressT], None]], ResultT], sender: Connection
) -> ResultT:
    return function(sender.send)

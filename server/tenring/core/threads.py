from collections.abc import Callable
from typing import TypeVar

import gevent

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound work that releases the GIL without blocking the worker's other requests."""
    result: ResultT = gevent.get_hub().threadpool.apply(function)
    return result

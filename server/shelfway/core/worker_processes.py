"""Runs CPU-bound work outside the server process, where it would hold the interpreter lock."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process

MAX_WORKER_COUNT = 2

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

worker_limiter = CapacityLimiter(MAX_WORKER_COUNT)


async def run_in_worker_process(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Call a module-level `function`. Its arguments, result and exceptions must be picklable."""
    return await to_process.run_sync(function, *arguments, limiter=worker_limiter)

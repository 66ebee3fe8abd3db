"""Runs CPU-bound work outside the server process, where it would hold the interpreter lock."""

from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import CapacityLimiter, fail_after, to_process

MAX_WORKER_COUNT = 2
# A worker that exceeds it is killed, so that one input cannot occupy it.
TIMEOUT_SECONDS = 120

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

worker_limiter = CapacityLimiter(MAX_WORKER_COUNT)


async def run_in_worker_process(
    function: Callable[[*Arguments], Result], *arguments: *Arguments
) -> Result:
    """Call a module-level `function`. Its arguments, result and exceptions must be picklable."""
    with fail_after(TIMEOUT_SECONDS):
        return await to_process.run_sync(
            function, *arguments, cancellable=True, limiter=worker_limiter
        )

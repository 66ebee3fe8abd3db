"""Per-user rate limits of the routes that cost the server much CPU time or storage."""

from fastapi import Depends, params

from shelfway.auth.dependencies import CallerDependency
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.rate_limits import RateLimit


def limit_requests(name: str, max_request_count: int) -> params.Depends:
    """Return a route dependency that admits `max_request_count` requests in 15 minutes."""
    limit = RateLimit(name, max_request_count)

    async def record_request(caller: CallerDependency, database: DatabaseDependency) -> None:
        await database.run_write(
            lambda session: limit.record_attempt(session, str(caller.user_id)),
            partition_id=caller.user_id,
        )

    dependency: params.Depends = Depends(record_request)
    return dependency

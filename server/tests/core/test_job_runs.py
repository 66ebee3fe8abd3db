from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine

from shelfway.core.job_runs import run_job_once

INTERVAL = timedelta(minutes=5)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2027-01-04T04:30:00Z", tick=False) as traveller:
        yield traveller


@pytest.fixture
def job():
    return Mock(__name__="job")


def test_simultaneous_calls_run_the_job_once(database, job):
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _index: run_job_once(database, job, INTERVAL), range(4)))

    assert job.call_count == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(299, 1), (300, 2)])
def test_job_runs_again_in_the_next_interval(database, job, clock, elapsed_seconds, expected_count):
    run_job_once(database, job, INTERVAL)
    clock.shift(elapsed_seconds)

    run_job_once(database, job, INTERVAL)

    assert job.call_count == expected_count


def test_failed_run_can_be_repeated_in_the_same_interval(database, job):
    job.side_effect = [RuntimeError(), None]
    with pytest.raises(RuntimeError):
        run_job_once(database, job, INTERVAL)

    run_job_once(database, job, INTERVAL)

    assert job.call_count == 2

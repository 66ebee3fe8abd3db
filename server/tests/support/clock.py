from datetime import timedelta

import time_machine

from shelfway.core.clock import get_current_time


def advance_time(**duration):
    """Return a context manager in which the time is later by `timedelta(**duration)`."""
    return time_machine.travel(get_current_time() + timedelta(**duration))

import time

WAIT_TIMEOUT_SECONDS = 60


def wait_until(is_ready):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_ready():
        assert time.monotonic() < deadline, f"condition not met in {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.02)

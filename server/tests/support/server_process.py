"""Runs `shelfway serve` on loopback, for the benchmarks and the fault tests."""

import json
import os
import socket
import subprocess
import sys
import time
from pathlib import Path
from typing import Self

HOST = "127.0.0.1"
JWT_SECRET = "loopback-only-secret-of-32-bytes"
START_TIMEOUT_SECONDS = 180
SHELFWAY_COMMAND = Path(sys.executable).with_name("shelfway")


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    def __init__(
        self,
        database_url: str,
        working_directory: Path,
        *,
        command: Path = SHELFWAY_COMMAND,
        port: int | None = None,
        environment: dict[str, str] | None = None,
    ) -> None:
        self.port = port or find_free_port()
        self.url = f"http://{HOST}:{self.port}"
        self.log_path = working_directory / f"server-{self.port}.log"
        self._command = command
        self._environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": database_url,
            "JWT_SECRET": JWT_SECRET,
            # A benchmark sends all its requests as one user.
            "MAX_REQUESTS_PER_USER": "1000000000",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(find_free_port()),
            "SMTP_SECURITY": "none",
            **(environment or {}),
        }

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.kill()

    @property
    def pid(self) -> int:
        return self._process.pid

    def start(self) -> None:
        with self.log_path.open("a") as log_file:
            self._process = subprocess.Popen(
                [self._command, "serve", "--host", HOST, "--port", str(self.port)],
                cwd=self.log_path.parent,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while not self._is_listening():
            if self._process.poll() is not None or time.monotonic() > deadline:
                self.kill()
                raise RuntimeError(f"server did not start: {self.log_path.read_text()}")
            time.sleep(0.05)

    def kill(self) -> None:
        self._process.kill()
        self._process.wait()

    def read_log_entries(self) -> list[dict[str, object]]:
        *lines, _unfinished_line = self.log_path.read_text().split("\n")
        return list(map(json.loads, lines))

    def get_memory_mib(self) -> int:
        output = subprocess.check_output(["ps", "-o", "rss=", "-p", str(self.pid)])
        return int(output) // 1024

    def _is_listening(self) -> bool:
        with socket.socket() as probe:
            return probe.connect_ex((HOST, self.port)) == 0

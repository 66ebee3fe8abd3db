import subprocess
import sys
from pathlib import Path

import pytest

from tests.support.server_process import ServerProcess
from tests.support.servers import create_http_client

PROJECT_DIRECTORY = Path(__file__).parents[2]


@pytest.mark.packaging
def test_wheel_installed_elsewhere_migrates_and_serves(tmp_path):
    build_command = ["poetry", "build", "--format", "wheel", "--output", tmp_path]
    subprocess.run(build_command, cwd=PROJECT_DIRECTORY, check=True)
    [wheel_path] = tmp_path.glob("*.whl")
    subprocess.run([sys.executable, "-m", "venv", tmp_path / "venv"], check=True)
    subprocess.run([tmp_path / "venv/bin/pip", "install", "--quiet", wheel_path], check=True)

    server = ServerProcess("sqlite:///new.db", tmp_path, command=tmp_path / "venv/bin/shelfway")
    with server, create_http_client(server) as client:
        response = client.post(
            "/auth/login", json={"identifier": "a@example.com", "code": "000000"}
        )

    assert response.json()["code"] == "wrong_code"

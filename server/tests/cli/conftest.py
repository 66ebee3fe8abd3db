import sys

import pytest

from shelfway import cli


@pytest.fixture
def run_command(monkeypatch, tmp_path):
    """Return a function that runs `shelfway` in this process, with the given environment."""
    monkeypatch.chdir(tmp_path)
    for name in ("DATABASE_URL", "JWT_SECRET", "UPLOAD_DIRECTORY"):
        monkeypatch.delenv(name, raising=False)

    def run_shelfway(*arguments, **environment):
        monkeypatch.setattr(sys, "argv", ["shelfway", *map(str, arguments)])
        for name, value in environment.items():
            monkeypatch.setenv(name, str(value))
        cli.main()

    return run_shelfway

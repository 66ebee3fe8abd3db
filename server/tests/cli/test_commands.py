import pytest

COMPANY_ARGUMENTS = ("--name", "Sunfield Foods", "--currency", "INR", "--admin", "Head@example.com")


def test_serve_without_a_secret_names_the_setting(run_command):
    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        run_command("serve")


def test_serve_refuses_a_31_byte_secret_without_printing_it(run_command):
    with pytest.raises(SystemExit) as exit_info:
        run_command("serve", JWT_SECRET="s" * 31)

    assert exit_info.value.code == "JWT_SECRET: Value error, must be at least 32 bytes, got 31"


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("DATABASE_URL", "shelfway.db", "must start with sqlite:///"),
        ("DATABASE_URL", "sqlite:///missing/shelfway.db", "unable to open database file"),
        ("DATABASE_URL", "sqlite:///:memory:", "must name a database file"),
        ("DATABASE_URL", "postgresql://127.0.0.1:port/shelfway", "host:port/name"),
        ("DEFAULT_PHONE_REGION", "India", "ISO 3166 code"),
    ],
)
def test_unusable_setting_is_named(run_command, name, value, expected_message):
    with pytest.raises(SystemExit, match=f"{name}: .*{expected_message}"):
        run_command("migrate", **{name: value})


def test_file_that_is_not_a_database_is_reported_at_its_setting(run_command, tmp_path):
    (tmp_path / "shelfway.db").write_text("plain text")

    with pytest.raises(SystemExit, match="DATABASE_URL: file is not a database"):
        run_command("migrate")


def test_create_company_makes_its_admin_a_member(run_command, app, api):
    run_command(
        *("create-company", *COMPANY_ARGUMENTS, "--time-zone", "Asia/Kolkata"),
        DATABASE_URL=app.state.settings.database_url,
    )

    [membership] = api.sign_in("head@example.com").list_items("/memberships")
    assert (membership["orgName"], membership["role"]) == ("Sunfield Foods", "admin")


def test_create_company_names_an_invalid_argument(run_command):
    with pytest.raises(SystemExit, match=r"TIME_?ZONE"):
        run_command("create-company", *COMPANY_ARGUMENTS, "--time-zone", "Nowhere")

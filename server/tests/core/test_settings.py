import pytest

from app.core.settings import Settings, load_settings


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    monkeypatch.setenv("DATABASE_URL", "postgres://localhost/lintel")
    monkeypatch.setenv("REDIS_URL", "redis://localhost")
    monkeypatch.setenv("SECRET_KEY", "k" * 32)
    monkeypatch.setenv("PHOTO_DIRECTORY", "photos")


def test_registration_and_mail_are_off_by_default():
    settings = load_settings(Settings)

    assert not settings.allow_registration
    assert not settings.is_mail_enabled


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings(Settings)


def test_short_secret_key_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "guessable")

    with pytest.raises(SystemExit, match=r"SECRET_KEY: .* 32") as error:
        load_settings(Settings)

    assert "guessable" not in str(error.value)


def test_smtp_host_requires_a_sender(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "localhost")

    with pytest.raises(SystemExit, match="SMTP_FROM is required"):
        load_settings(Settings)

import pytest
from pydantic import ValidationError

from koridor.main import create_production_app

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///koridor",
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEYS": "e" * 32,
    "UPLOAD_DIRECTORY": "uploads",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "koridor@example.org",
}


@pytest.mark.parametrize("missing_name", ENVIRONMENT)
def test_production_entry_rejects_to_start_without_a_setting(monkeypatch, missing_name):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_name)

    with pytest.raises(ValidationError, match=missing_name.removeprefix("SMTP_").lower()):
        create_production_app()

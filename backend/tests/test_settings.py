import pytest
from pydantic import ValidationError

from app.core.settings import ServerSettings
from dev.settings import generate_secrets

VALID_SETTINGS = {
    **generate_secrets(),
    "database_url": "postgresql:///tarish",
    "public_base_url": "https://api.example.com",
    "payment_gateway_url": "https://pay.example.com",
}


@pytest.mark.parametrize(
    "name", ["database_url", "jwt_secret", "encryption_key", "public_base_url"]
)
def test_required_setting_has_no_default(monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)
    values = {key: value for key, value in VALID_SETTINGS.items() if key != name}

    with pytest.raises(ValidationError, match=name):
        ServerSettings(_env_file=None, **values)


@pytest.mark.parametrize("name", ["jwt_secret", "encryption_key"])
def test_weak_secret_is_refused(name):
    with pytest.raises(ValidationError, match=name):
        ServerSettings(**VALID_SETTINGS | {name: "short"})


def test_gateway_url_without_its_secret_is_refused():
    with pytest.raises(ValidationError, match="must be set together"):
        ServerSettings(**VALID_SETTINGS | {"payment_gateway_secret": None})

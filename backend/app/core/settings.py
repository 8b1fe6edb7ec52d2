"""Server settings, read from the environment or backend/.env. See .env.example."""

from pathlib import Path
from typing import Annotated, Self

from cryptography.fernet import Fernet
from pydantic import AfterValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).parents[2]

BaseUrl = Annotated[str, Field(pattern=r"^https?://."), AfterValidator(lambda url: url.rstrip("/"))]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and the `tarish` command need."""

    model_config = SettingsConfigDict(
        env_file=BACKEND_DIRECTORY / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )

    database_url: str = Field(pattern=r"^postgresql://")
    database_pool_size: int = Field(default=16, ge=1)


class ServerSettings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    encryption_key: SecretStr
    public_base_url: BaseUrl
    payment_gateway_url: BaseUrl | None = None
    payment_gateway_secret: SecretStr | None = None
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    @field_validator("encryption_key")
    @classmethod
    def check_fernet_key(cls, key: SecretStr) -> SecretStr:
        Fernet(key.get_secret_value())
        return key

    @model_validator(mode="after")
    def check_paired_settings(self) -> Self:
        if (self.payment_gateway_url is None) != (self.payment_gateway_secret is None):
            raise ValueError("PAYMENT_GATEWAY_URL and PAYMENT_GATEWAY_SECRET must be set together")
        if (self.smtp_host is None) != (self.smtp_sender is None):
            raise ValueError("SMTP_HOST and SMTP_SENDER must be set together")
        return self

"""The production entry point: `uvicorn app.main:app`."""

from app.core.log_setup import configure_logging
from app.core.settings import ServerSettings
from app.factory import create_app
from app.services.context import create_server_context

configure_logging()
app = create_app(create_server_context(ServerSettings()))

"""The production entry point: `uvicorn app.main:app`."""

import gc

from app.core.log_setup import configure_logging
from app.core.settings import ServerSettings
from app.factory import create_app
from app.services.context import create_server_context

configure_logging()
app = create_app(create_server_context(ServerSettings()))
# These objects live as long as the process. Skipping them shortens the pause of a full collection.
gc.freeze()

"""The page on which a customer follows an order. The token in its URL is the only credential."""

import re
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from app.api.dependencies import Context, Transaction
from app.core.clock import KUWAIT_TIME_ZONE
from app.core.enums import Language
from app.core.kuwait_areas import AREAS_BY_ID
from app.core.templates import TEMPLATES
from app.repositories.tracking import find_tracked_order
from app.services.courier_events import DELIVERY_SEQUENCE
from app.services.order_creation import TRACKING_PATH

router = APIRouter(prefix=TRACKING_PATH, include_in_schema=False)


@router.get("/{token}")
async def render_tracking_page(
    context: Context,
    session: Transaction,
    token: str,
    language: Language | None = None,
    accept_language: Annotated[str, Header()] = "ar",
) -> HTMLResponse:
    # Chat apps can take the punctuation or direction mark after a link to be part of it.
    bare_token = re.sub(r"[^A-Za-z0-9]", "", token)
    order = await find_tracked_order(session, bare_token, context.clock())
    browser_language = Language.AR if accept_language.startswith("ar") else Language.EN
    page = TEMPLATES.get_template("tracking.html").render(
        order=order,
        language=language or browser_language,
        areas=AREAS_BY_ID,
        delivery_sequence=DELIVERY_SEQUENCE,
        time_zone=KUWAIT_TIME_ZONE,
    )
    return HTMLResponse(page, HTTPStatus.OK if order else HTTPStatus.NOT_FOUND)

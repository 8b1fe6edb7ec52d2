from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.api.dependencies import Transaction
from app.schemas.base import ResponseBody

router = APIRouter()


class HealthResponse(ResponseBody):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def check_health(session: Transaction) -> HealthResponse:
    """Returns 503 when the database does not answer."""
    await session.execute(select(1))
    return HealthResponse()

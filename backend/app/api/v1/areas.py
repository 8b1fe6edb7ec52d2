from fastapi import APIRouter

from app.core.kuwait_areas import AREA_LIST, AreaList

router = APIRouter(prefix="/areas")


@router.get("")
async def list_areas() -> AreaList:
    """An area's `blocks` and `streets` are suggestions; an address may use others."""
    return AREA_LIST

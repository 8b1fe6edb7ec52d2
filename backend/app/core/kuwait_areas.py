"""The bundled list of Kuwait's governorates and areas, and lookup by id, name or alias."""

import re
from pathlib import Path

from pydantic import BaseModel

from app.core.text import fold_search_text

ARTICLE = re.compile(r"\b(al|el)\b|\bال")
NON_LETTERS = re.compile(r"[\W_]")


class BilingualName(BaseModel):
    name_en: str
    name_ar: str


class Governorate(BilingualName):
    id: str


class Area(BilingualName):
    id: str
    governorate_id: str
    aliases: list[str]
    lat: float | None
    lng: float | None
    blocks: list[str]
    streets: list[BilingualName]


class Attribution(BaseModel):
    text: str
    url: str


class AreaList(BaseModel):
    attribution: Attribution
    governorates: list[Governorate]
    areas: list[Area]


def build_name_key(name: str) -> str:
    """Reduce a name to a lookup key that ignores spelling forms, punctuation and the article."""
    return NON_LETTERS.sub("", ARTICLE.sub("", fold_search_text(name)))


AREA_LIST = AreaList.model_validate_json(Path(__file__).with_name("areas.json").read_bytes())
AREAS_BY_ID = {area.id: area for area in AREA_LIST.areas}
AREAS_BY_NAME_KEY = {
    build_name_key(name): area
    for area in AREA_LIST.areas
    for name in (area.name_en, area.name_ar, *area.aliases)
}
GOVERNORATES_BY_NAME_KEY = {
    build_name_key(name): governorate
    for governorate in AREA_LIST.governorates
    for name in (governorate.id, governorate.name_en, governorate.name_ar)
}


def find_area(id_or_name: str) -> Area | None:
    return AREAS_BY_ID.get(id_or_name) or AREAS_BY_NAME_KEY.get(build_name_key(id_or_name))


def find_governorate(id_or_name: str) -> Governorate | None:
    return GOVERNORATES_BY_NAME_KEY.get(build_name_key(id_or_name))


def list_area_ids(governorate_id: str) -> list[str]:
    return [area.id for area in AREA_LIST.areas if area.governorate_id == governorate_id]

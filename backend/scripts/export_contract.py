"""Writes what the app is built against: the OpenAPI file and a copy of the area list."""

import json

from app.core.kuwait_areas import AREA_LIST
from app.core.settings import BACKEND_DIRECTORY
from app.factory import build_api

OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"
AREA_LIST_PATH = BACKEND_DIRECTORY.parent / "mobile/src/api/generatedAreas.json"


def main() -> None:
    document = json.dumps(build_api().openapi(), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(document + "\n", encoding="utf-8")
    AREA_LIST_PATH.write_text(AREA_LIST.model_dump_json() + "\n", encoding="utf-8")


if __name__ == "__main__":
    main()

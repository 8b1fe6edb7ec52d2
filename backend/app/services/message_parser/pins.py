"""Coordinates in map links and plain text. No link is fetched."""

import re
from urllib.parse import unquote

from app.services.message_parser.tokens import Kind, Token, consume_tokens, find_indexes

# Kuwait's bounding box.
MIN_LAT, MAX_LAT = 28.5, 30.11
MIN_LNG, MAX_LNG = 46.5, 48.8
DEGREES = r"(?<![0-9.-])([0-9]{2}\.[0-9]{1,20})"
PAIR = rf"{DEGREES}[,،+ ]{{1,3}}{DEGREES}"
# In order of precedence: a Google link's "@lat,lng" is the viewport, and "!3d…!4d…" is the marker.
COORDINATE_PATTERNS = (
    re.compile(rf"!3d{DEGREES}!4d{DEGREES}"),
    re.compile(rf"[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?{PAIR}"),
    re.compile(PAIR),
)
# The start of a route, and Waze's "ll." prefix, whose dot would read as part of the latitude.
IGNORED_LINK_PARTS = re.compile(r"\b(?:origin|saddr|sll|from)=[^&]*|/dir/[^/?]*|\bll\.")
MAP_LOCATION = re.compile(r"maps|waze|^geo:|^[0-9]", re.IGNORECASE)


def extract_pin(tokens: list[Token]) -> tuple[float, float] | tuple[None, None]:
    """Return (lat, lng) if the message has exactly one distinct point inside Kuwait."""
    tokens_by_point: dict[tuple[float, float], list[Token]] = {}
    for index in find_indexes(tokens, Kind.LOCATION):
        if point := parse_point(tokens[index].value):
            tokens_by_point.setdefault(point, []).append(tokens[index])
    if len(tokens_by_point) != 1:
        return None, None
    point, links = tokens_by_point.popitem()
    consume_tokens(links)
    return point


def parse_point(link: str) -> tuple[float, float] | None:
    # A link inside a redirect link is encoded twice.
    decoded_link = IGNORED_LINK_PARTS.sub("", unquote(unquote(link)))
    for pattern in COORDINATE_PATTERNS:
        if match := pattern.search(decoded_link):
            lat, lng = float(match[1]), float(match[2])
            return (lat, lng) if MIN_LAT <= lat <= MAX_LAT and MIN_LNG <= lng <= MAX_LNG else None
    return None

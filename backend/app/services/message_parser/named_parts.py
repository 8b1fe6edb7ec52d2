"""Address parts without a labelled number: "شارع تونس", "Munira Tower", "السرداب"."""

from app.core.kuwait_areas import AREA_LIST
from app.services.message_parser.lexicon import NON_NAME_KEYS
from app.services.message_parser.spelling import ARTICLE_KEYS, build_phrase_key
from app.services.message_parser.tokens import (
    SEPARATORS,
    Kind,
    Token,
    consume_tokens,
    find_indexes,
    find_value_index,
    get_source_text,
    get_token,
    skip_kinds,
)

MAX_NAME_TOKEN_COUNT = 7
MAX_PART_LENGTH = 100
MAX_HOUSE_NUMBER_LENGTH = 4
PROPER_NAME_KINDS = frozenset({Kind.WORD, Kind.REGION, Kind.ORDINAL, Kind.AREA_QUALIFIER})
# These are part of a name only directly beside its label: "شارع السرة", but "شارع تونس حولي".
LABEL_ADJACENT_KINDS = frozenset({Kind.AREA, Kind.VENUE, Kind.NUMBER})
KNOWN_STREET_KEYS = frozenset(
    build_phrase_key(name)
    for area in AREA_LIST.areas
    for street in area.streets
    for name in (street.name_ar.removeprefix("شارع "), street.name_en.removesuffix(" Street"))
)


def extract_named_parts(text: str, tokens: list[Token], numbered: dict[str, str]) -> dict[str, str]:
    """Return `numbered` with its gaps filled. A name that loses to a number stays in the notes."""
    values = dict(numbered)
    label_indexes = find_indexes(tokens, Kind.PART_LABEL, Kind.COMPLEX, Kind.FLOOR_NAME)
    for index in sorted(label_indexes, key=lambda index: tokens[index].rank):
        if tokens[index].value == "street" and not tokens[index].is_ambiguous:
            assign_name(text, tokens, index, "street", values)
    if "building" not in values and (span := find_house_number(tokens)):
        values["building"] = get_source_text(text, span)
        consume_tokens(span, Kind.ADDRESS_PART)
    for index in label_indexes:
        label = tokens[index]
        if label.kind is Kind.COMPLEX or (label.value == "building" and not label.is_ambiguous):
            assign_name(text, tokens, index, "building", values)
        elif label.kind is Kind.FLOOR_NAME and "floor" not in values:
            values["floor"] = label.value
            consume_tokens([label], Kind.ADDRESS_PART)
    return values


def assign_name(
    text: str, tokens: list[Token], index: int, field: str, values: dict[str, str]
) -> None:
    label = tokens[index]
    if label.kind is Kind.ADDRESS_PART:
        return
    start, end = find_name_range(tokens, index)
    if start >= end:
        return
    span = tokens[min(start, index) : max(end, index + 1)]
    name = get_source_text(text, span if label.kind is Kind.COMPLEX else tokens[start:end])
    is_used = field not in values and len(name) <= MAX_PART_LENGTH
    if is_used:
        values[field] = name
    for token in span:
        token.kind, token.is_consumed = Kind.ADDRESS_PART, is_used


def find_name_range(tokens: list[Token], label_index: int) -> tuple[int, int]:
    """A name follows an Arabic label or a colon. It usually precedes an English label."""
    value_index = find_value_index(tokens, label_index)
    following = value_index, skip_name(tokens, value_index, step=1)
    if not tokens[label_index].key.isascii() or get_token(tokens, label_index + 1).key == ":":
        return trim_to_known_street(tokens, *following)
    start = skip_name(tokens, label_index - 1, step=-1) + 1
    # In "Hawalli street Tunis", the word before the label is the area.
    follows_area = (
        get_token(tokens, label_index - 1).kind is Kind.AREA
        and get_token(tokens, label_index + 1).kind is Kind.WORD
        and tokens[label_index].kind is Kind.PART_LABEL
    )
    if start == label_index or follows_area:
        return trim_to_known_street(tokens, *following)
    return start, label_index


def skip_name(tokens: list[Token], start: int, step: int) -> int:
    index = start
    while abs(index - start) < MAX_NAME_TOKEN_COUNT:
        token = get_token(tokens, index)
        is_name_part = (
            (token.kind in PROPER_NAME_KINDS and token.key not in NON_NAME_KEYS)
            or (token.kind in LABEL_ADJACENT_KINDS and index == start)
            or (token.key == "-" and get_token(tokens, index - 1).key in ARTICLE_KEYS)
        )
        if not is_name_part:
            break
        index += step
        if token.kind is Kind.NUMBER and step > 0:
            break
    return index


def trim_to_known_street(tokens: list[Token], start: int, end: int) -> tuple[int, int]:
    """Separate a listed street from the words after it, as in "شارع تونس نورة"."""
    for known_end in range(end, start, -1):
        if " ".join(token.key for token in tokens[start:known_end]) in KNOWN_STREET_KEYS:
            return start, known_end
    return start, end


def find_house_number(tokens: list[Token]) -> list[Token]:
    """Find an unlabelled number that opens the address, as in "26, Mecca Street"."""
    part_indexes = find_indexes(tokens, Kind.ADDRESS_PART)
    if not part_indexes:
        return []
    end = skip_kinds(tokens, part_indexes[0] - 1, {Kind.PUNCTUATION}, step=-1, limit=1) + 1
    if end < part_indexes[0] and tokens[end].key not in {",", "،"}:
        return []
    # The number has up to three tokens: "26", "1ب" or "26/17".
    for start in range(max(end - 3, 0), end):
        span = tokens[start:end]
        is_unspaced = sum(len(token.key) for token in span) == span[-1].end - span[0].start
        is_short = all(len(token.key) <= MAX_HOUSE_NUMBER_LENGTH for token in span)
        has_word = any(len(token.key) > 1 and not token.key.isdigit() for token in span)
        is_number = span[0].kind is Kind.NUMBER and span[-1].kind not in SEPARATORS
        opens_segment = get_token(tokens, start - 1).kind in SEPARATORS
        if is_number and is_unspaced and is_short and opens_segment and not has_word:
            return span
    return []

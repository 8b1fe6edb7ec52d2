"""The area names in a message, each with the evidence that it is the drop-off area."""

from dataclasses import dataclass
from enum import IntEnum, auto

from app.core.kuwait_areas import AREA_LIST
from app.services.message_parser.lexicon import KUNYA_KEYS, NAME_START_KEYS, TITLE_KEYS
from app.services.message_parser.spelling import build_phrase_keys
from app.services.message_parser.tokens import (
    SEPARATORS,
    Kind,
    Token,
    find_indexes,
    get_token,
    skip_kinds,
)
from app.services.message_parser.vocabulary.areas import INCOMPLETE_AREA_NAMES

GOVERNORATE_IDS = frozenset(governorate.id for governorate in AREA_LIST.governorates)
# Writers append it to addresses anywhere in the country.
KUWAIT_CITY_ID = "kuwait-city"
INCOMPLETE_AREA_KEYS = build_phrase_keys(INCOMPLETE_AREA_NAMES)
GAP_KINDS = SEPARATORS | {Kind.OR, Kind.AND}
ADDRESS_KINDS = frozenset(
    {Kind.ADDRESS_PART, Kind.AREA, Kind.AREA_LABEL, Kind.REGION, Kind.GOVERNORATE_LABEL}
)


class Evidence(IntEnum):
    NAME_ONLY = auto()
    BESIDE_ADDRESS = auto()
    # After an area label, or directly before the block.
    STARTS_ADDRESS = auto()


@dataclass(slots=True)
class AreaMention:
    area_id: str
    index: int
    evidence: Evidence
    is_ambiguous: bool


def find_area_mentions(tokens: list[Token]) -> list[AreaMention]:
    mentions = []
    for index in find_indexes(tokens, Kind.AREA):
        token = tokens[index]
        if is_governorate(tokens, index):
            token.kind = Kind.REGION
        elif not is_part_of_other_name(tokens, index):
            evidence = assess_evidence(tokens, index)
            needs_evidence = token.is_ambiguous or get_token(tokens, index - 1).kind is Kind.FROM
            if evidence > Evidence.NAME_ONLY or not needs_evidence:
                is_ambiguous = token.is_ambiguous and not has_area_label(tokens, index)
                mentions.append(AreaMention(token.value, index, evidence, is_ambiguous))
    return mentions


def has_area_label(tokens: list[Token], index: int) -> bool:
    return get_token(tokens, skip_kinds(tokens, index - 1, SEPARATORS, step=-1)).value == "area"


def is_east_of_area(tokens: list[Token], index: int) -> bool:
    """Whether شرق at `index` means "east of" the next area, as in شرق القرين."""
    following = get_token(tokens, index + 1)
    is_before_area = following.kind is Kind.AREA and following.value != KUWAIT_CITY_ID
    return get_token(tokens, index).key == "شرق" and is_before_area


def is_governorate(tokens: list[Token], index: int) -> bool:
    """Match "محافظة حولي", "Governorate: Hawalli" and "Hawalli Governorate"."""
    if tokens[index].value not in GOVERNORATE_IDS:
        return False
    if is_beside_unlisted_area(tokens, index):
        return True
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if previous.key == ":":
        previous = get_token(tokens, index - 2)
    elif previous.key.isascii() and get_token(tokens, index - 2).kind is Kind.REGION:
        return False
    has_suffix = following.kind is Kind.GOVERNORATE_LABEL and following.key.isascii()
    return has_suffix or previous.kind is Kind.GOVERNORATE_LABEL


def is_beside_unlisted_area(tokens: list[Token], index: int) -> bool:
    """Match "Hawalli, South Surra", and the incomplete name in "الأحمدي - صباح ق3"."""
    left_index = skip_kinds(tokens, index - 1, SEPARATORS, step=-1)
    right_index = skip_kinds(tokens, index + 1, SEPARATORS)
    has_direction = any(
        get_token(tokens, start).kind is Kind.DIRECTION
        and get_token(tokens, start + 1).kind is Kind.AREA
        for start in (left_index - 1, right_index)
    )
    return has_direction or (
        get_token(tokens, right_index).key in INCOMPLETE_AREA_KEYS
        and get_token(tokens, skip_kinds(tokens, right_index + 1, SEPARATORS)).value == "block"
    )


def is_part_of_other_name(tokens: list[Token], index: int) -> bool:
    """Match "South Surra", "جمعية الروضة" and "Adan Hospital"."""
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    if previous.key == "-" and previous.end == tokens[index].start:
        return get_token(tokens, index - 2).kind is Kind.DIRECTION
    return (
        previous.kind is Kind.DIRECTION
        or is_east_of_area(tokens, index - 1)
        or is_east_of_area(tokens, index)
        or (previous.kind is Kind.VENUE and not previous.key.isascii())
        or (following.kind is Kind.VENUE and following.key.isascii())
    )


def assess_evidence(tokens: list[Token], index: int) -> Evidence:
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    left_index = skip_kinds(tokens, index - 1, GAP_KINDS, step=-1)
    right_index = skip_kinds(tokens, index + 1, GAP_KINDS)
    left, right = get_token(tokens, left_index), get_token(tokens, right_index)
    if left.kind is Kind.AREA_LABEL:
        return Evidence.STARTS_ADDRESS
    has_other_label = (
        previous.key == ":" and left.kind is not Kind.TO and following.value != "block"
    )
    if tokens[index].is_ambiguous and (has_other_label or is_used_as_word(previous, following)):
        return Evidence.NAME_ONLY
    if get_token(tokens, skip_kinds(tokens, right_index, {Kind.IN})).value == "block":
        return Evidence.STARTS_ADDRESS
    is_whole_message = left_index < 0 and right_index >= len(tokens)
    has_preposition = left.kind is Kind.TO or (left.kind is Kind.IN and tokens[index].is_ambiguous)
    if left.kind in ADDRESS_KINDS or right.kind in ADDRESS_KINDS or right.value == "landmark":
        return Evidence.BESIDE_ADDRESS
    return Evidence.BESIDE_ADDRESS if is_whole_message or has_preposition else Evidence.NAME_ONLY


def is_used_as_word(previous: Token, following: Token) -> bool:
    """Whether the neighbours make an ambiguous name a person or a word: "أم سلوى", "هدية لأمي"."""
    if previous.key in KUNYA_KEYS or previous.key in TITLE_KEYS:
        return True
    if following.kind in ADDRESS_KINDS or previous.kind is Kind.IN:
        return False
    if following.kind is Kind.PHONE:
        return previous.kind in {Kind.LINE_BREAK, Kind.WORD, Kind.TO}
    if following.kind is Kind.WORD:
        return previous.kind is Kind.LINE_BREAK or following.key not in NAME_START_KEYS
    return previous.kind in {Kind.WORD, Kind.NUMBER, Kind.FILLER, Kind.LITERAL}

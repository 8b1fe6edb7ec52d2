"""Selection of the drop-off area. Any unresolved conflict leaves it empty."""

from collections.abc import Container

from app.core.kuwait_areas import AREAS_BY_ID
from app.services.message_parser.area_mentions import (
    GOVERNORATE_IDS,
    KUWAIT_CITY_ID,
    AreaMention,
    Evidence,
    find_area_mentions,
)
from app.services.message_parser.area_typos import tag_misspelled_area
from app.services.message_parser.tokens import (
    SEPARATORS,
    Kind,
    Token,
    consume_tokens,
    get_token,
    skip_kinds,
)
from app.services.message_parser.vocabulary.areas import PARENT_AREA_IDS


def extract_area(tokens: list[Token]) -> str | None:
    tag_misspelled_area(tokens)
    mentions = find_area_mentions(tokens)
    if len(mentions) > 1:
        mentions = drop_weak_mentions(tokens, mentions)
    area_id = select_area(mentions)
    if area_id:
        consume_tokens(token for token in tokens if token.kind is Kind.REGION and token.value)
        consume_tokens(
            tokens[mention.index]
            for mention in mentions
            if mention.area_id == area_id or is_broader_area(mention.area_id, area_id)
        )
    return area_id


def drop_weak_mentions(tokens: list[Token], mentions: list[AreaMention]) -> list[AreaMention]:
    """Drop names in passing, and possible people or words, if another has better evidence."""
    if mentions[0].index == 0 and tokens[0].key == "salam" and has_unrelated_area(mentions):
        # An opening "Salam" is the greeting.
        mentions = mentions[1:]
    best_score = max(map(score_mention, mentions))
    has_leading_area = best_score[0] is Evidence.STARTS_ADDRESS
    # In "Salwa\nHawalli block 4", the first line is a person.
    gap_kinds = {Kind.PUNCTUATION} if has_leading_area else SEPARATORS
    if has_leading_area:
        mentions = [mention for mention in mentions if mention.evidence > Evidence.NAME_ONLY]
    return [
        mention
        for mention in mentions
        if not mention.is_ambiguous
        or score_mention(mention) == best_score
        or is_beside_broader_area(tokens, mention, gap_kinds)
    ]


def score_mention(mention: AreaMention) -> tuple[Evidence, bool]:
    evidence = Evidence.NAME_ONLY if mention.area_id == KUWAIT_CITY_ID else mention.evidence
    return evidence, not mention.is_ambiguous


def has_unrelated_area(mentions: list[AreaMention]) -> bool:
    first, *others = mentions
    return any(
        other.evidence > Evidence.NAME_ONLY and not is_broader_area(other.area_id, first.area_id)
        for other in others
    )


def is_beside_broader_area(
    tokens: list[Token], mention: AreaMention, gap_kinds: Container[Kind]
) -> bool:
    neighbours = (
        get_token(tokens, skip_kinds(tokens, mention.index + step, gap_kinds, step))
        for step in (-1, 1)
    )
    return any(
        token.kind is Kind.AREA and is_broader_area(token.value, mention.area_id)
        for token in neighbours
    )


def is_broader_area(area_id: str, other_id: str) -> bool:
    """Whether `area_id` may be written beside `other_id` as its city, governorate or parent."""
    if area_id == other_id:
        return False
    is_parent = other_id.startswith(f"{area_id}-") or PARENT_AREA_IDS.get(other_id) == area_id
    return is_parent or area_id in {KUWAIT_CITY_ID, AREAS_BY_ID[other_id].governorate_id}


def select_area(mentions: list[AreaMention]) -> str | None:
    area_ids = {mention.area_id for mention in mentions}
    specific_ids = {
        area_id
        for area_id in area_ids
        if not any(is_broader_area(area_id, other_id) for other_id in area_ids)
    }
    if len(specific_ids) == 1:
        return specific_ids.pop()
    # The area that starts the address wins over a governorate, but not over another area.
    leading_ids, competing_ids = set(), set()
    for mention in mentions:
        if mention.evidence is Evidence.STARTS_ADDRESS:
            leading_ids.add(mention.area_id)
        elif mention.evidence is Evidence.BESIDE_ADDRESS and mention.area_id not in GOVERNORATE_IDS:
            competing_ids.add(mention.area_id)
    leading_ids &= specific_ids
    competing_ids &= specific_ids
    return leading_ids.pop() if len(leading_ids) == 1 and competing_ids <= leading_ids else None

"""Recognition of an area name with one typing error."""

from collections import defaultdict

from app.services.message_parser.lexicon import AREA_IDS_BY_KEY, NAME_START_KEYS, NON_NAME_KEYS
from app.services.message_parser.spelling import ARTICLE_KEYS, build_phonetic_key
from app.services.message_parser.tokens import SEPARATORS, Kind, Token, skip_kinds

# Shorter names are one edit away from ordinary words and from each other.
MIN_KEY_LENGTH = 6
MAX_WORD_COUNT = 4
AREA_NAME_KINDS = frozenset({Kind.WORD, Kind.AREA, Kind.AREA_QUALIFIER, Kind.DIRECTION})


def list_deletions(phrase_key: str) -> list[str]:
    """Two keys share a deletion if one edit separates them. The first letter must agree."""
    key = build_phonetic_key(phrase_key.replace(" ", ""))
    return [key, *(key[:index] + key[index + 1 :] for index in range(1, len(key)))]


def build_deletion_index() -> dict[str, set[str]]:
    area_ids: defaultdict[str, set[str]] = defaultdict(set)
    for key, area_id in AREA_IDS_BY_KEY.items():
        if len(key) >= MIN_KEY_LENGTH:
            for deletion in list_deletions(key):
                area_ids[deletion].add(area_id)
    return dict(area_ids)


AREA_IDS_BY_DELETION = build_deletion_index()
MAX_KEY_LENGTH = max(map(len, AREA_IDS_BY_KEY)) + 1


def tag_misspelled_area(tokens: list[Token]) -> None:
    """Replace the words directly before the block by an area token, if they misspell an area."""
    block_index = next((index for index, token in enumerate(tokens) if token.value == "block"), 0)
    end = skip_kinds(tokens, block_index - 1, SEPARATORS, step=-1) + 1
    first = skip_kinds(tokens, end - 1, AREA_NAME_KINDS, step=-1, limit=MAX_WORD_COUNT) + 1
    for start in range(first, end):
        span = tokens[start:end]
        if all(token.kind is not Kind.WORD for token in span):
            return
        if area_id := find_misspelled_area(span):
            offsets = span[0].start, span[-1].end
            tokens[start:end] = [Token(Kind.AREA, area_id, *offsets, area_id, is_ambiguous=True)]
            return


def find_misspelled_area(span: list[Token]) -> str | None:
    """Return the id of the only area within one edit of `span`."""
    key = " ".join(token.key for token in span if token.key not in ARTICLE_KEYS)
    is_known_word = key in NAME_START_KEYS or key in NON_NAME_KEYS
    if is_known_word or not MIN_KEY_LENGTH - 1 <= len(key) <= MAX_KEY_LENGTH:
        return None
    area_ids = {
        area_id
        for deletion in list_deletions(key)
        for area_id in AREA_IDS_BY_DELETION.get(deletion, ())
    }
    return area_ids.pop() if len(area_ids) == 1 else None

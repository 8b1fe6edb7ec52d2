"""Lookup tables, built once from the vocabulary and the area list."""

from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache

from app.core.kuwait_areas import AREA_LIST
from app.services.message_parser.spelling import (
    CACHE_SIZE,
    build_consonant_key,
    build_phonetic_key,
    build_phrase_key,
    build_phrase_keys,
)
from app.services.message_parser.tokens import Kind, Term
from app.services.message_parser.vocabulary import areas, names
from app.services.message_parser.vocabulary.addresses import ADDRESS_TERMS
from app.services.message_parser.vocabulary.conversation import CONVERSATION_TERMS
from app.services.message_parser.vocabulary.numbers import NUMBER_WORDS, ORDINAL_WORDS
from app.services.message_parser.vocabulary.payments import PAYMENT_TERMS

TITLE_KEYS = build_phrase_keys(names.TITLES)
KUNYA_KEYS = build_phrase_keys(names.KUNYA_PREFIXES)
NAME_START_KEYS = TITLE_KEYS | KUNYA_KEYS | build_phrase_keys(names.FIRST_NAMES)
NON_NAME_KEYS = build_phrase_keys(names.NON_NAME_WORDS)
PERSON_LIKE_AREA_KEYS = build_phrase_keys(areas.PERSON_LIKE_AREA_NAMES)
AMBIGUOUS_AREA_KEYS = PERSON_LIKE_AREA_KEYS | build_phrase_keys(areas.WORD_LIKE_AREA_NAMES)

VOCABULARY = {
    **ADDRESS_TERMS,
    **areas.AREA_CONTEXT_TERMS,
    **CONVERSATION_TERMS,
    **PAYMENT_TERMS,
    **{Term(Kind.NUMBER_WORD, str(number)): words for number, words in NUMBER_WORDS.items()},
    **{Term(Kind.ORDINAL, str(number)): words for number, words in ORDINAL_WORDS.items()},
}


def build_area_index() -> dict[str, str]:
    area_ids_by_key = {
        build_phrase_key(spelling): area.id
        for area in AREA_LIST.areas
        for name in (area.name_en, area.name_ar, *area.aliases)
        for spelling in (name, name.replace(" ال", "ال"))
    }
    for area_id, aliases in areas.EXTRA_AREA_ALIASES.items():
        area_ids_by_key |= dict.fromkeys(build_phrase_keys(aliases), area_id)
    unspaced = {key.replace(" ", ""): area_id for key, area_id in area_ids_by_key.items()}
    joined_abu = {key.replace("ابو ", "ابو"): area_id for key, area_id in area_ids_by_key.items()}
    return unspaced | joined_abu | area_ids_by_key


def build_transliteration_key(phrase_key: str) -> str:
    if " " in phrase_key:
        return " ".join(map(build_consonant_key, phrase_key.split(" ")))
    return build_phonetic_key(phrase_key)


def build_transliteration_index(area_ids_by_key: dict[str, str]) -> dict[str, Term]:
    """Omit a key that two areas share."""
    area_ids: defaultdict[str, set[str]] = defaultdict(set)
    for key, area_id in area_ids_by_key.items():
        area_ids[build_transliteration_key(key)].add(area_id)
    return {
        key: Term(Kind.AREA, ids.pop(), is_ambiguous=True)
        for key, ids in area_ids.items()
        if len(ids) == 1
    }


def build_prefix_keys(phrase_keys: Iterable[str]) -> frozenset[str]:
    """Return the consonant keys of the proper prefixes of all phrases."""
    phrases = [[build_consonant_key(word) for word in key.split()] for key in phrase_keys]
    return frozenset(" ".join(words[:end]) for words in phrases for end in range(1, len(words)))


AREA_IDS_BY_KEY = build_area_index()
AREA_TERMS_BY_TRANSLITERATION = build_transliteration_index(AREA_IDS_BY_KEY)
TERMS_BY_KEY = {
    key: Term(Kind.AREA, area_id, is_ambiguous=key in AMBIGUOUS_AREA_KEYS)
    for key, area_id in AREA_IDS_BY_KEY.items()
} | {key: term for term, phrases in VOCABULARY.items() for key in build_phrase_keys(phrases)}
PHRASE_PREFIX_KEYS = build_prefix_keys(TERMS_BY_KEY)


@lru_cache(CACHE_SIZE)
def find_term(phrase_key: str) -> Term | None:
    term = TERMS_BY_KEY.get(phrase_key)
    if term or phrase_key in NAME_START_KEYS or phrase_key in NON_NAME_KEYS:
        return term
    return AREA_TERMS_BY_TRANSLITERATION.get(build_transliteration_key(phrase_key))

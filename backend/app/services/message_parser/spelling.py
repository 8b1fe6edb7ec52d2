"""Lookup keys that merge the spellings of a word."""

import re
from functools import lru_cache

from app.core.text import fold_search_text

CACHE_SIZE = 8192
ARTICLE_KEYS = frozenset({"al", "el", "il", "ال"})
ATTACHED_ARTICLE = re.compile(r"^ال(?!له$|الي$|لي$)(?=..)|^[aei]l(?=[a-z0-9]{3})|(?<=^ابو)ال")
IGNORED_CHARACTERS = re.compile(r"['’` ]")
ELONGATED_LETTER = re.compile(r"([\u0621-\u064a])\1{2,}")
ARABIZI_LETTERS = {"2": "a", "3": "a", "5": "kh", "6": "t", "7": "h", "8": "g", "9": "s"}
EQUIVALENT_LETTERS = {"q": "g", "y": "i", "e": "i", "o": "u"}
PHONETIC_LETTERS = str.maketrans(ARABIZI_LETTERS | EQUIVALENT_LETTERS)
SILENT_LETTERS = re.compile(r"(.)(?=\1)|(?<=[aiu])h$|(?<=d)h")
VOWELS = re.compile("[aiu]")


@lru_cache(CACHE_SIZE)
def build_word_key(word: str) -> str:
    """Ignore case, diacritics, Arabic letter forms, elongation, apostrophes and the article."""
    letters = IGNORED_CHARACTERS.sub("", fold_search_text(word))
    return ATTACHED_ARTICLE.sub("", ELONGATED_LETTER.sub(r"\1", letters))


@lru_cache(CACHE_SIZE)
def build_phonetic_key(word_key: str) -> str:
    """Merge transliterations, such as Qortuba, Gurtobah and 8or6oba."""
    if not word_key.isascii() or word_key.isdigit():
        return word_key
    return SILENT_LETTERS.sub("", word_key.translate(PHONETIC_LETTERS))


@lru_cache(CACHE_SIZE)
def build_consonant_key(word_key: str) -> str:
    """Also ignore vowels. Distinct only within names of several words: Salmi equals Salam."""
    return VOWELS.sub("", build_phonetic_key(word_key)) or word_key


def split_phrases(phrases: str) -> list[str]:
    return [phrase.strip() for phrase in phrases.split(",")]


def build_phrase_key(phrase: str) -> str:
    # The tokenizer reads "عبد الله" as one word.
    words = phrase.replace("عبد ال", "عبدال").replace("-", " ").split()
    return " ".join(key for key in map(build_word_key, words) if key not in ARTICLE_KEYS)


def build_phrase_keys(phrases: str) -> frozenset[str]:
    return frozenset(map(build_phrase_key, split_phrases(phrases)))

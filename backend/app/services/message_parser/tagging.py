"""Assignment of vocabulary meanings to tokens. The longest phrase wins and becomes one token."""

from app.services.message_parser.lexicon import (
    NAME_START_KEYS,
    PHRASE_PREFIX_KEYS,
    TERMS_BY_KEY,
    find_term,
)
from app.services.message_parser.spelling import ARTICLE_KEYS, build_consonant_key, build_word_key
from app.services.message_parser.tokens import SEPARATORS, Kind, Token, get_token, is_attached
from app.services.message_parser.vocabulary.conversation import ATTACHED_PREFIXES

MAX_PHRASE_TOKEN_COUNT = 12
MIN_STEM_LENGTH = 3
NON_WORD_KINDS = SEPARATORS | {Kind.NUMBER, Kind.PHONE, Kind.LOCATION, Kind.ORDINAL}
UNASSIGNED_KINDS = frozenset({Kind.WORD, Kind.PUNCTUATION})
SENTENCE_KINDS = frozenset({Kind.WORD, Kind.TO, Kind.FILLER})
PREFIXABLE_KINDS = frozenset(
    {
        *(Kind.AREA, Kind.AREA_LABEL, Kind.DIRECTION, Kind.GOVERNORATE_LABEL, Kind.VENUE),
        *(Kind.PART_LABEL, Kind.COMPLEX, Kind.FLOOR_NAME, Kind.NUMBER_WORD, Kind.AMOUNT_LABEL),
        *(Kind.PHONE_LABEL, Kind.NUMBER_LABEL, Kind.REFERENCE_LABEL, Kind.RECIPIENT_LABEL),
        *(Kind.NAME_LABEL, Kind.FILLER),
    }
)


def tag_tokens(tokens: list[Token]) -> list[Token]:
    tagged_tokens: list[Token] = []
    index = 0
    while index < len(tokens):
        token = tokens[index]
        if not can_start_phrase(token, tagged_tokens):
            tagged_tokens.append(token)
            index += 1
            continue
        match = match_phrase(tokens, index, token.key) or match_prefixed_phrase(tokens, index)
        replacement, index = match or ([token], index + 1)
        tagged_tokens += replacement
        if match and replacement[-1].kind is Kind.NUMBER_WORD:
            merge_compound_number(tagged_tokens)
    return tagged_tokens


def can_start_phrase(token: Token, previous_tokens: list[Token]) -> bool:
    if token.kind in NON_WORD_KINDS:
        # Some emoji are labels.
        return token.key in TERMS_BY_KEY
    if token.kind is Kind.IN:
        # Inside a sentence, على is a preposition and does not start the area علي صباح السالم.
        return not previous_tokens or previous_tokens[-1].kind not in SENTENCE_KINDS
    return True


def match_phrase(tokens: list[Token], start: int, first_key: str) -> tuple[list[Token], int] | None:
    """Return the longest phrase at `start` as one token, and the index after it."""
    match = None
    phrase_key = prefix_key = ""
    for index in range(start, min(start + MAX_PHRASE_TOKEN_COUNT, len(tokens))):
        key = first_key if index == start else tokens[index].key
        if key in ARTICLE_KEYS or (index > start and is_phrase_joiner(tokens, index)):
            continue
        phrase_key += key
        prefix_key += build_consonant_key(key)
        term = find_term(phrase_key)
        if term and (index > start or tokens[start].kind in UNASSIGNED_KINDS):
            offsets = tokens[start].start, tokens[index].end
            token = Token(term.kind, phrase_key, *offsets, term.value, term.rank, term.is_ambiguous)
            match = [token], index + 1
        if prefix_key not in PHRASE_PREFIX_KEYS:
            break
        phrase_key += " "
        prefix_key += " "
    return match


def is_phrase_joiner(tokens: list[Token], index: int) -> bool:
    """Whether punctuation is inside a phrase: "Al-Salem", "د.ك", "Shuwaikh (Industrial)"."""
    key = tokens[index].key
    if key not in {"-", ".", "_", "(", ",", "،"}:
        return False
    next_term = TERMS_BY_KEY.get(get_token(tokens, index + 1).key)
    if next_term and next_term.kind is Kind.AREA_QUALIFIER:
        return True
    is_unspaced = is_attached(tokens, index) and is_attached(tokens, index + 1)
    return key in "-._" and (is_unspaced or tokens[index - 1].key in {*ARTICLE_KEYS, "د"})


def match_prefixed_phrase(tokens: list[Token], start: int) -> tuple[list[Token], int] | None:
    """Split a word such as بالسالمية into a preposition and a phrase."""
    word = tokens[start]
    for prefix, kind in ATTACHED_PREFIXES.items():
        if not word.key.startswith(prefix) or word.key in NAME_START_KEYS:
            continue
        stem = word.key.removeprefix(prefix)
        match = match_phrase(tokens, start, build_word_key(stem))
        if match is None or (len(stem) < MIN_STEM_LENGTH and prefix != "لل"):
            continue
        [phrase], end = match
        if phrase.kind in PREFIXABLE_KINDS:
            phrase.start += len(prefix)
            return [Token(kind, prefix, word.start, phrase.start), phrase], end
    return None


def merge_compound_number(tokens: list[Token]) -> None:
    """Add the last token to the number word before it: "twenty five", "الثاني عشر"."""
    index = len(tokens) - 2
    if get_token(tokens, index).kind is Kind.AND:
        index -= 1
    first, last = get_token(tokens, index), tokens[-1]
    if first.kind not in {Kind.NUMBER_WORD, Kind.ORDINAL}:
        return
    smaller, larger = sorted((int(first.value), int(last.value)))
    if len(str(smaller)) < len(str(larger)) and (larger % 10 == 0 or smaller % 10 == 0):
        first.value, first.end = str(smaller + larger), last.end
        del tokens[index + 1 :]

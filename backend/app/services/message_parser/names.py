"""The customer's name: labelled, or inferred from the words that no other extractor used."""

from itertools import dropwhile

from app.services.message_parser.lexicon import (
    NAME_START_KEYS,
    NON_NAME_KEYS,
    PERSON_LIKE_AREA_KEYS,
    TITLE_KEYS,
)
from app.services.message_parser.tokens import (
    SEPARATORS,
    Kind,
    Token,
    consume_tokens,
    find_indexes,
    find_value_index,
    get_source_text,
    get_token,
    is_attached,
    skip_kinds,
)

MAX_NAME_LENGTH = 100
MAX_NAME_TOKEN_COUNT = 7
MAX_UNLISTED_NAME_WORD_COUNT = 3
PHONE_GAP_KINDS = SEPARATORS | {Kind.PHONE_LABEL, Kind.NUMBER_LABEL, Kind.AND, Kind.FILLER}
# A name is delimited by these. Any other neighbour makes the words part of a sentence.
DELIMITER_KINDS = PHONE_GAP_KINDS | {
    *(Kind.PHONE, Kind.EXTRACTED, Kind.ADDRESS_PART, Kind.GREETING, Kind.AREA_LABEL),
    *(Kind.PREPAID, Kind.AMOUNT_LABEL, Kind.LOCATION),
}


def extract_labelled_name(text: str, tokens: list[Token]) -> str | None:
    label_indexes = find_indexes(tokens, Kind.RECIPIENT_LABEL, Kind.NAME_LABEL)
    for index in sorted(label_indexes, key=lambda index: tokens[index].kind is Kind.NAME_LABEL):
        previous = get_token(tokens, index - 1)
        if previous.kind in {Kind.PART_LABEL, Kind.VENUE, Kind.AREA_LABEL, Kind.COMPLEX}:
            # In "Street name: Amman", the word is a suffix of the other label.
            tokens[index].kind = Kind.NUMBER_LABEL
            continue
        start = find_value_index(tokens, index)
        end = find_name_end(tokens, start)
        if name := read_name(text, tokens[start:end]):
            consume_tokens(tokens[index:end])
            return name
    return None


def extract_unlabelled_name(text: str, tokens: list[Token]) -> str | None:
    """Accept words that start with a listed name, or that stand alone beside the phone number."""
    best_score, best_span = 0, []
    end = 0
    for start in find_indexes(tokens, Kind.WORD, Kind.AREA):
        if start < end:
            continue
        end = find_name_end(tokens, start)
        if end > start and (score := score_name(tokens, start, end)) > best_score:
            best_score, best_span = score, tokens[start:end]
    name = read_name(text, best_span)
    if name:
        consume_tokens(best_span)
    return name


def read_name(text: str, span: list[Token]) -> str | None:
    """Return the name in `span` without its title."""
    words = list(dropwhile(lambda token: token.key in TITLE_KEYS or token.key == ".", span))
    return validate_name(get_source_text(text, words)) if words else None


def validate_name(name: str) -> str | None:
    return name if len(name) <= MAX_NAME_LENGTH and sum(map(str.isalpha, name)) > 1 else None


def find_name_end(tokens: list[Token], start: int) -> int:
    end = start
    while end - start < MAX_NAME_TOKEN_COUNT and is_name_token(tokens, end, end == start):
        end += 1
    return end


def is_name_token(tokens: list[Token], index: int, is_first: bool) -> bool:
    token, following = get_token(tokens, index), get_token(tokens, index + 1)
    if token.kind is Kind.AREA:
        is_labelled = is_first and get_token(tokens, index - 1).key == ":"
        is_person = token.key in PERSON_LIKE_AREA_KEYS or is_labelled
        return is_person and following.value != "block"
    if token.kind is Kind.PUNCTUATION and not is_first and following.kind is Kind.WORD:
        is_hyphen = (
            token.key == "-" and is_attached(tokens, index) and is_attached(tokens, index + 1)
        )
        return is_hyphen or (token.key == "." and tokens[index - 1].key in TITLE_KEYS)
    return token.kind is Kind.WORD and token.key not in NON_NAME_KEYS


def score_name(tokens: list[Token], start: int, end: int) -> int:
    """Count the evidence that tokens[start:end] is the customer's name; 0 rejects it."""
    left = get_token(tokens, skip_kinds(tokens, start - 1, PHONE_GAP_KINDS, step=-1))
    right = get_token(tokens, skip_kinds(tokens, end, PHONE_GAP_KINDS))
    precedes_phone = right.kind is Kind.PHONE and right.is_consumed
    is_beside_phone = precedes_phone or (left.kind is Kind.PHONE and left.is_consumed)
    previous, following = get_token(tokens, start - 1), get_token(tokens, end)
    # Words directly before "block" or "area" are more likely an unlisted area.
    if right.value == "block" or following.value == "area":
        return 0
    is_listed = tokens[start].key.partition(" ")[0] in NAME_START_KEYS
    is_delimited = previous.kind in DELIMITER_KINDS and (
        following.kind in DELIMITER_KINDS or (is_listed and following.kind in {Kind.FROM, Kind.IN})
    )
    if is_listed:
        is_accepted = is_delimited or precedes_phone
    else:
        word_count = sum(token.kind is Kind.WORD for token in tokens[start:end])
        is_noun = previous.key in {"the", "my", "ابي", "ابغي"}
        is_short = word_count <= MAX_UNLISTED_NAME_WORD_COUNT
        is_accepted = is_delimited and is_beside_phone and is_short and not is_noun
    # A listed name counts twice, so that it outranks unknown words before the phone number.
    return 2 * is_listed + is_delimited + is_beside_phone + precedes_phone if is_accepted else 0

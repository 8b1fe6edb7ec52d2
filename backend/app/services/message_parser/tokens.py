"""The token list that the extractors share, and the operations on it."""

from collections.abc import Container, Iterable
from dataclasses import dataclass
from enum import IntEnum, auto


class Kind(IntEnum):
    # Assigned by the tokenizer.
    WORD = auto()
    NUMBER = auto()
    PHONE = auto()
    LOCATION = auto()
    PUNCTUATION = auto()
    LINE_BREAK = auto()
    # Assigned from the vocabulary.
    AREA = auto()
    AREA_LABEL = auto()
    AREA_QUALIFIER = auto()
    GOVERNORATE_LABEL = auto()
    REGION = auto()
    DIRECTION = auto()
    PART_LABEL = auto()
    COMPLEX = auto()
    FLOOR_NAME = auto()
    LANDMARK = auto()
    VENUE = auto()
    NUMBER_WORD = auto()
    ORDINAL = auto()
    NUMBER_LABEL = auto()
    REFERENCE_LABEL = auto()
    PHONE_LABEL = auto()
    SECONDARY_CONTACT = auto()
    NAME_LABEL = auto()
    RECIPIENT_LABEL = auto()
    SENDER_LABEL = auto()
    NOTE_LABEL = auto()
    CURRENCY = auto()
    FRACTION = auto()
    FIXED_AMOUNT = auto()
    AMOUNT_LABEL = auto()
    PREPAID = auto()
    FROM = auto()
    TO = auto()
    IN = auto()
    AND = auto()
    OR = auto()
    NEGATION = auto()
    CORRECTION = auto()
    GREETING = auto()
    FILLER = auto()
    # Assigned by the extractors. No later extractor reads a LITERAL, so it reaches the notes.
    LITERAL = auto()
    ADDRESS_PART = auto()
    EXTRACTED = auto()


@dataclass(frozen=True, slots=True)
class Term:
    """The meaning of a phrase. Of two labels for one field, the lower `rank` has precedence."""

    kind: Kind
    value: str = ""
    rank: int = 0
    is_ambiguous: bool = False


@dataclass(slots=True)
class Token:
    """`start` and `end` are offsets in the message. `key` is the normalized spelling."""

    kind: Kind
    key: str
    start: int
    end: int
    value: str = ""
    rank: int = 0
    is_ambiguous: bool = False
    is_consumed: bool = False


SEPARATORS = frozenset({Kind.PUNCTUATION, Kind.LINE_BREAK})
BOUNDARY = Token(Kind.LINE_BREAK, "", -1, -1)
LABEL_SUFFIX_KEYS = frozenset({":", ".", "#", "(", "-", "–", "/", "=", "is", "هو"})
MAX_LABEL_SUFFIX_LENGTH = 5


def get_token(tokens: list[Token], index: int) -> Token:
    """Return a line break for an `index` out of range, so that callers need no bounds check."""
    return tokens[index] if 0 <= index < len(tokens) else BOUNDARY


def get_source_text(text: str, span: list[Token]) -> str:
    return text[span[0].start : span[-1].end]


def find_indexes(tokens: list[Token], *kinds: Kind) -> list[int]:
    return [index for index, token in enumerate(tokens) if token.kind in kinds]


def skip_kinds(
    tokens: list[Token], index: int, kinds: Container[Kind], step: int = 1, limit: int = 8
) -> int:
    """Return the first index from `index` whose kind is not in `kinds`, within `limit` steps."""
    # The limit keeps every extractor linear in the token count.
    while limit and 0 <= index < len(tokens) and tokens[index].kind in kinds:
        index += step
        limit -= 1
    return index


def find_value_index(tokens: list[Token], label_index: int) -> int:
    """Skip the text between a label and its value, such as "No. :" in "Block No. : 4"."""
    index = label_index + 1
    while index < len(tokens) and index <= label_index + MAX_LABEL_SUFFIX_LENGTH:
        token = tokens[index]
        # A value is on the next line only after a colon, or after a label alone on its line.
        is_wrapped = token.key == "\n" and (
            tokens[index - 1].key == ":" or get_token(tokens, index - 2).kind is Kind.LINE_BREAK
        )
        if not (token.key in LABEL_SUFFIX_KEYS or token.kind is Kind.NUMBER_LABEL or is_wrapped):
            break
        index += 1
    return index


def is_attached(tokens: list[Token], index: int) -> bool:
    """Whether no whitespace separates the token at `index` from the previous token."""
    return 0 < index < len(tokens) and tokens[index - 1].end == tokens[index].start


def consume_tokens(span: Iterable[Token], kind: Kind = Kind.EXTRACTED) -> None:
    """Exclude `span` from later extractors and from the notes."""
    for token in span:
        token.kind = kind
        token.is_consumed = True


def reserve_for_notes(span: Iterable[Token], kind: Kind = Kind.LITERAL) -> None:
    """Exclude `span` from later extractors, and keep it in the notes."""
    for token in span:
        token.kind = kind

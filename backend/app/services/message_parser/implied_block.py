"""The block number that writers leave unlabelled after the area: "Salwa 4, street 2"."""

from app.services.message_parser.tokens import (
    SEPARATORS,
    Kind,
    Token,
    find_indexes,
    find_value_index,
    get_token,
    skip_kinds,
)
from app.services.message_parser.vocabulary.areas import SECTORED_AREA_IDS

MAX_IMPLIED_BLOCK_DIGITS = 2


def insert_implied_block_label(tokens: list[Token]) -> None:
    """Insert a zero-width block label between an area and a number that precedes the street."""
    if any(token.value == "block" for token in tokens):
        return
    for area_index in find_indexes(tokens, Kind.AREA):
        index = skip_kinds(tokens, area_index + 1, SEPARATORS)
        if tokens[area_index].value not in SECTORED_AREA_IDS and is_implied_block(tokens, index):
            offset = tokens[index].start
            tokens.insert(index, Token(Kind.PART_LABEL, "block", offset, offset, "block"))
            return


def is_implied_block(tokens: list[Token], index: int) -> bool:
    number = get_token(tokens, index)
    if number.kind is not Kind.NUMBER or len(number.value) > MAX_IMPLIED_BLOCK_DIGITS:
        return False
    label_index = skip_kinds(tokens, index + 1, SEPARATORS)
    if get_token(tokens, label_index).value != "street":
        return False
    # In "Salwa 4 street", the number can be the street's own, unless another follows the label.
    can_be_street_number = label_index == index + 1 and tokens[label_index].key.isascii()
    street_value = get_token(tokens, find_value_index(tokens, label_index))
    return not can_be_street_number or street_value.kind is Kind.NUMBER

"""Selection of the customer's mobile number."""

from app.core.phone_numbers import COUNTRY_CODE, MOBILE_NUMBER, extract_national_number
from app.services.message_parser.tokens import (
    Kind,
    Token,
    consume_tokens,
    find_indexes,
    get_token,
    skip_kinds,
)

LABEL_KINDS = frozenset(
    {Kind.PHONE_LABEL, Kind.RECIPIENT_LABEL, Kind.SECONDARY_CONTACT, Kind.CORRECTION}
)
CONTEXT_KINDS = frozenset(Kind) - {Kind.LINE_BREAK, Kind.PHONE, Kind.NUMBER}


def parse_mobile_number(text: str) -> str | None:
    national_number = extract_national_number(text)
    return COUNTRY_CODE + national_number if MOBILE_NUMBER.fullmatch(national_number) else None


def extract_phone(tokens: list[Token]) -> str | None:
    """Return the first number with the lowest rank. Other numbers stay in the notes."""
    indexes = [
        index for index in find_indexes(tokens, Kind.PHONE) if not is_order_id(tokens, index)
    ]
    if not indexes:
        return None
    phone = tokens[min(indexes, key=lambda index: rank_phone(tokens, index))]
    # The kind is kept, because the name extractor looks beside the phone number.
    consume_tokens([phone], Kind.PHONE)
    return parse_mobile_number(phone.value)


def is_order_id(tokens: list[Token], index: int) -> bool:
    previous_keys = [token.key for token in tokens[max(index - 2, 0) : index]]
    return previous_keys in (["order", "#"], ["طلب", "#"])


def rank_phone(tokens: list[Token], index: int) -> int:
    """Return the rank of a label in parentheses after the number, or of the nearest before it."""
    label_indexes = [index + 2] if is_trailing_label(tokens, index + 2) else []
    boundary_index = skip_kinds(tokens, index - 1, CONTEXT_KINDS, step=-1)
    for label_index in range(index - 1, boundary_index, -1):
        if not is_trailing_label(tokens, label_index):
            label_indexes.append(label_index)
    labels = (tokens[label_index] for label_index in label_indexes)
    return next((label.rank for label in labels if label.kind in LABEL_KINDS and label.rank), 0)


def is_trailing_label(tokens: list[Token], index: int) -> bool:
    """Match the label in "55550142 (driver)"."""
    return (
        get_token(tokens, index).kind in LABEL_KINDS
        and get_token(tokens, index - 1).key == "("
        and get_token(tokens, index - 2).kind is Kind.PHONE
    )

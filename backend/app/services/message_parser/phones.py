"""Selection of the customer's mobile number."""

from app.core.phone_numbers import COUNTRY_CODE, MOBILE_NUMBER, extract_national_number
from app.services.message_parser.tokens import Kind, Token, consume_tokens, find_indexes, skip_kinds

RECIPIENT_RANK, DEFAULT_RANK, SECONDARY_RANK = range(3)
CONTEXT_KINDS = frozenset(Kind) - {Kind.LINE_BREAK, Kind.PHONE, Kind.NUMBER}


def parse_mobile_number(text: str) -> str | None:
    national_number = extract_national_number(text)
    return COUNTRY_CODE + national_number if MOBILE_NUMBER.fullmatch(national_number) else None


def extract_phone(tokens: list[Token]) -> str | None:
    """Return the recipient's number, otherwise the first. Other numbers stay in the notes."""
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
    context = tokens[skip_kinds(tokens, index - 1, CONTEXT_KINDS, step=-1) + 1 : index]
    for token in reversed(context):
        if token.kind is Kind.RECIPIENT_LABEL or token.value == "recipient":
            return RECIPIENT_RANK
        if token.kind is Kind.SECONDARY_CONTACT:
            return SECONDARY_RANK
    return DEFAULT_RANK

"""The cash to collect on delivery."""

import re
from dataclasses import dataclass
from decimal import Decimal

from app.core.money import PLAIN_AMOUNT, ZERO_KWD
from app.schemas.orders import MAX_COD_KWD
from app.services.message_parser.spelling import build_phrase_keys
from app.services.message_parser.tokens import (
    Kind,
    Token,
    consume_tokens,
    find_indexes,
    get_token,
    is_attached,
    skip_kinds,
)
from app.services.message_parser.vocabulary.payments import (
    CASH_RANK,
    EXCLUDED_RANK,
    ITEM_UNITS,
    PRICE_RANK,
    SUM_RANK,
)

LABEL_GAP_KINDS = frozenset({Kind.PUNCTUATION, Kind.FILLER, Kind.CURRENCY})
LABEL_KINDS = LABEL_GAP_KINDS | {Kind.AMOUNT_LABEL}
DECIMAL_COMMAS = frozenset({",", "،", "٬"})
FILS_KWD = "0.001"
ITEM_UNIT_KEYS = build_phrase_keys(ITEM_UNITS)
# Three decimal places are fils, so the number is money without a currency or a label.
FILS_NOTATION = re.compile(r"[0-9]{1,3}\.[0-9]{3}")
# In "1,250", the comma can be a decimal mark or a thousands separator.
AMBIGUOUS_COMMA = re.compile(r"[1-9][0-9]{0,2}[,،٬][0-9]{3}")
MAX_ADDEND_TOKEN_COUNT = 8


@dataclass(frozen=True, slots=True)
class Amount:
    value_kwd: Decimal
    rank: int
    start: int
    end: int
    is_ambiguous: bool


def extract_cod(tokens: list[Token]) -> Decimal | None:
    """Return the amount with the strongest label, unless it is prepaid, ambiguous or tied."""
    amounts = find_amounts(tokens)
    if not amounts:
        return None
    best_rank = min(amount.rank for amount in amounts)
    max_rank = CASH_RANK if find_indexes(tokens, Kind.PREPAID) else PRICE_RANK
    best_amounts = [amount for amount in amounts if amount.rank == best_rank]
    if best_rank > max_rank or len({amount.value_kwd for amount in best_amounts}) > 1:
        return None
    if any(amount.is_ambiguous for amount in best_amounts):
        return None
    for amount in best_amounts:
        consume_tokens(tokens[amount.start : amount.end])
    return best_amounts[0].value_kwd.quantize(ZERO_KWD)


def find_amounts(tokens: list[Token]) -> list[Amount]:
    amounts: list[Amount] = []
    previous_end = 0
    start_kinds = Kind.NUMBER, Kind.NUMBER_WORD, Kind.FIXED_AMOUNT, Kind.CURRENCY
    for index in find_indexes(tokens, *start_kinds):
        if index >= previous_end and (amount := read_amount(tokens, index, previous_end)):
            previous_end = amount.end
            value_kwd = amount.value_kwd
            if 0 < value_kwd <= MAX_COD_KWD and value_kwd == value_kwd.quantize(ZERO_KWD):
                amounts.append(amount)
    return amounts


def read_amount(tokens: list[Token], index: int, min_start: int) -> Amount | None:
    """A number is an amount only with a currency, a label or three decimal places."""
    quantity = read_quantity(tokens, index)
    if quantity is None:
        return None
    number, number_end = quantity
    value_kwd, end = read_units(tokens, number, number_end)
    start = max(find_label_start(tokens, index), min_start)
    has_unit = end > number_end or any(
        token.kind in {Kind.CURRENCY, Kind.FIXED_AMOUNT} for token in tokens[start:end]
    )
    is_item_count = not has_unit and get_token(tokens, end).key in ITEM_UNIT_KEYS
    if has_trailing_label(tokens, end):
        end += 1
    has_label = any(token.kind is Kind.AMOUNT_LABEL for token in tokens[start:end])
    if is_item_count or not (has_unit or has_label or FILS_NOTATION.fullmatch(tokens[index].key)):
        return None
    number_text = "".join(token.key for token in tokens[index:number_end])
    is_ambiguous = AMBIGUOUS_COMMA.fullmatch(number_text) is not None
    return Amount(value_kwd, rank_amount(tokens, start, index, end), start, end, is_ambiguous)


def rank_amount(tokens: list[Token], start: int, number_index: int, end: int) -> int:
    ranks = [token.rank for token in tokens[start:end] if token.kind is Kind.AMOUNT_LABEL]
    if not ranks and is_sum(tokens, start, number_index):
        return SUM_RANK
    previous = get_token(tokens, start - 1)
    has_own_label = any(token.kind is Kind.AMOUNT_LABEL for token in tokens[start:number_index])
    is_paid_or_fee = previous.kind is Kind.PREPAID or previous.value == "delivery"
    if (is_paid_or_fee and not has_own_label) or EXCLUDED_RANK in ranks:
        return EXCLUDED_RANK
    return min(ranks, default=PRICE_RANK)


def is_sum(tokens: list[Token], start: int, number_index: int) -> bool:
    follows_equals_sign = any(token.key == "=" for token in tokens[start:number_index])
    last_addend = tokens[max(start - MAX_ADDEND_TOKEN_COUNT, 0) : start]
    return follows_equals_sign and any(token.key == "+" for token in last_addend)


def find_label_start(tokens: list[Token], index: int) -> int:
    is_wrapped = (
        get_token(tokens, index - 1).key == "\n" and get_token(tokens, index - 2).key == ":"
    )
    return skip_kinds(tokens, index - 2 if is_wrapped else index - 1, LABEL_KINDS, step=-1) + 1


def has_trailing_label(tokens: list[Token], index: int) -> bool:
    """Whether the label at `index` ends an amount ("12 cash") rather than starts the next one."""
    label = get_token(tokens, index)
    next_token = get_token(tokens, skip_kinds(tokens, index + 1, LABEL_GAP_KINDS))
    is_label = label.kind is Kind.AMOUNT_LABEL and label.rank != EXCLUDED_RANK
    return is_label and next_token.kind is not Kind.NUMBER


def read_quantity(tokens: list[Token], index: int) -> tuple[Decimal, int] | None:
    """Return the number at `index`, and the index after it."""
    token, next_token = tokens[index], get_token(tokens, index + 1)
    # A currency without a number is a quantity only in "دينار ونص".
    if token.kind is Kind.CURRENCY and next_token.kind is not Kind.FRACTION:
        return None
    # The digits after the comma in "1,250.500" are not a quantity of their own.
    if starts_comma_number(tokens, index - 2):
        return None
    number, end = token.value, index + 1
    if starts_comma_number(tokens, index):
        number, end = f"{number}.{tokens[index + 2].value}", index + 3
    elif is_attached(tokens, index) and tokens[index - 1].key == ".":
        number = number if is_attached(tokens, index - 1) else f".{number}"
    return (Decimal(number), end) if PLAIN_AMOUNT.fullmatch(number) else None


def starts_comma_number(tokens: list[Token], index: int) -> bool:
    """Whether the three tokens from `index` form one number, such as "12,5"."""
    return (
        get_token(tokens, index).kind is Kind.NUMBER
        and get_token(tokens, index + 1).key in DECIMAL_COMMAS
        and is_attached(tokens, index + 2)
        and tokens[index + 2].kind is Kind.NUMBER
    )


def read_units(tokens: list[Token], value: Decimal, index: int) -> tuple[Decimal, int]:
    """Apply the currency and fractions from `index`: "ونص دينار", "دنانير و250 فلس"."""
    if get_token(tokens, index).kind is Kind.FRACTION:
        value, index = value + Decimal(tokens[index].value), index + 1
    unit = get_token(tokens, index)
    if unit.kind is Kind.CURRENCY:
        value, index = value * Decimal(unit.value), index + 1
    elif unit.kind is Kind.PART_LABEL and unit.key == "د":
        # Without a floor number after it, د abbreviates دينار.
        index += 1
    if get_token(tokens, index).kind is Kind.FRACTION:
        return value + Decimal(tokens[index].value), index + 1
    fils_index = skip_kinds(tokens, index, {Kind.AND}, limit=1)
    fils, fils_unit = get_token(tokens, fils_index), get_token(tokens, fils_index + 1)
    if fils.kind is Kind.NUMBER and fils_unit.kind is Kind.CURRENCY and fils_unit.value == FILS_KWD:
        return value + Decimal(fils.value) * Decimal(FILS_KWD), fils_index + 2
    return value, index

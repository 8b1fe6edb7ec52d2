"""Address parts whose value is a number: "ق4", "Building No. 12", "7th floor"."""

from dataclasses import dataclass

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
    reserve_for_notes,
    skip_kinds,
)

NUMERIC_KINDS = frozenset({Kind.NUMBER, Kind.NUMBER_WORD, Kind.ORDINAL})
MAX_BLOCK_DIGITS = 3
MAX_PART_DIGITS = 6
# "Area 3" means block 3, unless the message also has a block label.
AREA_AS_BLOCK_RANK = 2
# Two different values for one of these fields mean two addresses, or an unmarked correction.
SINGLE_VALUE_FIELDS = frozenset({"block", "street"})


@dataclass(slots=True)
class NumberedPart:
    field: str
    value: str
    rank: int
    span: list[Token]


def extract_numbered_parts(text: str, tokens: list[Token]) -> dict[str, str]:
    """Return values by field name. Unused candidates stay in the notes."""
    candidates_by_field: dict[str, list[NumberedPart]] = {}
    for index in find_indexes(tokens, Kind.PART_LABEL, Kind.AREA_LABEL):
        if part := read_part(text, tokens, index):
            if tokens[index].key == "ش" and expects_apartment(candidates_by_field):
                part.field = "apartment"
            reserve_for_notes(part.span, Kind.ADDRESS_PART)
            if follows_correction(tokens, index):
                candidates_by_field.pop(part.field, None)
            candidates_by_field.setdefault(part.field, []).append(part)

    values: dict[str, str] = {}
    for field, candidates in candidates_by_field.items():
        part = select_part(candidates)
        if part is None:
            continue
        if field == "block" and not part.value.isdecimal():
            # An order's block is digits only, so "block 1B" also stays in the notes.
            values[field] = "".join(filter(str.isdecimal, part.value))
        else:
            values[field] = part.value
            consume_tokens(part.span, Kind.ADDRESS_PART)
    return values


def follows_correction(tokens: list[Token], index: int) -> bool:
    """Match the second label in "block 3, I mean block 4"."""
    previous_index = skip_kinds(tokens, index - 1, SEPARATORS, step=-1)
    return get_token(tokens, previous_index).kind is Kind.CORRECTION


def expects_apartment(candidates_by_field: dict[str, list[NumberedPart]]) -> bool:
    """After the street and the building of one address, ش abbreviates شقة instead of شارع."""
    has_one_address = len(candidates_by_field.get("block", ())) <= 1
    return has_one_address and {"street", "building"} <= candidates_by_field.keys()


def select_part(candidates: list[NumberedPart]) -> NumberedPart | None:
    if len(candidates) == 1:
        return candidates[0]
    best = min(candidates, key=lambda part: part.rank)
    has_conflict = any(part.rank == best.rank and part.value != best.value for part in candidates)
    return None if has_conflict and best.field in SINGLE_VALUE_FIELDS else best


def read_part(text: str, tokens: list[Token], index: int) -> NumberedPart | None:
    label = tokens[index]
    field, rank = label.value, label.rank
    if field == "area":
        field, rank = "block", AREA_AS_BLOCK_RANK
    elif label.kind is not Kind.PART_LABEL:
        return None

    value_index = find_value_index(tokens, index)
    has_next_value = is_part_value(tokens, value_index, field)
    if has_leading_value(tokens, index, has_next_value):
        span = tokens[index - 1 : index + 1]
        return NumberedPart(field, strip_leading_zeros(span[0].value), rank, span)
    if has_next_value and not (field == "street" and is_avenue_number(tokens, value_index)):
        end = find_suffix_end(tokens, value_index + 1, field)
        suffix = text[tokens[value_index].end : tokens[end - 1].end]
        value = strip_leading_zeros(tokens[value_index].value) + suffix
        return NumberedPart(field, value, rank, tokens[index:end])
    if field == "floor" and get_token(tokens, value_index).key == "g":
        return NumberedPart(field, "ground", rank, tokens[index : value_index + 1])
    if field in {"apartment", "building"} and is_lettered_unit(tokens, value_index):
        span = tokens[index : value_index + 2]
        return NumberedPart(field, get_source_text(text, span[-2:]), rank, span)
    return None


def strip_leading_zeros(number: str) -> str:
    return number.lstrip("0") or "0"


def is_part_value(tokens: list[Token], index: int, field: str) -> bool:
    token = get_token(tokens, index)
    if token.kind not in NUMERIC_KINDS:
        return field == "floor" and token.kind is Kind.FLOOR_NAME
    is_amount = get_token(tokens, index + 1).kind is Kind.CURRENCY and get_token(
        tokens, find_value_index(tokens, index + 1)
    ).kind not in {Kind.NUMBER, Kind.FRACTION}
    max_digits = MAX_BLOCK_DIGITS if field == "block" else MAX_PART_DIGITS
    return token.value.isdigit() and len(token.value) <= max_digits and not is_amount


def has_leading_value(tokens: list[Token], index: int, has_next_value: bool) -> bool:
    """Accept "7th floor", "ثاني دور" and "24 Lane", but not "second house" or "ثاني شارع"."""
    label, previous = tokens[index], get_token(tokens, index - 1)
    if label.value == "area" or not is_part_value(tokens, index - 1, label.value):
        return False
    if len(label.key) == 1 or not (label.value == "floor" or label.key.isascii()):
        return False
    if label.value in {"building", "apartment"} and previous.kind is not Kind.NUMBER:
        return False
    if previous.kind in {Kind.ORDINAL, Kind.FLOOR_NAME} or not has_next_value:
        return True
    # In "12 block 3 street", the last label has no number after it, so every number leads.
    end = skip_kinds(tokens, index, {Kind.PART_LABEL, Kind.NUMBER})
    return tokens[end - 1].kind is Kind.PART_LABEL and get_token(tokens, end).key in {"", "\n", ","}


def is_avenue_number(tokens: list[Token], index: int) -> bool:
    """In "Amman St. 24 Lane", 24 belongs to the lane."""
    if get_token(tokens, index + 1).value != "avenue" or not tokens[index + 1].key.isascii():
        return False
    return not is_part_value(tokens, find_value_index(tokens, index + 1), "avenue")


def find_suffix_end(tokens: list[Token], index: int, field: str) -> int:
    """Extend a number over an attached letter (27B), or a building's second number (26/17)."""
    if not is_attached(tokens, index):
        return index
    suffix = tokens[index]
    if suffix.end - suffix.start == 1 and suffix.key.isalpha():
        next_kind = get_token(tokens, find_value_index(tokens, index)).kind
        is_label = suffix.kind is Kind.PART_LABEL and next_kind in {*NUMERIC_KINDS, Kind.FLOOR_NAME}
        return index if is_label or suffix.key in {"ش", "ت"} else index + 1
    is_range = field == "building" and suffix.key in {"-", "/"} and is_attached(tokens, index + 1)
    if is_range and tokens[index + 1].kind is Kind.NUMBER:
        return index + 2 if is_part_value(tokens, index + 1, field) else index
    return index


def is_lettered_unit(tokens: list[Token], index: int) -> bool:
    """Whether a value such as B2 starts at `index`."""
    return (
        get_token(tokens, index).key in {"a", "b", "c", "d", "e", "f", "g"}
        and is_attached(tokens, index + 1)
        and tokens[index + 1].kind is Kind.NUMBER
        and is_part_value(tokens, index + 1, "apartment")
    )

"""Spans that look like order fields but describe something else. They are kept as notes."""

from app.services.message_parser.tokens import (
    SEPARATORS,
    Kind,
    Token,
    find_indexes,
    find_value_index,
    get_token,
    is_attached,
    reserve_for_notes,
    skip_kinds,
)

MAX_SPAN_LENGTH = 60
ALL_KINDS = frozenset(Kind)
DESTINATION_KINDS = frozenset({Kind.TO, Kind.RECIPIENT_LABEL})
ORIGIN_KINDS = ALL_KINDS - DESTINATION_KINDS
SINGLE_LINE_ORIGIN_KINDS = frozenset({Kind.PART_LABEL, Kind.NUMBER, Kind.PUNCTUATION})
AREA_PREFIX_KINDS = SEPARATORS | {Kind.FROM, Kind.AREA_LABEL, Kind.IN, Kind.VENUE}
SENDER_KINDS = frozenset({Kind.WORD, Kind.PUNCTUATION, Kind.PHONE_LABEL, Kind.NUMBER_LABEL})
LANDMARK_KINDS = frozenset(
    {Kind.WORD, Kind.AREA, Kind.VENUE, Kind.COMPLEX, Kind.FILLER, Kind.REGION, Kind.ORDINAL}
)


def exclude_spans(tokens: list[Token]) -> None:
    area_indexes = find_indexes(tokens, Kind.AREA)
    trigger_kinds = Kind.REFERENCE_LABEL, Kind.SENDER_LABEL, Kind.FROM, Kind.NEGATION, Kind.LANDMARK
    for index in find_indexes(tokens, *trigger_kinds):
        match tokens[index].kind:
            case Kind.REFERENCE_LABEL:
                end = find_reference_end(tokens, index)
            case Kind.SENDER_LABEL:
                end = find_sender_end(tokens, index)
            case Kind.FROM:
                end = find_origin_end(tokens, index, area_indexes)
            case Kind.NEGATION:
                end = find_negation_end(tokens, index)
            case Kind.LANDMARK:
                end = find_landmark_end(tokens, index, area_indexes)
            case _:
                # An earlier span contains this token.
                continue
        reserve_for_notes(tokens[index:end])


def find_reference_end(tokens: list[Token], start: int) -> int:
    """A PACI or order number can look like a phone number, and "sector B2" like a block."""
    index = find_value_index(tokens, start)
    value = get_token(tokens, index)
    if value.kind in {Kind.PHONE, Kind.NUMBER}:
        return index + 1
    if len(value.key) == 1 and value.key.isalpha():
        return index + 2 if is_attached(tokens, index + 1) else index + 1
    return start + 1


def find_sender_end(tokens: list[Token], start: int) -> int:
    end = skip_kinds(tokens, start + 1, SENDER_KINDS | {Kind.NAME_LABEL})
    return end + 1 if get_token(tokens, end).kind is Kind.PHONE else end


def find_origin_end(tokens: list[Token], start: int, area_indexes: list[int]) -> int:
    """The text after "from" is a pickup address only if the message has a second area."""
    if not area_indexes:
        return start
    area_index = skip_kinds(tokens, start + 1, AREA_PREFIX_KINDS)
    starts_with_area = get_token(tokens, area_index).kind is Kind.AREA
    end = skip_kinds(tokens, start + 1, ORIGIN_KINDS, limit=MAX_SPAN_LENGTH)
    if get_token(tokens, end).kind in DESTINATION_KINDS and area_indexes[-1] > end:
        origin_kinds = {token.kind for token in tokens[start:end]}
        # In "أنا من الرقة ق2، التوصيل الظهر", the only address is the destination.
        if Kind.PART_LABEL in origin_kinds and not has_address_after(tokens, end):
            return start
        return end if origin_kinds & {Kind.AREA, Kind.PHONE} else start
    if starts_with_area and area_indexes[0] < start and is_destination(tokens, area_indexes[0]):
        return skip_kinds(tokens, area_index + 1, SINGLE_LINE_ORIGIN_KINDS, limit=MAX_SPAN_LENGTH)
    return start


def has_address_after(tokens: list[Token], index: int) -> bool:
    return any(
        token.value in {"block", "street"} or (token.kind is Kind.AREA and not token.is_ambiguous)
        for token in tokens[index : index + MAX_SPAN_LENGTH]
    )


def is_destination(tokens: list[Token], area_index: int) -> bool:
    """Distinguish "to Salwa from Jabriya" from the person in "Salwa from Jabriya"."""
    next_index = skip_kinds(tokens, area_index + 1, SEPARATORS)
    previous_index = skip_kinds(tokens, area_index - 1, SEPARATORS, step=-1)
    return (
        not tokens[area_index].is_ambiguous
        or get_token(tokens, next_index).kind is Kind.PART_LABEL
        or get_token(tokens, previous_index).kind in {Kind.TO, Kind.AREA_LABEL, Kind.NUMBER}
    )


def find_negation_end(tokens: list[Token], start: int) -> int:
    """Cover "not Salmiya" and "not block 4"."""
    index = skip_kinds(tokens, start + 1, {Kind.IN, Kind.TO})
    kind = get_token(tokens, index).kind
    if kind is Kind.PART_LABEL and get_token(tokens, index + 1).kind is Kind.NUMBER:
        return index + 2
    return index + 1 if kind is Kind.AREA else start


def find_landmark_end(tokens: list[Token], start: int, area_indexes: list[int]) -> int:
    index = find_value_index(tokens, start)
    first = get_token(tokens, index)
    if first.kind is Kind.PART_LABEL:
        index = find_value_index(tokens, index)
        if get_token(tokens, index).kind is Kind.NUMBER:
            return index + 1
    end = skip_kinds(tokens, index, LANDMARK_KINDS)
    ends_with_first_area = end - 1 > index and area_indexes[:1] == [end - 1]
    if not ends_with_first_area or get_token(tokens, end).value != "block":
        return end
    # The area starts the address in "near the mosque Rawda block 4", but not in "جمعية الروضة ق4".
    previous = tokens[end - 2]
    return end if previous.kind is Kind.VENUE and not previous.key.isascii() else end - 1

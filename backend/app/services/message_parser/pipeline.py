"""The order of the parser's steps. Each extractor sees only the tokens that earlier ones left."""

from app.core.text import convert_to_western_digits
from app.services.message_parser.amounts import extract_cod
from app.services.message_parser.areas import extract_area
from app.services.message_parser.cleaning import clean_message
from app.services.message_parser.exclusions import exclude_spans
from app.services.message_parser.implied_block import insert_implied_block_label
from app.services.message_parser.named_parts import extract_named_parts
from app.services.message_parser.names import (
    extract_labelled_name,
    extract_unlabelled_name,
    validate_name,
)
from app.services.message_parser.notes import collect_notes
from app.services.message_parser.numbered_parts import extract_numbered_parts
from app.services.message_parser.phones import extract_phone, parse_mobile_number
from app.services.message_parser.pins import MAP_LOCATION, extract_pin
from app.services.message_parser.result import ParsedMessage
from app.services.message_parser.tagging import tag_tokens
from app.services.message_parser.tokenizer import split_tokens
from app.services.message_parser.tokens import Kind, Token


def parse_message(text: str) -> ParsedMessage:
    """Extract order fields from `text`. Pure, deterministic, and linear in the length of `text`."""
    message = clean_message(text)
    tokens = tag_tokens(split_tokens(message.text))
    exclude_spans(tokens)
    insert_implied_block_label(tokens)

    drop_lat, drop_lng = extract_pin(tokens)
    phone = extract_phone(tokens)
    # Names of people and streets go before the area, because they can contain an area's name.
    name = extract_labelled_name(message.text, tokens)
    numbered_parts = extract_numbered_parts(message.text, tokens)
    cod_kwd = extract_cod(tokens)
    address_parts = extract_named_parts(message.text, tokens, numbered_parts)
    area = extract_area(tokens)
    name = name or extract_unlabelled_name(message.text, tokens)

    if message.sender:
        # WhatsApp shows an unsaved contact as a phone number, or as "~ Name".
        phone = phone or parse_mobile_number(message.sender)
        name = name or validate_name(message.sender.removeprefix("~").strip())

    return ParsedMessage(
        customer_name=name,
        customer_phone=phone,
        area=area,
        **{field: convert_to_western_digits(value) for field, value in address_parts.items()},
        notes=collect_notes(message.text, tokens),
        cod_kwd=cod_kwd,
        drop_lat=drop_lat,
        drop_lng=drop_lng,
        has_address=bool(area or drop_lat) or any(map(is_address_token, tokens)),
    )


def is_address_token(token: Token) -> bool:
    if token.kind is Kind.LOCATION:
        return MAP_LOCATION.search(token.value) is not None
    return token.kind is Kind.ADDRESS_PART or (token.kind is Kind.AREA and not token.is_ambiguous)

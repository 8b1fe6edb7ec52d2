"""Splitting of a message into words, numbers, phone numbers, links and separators."""

import re

from app.core.text import convert_to_western_digits
from app.services.message_parser.lexicon import AREA_IDS_BY_KEY, TERMS_BY_KEY, find_term
from app.services.message_parser.spelling import build_word_key
from app.services.message_parser.tokens import Kind, Token
from app.services.message_parser.vocabulary.conversation import EXACT_SPELLINGS

BLOCK_ABBREVIATION = "ق"
# Digit group lengths in which people write an 8-digit number.
PHONE_GROUPINGS = ("8", "44", "35", "53", "26", "332", "323", "233", "422", "2222")
NATIONAL_NUMBER = "|".join(
    r"(?:[^\S\n]|[-\u2010-\u2015]| - )".join(f"[0-9]{{{length}}}" for length in grouping)
    for grouping in PHONE_GROUPINGS
)
ARABIZI_TERMS = "|".join(
    sorted((key for key in TERMS_BY_KEY if key.isalnum() and not key.isalpha()), reverse=True)
)
ARABIC_LETTER = r"[\u0621-\u065f\u0670-\u06d3\ufb50-\ufdf2\ufe70-\ufefc]"
# The first alternative that matches wins; the first four are the most frequent. An `alphanumeric`
# run may be one Arabizi word, so it excludes 0, 1 and 4, which never stand for letters.
TOKEN_PATTERN = re.compile(
    rf"""
    (?=[^ ])(?:
      (?P<plain_word>[a-z]++(?=[ ,\n]|$))
    | (?P<arabic_word>(?:(?:ال|لل|[بلو])?عبد[ ](?=ال))?{ARABIC_LETTER}+)
    | (?P<line_break>\n)
    | (?P<symbol>[^\w\s+(])
    | (?=[0-9+(])(?:
        (?P<coordinates>[0-9]{{2}}\.[0-9]{{3,20}}(?:[ ]?[,،][ ]?|[ ])[0-9]{{2}}\.[0-9]{{4,20}}
          | [0-9]{{2}}\.[0-9]{{2,20}},[ ]?4[678]\.[0-9]{{2,20}})
      | (?P<phone>(?:\(?(?:\+[ ]?|00)?965\)?[\s-]{{0,3}})?
          (?=[569])(?:{NATIONAL_NUMBER.replace(" ", "[ ]")}|[0-9]{{4}}\.[0-9]{{4}})
          (?![0-9]|\.[0-9]{{1,3}}\b))
      | (?P<foreign_phone>(?:\+|00)(?!965)[1-9][0-9]{{0,2}}(?:[ -]?[0-9]){{8,10}}(?![0-9]))
      | (?P<time>[0-9]{{1,2}}:[0-9]{{2}}(?![0-9])(?:[ ]?(?:[ap]m|[صم])\b)?)
      | (?P<ordinal>[0-9]{{0,2}}(?:1st|2nd|3rd|[0-9]th)(?![a-z0-9]))
    )
    | (?P<link>(?:https?://|www\.|geo:|waze://|(?:maps\.[a-z.]{{3,20}}|goo\.gl|(?:google|waze)\.com)/)\S+)
    | (?P<alphanumeric>(?<![a-z0-9])(?=[0-9]{{1,2}}[a-z]|[a-z]{{1,15}}[0-9])
        (?![a-z0-9]{{0,20}}(?:[014]|[0-9]{{3}}|[0-9][.,][0-9]))[a-z0-9]{{3,20}}(?![a-z0-9]))
    | (?P<arabizi_term>(?=[a-z8][a-z]{{0,5}}[368])(?:{ARABIZI_TERMS}))
    | (?P<number>[0-9]+(?:\.[0-9]{{1,7}}(?![0-9]))?)
    | (?P<word>[a-zà-öø-ž]+(?:['’`][a-z]+)*|[^\W\d_]+)
    | (?P<punctuation>\S)
    )""",
    re.VERBOSE | re.IGNORECASE,
)
ALPHANUMERIC_PIECE = re.compile(
    rf"(?P<word>{ARABIZI_TERMS}|[a-z]+)|(?P<number>[0-9]+)", re.IGNORECASE
)
KINDS_BY_GROUP: dict[str | None, Kind] = {
    "link": Kind.LOCATION,
    "coordinates": Kind.LOCATION,
    "phone": Kind.PHONE,
    "foreign_phone": Kind.LITERAL,
    "time": Kind.LITERAL,
    "number": Kind.NUMBER,
    "line_break": Kind.LINE_BREAK,
    "symbol": Kind.PUNCTUATION,
    "punctuation": Kind.PUNCTUATION,
}


def split_tokens(text: str) -> list[Token]:
    # The conversion preserves offsets, so tokens index the writer's own spelling in `text`.
    western_text = convert_to_western_digits(text)
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(western_text):
        group = match.lastgroup
        if group == "alphanumeric":
            tokens += split_alphanumeric(match)
        elif group == "arabic_word" and match[0].endswith(BLOCK_ABBREVIATION):
            tokens += split_block_abbreviation(build_token(match))
        else:
            tokens.append(build_token(match))
    return tokens


def split_block_abbreviation(word: Token) -> list[Token]:
    """Separate an area from a block label typed without a space, as in السالميةق4."""
    area_key = word.key.removesuffix(BLOCK_ABBREVIATION)
    if area_key not in AREA_IDS_BY_KEY:
        return [word]
    return [
        Token(Kind.WORD, area_key, word.start, word.end - 1),
        Token(Kind.WORD, BLOCK_ABBREVIATION, word.end - 1, word.end),
    ]


def split_alphanumeric(match: re.Match[str]) -> list[Token]:
    """Split labels from their numbers (q2sh5), but keep an Arabizi word (7awalli) whole."""
    word = build_token(match)
    pieces = list(map(build_token, ALPHANUMERIC_PIECE.finditer(match.string, *match.span())))
    piece_keys = [piece.key for piece in pieces if piece.kind is Kind.WORD]
    if all(key in TERMS_BY_KEY for key in piece_keys) and pieces[-1].kind is Kind.NUMBER:
        return pieces
    if find_term(word.key) or any(len(key) > 1 and key not in TERMS_BY_KEY for key in piece_keys):
        return [word]
    return pieces


def build_token(match: re.Match[str]) -> Token:
    text = match[0]
    start, end = match.span()
    group = match.lastgroup
    if group in KINDS_BY_GROUP:
        return Token(KINDS_BY_GROUP[group], text, start, end, text)
    if group == "ordinal":
        return Token(Kind.ORDINAL, text, start, end, text[: -len("th")])
    return Token(EXACT_SPELLINGS.get(text, Kind.WORD), build_word_key(text), start, end)

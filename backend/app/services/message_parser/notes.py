"""The text that no extractor consumed, in the writer's own spelling."""

from itertools import groupby

from app.services.message_parser.tokens import SEPARATORS, Kind, Token, get_source_text, skip_kinds

TRIMMED_KINDS = SEPARATORS | {Kind.GREETING, Kind.NOTE_LABEL}
# At the end of a fragment, these introduced a value that was extracted.
DANGLING_KINDS = TRIMMED_KINDS | {
    Kind.PHONE_LABEL,
    Kind.NUMBER_LABEL,
    Kind.AND,
    Kind.IN,
    Kind.TO,
    Kind.RECIPIENT_LABEL,
}
# A fragment made only of these has no information.
EMPTY_KINDS = DANGLING_KINDS | {
    *(Kind.FILLER, Kind.FROM, Kind.REGION, Kind.AREA_LABEL, Kind.GOVERNORATE_LABEL),
    Kind.NAME_LABEL,
}


def collect_notes(text: str, tokens: list[Token]) -> str | None:
    """Return one line for each run of unconsumed tokens."""
    runs = groupby(tokens, key=lambda token: token.is_consumed or token.key == "\n")
    fragments = [format_fragment(text, list(run)) for is_gap, run in runs if not is_gap]
    return "\n".join(filter(None, fragments)) or None


def is_empty_token(token: Token) -> bool:
    # A governorate is left unconsumed only if no area was found, and then it is the only hint.
    is_governorate = token.kind is Kind.REGION and bool(token.value)
    return token.kind in EMPTY_KINDS and not is_governorate


def is_blank_form_field(run: list[Token]) -> bool:
    """Match a label without a value, such as "Avenue: -"."""
    kinds = [token.kind for token in run if token.kind is not Kind.PUNCTUATION]
    return kinds == [Kind.PART_LABEL] and any(token.key == ":" for token in run)


def format_fragment(text: str, run: list[Token]) -> str:
    if is_blank_form_field(run) or all(map(is_empty_token, run)):
        return ""
    ends_line = text[run[-1].end : run[-1].end + 1] in {"", "\n"}
    trailing_kinds = TRIMMED_KINDS if ends_line else DANGLING_KINDS
    start = skip_kinds(run, 0, TRIMMED_KINDS, limit=len(run))
    end = skip_kinds(run, len(run) - 1, trailing_kinds, step=-1, limit=len(run)) + 1
    # Trimming must not unbalance parentheses.
    keys = [token.key for token in run[start:end]]
    if "(" in keys and end < len(run) and run[end].key == ")":
        end += 1
    if ")" in keys and start > 0 and run[start - 1].key == "(":
        start -= 1
    return get_source_text(text, run[start:end])

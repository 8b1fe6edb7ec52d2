"""Removal of what a chat app adds to copied text."""

import re
from dataclasses import dataclass

from app.core.text import strip_invisible_characters

# Control characters, lone surrogates, emoji selectors and code marks.
IGNORED_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff\ufe0f\u20e3]|```")
# Between two digits, an asterisk is a multiplication sign.
BOLD_MARK = re.compile(r"\*(?:(?<!\d\*)|(?!\d))")
LIST_MARKER = re.compile(r"^\d{1,2}(?:[.)]| ?-)(?: |(?=[^\W\d]))", re.MULTILINE)
DATE = r"\d{1,4}[/.-]\d{1,2}(?:[/.-]\d{1,4})?"
TIME = r"\d{1,2}[:.]\d\d(?:[:.]\d\d)?(?:\s?(?:[ap]\.?m\.?|[صم]))?"
TIMESTAMP = rf"(?:{DATE}[,،]?\s{{1,2}}{TIME}|{TIME}(?:[,،]?\s{{1,2}}{DATE})?)"
# iOS and WhatsApp Web write "[timestamp] Sender:"; an Android export writes "timestamp - Sender:".
CHAT_HEADER = re.compile(
    rf"(?:\[{TIMESTAMP}\]|^{DATE}[,،]?\s{TIME}\s-)(?:([^:\n]{{1,40}}):(?!//))?",
    re.IGNORECASE | re.MULTILINE,
)


@dataclass(frozen=True, slots=True)
class CleanMessage:
    text: str
    # None unless all headers name one sender, since a second sender may be the merchant.
    sender: str | None


def clean_message(text: str) -> CleanMessage:
    text = "\n".join(strip_invisible_characters(text).splitlines())
    text = BOLD_MARK.sub("", IGNORED_CHARACTERS.sub("", text))
    # A single numbered line is more likely a house number than a list.
    if "\n" in text and len(LIST_MARKER.findall(text)) > 1:
        text = LIST_MARKER.sub("", text)
    if ":" not in text:
        return CleanMessage(text, None)
    senders = {sender.strip() for sender in CHAT_HEADER.findall(text)}
    return CleanMessage(CHAT_HEADER.sub("\n", text), senders.pop() if len(senders) == 1 else None)

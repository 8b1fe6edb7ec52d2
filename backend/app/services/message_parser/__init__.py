"""Extraction of order fields from a chat message. See docs/message-parser.md."""

from app.services.message_parser.pipeline import parse_message
from app.services.message_parser.result import ParsedMessage

__all__ = ["ParsedMessage", "parse_message"]

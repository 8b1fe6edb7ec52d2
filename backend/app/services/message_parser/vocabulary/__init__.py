"""The parser's word lists. Phrases are comma-separated; case and the article are ignored."""

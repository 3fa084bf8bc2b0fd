import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

# Latin, Greek and Cyrillic accents, and apostrophes. Indic vowel signs are letters and stay.
IGNORED_CHARACTER_PATTERN = re.compile("[\u0300-\u036f'‘’ʼʻ`]")
# Letters that Unicode does not decompose, and an accent that is typed as an apostrophe.
REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe", "þ": "th", "´": ""}
)


def build_search_text(*values: str | None) -> str:
    """Join `values` and fold their case, accents, apostrophes and whitespace."""
    text = " ".join(filter(None, values)).casefold().translate(REPLACEMENTS)
    decomposed_text = unicodedata.normalize("NFKD", text)
    return " ".join(IGNORED_CHARACTER_PATTERN.sub("", decomposed_text).split())


def build_search_filter(search_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows whose `search_text`, from `build_search_text`, has every word of `query`."""
    words = build_search_text(query).split()
    return and_(true(), *(search_text.contains(word, autoescape=True) for word in words))

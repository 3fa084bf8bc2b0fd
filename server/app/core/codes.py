import re


def normalize_code(text: str) -> str:
    """Return a typed code in upper case, without spaces or separators."""
    return re.sub(r"[\W_]", "", text).upper()

# I and O are omitted, because they read as digits in a visit code.
SUFFIX_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ"


def format_code_suffix(terminal_index: int) -> str:
    """Return A, B, ..., Z, AA, AB, ... for `terminal_index` 0, 1, 2, ..."""
    prefix_index, letter_index = divmod(terminal_index, len(SUFFIX_ALPHABET))
    prefix = format_code_suffix(prefix_index - 1) if prefix_index else ""
    return prefix + SUFFIX_ALPHABET[letter_index]

import pytest
from sqlmodel import literal, select

from app.core.search import build_search_filter, build_search_text


@pytest.mark.parametrize(
    ("name", "query", "is_match"),
    [
        ("D'Arcy", "d’ar", True),
        ("D’Arcy", "darcy", True),
        ("José Núñez", "jose", True),
        ("José Núñez", "  NUNEZ   jo ", True),
        ("Łukasz Søren Weiß", "lukasz soren weiss", True),
        ("अनन्या", "अनन्या", True),
        ("किरण", "करण", False),
        ("Maya", "", True),
        ("Maya", "%", False),
        ("Maya", "m_ya", False),
        ("100% Ltd", "0%", True),
    ],
)
def test_search_folds_text_and_treats_wildcards_as_text(runtime, name, query, is_match):
    search_filter = build_search_filter(literal(build_search_text(name)), query)

    with runtime.open_transaction() as session:
        assert session.exec(select(search_filter)).one() is is_match

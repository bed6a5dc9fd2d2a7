"""Text matching for project and place search.

Case, accents and punctuation are ignored. A row stores its text as terms: for each word, the
text from that word to the end with the spaces removed. "D'Leedon Park" has the terms "dleedonpark",
"leedonpark" and "park", so one LIKE pattern finds a word start however the user spaces it.
"""

import re
import unicodedata
from typing import Annotated, NamedTuple

from fastapi import Query
from sqlalchemy import ColumnElement, Text, all_, and_, any_, bindparam, case, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

SearchText = Annotated[str, Query(alias="q", min_length=2, max_length=100)]

MAX_RESULT_COUNT = 20
# One edit of a shorter text matches nearly everything.
MIN_TYPO_LENGTH = 5
# The patterns grow with the square of the length, and normalization can lengthen a text 18-fold.
MAX_TYPO_LENGTH = 60
SYMBOL_WORDS = {"@": "at", "&": "and"}


class Searchable:
    """The columns that `build_text_match` reads; `build_search_columns` computes them."""

    name_key: Mapped[str] = mapped_column(Text)
    terms: Mapped[str] = mapped_column(Text)


class TextMatch(NamedTuple):
    condition: ColumnElement[bool]
    # 0 the whole name, 1 a name prefix, 2 word starts, 3 inside a word, 4 one typo.
    tier: ColumnElement[int]


TYPO_TIER = 4


def split_words(text: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return re.findall(r"[^\W_]+", unaccented)


def build_search_columns(name: str, *other_texts: str) -> dict[str, str]:
    terms: list[str] = []
    for text in (name, *other_texts):
        words = split_words(text)
        terms += ("".join(words[index:]) for index in range(len(words)))
        terms += (word for symbol, word in SYMBOL_WORDS.items() if symbol in text)
    return {"name_key": "".join(split_words(name)), "terms": " " + " ".join(terms)}


def list_typo_patterns(key: str) -> list[str]:
    """Return LIKE patterns for the terms that start with `key` after one edit."""
    variants = set()
    for index, char in enumerate(key):
        head, tail = key[:index], key[index + 1 :]
        variants |= {
            f"{head}{tail}",
            f"{head}_{tail}",
            f"{head}_{char}{tail}",
            f"{head}{tail[:1]}{char}{tail[1:]}",
        }
    return [f"% {variant}%" for variant in sorted(variants)]


def build_text_match(model: type[Searchable]) -> TextMatch:
    """Return how rows of `model` match the values that `build_text_parameters` gives."""
    has_word_starts = model.terms.like(all_(bindparam("word_patterns", type_=ARRAY(Text))))
    has_key = model.terms.like(bindparam("key_pattern"))
    # One edit leaves a half of the key intact; testing that first skips most rows cheaply.
    has_typo = and_(
        model.terms.like(any_(bindparam("half_patterns", type_=ARRAY(Text)))),
        model.terms.like(any_(bindparam("typo_patterns", type_=ARRAY(Text)))),
    )
    tier = case(
        (model.name_key == bindparam("key"), 0),
        (model.name_key.startswith(bindparam("key")), 1),
        (has_word_starts, 2),
        (has_key, 3),
        else_=TYPO_TIER,
    )
    return TextMatch(or_(has_word_starts, has_key, has_typo), tier)


def build_text_parameters(text: str) -> dict[str, object] | None:
    """Return None when `text` has no letter or digit."""
    # Words are alphanumeric, so they contain no LIKE wildcard.
    words = split_words(text)
    if not words:
        return None
    key = "".join(words)
    middle = len(key) // 2
    allows_typo = MIN_TYPO_LENGTH <= len(key) <= MAX_TYPO_LENGTH
    return {
        "key": key,
        "key_pattern": f"%{key}%",
        "word_patterns": [f"% {word}%" for word in words],
        "half_patterns": [f"%{key[:middle]}%", f"%{key[middle + 1 :]}%"] if allows_typo else [],
        "typo_patterns": list_typo_patterns(key) if allows_typo else [],
    }

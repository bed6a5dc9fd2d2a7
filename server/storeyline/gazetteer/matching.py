"""Text matching for project and place search.

Case, accents and punctuation are ignored. A row stores its text as terms: for each word, the
text from that word to the end with the spaces removed. "D'Leedon Park" has the terms "dleedonpark",
"leedonpark" and "park", so one LIKE pattern finds a word start however the user spaces it.
"""

import re
import unicodedata
from itertools import pairwise
from typing import Annotated, NamedTuple

from fastapi import Query
from sqlalchemy import ColumnElement, Text, all_, any_, bindparam, case
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

SearchText = Annotated[str, Query(alias="q", min_length=2, max_length=100)]

MAX_RESULT_COUNT = 20
# One edit of a shorter text matches nearly everything.
MIN_TYPO_LENGTH = 5
# The patterns grow with the square of the length, and normalization can lengthen a text 18-fold.
MAX_TYPO_LENGTH = 60
# A shorter text occurs inside many unrelated words.
MIN_INFIX_LENGTH = 4
# More parts give more selective fragment patterns, but each costs an index scan.
KEY_PART_COUNT = 4
# Users add these words to names that lack them.
OPTIONAL_WORDS = frozenset({"the", "at", "and", "condo", "condominium"})
# Only the abbreviations that are not prefixes, since a prefix such as "ave" matches already.
ABBREVIATIONS = {
    "bukit": "bt",
    "jalan": "jln",
    "kampong": "kg",
    "mount": "mt",
    "road": "rd",
    "saint": "st",
    "tanjong": "tg",
}
SYNONYMS = ABBREVIATIONS | {short: full for full, short in ABBREVIATIONS.items()}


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
        terms += (SYNONYMS[word] for word in words if word in SYNONYMS)
    name_words = split_words(name)
    # A search text loses its optional words, so "Treasure at Tampines" needs "treasuretampines".
    terms.append("".join(word for word in name_words if word not in OPTIONAL_WORDS))
    return {"name_key": "".join(name_words), "terms": " " + " ".join(dict.fromkeys(terms))}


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
    has_infix = model.terms.like(bindparam("infix_pattern"))
    has_typo = model.terms.like(any_(bindparam("typo_patterns", type_=ARRAY(Text))))
    # Both leave most of the key intact; testing that first skips most rows cheaply.
    has_fragment = model.terms.like(any_(bindparam("fragment_patterns", type_=ARRAY(Text))))
    # Implied by the rest of the condition, in the form that the trigram index serves.
    is_candidate = model.terms.like(any_(bindparam("index_patterns", type_=ARRAY(Text))))
    tier = case(
        (model.name_key == bindparam("name_key"), 0),
        (model.name_key.startswith(bindparam("name_key")), 1),
        (has_word_starts, 2),
        (has_infix, 3),
        else_=TYPO_TIER,
    )
    is_match = has_word_starts | (has_fragment & (has_infix | has_typo))
    return TextMatch(is_candidate & is_match, tier)


def list_fragment_patterns(key: str) -> list[str]:
    """Return LIKE patterns of which one matches any term that holds `key` or a typo of it.

    Each pattern omits one part of `key`, and the next character, which a transposition changes.
    """
    if len(key) < MIN_INFIX_LENGTH:
        return []
    if len(key) < MIN_TYPO_LENGTH:
        return [f"%{key}%"]
    bounds = [len(key) * index // KEY_PART_COUNT for index in range(KEY_PART_COUNT + 1)]
    return [f"% {key[:start]}%{key[end + 1 :]}%" for start, end in pairwise(bounds)]


def build_text_parameters(text: str) -> dict[str, object] | None:
    """Return None when `text` has no letter or digit."""
    # Words are alphanumeric, so they contain no LIKE wildcard.
    words = split_words(text)
    if not words:
        return None
    required_words = [word for word in words if word not in OPTIONAL_WORDS] or words
    key = "".join(required_words)
    allows_typo = MIN_TYPO_LENGTH <= len(key) <= MAX_TYPO_LENGTH
    word_patterns = [f"% {word}%" for word in required_words]
    fragment_patterns = list_fragment_patterns(key)
    return {
        "name_key": "".join(words),
        "word_patterns": word_patterns,
        "infix_pattern": f"%{key}%",
        "fragment_patterns": fragment_patterns,
        "typo_patterns": list_typo_patterns(key) if allows_typo else [],
        "index_patterns": [max(word_patterns, key=len), *fragment_patterns],
    }

"""Match keys, ids and display text for project and street names."""

import re
import unicodedata
from functools import lru_cache

# URA's JSON has this character in place of an accented letter.
DAMAGED_CHARACTER = "\ufffd"

_LANDED_LABEL = "Landed homes"
_NON_LANDED_LABEL = "Apartments"
_GENERIC_LABELS = {
    "LANDEDHOUSINGDEVELOPMENT": _LANDED_LABEL,
    "NONLANDEDHOUSINGDEVELOPMENT": _NON_LANDED_LABEL,
    "RESIDENTIALAPARTMENTS": _NON_LANDED_LABEL,
    "CONDOMINIUMDEVELOPMENT": _NON_LANDED_LABEL,
}
_PORTAL_AFFIXES = re.compile(r"^THE |[ (]+(?:EC|(?:EXECUTIVE )?CONDO(?:MINIUM)?)\)?$")
_WORD = re.compile(r"[^\W\d_]+")
_LOWER_CASE_WORDS = frozenset({"AND", "AT", "BY", "OF", "ON", "THE"})
_UPPER_CASE_WORDS = frozenset(
    {"AMO", "EC", "ICB", "II", "III", "IV", "OUE", "UE", "UOB", "VI", "VII", "VIII"}
)
# Other words without a vowel are initials, such as MRT and RV.
_ABBREVIATIONS = frozenset({"BT", "DR", "JLN", "MT", "NG", "RD", "ST", "TG"})


def _strip_accents(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text)
    return "".join(character for character in decomposed if not unicodedata.combining(character))


@lru_cache(maxsize=1 << 17)
def normalize_name(name: str) -> str:
    """Reduce a name to upper-case letters and digits, with "@" and "&" spelled out."""
    spelled = _strip_accents(name).upper().replace("@", "AT").replace("&", "AND")
    return re.sub(rf"[^\w{DAMAGED_CHARACTER}]|_", "", spelled)


def normalize_portal_name(name: str) -> str:
    """Normalize a name without the "The", "EC" or "Condo" that other sources add or omit."""
    return normalize_name(_PORTAL_AFFIXES.sub("", name))


def qualify_name(name: str, street: str, property_type: str) -> str:
    """Return `name`, or for an unnamed development a name that includes its street."""
    key = normalize_name(name)
    if key == "NA":
        label = _LANDED_LABEL if property_type == "landed" else _NON_LANDED_LABEL
    elif key in _GENERIC_LABELS:
        label = _GENERIC_LABELS[key]
    else:
        return name
    return f"{label} on {street}".upper()


def split_generic_name(name: str) -> tuple[str, str] | None:
    """Return the label and the street of a name that `qualify_name` built."""
    for label in (_LANDED_LABEL, _NON_LANDED_LABEL):
        prefix = f"{label} on ".upper()
        if name.startswith(prefix):
            return label, name.removeprefix(prefix)
    return None


def rank_spelling(name: str) -> int:
    """Rank an accented spelling above a plain one, and a plain one above a damaged one."""
    if DAMAGED_CHARACTER in name:
        return 0
    return 1 if name.isascii() else 2


def build_slug(name: str) -> str:
    spelled = _strip_accents(name).lower().replace("@", " at ").replace("&", " and ")
    words = re.findall(r"[a-z0-9]+", re.sub(f"['{DAMAGED_CHARACTER}]", "", spelled))
    return "-".join(words)[:80].rstrip("-") or "project"


def format_project_name(name: str) -> str:
    if generic_parts := split_generic_name(name):
        label, street = generic_parts
        return f"{label} on {format_title(street)}"
    return format_title(name)


def format_title(name: str) -> str:
    """Convert an upper-case name to title case."""
    return _WORD.sub(_format_word, name.replace(DAMAGED_CHARACTER, ""))


def _format_word(match: re.Match[str]) -> str:
    word = match[0]
    before, after = match.string[: match.start()], match.string[match.end() :]
    is_possessive = word == "S" and before.endswith("'")
    is_ordinal = word in ("ST", "ND", "RD", "TH") and before[-1:].isdigit()
    starts_phrase = not before.strip() or before.rstrip()[-1] in "@(/"
    if is_possessive or is_ordinal or (word in _LOWER_CASE_WORDS and after and not starts_phrase):
        return word.lower()
    has_vowel = re.search("[AEIOUY]", _strip_accents(word))
    if word in _UPPER_CASE_WORDS or not (has_vowel or word in _ABBREVIATIONS):
        return word
    return "Mc" + word[2:].capitalize() if word.startswith("MC") else word.capitalize()

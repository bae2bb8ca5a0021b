"""Finds a person's name, e-mail address and phone number in text, in the ways people type them."""

import re
from collections.abc import Iterable

from pydantic import BaseModel

# Turkish names are often typed without their diacritics.
EQUIVALENT_LETTERS = ("iıİIî", "sş", "gğ", "uüû", "oö", "cç", "aâ")
NAME_SEPARATOR = r"[\s._-]*"
PHONE_SEPARATOR = r"[\s().-]{0,3}"
LETTER = r"[^\W\d_]"
# The length of a Turkish number without its country code or trunk prefix.
SUBSCRIBER_DIGIT_COUNT = 10
CANDIDATE_DIGIT_COUNT = 4


class Identifiers(BaseModel):
    full_name: str
    email: str
    phone: str | None
    is_name_shared: bool


def is_name_ambiguous(full_name: str, other_names: Iterable[str]) -> bool:
    """A single word, or a name within someone else's, does not identify the person."""
    pattern = re.compile(build_name_pattern(full_name), re.IGNORECASE)
    return len(full_name.split()) < 2 or any(map(pattern.search, other_names))


def compile_identifier_pattern(
    full_name: str | None, email: str, phone: str | None
) -> re.Pattern[str]:
    # The address comes first because it often contains the name.
    alternatives = [rf"(?<![\w.+-]){re.escape(email)}(?![.-]?\w)"]
    if full_name is not None:
        alternatives.append(build_name_pattern(full_name))
    if phone is not None:
        alternatives.append(build_phone_pattern(phone))
    return re.compile("|".join(alternatives), re.IGNORECASE)


def compile_candidate_pattern(full_name: str, phone: str | None) -> re.Pattern[str]:
    """Match a part of each identifier. Without lookarounds, a search is several times as fast."""
    longest_word = max(full_name.split(), key=len)
    alternatives = ["@", "".join(map(build_letter_pattern, longest_word))]
    if phone is not None:
        alternatives.append(PHONE_SEPARATOR.join(phone[-CANDIDATE_DIGIT_COUNT:]))
    return re.compile("|".join(alternatives), re.IGNORECASE)


def build_name_pattern(full_name: str) -> str:
    words = ["".join(map(build_letter_pattern, word)) for word in full_name.split()]
    return f"(?<!{LETTER}){NAME_SEPARATOR.join(words)}(?!{LETTER})"


def build_letter_pattern(letter: str) -> str:
    for letters in EQUIVALENT_LETTERS:
        if letter in letters + letters.upper():
            return f"[{letters}]"
    return re.escape(letter)


def build_phone_pattern(phone: str) -> str:
    digits = re.sub(r"\D", "", phone)
    country_code, subscriber_number = (
        digits[:-SUBSCRIBER_DIGIT_COUNT],
        digits[-SUBSCRIBER_DIGIT_COUNT:],
    )
    prefix = rf"(?:(?:\+|00)?{country_code}{PHONE_SEPARATOR})?\(?(?:0{PHONE_SEPARATOR})?"
    return rf"(?<!\d){prefix}{PHONE_SEPARATOR.join(subscriber_number)}(?!\d)"

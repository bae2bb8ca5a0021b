"""Sets of small indexes, stored as the bits of an integer so that set operations are fast."""

from collections.abc import Iterable
from random import Random

Bitset = int


def build_bitset(indexes: Iterable[int]) -> Bitset:
    return sum(1 << index for index in set(indexes))


def list_indexes(bitset: Bitset) -> list[int]:
    indexes = []
    while bitset:
        index = bitset.bit_length() - 1
        indexes.append(index)
        bitset ^= 1 << index
    return indexes


def choose_index(bitset: Bitset, random: Random) -> int:
    """Return a uniformly chosen member of `bitset`, which must not be empty."""
    for _ in range(int(random.random() * bitset.bit_count())):
        bitset &= bitset - 1
    return (bitset & -bitset).bit_length() - 1

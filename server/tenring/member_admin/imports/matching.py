"""Pairs imported rows with the members whom the club already has."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple

from tenring.member_admin.people import normalize_name


class Identity(NamedTuple):
    name: str
    date_of_birth: date | None
    email: str | None

    @property
    def key(self) -> tuple[str, date | str | None]:
        """Siblings share an address, so it only distinguishes namesakes without a birth date."""
        return normalize_name(self.name), self.date_of_birth or self.email

    def is_compatible_with(self, other: "Identity") -> bool:
        """Return whether nothing but missing values distinguishes two people with one name."""
        if self.date_of_birth and other.date_of_birth:
            return self.date_of_birth == other.date_of_birth
        return not (self.email and other.email) or self.email == other.email


def match_identities(
    imported: Sequence[Identity], existing: Sequence[Identity]
) -> list[int | None]:
    """Return, for each of `imported`, its index in `existing` or None. No index occurs twice."""
    indexes_by_key = {identity.key: index for index, identity in enumerate(existing)}
    matches = [indexes_by_key.pop(identity.key, None) for identity in imported]

    unmatched_indexes_by_name = defaultdict(list)
    for (name, _), index in indexes_by_key.items():
        unmatched_indexes_by_name[name].append(index)

    for position, identity in enumerate(imported):
        if matches[position] is None:
            namesakes = unmatched_indexes_by_name[identity.key[0]]
            candidates = [
                index for index in namesakes if identity.is_compatible_with(existing[index])
            ]
            if len(candidates) == 1:
                matches[position] = candidates[0]
                namesakes.remove(candidates[0])
    return matches

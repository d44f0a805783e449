"""Finds the entry that a row of a file means."""

import re
from collections import defaultdict
from collections.abc import Iterable

from tenring.core.tables import CellError, normalize_label
from tenring.results.imports.records import AthleteRecord
from tenring.tournaments.models import Registration

NameKey = tuple[str, ...]


def build_name_key(name: str) -> NameKey:
    """Ignore case, accents and word order, so that "COSTA, Elena" matches "Elena Costa"."""
    return tuple(sorted(filter(None, map(normalize_label, re.split(r"[\s,-]+", name))))) or (name,)


class EntryIndex:
    def __init__(self, registrations: Iterable[Registration]) -> None:
        self._by_start_number: dict[int | None, Registration] = {}
        self._by_name_key: defaultdict[NameKey, list[Registration]] = defaultdict(list)
        for registration in registrations:
            if registration.start_number:
                self._by_start_number[registration.start_number] = registration
            self._by_name_key[build_name_key(registration.user.name)].append(registration)

    def find_entry(self, record: AthleteRecord) -> Registration | None:
        """Return None for an unknown athlete. Raise `CellError` instead of guessing."""
        numbered_entry = self._by_start_number.get(record.start_number)
        if record.name is None:
            return numbered_entry

        name_key = build_name_key(record.name)
        named_entries = self._by_name_key[name_key]
        if numbered_entry:
            _require_same_athlete(numbered_entry, name_key, named_entries)
            return numbered_entry
        if len(named_entries) > 1:
            raise CellError(
                "ambiguous_athlete", f"entry_count={len(named_entries)} entries have this name"
            )
        return named_entries[0] if named_entries else None


def _require_same_athlete(
    numbered_entry: Registration, name_key: NameKey, named_entries: list[Registration]
) -> None:
    """An abbreviation such as "E. Costa" is accepted unless it is the name of another entry."""
    entry_name = numbered_entry.user.name
    has_common_word = not set(name_key).isdisjoint(build_name_key(entry_name))
    if numbered_entry not in named_entries and (named_entries or not has_common_word):
        raise CellError(
            "start_number_mismatch",
            f"start_number={numbered_entry.start_number} belongs to another athlete",
            {"startNumber": numbered_entry.start_number, "name": entry_name},
        )

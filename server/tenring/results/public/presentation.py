"""Names, numbers and labels as the public pages show them."""

from datetime import datetime
from functools import cached_property
from uuid import UUID

from babel.dates import format_interval
from babel.numbers import get_decimal_symbol
from sqlalchemy import select

from tenring.core.i18n import Locale, translate_text
from tenring.disciplines.catalog import DISCIPLINES
from tenring.extensions import db
from tenring.results.brackets.models import BRONZE_SLOT
from tenring.results.standings.ranking import TieDecision
from tenring.results.standings.rows import StandingRow
from tenring.tournaments.models import Registration, Tournament
from tenring.users.models import User, build_is_minor_condition

FINAL_ROUND_KEYS = ("final", "semi_finals", "quarter_finals")


def shorten_name(name: str) -> str:
    """Return "Leo M." for "Leo Martin", and for a result list's "Martin, Leo" or "MARTIN Leo"."""
    family_name, _, given_name = name.rpartition(",")
    words = [*given_name.split(), *family_name.split()]
    if len(words) < 2:
        return " ".join(words)
    first_word, last_word = words[0], words[-1]
    if last_word.isdecimal():
        return f"{first_word} {last_word}"
    if first_word.isupper() and "." not in first_word and not last_word.isupper():
        first_word, last_word = last_word, first_word
    return f"{first_word} {last_word[0]}."


class PageFormatter:
    def __init__(self, tournament: Tournament, locale: Locale) -> None:
        self.locale = locale
        self._tournament = tournament
        self._is_decimal = DISCIPLINES[tournament.discipline].is_decimal
        self._decimal_symbol = get_decimal_symbol(locale)

    def translate_label(self, key: str, **parameters: object) -> str:
        return translate_text(f"results.{key}", self.locale, **parameters)

    def format_name(self, user_id: UUID) -> str:
        return self._public_names[user_id] or translate_text("core.former_athlete", self.locale)

    def format_score(self, tenths: int | None) -> str:
        if tenths is not None and self._is_decimal:
            return self._format_decimal(tenths)
        return self.format_points(tenths)

    def format_points(self, tenths: int | None) -> str:
        """Show the decimal only when it is not 0."""
        if tenths is None:
            return ""
        return self._format_decimal(tenths) if tenths % 10 else str(tenths // 10)

    def format_progress(self, row: StandingRow) -> str:
        """Return an empty string unless some, but not all, series are shot."""
        count, series_count = row.completed_series_count, self._tournament.series_count
        if row.total_tenths is None or count == series_count:
            return ""
        return f"{count}/{series_count} · Ø {self._format_decimal(round(row.total_tenths / count))}"

    def format_dates(self) -> str:
        start_date, end_date = self._tournament.start_date, self._tournament.end_date
        return format_interval(start_date, end_date, "yMMMd", locale=self.locale)

    def format_relay(self, number: int, start: datetime) -> str:
        local_start = start.astimezone(self._tournament.club.zone)
        return self.translate_label("public.relay", number=number, start=local_start)

    def format_tie_decision(self, decision: TieDecision) -> str:
        return self.translate_label(f"tie.{decision.criterion}", number=decision.series)

    def format_round(self, round_number: int, round_count: int, slot: int) -> str:
        remaining_count = round_count - round_number
        if remaining_count == 0 and slot == BRONZE_SLOT:
            return self.translate_label("round.bronze")
        if remaining_count < len(FINAL_ROUND_KEYS):
            return self.translate_label(f"round.{FINAL_ROUND_KEYS[remaining_count]}")
        return self.translate_label("round.of", count=2 ** (remaining_count + 1))

    def _format_decimal(self, tenths: int) -> str:
        return f"{tenths // 10}{self._decimal_symbol}{tenths % 10}"

    @cached_property
    def _public_names(self) -> dict[UUID, str]:
        """Someone who competed as a minor stays shortened after their 18th birthday."""
        tournament = self._tournament
        day = min(tournament.start_date, tournament.club.today)
        users = db.session.execute(
            select(User.id, User.name, build_is_minor_condition(day))
            .join(Registration, Registration.user_id == User.id)
            .where(Registration.tournament_id == tournament.id)
        )
        return {
            user_id: shorten_name(name) if is_minor else name for user_id, name, is_minor in users
        }

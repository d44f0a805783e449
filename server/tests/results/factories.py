from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

import factory

from tenring.results.scores.models import Penalty, ScoreEntry
from tenring.tournaments.models import TournamentFormat
from tests.support.factories import BaseFactory, OrganizerFactory
from tests.tournaments.factories import RegistrationFactory, TournamentFactory


class ScoreEntryFactory(BaseFactory):
    class Meta:
        model = ScoreEntry

    class Params:
        entry = factory.SubFactory(RegistrationFactory)

    tournament_id = factory.SelfAttribute("entry.tournament_id")
    user_id = factory.SelfAttribute("entry.user_id")
    series = 1
    score_tenths = 1000
    entered_by_id = factory.SelfAttribute("entry.user_id")
    entered_at = datetime(2020, 1, 1, tzinfo=UTC)


class PenaltyFactory(BaseFactory):
    class Meta:
        model = Penalty

    class Params:
        entry = factory.SubFactory(RegistrationFactory)

    tournament_id = factory.SelfAttribute("entry.tournament_id")
    user_id = factory.SelfAttribute("entry.user_id")
    series = 1
    deduction_tenths = 20
    reason = "Shot after the stop command"
    created_by_id = factory.SelfAttribute("entry.user_id")


def create_scored_entry(tournament, name, scores=(), inner_tens=None, **values):
    """Create a confirmed entry with `scores` in points and `inner_tens` in every series."""
    entry = RegistrationFactory(tournament=tournament, user__name=name, **values)
    for series, score in enumerate(scores, start=1):
        ScoreEntryFactory(
            entry=entry, series=series, score_tenths=round(score * 10), inner_tens=inner_tens
        )
    tournament.standings_version += 1
    return entry


def create_qualification(athlete_count, **values):
    """Return a bracket tournament and its entries "Seed 1" and following, in rank order."""
    tournament = TournamentFactory(format=TournamentFormat.BRACKET, **values)
    seeds = range(athlete_count, 0, -1)
    entries = [create_scored_entry(tournament, f"Seed {seed}", [105 - seed]) for seed in seeds]
    return tournament, entries[::-1]


def build_score_body(entry, **overrides):
    return {
        "id": uuid4(),
        "tournamentId": entry.tournament_id,
        "userId": entry.user_id,
        "series": 1,
        "score": 100,
        "innerTens": None,
        "enteredAt": datetime.now(UTC).isoformat(),
        **overrides,
    }


class TournamentClient:
    """Calls the routes of one tournament, as its organizer unless `user` is given."""

    def __init__(self, client, tournament):
        self.client = client
        self.tournament = tournament
        self.path = f"/tournaments/{tournament.id}"
        self.organizer = OrganizerFactory(club=tournament.club)

    def send_request(self, method, path, user=None, **options):
        return self.client.open(path, method=method, user=user or self.organizer, **options)

    def get_json(self, resource, user=None):
        return self.send_request("GET", f"{self.path}/{resource}", user).json

    def list_standings(self, *keys):
        return [tuple(row[key] for key in keys) for row in self.get_json("standings")["rows"]]

    def list_history(self):
        return [(item["score"], item["state"]) for item in self.get_json("score-history")["items"]]

    def save_score(self, entry, user=None, **values):
        return self.send_request("POST", "/scores", user, json=build_score_body(entry, **values))

    def update_result(self, entry, **values):
        return self.send_request("PATCH", f"{self.path}/results/{entry.user_id}", json=values)

    def import_file(self, text, user=None, **query):
        form = {"file": (BytesIO(text.encode()), "scores.csv")}
        path = f"{self.path}/score-imports"
        return self.send_request("POST", path, user, data=form, query_string=query)

    def generate_bracket(self, user=None, **values):
        body = {"qualifierCount": 256, **values}
        return self.send_request("POST", f"{self.path}/bracket", user, json=body)

    def get_match(self, position):
        matches = self.get_json("bracket")["matches"]
        return next(match for match in matches if (match["round"], match["slot"]) == position)

    def get_seeds(self, position):
        match = self.get_match(position)
        return match["seedA"], match["seedB"]

    def build_match_body(self, position, scores, **overrides):
        match = self.get_match(position)
        return {
            "id": uuid4(),
            "tournamentId": self.tournament.id,
            "matchId": match["id"],
            "athleteAId": match["athleteAId"],
            "athleteBId": match["athleteBId"],
            "scoreA": scores[0],
            "scoreB": scores[1],
            "enteredAt": datetime.now(UTC).isoformat(),
            **overrides,
        }

    def save_match(self, position, scores=(16, 10), user=None, **values):
        """`position` is `(round, slot)`."""
        body = self.build_match_body(position, scores, **values)
        return self.send_request("POST", "/match-results", user, json=body)

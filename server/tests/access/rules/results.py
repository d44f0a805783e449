from tests.access.callers import (
    EVERYONE,
    GUEST,
    MEMBERS,
    OFFICIALS,
    ORGANIZER,
)
from tests.access.rule import Rule

SERIES = {"id": "$new_id", "tournamentId": "$tournament", "userId": "$athlete", "series": 2}
SCORE = SERIES | {"score": 101.5, "enteredAt": "2027-03-01T12:00Z"}
SCORE_FILE = b"Name,S1,S2\nIda Berg,101.5,102.5\n"
MATCH_SCHEDULE = {
    "start": "2027-03-31T15:00Z",
    "durationMinutes": 30,
    "laneIds": ["$lane", "$second_lane"],
}
MATCH_RESULT = {
    "id": "$new_id",
    "tournamentId": "$tournament",
    "matchId": "$match",
    "athleteAId": "$athlete",
    "athleteBId": "$junior",
    "scoreA": 16,
    "scoreB": 10,
    "enteredAt": "2027-03-01T12:00Z",
}

RULES = [
    Rule("GET /tournaments/$tournament/standings", MEMBERS | GUEST),
    Rule("GET /tournaments/$other_tournament/standings", MEMBERS),
    Rule("GET /tournaments/$tournament/standings.csv", MEMBERS | GUEST),
    Rule("GET /tournaments/$other_tournament/standings.csv", MEMBERS),
    Rule("GET /tournaments/$tournament/ticker", MEMBERS | GUEST),
    Rule("GET /tournaments/$other_tournament/ticker", MEMBERS),
    Rule("GET /tournaments/$tournament/bracket", MEMBERS | GUEST),
    Rule("GET /tournaments/$other_tournament/bracket", MEMBERS),
    Rule("GET /clubs/$club/athletes/$athlete/results", MEMBERS),
    Rule("POST /scores", OFFICIALS, SCORE),
    Rule("POST /scores", ORGANIZER, SCORE | {"tournamentId": "$finished_tournament"}),
    Rule("POST /scores/$score/restore", ORGANIZER),
    Rule("GET /tournaments/$tournament/score-sheet", OFFICIALS),
    Rule("GET /tournaments/$tournament/score-history", OFFICIALS),
    Rule("POST /penalties", OFFICIALS, SERIES | {"points": 2, "reason": "Late shot"}),
    Rule("DELETE /penalties/$penalty", OFFICIALS),
    Rule("PATCH /tournaments/$tournament/results/$athlete", OFFICIALS, {"status": "dnf"}),
    Rule(
        "POST /tournaments/$tournament/score-imports?dryRun=true",
        OFFICIALS,
        file_content=SCORE_FILE,
    ),
    Rule(
        "POST /tournaments/$tournament/score-imports?createGuests=true",
        ORGANIZER,
        file_content=SCORE_FILE,
    ),
    Rule(
        "POST /tournaments/$tournament/bracket",
        ORGANIZER,
        {"qualifierCount": 2, "seedUserIds": ["$junior", "$athlete"]},
    ),
    Rule("PUT /tournaments/$tournament/bracket/schedule", ORGANIZER, MATCH_SCHEDULE),
    Rule("POST /match-results", OFFICIALS, MATCH_RESULT),
    Rule("POST /match-results", ORGANIZER, MATCH_RESULT | {"resetDependentMatches": True}),
    Rule("GET /matches/$match/history", OFFICIALS),
    Rule("GET /public/$public_token", EVERYONE),
    Rule("GET /public/$public_token/start-list", EVERYONE),
    Rule("GET /public/$public_token/bracket", EVERYONE),
    Rule("GET /public/assets/bracket.css", EVERYONE),
]

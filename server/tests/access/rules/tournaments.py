from tests.access.callers import (
    ATHLETE,
    EVERYONE,
    GUARDIAN,
    GUEST,
    MEMBERS,
    OFFICER,
    OFFICIALS,
    ORGANIZER,
    OUTSIDER,
    PARTICIPANTS,
)
from tests.access.rule import Rule

TOURNAMENT = {
    "clubId": "$club",
    "name": "Spring Cup",
    "venue": "Northgate Range",
    "startDate": "2027-05-01",
    "endDate": "2027-05-01",
    "discipline": "air_rifle_10m",
    "format": "ranking",
    "feeCents": 0,
    "capacity": 20,
    "registrationDeadline": "2027-04-30T12:00Z",
}
REGISTRATION = {"id": "$new_id", "tournamentId": "$vacant_tournament"}
SCHEDULE = {
    "laneIds": ["$lane", "$second_lane"],
    "windows": [{"start": "2027-03-31T09:00Z", "end": "2027-03-31T14:00Z"}],
    "durationMinutes": 75,
}
MOVE = {"registrationId": "$entry", "assignmentId": "$vacant_assignment"}
LOGISTICS_ITEM = {
    "category": "permit",
    "title": "Event permit",
    "ownerId": "$coach",
    "attachmentIds": ["$own_pdf"],
}

EDITING_RULES = [
    Rule("GET /clubs/$club/tournaments", MEMBERS | GUEST),
    Rule("GET /tournaments/$tournament", MEMBERS | GUEST),
    Rule("GET /tournaments/$other_tournament", MEMBERS),
    Rule("GET /tournaments/$draft", ORGANIZER, is_hidden=True),
    Rule("POST /tournaments", ORGANIZER, TOURNAMENT),
    Rule("PATCH /tournaments/$tournament", ORGANIZER, {"name": "Spring Cup"}),
    Rule("DELETE /tournaments/$draft", ORGANIZER, is_hidden=True),
    Rule("POST /tournaments/$tournament/duplicate", ORGANIZER),
    Rule("PUT /tournaments/$tournament/officers", ORGANIZER, {"userIds": ["$coach"]}),
    Rule("PUT /tournaments/$tournament/sharing", ORGANIZER, {"isPublic": False}),
    Rule("POST /tournaments/$draft/publish", ORGANIZER, is_hidden=True),
    Rule("POST /tournaments/$tournament/close", ORGANIZER),
    Rule("POST /tournaments/$tournament/reopen-registration", ORGANIZER),
    Rule("POST /tournaments/$tournament/start", ORGANIZER),
    Rule("POST /tournaments/$tournament/finish", ORGANIZER),
    Rule("POST /tournaments/$finished_tournament/reopen", ORGANIZER),
    Rule("POST /tournaments/$tournament/cancel", ORGANIZER),
]

ENTRY_RULES = [
    Rule("GET /entry-link?token=$entry_token", EVERYONE),
    Rule("POST /entry-link/accept", MEMBERS | GUEST | OUTSIDER, {"token": "$entry_token"}),
    Rule("POST /tournaments/$tournament/entry-link", ORGANIZER),
    Rule("GET /tournaments/$tournament/registration-preview", PARTICIPANTS | GUEST),
    Rule("GET /tournaments/$tournament/registration-preview?userId=$junior", GUARDIAN | ORGANIZER),
    Rule("POST /registrations", PARTICIPANTS | GUEST, REGISTRATION),
    Rule("POST /registrations", GUARDIAN | ORGANIZER, REGISTRATION | {"userId": "$junior"}),
    Rule("GET /registrations/$entry", ATHLETE | ORGANIZER),
    Rule("POST /registrations/$offer/accept", ATHLETE | ORGANIZER),
    Rule("POST /registrations/$offer/withdraw", ATHLETE | ORGANIZER),
    Rule("POST /registrations/$junior_offer/withdraw", GUARDIAN | ORGANIZER),
    Rule("POST /registrations/$guest_entry/withdraw", GUEST | ORGANIZER),
    Rule("PATCH /registrations/$entry", ORGANIZER, {"startNumber": 7}),
    Rule("POST /registrations/$offer/admit", ORGANIZER, {}),
    Rule("GET /tournaments/$tournament/registrations", ORGANIZER),
    Rule("GET /tournaments/$tournament/entries.csv", OFFICIALS),
    Rule("POST /tournaments/$tournament/entries", ORGANIZER, {"id": "$new_id", "userId": "$peer"}),
    Rule("POST /tournaments/$tournament/entries", ORGANIZER, {"id": "$new_id", "guestName": "Ida"}),
]

SCHEDULE_RULES = [
    Rule("GET /tournaments/$tournament/schedule", MEMBERS | GUEST),
    Rule("GET /tournaments/$other_tournament/schedule", MEMBERS),
    Rule("POST /tournaments/$tournament/schedule", ORGANIZER, SCHEDULE),
    Rule("DELETE /tournaments/$tournament/schedule", ORGANIZER),
    Rule("POST /tournaments/$tournament/schedule/moves", ORGANIZER, MOVE),
    Rule("POST /tournaments/$tournament/schedule/publish", ORGANIZER),
]

# The range officer owns the item.
LOGISTICS_RULES = [
    Rule("GET /tournaments/$tournament/logistics", ORGANIZER | OFFICER),
    Rule("POST /tournaments/$vacant_tournament/logistics/starter", ORGANIZER),
    Rule("POST /logistics-items", ORGANIZER, LOGISTICS_ITEM | {"tournamentId": "$tournament"}),
    Rule("PATCH /logistics-items/$logistics_item", ORGANIZER, LOGISTICS_ITEM),
    Rule("PATCH /logistics-items/$logistics_item", ORGANIZER | OFFICER, {"status": "done"}),
    Rule("DELETE /logistics-items/$logistics_item", ORGANIZER),
]

RULES = [*EDITING_RULES, *ENTRY_RULES, *SCHEDULE_RULES, *LOGISTICS_RULES]

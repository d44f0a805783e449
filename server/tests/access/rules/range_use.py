from tests.access.callers import (
    ATHLETE,
    EVERYONE,
    GUARDIAN,
    GUEST,
    MEMBERS,
    OFFICIALS,
    ORGANIZER,
    PARTICIPANTS,
)
from tests.access.rule import Rule

LANE = {
    "discipline": "air_rifle_10m",
    "rules": [{"kind": "certification", "certificationTypeId": "$certification_type"}],
}
OPENING_HOURS = {"periods": [{"weekday": 1, "opensAt": "09:00", "closesAt": "21:00"}]}
POLICY = {"horizonDays": 14, "maxUpcomingBookings": 3, "refundCutoffHours": 12}
BLOCK = {
    "title": "Squad night",
    "laneIds": ["$lane"],
    "firstDate": "2027-03-02",
    "startsAt": "18:00",
    "endsAt": "20:00",
}
BOOKING = {
    "id": "$new_id",
    "laneId": "$lane",
    "start": "2027-03-02T10:00Z",
    "end": "2027-03-02T10:30Z",
}

LANE_RULES = [
    Rule("GET /clubs/$club/lanes", MEMBERS),
    Rule("POST /lanes", ORGANIZER, LANE | {"clubId": "$club", "name": "Lane A"}),
    Rule("POST /clubs/$club/lanes", ORGANIZER, LANE | {"names": ["Lane A", "Lane B"]}),
    Rule("PATCH /lanes/$lane", ORGANIZER, LANE),
    Rule("DELETE /lanes/$unused_lane", ORGANIZER),
    Rule("GET /clubs/$club/opening-hours", MEMBERS),
    Rule("PUT /clubs/$club/opening-hours", ORGANIZER, OPENING_HOURS),
    Rule("GET /clubs/$club/booking-policy", MEMBERS),
    Rule("PUT /clubs/$club/booking-policy", ORGANIZER, POLICY),
    Rule("GET /clubs/$club/day-view?date=2027-03-03", ORGANIZER),
    Rule("GET /clubs/$club/lane-blocks", ORGANIZER),
    Rule("POST /clubs/$club/lane-blocks", ORGANIZER, BLOCK),
    Rule("DELETE /lane-blocks/$block", ORGANIZER),
]

BOOKING_RULES = [
    Rule("GET /clubs/$club/availability?date=2027-03-03", MEMBERS),
    Rule("GET /clubs/$club/availability?date=2027-03-05&userId=$junior", GUARDIAN | ORGANIZER),
    Rule("POST /bookings", PARTICIPANTS, BOOKING),
    Rule("POST /bookings", ATHLETE | ORGANIZER, BOOKING | {"userId": "$athlete"}),
    Rule("POST /bookings", GUARDIAN | ORGANIZER, BOOKING | {"userId": "$junior"}),
    Rule("GET /clubs/$club/bookings", MEMBERS),
    Rule("GET /booking-reminders", EVERYONE),
    Rule("GET /bookings/$booking", ATHLETE | ORGANIZER, is_hidden=True),
    Rule("GET /bookings/$booking/cancellation-terms", ATHLETE | ORGANIZER, is_hidden=True),
    Rule("POST /bookings/$booking/cancel", ATHLETE | ORGANIZER, is_hidden=True),
    Rule("POST /bookings/$junior_booking/cancel", GUARDIAN | ORGANIZER, is_hidden=True),
    Rule("PUT /bookings/$started_booking/no-show", ORGANIZER, {"isNoShow": True}),
]

# A range officer works the desk of their tournament only.
CHECK_IN_RULES = [
    Rule("GET /clubs/$club/desk", ORGANIZER),
    Rule("GET /clubs/$club/desk?tournamentId=$tournament", OFFICIALS),
    Rule("GET /clubs/$club/desk?tournamentId=$other_tournament", ORGANIZER),
    Rule("GET /clubs/$club/desk/$athlete", ORGANIZER),
    Rule("GET /clubs/$club/desk/$athlete?tournamentId=$tournament", OFFICIALS),
    Rule("PUT /clubs/$club/desk/$junior/check-in", OFFICIALS, {"tournamentId": "$tournament"}),
    Rule(
        "PUT /clubs/$club/desk/$junior/check-in",
        ORGANIZER,
        {"tournamentId": "$tournament", "isOverride": True},
    ),
    Rule("DELETE /clubs/$club/desk/$athlete/check-in?tournamentId=$tournament", OFFICIALS),
    Rule("GET /clubs/$club/range-pass", PARTICIPANTS | GUEST),
    Rule("GET /clubs/$club/range-pass?userId=$junior", GUARDIAN | ORGANIZER),
    Rule("GET /clubs/$club/check-ins", ORGANIZER),
    Rule("GET /clubs/$club/check-ins.csv", ORGANIZER),
]

RULES = [*LANE_RULES, *BOOKING_RULES, *CHECK_IN_RULES]

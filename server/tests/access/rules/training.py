from tests.access.callers import (
    ATHLETE,
    COACH,
    EVERYONE,
    FOLLOWER,
    MEMBERS,
    ORGANIZER,
    PARTICIPANTS,
    STAFF,
)
from tests.access.rule import Rule

PRACTICE_READERS = ATHLETE | COACH | FOLLOWER
PRACTICE = {
    "discipline": "air_rifle_10m",
    "date": "2027-03-01",
    "status": "finished",
    "seriesCount": 1,
    "series": [{"score": 101.5, "innerTens": 5, "shots": []}],
    "enteredAt": "2027-03-01T12:00Z",
    "laneId": "$lane",
}
GROUP = {"name": "Senior squad", "memberIds": ["$officer"]}
ROLL_CALL = {
    "date": "2027-03-01",
    "enteredAt": "2027-03-01T12:00Z",
    "records": [{"userId": "$athlete", "status": "absent"}],
}
DRILL = {"title": "Dry firing", "bodyHtml": "<p>Ten shots.</p>", "imageIds": ["$own_image"]}

PRACTICE_RULES = [
    Rule("GET /users/$athlete/practice-sessions", PRACTICE_READERS),
    Rule("GET /users/$athlete/practice-trend", PRACTICE_READERS),
    Rule("GET /practice-sessions/$practice", PRACTICE_READERS),
    # A practice log belongs to the account, and recorded scores are never rejected for their lane.
    Rule("PUT /practice-sessions/$new_id", EVERYONE, PRACTICE, lenient_placeholders=("lane",)),
    Rule("DELETE /practice-sessions/$practice", ATHLETE, is_hidden=True),
    Rule("POST /practice-sessions/$practice/feedback", COACH, {"id": "$new_id", "body": "Good."}),
    Rule("GET /clubs/$club/practice-lanes", PARTICIPANTS),
    Rule("POST /practice-imports", EVERYONE, file_content=b"score,x,y\n10.1,1.5,-0.5\n"),
]

GROUP_RULES = [
    Rule("GET /clubs/$club/groups", STAFF),
    Rule("POST /groups", STAFF, GROUP | {"clubId": "$club"}),
    Rule("PATCH /groups/$group", COACH | ORGANIZER, GROUP),
    Rule("PATCH /groups/$group", ORGANIZER, {"coachId": "$peer"}),
    Rule("DELETE /groups/$group", COACH | ORGANIZER),
    Rule("GET /groups/$group/roster", COACH | ORGANIZER),
    Rule("GET /clubs/$club/athletes/$athlete/overview", COACH | ORGANIZER),
    Rule("GET /groups/$group/roll-calls", COACH | ORGANIZER),
    Rule("GET /groups/$group/attendance?date=2027-03-01", COACH | ORGANIZER),
    # A roll call that syncs late may name someone who has left the group.
    Rule(
        "PUT /groups/$group/attendance",
        COACH | ORGANIZER,
        ROLL_CALL,
        lenient_placeholders=("athlete",),
    ),
    Rule("DELETE /groups/$group/attendance?date=2027-03-01", COACH | ORGANIZER),
]

DRILL_RULES = [
    Rule("GET /clubs/$club/drills", STAFF),
    Rule("POST /drills", STAFF, DRILL | {"clubId": "$club"}),
    Rule("GET /drills/$drill", MEMBERS),
    Rule("PUT /drills/$drill", COACH | ORGANIZER, DRILL),
    Rule("DELETE /drills/$drill", COACH | ORGANIZER),
    Rule("GET /drills/$drill/assignments", STAFF),
    Rule("POST /drills/$drill/assignments", STAFF, {"userIds": ["$junior"]}),
    Rule("POST /drills/$drill/assignments", COACH | ORGANIZER, {"groupIds": ["$group"]}),
    Rule("GET /clubs/$club/drill-assignments?userId=$athlete", ATHLETE | COACH | ORGANIZER),
    Rule("PATCH /drill-assignments/$drill_assignment", ATHLETE | ORGANIZER, {"isDone": True}),
    Rule("DELETE /drill-assignments/$drill_assignment", STAFF),
]

RULES = [*PRACTICE_RULES, *GROUP_RULES, *DRILL_RULES]

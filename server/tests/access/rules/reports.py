from tests.access.callers import (
    COACH,
    ORGANIZER,
    STAFF,
)
from tests.access.rule import Rule

QUERY = "clubId=$club&startDate=2027-02-01&endDate=2027-03-31"

RULES = [
    Rule("GET /reports/summary?clubId=$club", STAFF),
    Rule(f"GET /reports/performance?{QUERY}", STAFF),
    Rule(f"GET /reports/performance?{QUERY}&groupId=$group", COACH | ORGANIZER),
    Rule(f"GET /reports/performance.csv?{QUERY}", STAFF),
    Rule(f"GET /reports/attendance?{QUERY}", STAFF),
    Rule(f"GET /reports/attendance.csv?{QUERY}", STAFF),
    Rule(f"GET /reports/participation?{QUERY}", STAFF),
    Rule(f"GET /reports/participation.csv?{QUERY}", STAFF),
    Rule(f"GET /reports/lane-use?{QUERY}", STAFF),
    Rule(f"GET /reports/lane-use.csv?{QUERY}", STAFF),
    Rule(f"GET /reports/revenue?{QUERY}", ORGANIZER),
    Rule(f"GET /reports/revenue.csv?{QUERY}", ORGANIZER),
    Rule("POST /clubs/$club/exports", ORGANIZER),
    Rule("GET /clubs/$club/exports/latest", ORGANIZER),
]

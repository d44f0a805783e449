from tests.access.callers import (
    ATHLETE,
    COACH,
    EVERYONE,
    GUARDIAN,
    GUEST,
    MEMBERS,
    ORGANIZER,
    SUSPENDED,
)
from tests.access.rule import Rule

GROUP_PARTICIPANTS = COACH | ATHLETE | GUARDIAN
MESSAGE = {"id": "$new_id", "body": "See you at the range."}

THREAD_RULES = [
    Rule("GET /clubs/$club/threads", MEMBERS | GUEST),
    Rule("GET /clubs/$club/unread-messages", MEMBERS | GUEST),
    Rule("GET /clubs/$club/message-audiences", MEMBERS),
    Rule("POST /clubs/$club/threads", MEMBERS, {"kind": "direct", "subjectId": "$junior"}),
    Rule(
        "POST /clubs/$club/threads",
        GROUP_PARTICIPANTS,
        {"kind": "group", "subjectId": "$group"},
        is_hidden=True,
    ),
    Rule(
        "POST /clubs/$club/threads",
        ORGANIZER,
        {"kind": "tournament", "subjectId": "$tournament"},
        is_hidden=True,
    ),
    Rule("GET /threads/$direct_thread", ATHLETE | COACH, is_hidden=True),
    Rule("PUT /threads/$direct_thread/read", ATHLETE | COACH, {"sequence": 1}, is_hidden=True),
    Rule("PUT /threads/$direct_thread/mute", ATHLETE | COACH, {"isMuted": True}, is_hidden=True),
]

MESSAGE_RULES = [
    Rule("GET /threads/$direct_thread/messages", ATHLETE | COACH, is_hidden=True),
    Rule("GET /threads/$junior_thread/messages", GUARDIAN | COACH, is_hidden=True),
    Rule("GET /threads/$group_thread/messages", GROUP_PARTICIPANTS, is_hidden=True),
    Rule("GET /threads/$club_thread/messages", MEMBERS),
    Rule(
        "GET /threads/$tournament_thread/messages",
        ORGANIZER | ATHLETE | GUARDIAN | GUEST,
        is_hidden=True,
    ),
    Rule(
        "POST /threads/$direct_thread/messages",
        ATHLETE | COACH,
        MESSAGE | {"practiceSessionId": "$practice"},
        is_hidden=True,
    ),
    Rule("POST /threads/$group_thread/messages", GROUP_PARTICIPANTS, MESSAGE, is_hidden=True),
    Rule(
        "POST /threads/$group_thread/messages",
        COACH,
        MESSAGE | {"tournamentId": "$tournament"},
        is_hidden=True,
    ),
    Rule("POST /threads/$club_thread/messages", ORGANIZER, MESSAGE),
    Rule("POST /threads/$tournament_thread/messages", ORGANIZER, MESSAGE, is_hidden=True),
    Rule("DELETE /messages/$message", ATHLETE, is_hidden=True),
    Rule("PUT /messages/$invitation/answer", ATHLETE, {"answer": "accepted"}, is_hidden=True),
    Rule(
        "PUT /messages/$invitation/answer",
        GUARDIAN,
        {"answer": "accepted", "userId": "$junior"},
        is_hidden=True,
    ),
    Rule("GET /messages/$invitation/invitees", COACH, is_hidden=True),
]

MODERATION_RULES = [
    Rule("GET /blocked-people", EVERYONE),
    Rule("PUT /blocked-people/$junior", MEMBERS | GUEST | SUSPENDED),
    Rule("DELETE /blocked-people/$junior", EVERYONE, lenient_placeholders=("junior",)),
    Rule("POST /content-reports", MEMBERS, {"productId": "$product", "reason": "spam"}),
    Rule(
        "POST /content-reports",
        ATHLETE | COACH,
        {"messageId": "$message", "reason": "spam"},
        is_hidden=True,
    ),
    Rule("GET /clubs/$club/content-reports", ORGANIZER),
    Rule("POST /content-reports/$content_report/resolve", ORGANIZER, {"resolution": "removed"}),
]

RULES = [*THREAD_RULES, *MESSAGE_RULES, *MODERATION_RULES]

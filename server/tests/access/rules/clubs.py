from tests.access.callers import (
    ATHLETE,
    EVERYONE,
    FOLLOWER,
    GUARDIAN,
    GUEST,
    MEMBERS,
    ORGANIZER,
)
from tests.access.rule import Rule

NAME = {"name": "New name"}

CLUB_RULES = [
    Rule("POST /clubs", EVERYONE, NAME | {"timezone": "Europe/Berlin", "currency": "EUR"}),
    Rule("GET /clubs/$club", ORGANIZER),
    Rule("PATCH /clubs/$club", ORGANIZER, NAME),
    Rule("POST /clubs/$club/invite-code", ORGANIZER),
    Rule("POST /clubs/$club/archive", ORGANIZER),
    Rule("GET /clubs/$club/home", MEMBERS | GUEST),
    Rule("GET /clubs/$club/overview", MEMBERS | GUEST),
    Rule("GET /clubs/$club/certification-types", MEMBERS | GUEST),
    Rule("POST /clubs/$club/certification-types", ORGANIZER, NAME),
    Rule("PATCH /certification-types/$certification_type", ORGANIZER, NAME),
    Rule("DELETE /certification-types/$unused_certification_type", ORGANIZER),
]

MEMBER_RULES = [
    Rule("GET /memberships", EVERYONE),
    Rule("POST /memberships", EVERYONE, {"inviteCode": "$invite_code"}),
    Rule("GET /clubs/$club/members", MEMBERS),
    Rule("GET /clubs/$club/members?segment=juniors", ORGANIZER),
    Rule("GET /clubs/$club/member-summary", ORGANIZER),
    Rule("POST /clubs/$club/members", ORGANIZER, NAME | {"id": "$new_id"}),
    Rule("GET /memberships/$membership", MEMBERS),
    Rule("GET /memberships/$junior_membership", MEMBERS),
    Rule("PATCH /memberships/$membership", ORGANIZER, {"roles": ["organizer"]}),
    Rule("DELETE /memberships/$membership?allowRemainingBalance=true", ORGANIZER | ATHLETE),
    Rule("PATCH /memberships/$child_membership/person", ORGANIZER | GUARDIAN, NAME),
    Rule("POST /memberships/$child_membership/invitations", ORGANIZER | GUARDIAN, {}),
    Rule("POST /clubs/$club/profile-invitations", ORGANIZER),
    Rule(
        "POST /clubs/$club/member-imports",
        ORGANIZER,
        file_content=b"Name,Email\nIda Berg,ida@example.org\n",
    ),
    Rule("GET /member-import-template.csv", EVERYONE),
]

FAMILY_RULES = [
    Rule("GET /clubs/$club/athlete-links", MEMBERS),
    Rule("POST /clubs/$club/athlete-links", MEMBERS, {"athleteId": "$junior"}),
    Rule("POST /clubs/$club/children", MEMBERS, NAME | {"dateOfBirth": "2016-02-03"}),
    Rule("POST /memberships/$junior_membership/guardians", ORGANIZER, {"guardianId": "$seller"}),
    Rule("POST /athlete-links/$link_request/approve", ATHLETE),
    Rule("POST /athlete-links/$junior_link_request/approve", GUARDIAN),
    Rule("DELETE /athlete-links/$link", ATHLETE | FOLLOWER),
    Rule("DELETE /athlete-links/$guardian_link", ORGANIZER | GUARDIAN),
]

RULES = [*CLUB_RULES, *MEMBER_RULES, *FAMILY_RULES]

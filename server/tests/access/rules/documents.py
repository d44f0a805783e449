from tests.access.callers import (
    ATHLETE,
    COACH,
    GUARDIAN,
    GUEST,
    MEMBERS,
    ORGANIZER,
    PARTICIPANTS,
)
from tests.access.rule import Rule

DOCUMENT_READERS = ATHLETE | COACH | ORGANIZER
SIGNATURE = {"id": "$new_id", "templateId": "$waiver", "version": 1, "signedName": "Ida Berg"}
DRAWN_SIGNATURE = SIGNATURE | {"fileId": "$own_image", "hasAgreed": True}
PAPER_SIGNATURE = SIGNATURE | {"userId": "$junior", "signedOn": "2027-03-01", "fileId": "$own_pdf"}
LICENSE = {"number": "N-1", "issuer": "Federation", "expiresOn": "2030-01-01", "fileId": "$own_pdf"}
CERTIFICATION = {
    "id": "$new_id",
    "certificationTypeId": "$certification_type",
    "issuedOn": "2027-01-01",
}
DECISION = {"isVerified": True}

WAIVER_RULES = [
    Rule("GET /clubs/$club/waiver-templates", ORGANIZER),
    Rule(
        "POST /waiver-templates",
        ORGANIZER,
        {"clubId": "$club", "title": "Rules", "fileId": "$own_pdf"},
    ),
    Rule("GET /waiver-templates/$waiver", ORGANIZER),
    Rule("PATCH /waiver-templates/$waiver", ORGANIZER, {"fileId": "$own_pdf"}),
    Rule("GET /waiver-templates/$waiver/athletes?isSigned=true", ORGANIZER),
    Rule("GET /clubs/$club/waivers", MEMBERS | GUEST),
    Rule("GET /clubs/$club/waivers?userId=$athlete", DOCUMENT_READERS, is_hidden=True),
    Rule("GET /waiver-templates/$waiver/document", MEMBERS | GUEST),
    Rule(
        "GET /waiver-templates/$waiver/document?userId=$athlete", DOCUMENT_READERS, is_hidden=True
    ),
    Rule("POST /waiver-signatures", PARTICIPANTS | GUEST, DRAWN_SIGNATURE),
    Rule(
        "POST /waiver-signatures", GUARDIAN, DRAWN_SIGNATURE | {"userId": "$junior"}, is_hidden=True
    ),
    Rule("POST /waiver-signatures/paper", ORGANIZER, PAPER_SIGNATURE),
    Rule("GET /waiver-signatures/$signature", DOCUMENT_READERS, is_hidden=True),
]

LICENSE_RULES = [
    Rule("GET /clubs/$club/documents", MEMBERS | GUEST),
    Rule("GET /clubs/$club/documents?userId=$athlete", DOCUMENT_READERS, is_hidden=True),
    Rule("GET /clubs/$club/documents?userId=$junior", GUARDIAN | COACH | ORGANIZER, is_hidden=True),
    Rule("GET /clubs/$club/pending-documents", ORGANIZER),
    Rule("PUT /clubs/$club/license", PARTICIPANTS | GUEST, LICENSE),
    Rule(
        "PUT /clubs/$club/license",
        GUARDIAN | ORGANIZER,
        LICENSE | {"userId": "$child"},
        is_hidden=True,
    ),
    # A license counts in all of its holder's clubs, so no single club's organizer may remove it.
    Rule("DELETE /clubs/$club/license?userId=$athlete", ATHLETE, is_hidden=True),
    Rule(
        "POST /licenses/$license/review", ORGANIZER, DECISION | {"clubId": "$club", "revision": 1}
    ),
]

CERTIFICATION_RULES = [
    Rule("POST /certifications", PARTICIPANTS | GUEST, CERTIFICATION | {"fileId": "$own_pdf"}),
    Rule(
        "POST /certifications",
        GUARDIAN | ORGANIZER,
        CERTIFICATION | {"userId": "$junior"},
        is_hidden=True,
    ),
    Rule(
        "POST /sign-offs", COACH | ORGANIZER, CERTIFICATION | {"userId": "$athlete"}, is_hidden=True
    ),
    Rule("POST /certifications/$certification/review", ORGANIZER, DECISION),
    Rule("DELETE /certifications/$certification", ATHLETE | ORGANIZER, is_hidden=True),
    Rule("DELETE /certifications/$sign_off", COACH | ORGANIZER, is_hidden=True),
]

RULES = [*WAIVER_RULES, *LICENSE_RULES, *CERTIFICATION_RULES]

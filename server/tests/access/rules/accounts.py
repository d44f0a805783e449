from tests.access.callers import (
    EVERYONE,
    NOBODY,
)
from tests.access.rule import Rule
from tests.auth.factories import PASSWORD
from tests.uploads.files import PDF_CONTENT

PROFILE = {"name": "Ida Berg", "dateOfBirth": "1999-04-12"}
CREDENTIALS = {"email": "ida@example.org", "password": PASSWORD}
SIGN_IN_CODE = {"code": "$sign_in_code", "codeVerifier": "$code_verifier"}
PREFERENCE = {"category": "club", "isPushEnabled": False, "isMailEnabled": True}

# These depend on a secret in the request or on nothing, so no role changes their outcome.
PUBLIC_RULES = [
    Rule("GET /health", EVERYONE),
    Rule("GET /open/settings", EVERYONE),
    Rule("GET /$signed_upload_path", EVERYONE),
    Rule("GET /$signed_export_path", EVERYONE),
    Rule("POST /auth/signup", EVERYONE, PROFILE | CREDENTIALS),
    Rule("POST /auth/login", EVERYONE, {"email": "$own_email", "password": PASSWORD}),
    Rule("POST /auth/refresh", EVERYONE, {"refreshToken": "$own_refresh_token"}),
    Rule("POST /auth/logout", EVERYONE, {"refreshToken": "$own_refresh_token"}),
    Rule("POST /auth/password-reset-requests", EVERYONE, {"email": "$own_email"}),
    Rule(
        "POST /auth/password-resets", EVERYONE, {"token": "$reset_token", "newPassword": PASSWORD}
    ),
    Rule("GET /auth/options", EVERYONE),
    Rule("POST /auth/oidc/login", EVERYONE, SIGN_IN_CODE),
    Rule("POST /auth/oidc/signup", EVERYONE, SIGN_IN_CODE | PROFILE),
    # The test configuration has no identity provider.
    Rule("GET /auth/oidc/start?codeChallenge=$code_verifier", NOBODY, is_hidden=True),
    Rule("GET /auth/oidc/callback", NOBODY, is_hidden=True),
    Rule("GET /profile-invitations/$profile_token", EVERYONE),
    Rule(
        "POST /profile-invitations/$profile_token/sign-up",
        EVERYONE,
        CREDENTIALS | {"dateOfBirth": "1999-04-12"},
    ),
]

# An account does not depend on its memberships.
OWN_ACCOUNT_RULES = [
    Rule("GET /users/me", EVERYONE),
    Rule("PATCH /users/me", EVERYONE, {"name": "Ida Berg", "photoId": "$own_image"}),
    Rule("PUT /auth/password", EVERYONE, {"password": PASSWORD, "newPassword": PASSWORD}),
    Rule("POST /users/me/export", EVERYONE),
    Rule("GET /users/me/deletion-preview", EVERYONE),
    Rule("POST /users/me/deletion", EVERYONE, {"password": PASSWORD}),
    Rule("POST /profile-invitations/$profile_token/accept", EVERYONE, {}),
    Rule("POST /uploads", EVERYONE, file_content=PDF_CONTENT),
    Rule("GET /disciplines", EVERYONE),
    Rule("GET /notifications", EVERYONE),
    Rule("GET /notifications/summary", EVERYONE),
    Rule("POST /notifications/$own_notification/read", EVERYONE),
    Rule("POST /notifications/read", EVERYONE),
    Rule("GET /notification-preferences", EVERYONE),
    Rule("PATCH /notification-preferences", EVERYONE, PREFERENCE),
]

RULES = [*PUBLIC_RULES, *OWN_ACCOUNT_RULES]

"""Every route requires a session unless it is listed here as public."""

import re
from uuid import uuid4

PUBLIC_VIEWS = {
    # Starting and ending a session.
    "sign_up",
    "sign_in",
    "refresh_session",
    "revoke_session",
    "request_password_reset",
    "get_sign_in_options",
    "start_federated_sign_in",
    "finish_federated_sign_in",
    "exchange_sign_in_code",
    "sign_up_with_code",
    # Authorized by a secret token or a signature in the request.
    "reset_password",
    "download_upload",
    "download_club_export",
    "get_profile_invitation",
    "claim_profile_with_new_login",
    "show_results",
    "show_start_list",
    "show_bracket",
    # No private data.
    "get_health",
    "show_app_link",
    "static",
}
PATH_PARAMETER = re.compile(r"<(\w+)[^>]*>")


def get_view_name(rule):
    return rule.endpoint.rpartition(".")[2]


def build_example_path(rule):
    return PATH_PARAMETER.sub(lambda match: "1" if match[1] == "int" else str(uuid4()), rule.rule)


def test_every_other_route_rejects_anonymous_caller(app, client):
    private_routes = [
        (method, rule)
        for rule in app.url_map.iter_rules()
        if get_view_name(rule) not in PUBLIC_VIEWS
        for method in rule.methods - {"HEAD", "OPTIONS"}
    ]

    unprotected_views = [
        get_view_name(rule)
        for method, rule in private_routes
        if client.open(build_example_path(rule), method=method).status_code != 401
    ]

    assert unprotected_views == []


def test_every_public_view_names_exactly_one_route(app):
    view_names = [get_view_name(rule) for rule in app.url_map.iter_rules()]

    assert [name for name in PUBLIC_VIEWS if view_names.count(name) != 1] == []

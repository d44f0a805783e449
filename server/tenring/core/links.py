"""Mailed, shared and QR links: web pages that open a `tenring://` route of the app."""

from urllib.parse import quote, urlencode

from flask import Blueprint, current_app, render_template, request

from tenring.core.i18n import get_request_locale, translate_text

blueprint = Blueprint("links", __name__)


def build_app_link(app_path: str) -> str:
    """Return the public URL for a deep link path such as `join/K7M2PQ9X`."""
    return f"{current_app.config['PUBLIC_URL']}/open/{app_path}"


@blueprint.app_context_processor
def provide_translation() -> dict[str, object]:
    return {"get_request_locale": get_request_locale, "translate_text": translate_text}


@blueprint.route("/open/<path:app_path>")
def show_app_link(app_path: str) -> str:
    query = f"?{urlencode(request.args)}" if request.args else ""
    return render_template("open_app.html", app_url=f"tenring://{quote(app_path)}{query}")

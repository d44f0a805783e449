import nh3

# What the app's editor can write and read back.
ALLOWED_TAGS = {"a", "br", "em", "h2", "li", "ol", "p", "strong", "ul"}


def sanitize_html(html: str) -> str:
    return nh3.clean(
        html,
        tags=ALLOWED_TAGS,
        attributes={"*": set(), "a": {"href"}},
        url_schemes={"http", "https"},
        url_relative="deny",
        link_rel=None,
    )

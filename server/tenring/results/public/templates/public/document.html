<!doctype html>
<html lang="{{ get_request_locale() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <meta name="robots" content="noindex">
    <title>{% block title %}Tenring{% endblock %}</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="{{ url_for('.static', filename='public.css') }}">
    <script defer src="{{ url_for('.static', filename='public.js') }}"></script>
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>

{% extends "public/document.html" %}
{% block title %}{{ tournament.name }} · {{ formatter.translate_label("public." ~ page) }}{% endblock %}
{% block body %}
<header>
  <div class="content">
    {% if tournament.status in ("running", "finished", "cancelled") %}
    <span class="status {{ tournament.status }}">{{ formatter.translate_label("public." ~ tournament.status) }}</span>
    {% endif %}
    <h1>{{ tournament.name }}</h1>
    <p>
      {{ formatter.translate_label("discipline." ~ tournament.discipline) }} ·
      {{ formatter.format_dates() }} · {{ tournament.venue }}
    </p>
  </div>
</header>
<nav class="tabs">
  <div class="content">
    {% for name in ("results", "bracket", "start_list") if name != "bracket" or tournament.format == "bracket" %}
    <a href="{{ url_for('.show_' ~ name, token=tournament.public_token) }}" {% if name == page %}aria-current="page"{% endif %}>
      {{- formatter.translate_label("public." ~ name) -}}
    </a>
    {% endfor %}
  </div>
</nav>
<main class="content">
  <p class="offline" role="status">{{ formatter.translate_label("public.offline") }}</p>
  {% block main %}{% endblock %}
</main>
<footer class="content">
  <span>{{ tournament.club.name }} · Tenring</span>
  <a href="{{ url_for(request.endpoint, token=tournament.public_token, division=division or none, display='tv') }}">
    {{- formatter.translate_label("public.tv_mode") -}}
  </a>
</footer>
{% endblock %}

{% extends "public/tournament.html" %}
{% block main %}
{% if tournament.divisions %}
<nav class="chips">
  {% for name in [none] + tournament.divisions %}
  <a href="{{ url_for('.show_results', token=tournament.public_token, division=name) }}" {% if name == division %}aria-current="page"{% endif %}>
    {{- name or formatter.translate_label("public.overall") -}}
  </a>
  {% endfor %}
</nav>
{% endif %}
{% if placed_rows %}
<table class="results">
  <thead>
    <tr>
      <th class="rank">{{ formatter.translate_label("column.rank") }}</th>
      <th>{{ formatter.translate_label("column.name") }}</th>
      {% for index in range(tournament.series_count) %}
      <th class="series">S{{ index + 1 }}</th>
      {% endfor %}
      <th class="inner-tens">{{ formatter.translate_label("column.inner_tens") }}</th>
      <th class="total">{{ formatter.translate_label("column.total") }}</th>
    </tr>
  </thead>
  <tbody>
    {% for row, placing in placed_rows %}
    <tr>
      <td class="rank"><span class="medal rank-{{ placing.rank or 0 }}">{{ placing.rank or "–" }}</span></td>
      <th scope="row">
        {{ formatter.format_name(row.user_id) }}
        {% if get_status_code(row) %}<span class="code">{{ get_status_code(row) }}</span>{% endif %}
        <small>
          {% if row.home_club %}<span>{{ row.home_club }}</span>{% endif %}
          {% if formatter.format_progress(row) %}<span>{{ formatter.format_progress(row) }}</span>{% endif %}
          {% if row.penalty_tenths %}
          <span>{{ formatter.translate_label("public.penalty", points=formatter.format_points(row.penalty_tenths)) }}</span>
          {% endif %}
          {% if placing.tie_decision %}<span class="tie">{{ formatter.format_tie_decision(placing.tie_decision) }}</span>{% endif %}
        </small>
      </th>
      {% for tenths in row.series_tenths -%}
      <td class="series">{{ formatter.format_score(tenths) }}</td>
      {% endfor -%}
      <td class="inner-tens">{% if row.inner_tens is not none %}{{ row.inner_tens }}x{% endif %}</td>
      <td class="total">{{ formatter.format_score(row.total_tenths) if placing.rank else "–" }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% else %}
<p class="empty">{{ formatter.translate_label("public.no_entries") }}</p>
{% endif %}
{% endblock %}

{% extends "public/tournament.html" %}

{% macro render_side(match, athlete_id, seed, score_tenths) %}
<p {% if athlete_id and athlete_id == match.winner_id %}class="winner"{% endif %}>
  <small>{{ seed or "" }}</small>
  <span>
    {%- if athlete_id %}{{ formatter.format_name(athlete_id) }}
    {%- else %}{{ formatter.translate_label("public.bye" if match.is_bye else "public.undecided") }}
    {%- endif -%}
  </span>
  <b>{{ formatter.format_points(score_tenths) }}</b>
</p>
{% endmacro %}

{% block main %}
{% for bracket_index, bracket_matches in matches | groupby("bracket_index") %}
{% set bracket_division = bracket_matches[0].division %}
{% if bracket_division %}<h2>{{ bracket_division }}</h2>{% endif %}
<ol class="placements">
  {%- for placement in placements if placement.division == bracket_division and placement.rank <= 3 %}
  <li><span class="medal rank-{{ placement.rank }}">{{ placement.rank }}</span> {{ formatter.format_name(placement.user_id) }}</li>
  {%- endfor -%}
</ol>
<div class="rounds">
  {% for round_number, round_matches in bracket_matches | groupby("round") %}
  <section>
    {% for match in round_matches %}
    {% if loop.first or match.round == match.round_count %}
    <h3>{{ formatter.format_round(match.round, match.round_count, match.slot) }}</h3>
    {% endif %}
    <div class="match">
      {{ render_side(match, match.athlete_a_id, match.seed_a, match.score_a_tenths) }}
      {{ render_side(match, match.athlete_b_id, match.seed_b, match.score_b_tenths) }}
    </div>
    {% endfor %}
  </section>
  {% endfor %}
</div>
{% else %}
<p class="empty">{{ formatter.translate_label("public.no_bracket") }}</p>
{% endfor %}
{% endblock %}

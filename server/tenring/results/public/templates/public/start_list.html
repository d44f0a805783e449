{% extends "public/tournament.html" %}

{% macro render_starters(items, has_lanes) %}
<table class="starters">
  <thead>
    <tr>
      {% if has_lanes %}<th class="lane">{{ formatter.translate_label("column.lane") }}</th>{% endif %}
      <th>{{ formatter.translate_label("column.name") }}</th>
      <th class="total">{{ formatter.translate_label("column.start_number") }}</th>
    </tr>
  </thead>
  <tbody>
    {% for starter in items %}
    <tr>
      {% if has_lanes %}<td class="lane">{{ starter.lane_name }}</td>{% endif %}
      <th scope="row">
        {{ formatter.format_name(starter.user_id) }}
        <small>{{ [starter.home_club, starter.division] | select | join(" · ") }}</small>
      </th>
      <td class="total">{{ starter.start_number or "" }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}

{% block main %}
{% if not starters %}
<p class="empty">{{ formatter.translate_label("public.no_entries") }}</p>
{% elif tournament.schedule_published_at %}
<div class="columns">
  {% for number, items in starters | selectattr("relay_number") | groupby("relay_number") %}
  <section>
    <h2>{{ formatter.format_relay(number, items[0].relay_start) }}</h2>
    {{ render_starters(items, true) }}
  </section>
  {% endfor %}
  {% set unscheduled = starters | rejectattr("relay_number") | list %}
  {% if unscheduled %}
  <section>
    <h2>{{ formatter.translate_label("public.unscheduled") }}</h2>
    {{ render_starters(unscheduled, false) }}
  </section>
  {% endif %}
</div>
{% else %}
{{ render_starters(starters, false) }}
{% endif %}
{% endblock %}

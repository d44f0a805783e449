{% extends "public/document.html" %}
{% block body %}
<header>
  <div class="content"><h1>Tenring</h1></div>
</header>
<main class="content">
  <p class="empty">{{ translate_text("results.public.not_found", get_request_locale()) }}</p>
</main>
{% endblock %}

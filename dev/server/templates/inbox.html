<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Local inbox</title>
    <style>
      body { max-width: 640px; margin: 32px auto; padding: 0 16px; font: 16px/1.4 system-ui, sans-serif; }
      article { padding-bottom: 16px; border-top: 1px solid #ccc; }
      p { white-space: pre-line; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Local inbox</h1>
    {% for message in messages %}
    <article>
      <h2>{{ message.subject }}</h2>
      <small>To {{ message.to }} · {{ message.date }}</small>
      <p>{{ message.text }}</p>
      <a href="{{ config.PREVIEW_URL }}/{{ message.appPath }}">Open the link in the preview</a>
    </article>
    {% else %}
    <p>No mail yet.</p>
    {% endfor %}
  </body>
</html>

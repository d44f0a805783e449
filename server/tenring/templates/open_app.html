{% set locale = get_request_locale() -%}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="referrer" content="no-referrer">
    <title>Tenring</title>
    <style>
      body { display: grid; place-content: center; justify-items: center; gap: 16px; box-sizing: border-box;
        min-height: 100vh; margin: 0; padding: 24px; background: #000; color: #fff; text-align: center;
        font: 16px/1.4 system-ui, sans-serif; }
      h1, p { margin: 0; }
      p { max-width: 320px; color: #a0aab5; }
      a { padding: 15px 32px; border-radius: 14px; background: #fc0; color: #000; font-weight: 700;
        text-decoration: none; }
    </style>
  </head>
  <body>
    <svg width="72" height="72" viewBox="0 0 64 64" aria-hidden="true">
      <rect width="64" height="64" rx="16" fill="#fc0"/>
      <circle cx="32" cy="32" r="19" fill="none" stroke="#000" stroke-width="5"/>
      <circle cx="34" cy="30" r="6.5"/>
    </svg>
    <h1>Tenring</h1>
    <p>{{ translate_text("core.open_app_hint", locale) }}</p>
    <a href="{{ app_url }}">{{ translate_text("core.open_app", locale) }}</a>
  </body>
</html>

<!doctype html>
<html lang="{{ mail.locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ mail.subject }}</title>
  </head>
  {# Mail clients drop style sheets, so every style is inline. -#}
  <body style="margin: 0; padding: 24px 16px; background: #f5f7fa; color: #111; font: 16px/1.5 system-ui, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; border-radius: 20px; background: #fff; overflow: hidden">
      <div style="padding: 16px 24px; background: #000; color: #fc0; font-size: 20px; font-weight: 800">Tenring</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 8px; font-size: 22px">{{ mail.subject }}</h1>
        <p style="margin: 0 0 24px">{{ body }}</p>
        <a href="{{ url }}"
          style="display: inline-block; padding: 14px 28px; border-radius: 14px; background: #fc0; color: #000; font-weight: 700; text-decoration: none">
          {{- translate_text("core.open_app", mail.locale) -}}
        </a>
      </div>
    </div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local ID</title>
    <style>
      form,
      label {
        display: grid;
        gap: 12px;
      }
      form {
        max-width: 320px;
        margin: 48px auto;
        font:
          16px system-ui,
          sans-serif;
      }
      input,
      button {
        padding: 12px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <form>
      <h1>Local ID</h1>
      <p>A provider for development. Each email address is one identity.</p>
      <label>Name <input name="name" value="Robin Adler" /></label>
      <label>Email <input name="email" type="email" value="robin@example.org" required /></label>
      <button>Sign in</button>
    </form>
    <script>
      // The form repeats the authorization request with the two claims added.
      for (const [name, value] of new URLSearchParams(location.search)) {
        const input = Object.assign(document.createElement('input'), {
          type: 'hidden',
          name,
          value,
        });
        document.forms[0].append(input);
      }
    </script>
  </body>
</html>

<!doctype html>
<title>Signing in</title>
<!-- Stands in for the tenring:// redirect, which a browser cannot follow. -->
<script>
  window.opener.postMessage(location.href, location.origin);
</script>

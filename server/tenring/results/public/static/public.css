@import url('tables.css');
@import url('bracket.css');

@font-face {
  font-family: Outfit;
  font-display: swap;
  src: url('Outfit-Regular.ttf');
}

@font-face {
  font-family: Outfit;
  font-display: swap;
  font-weight: 700;
  src: url('Outfit-Bold.ttf');
}

:root {
  --background: #fff;
  --surface: #fff;
  --surface-muted: #f5f7fa;
  --border: #e5e7eb;
  --text: #111;
  --text-muted: #5f6368;
  --accent: #fc0;
  --accent-text: #7a5f00;
  --info: #1565c0;
  --warning: #9a5200;
  color-scheme: light dark;
  /* The type grows with the screen, so that a TV is readable across a clubhouse. */
  font:
    max(16px, 1.3vw) / 1.3 Outfit,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #141414;
    --surface-muted: #1f1f1f;
    --border: #2a2a2a;
    --text: #fff;
    --text-muted: #a0aab5;
    --accent-text: #fc0;
    --info: #5ab0ff;
    --warning: #ffa733;
  }
}

@media (prefers-reduced-motion: no-preference) {
  :root {
    scroll-behavior: smooth;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  overflow-wrap: anywhere;
}

a {
  color: var(--text-muted);
  text-decoration: none;
}

h1 {
  font-size: 1.9rem;
}

h2 {
  margin: 0.5rem 0;
  font-size: 1.1rem;
}

small {
  color: var(--text-muted);
  font-size: 0.78rem;
  font-weight: 400;
}

.content {
  max-width: 72rem;
  margin: 0 auto;
  padding: 0 1rem;
}

header {
  padding: 1.5rem 0 1.1rem;
  background:
    radial-gradient(circle at 88% 50%, transparent 9.2rem, var(--accent) 9.2rem),
    repeating-radial-gradient(
      circle at 88% 50%,
      transparent 0 1.68rem,
      #0000002e 1.74rem,
      transparent 1.8rem
    ),
    var(--accent);
  color: #000;
}

.status {
  padding: 0.25rem 0.5rem;
  border-radius: 0.375rem;
  background: #000;
  color: #fff;
  font-size: 0.72rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.status.running {
  background: #d92d20;
}

.tabs {
  margin-bottom: 0.75rem;
  border-bottom: 1px solid var(--border);
}

.tabs a {
  display: inline-block;
  padding: 0.75rem 0.6rem;
  border-bottom: 3px solid transparent;
}

.tabs a[aria-current] {
  border-color: var(--accent);
  color: var(--text);
  font-weight: 700;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  margin-bottom: 0.75rem;
}

.chips a {
  padding: 0.8rem 1rem;
  border-radius: 2rem;
  background: var(--surface-muted);
  font-size: 0.9rem;
}

.chips a[aria-current] {
  background: var(--accent);
  color: #000;
  font-weight: 700;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(20rem, 100%), 1fr));
  gap: 1rem;
}

.empty {
  padding: 4rem 1rem;
  color: var(--text-muted);
  text-align: center;
}

.offline {
  display: none;
  position: sticky;
  top: 0;
  padding: 0.5rem 0;
  background: var(--background);
  color: var(--warning);
}

.is-offline .offline {
  display: block;
}

footer.content {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--text-muted);
  font-size: 0.8rem;
}

footer a {
  padding: 1.25rem 0;
  color: var(--accent-text);
  font-weight: 700;
}

.is-tv nav a:not([aria-current]),
.is-tv footer {
  display: none;
}

@media print {
  :root {
    font-size: 9.5pt;
  }

  header {
    padding: 0;
    background: none;
  }

  nav a:not([aria-current]),
  footer a,
  .is-offline .offline {
    display: none;
  }

  .status,
  .status.running,
  .chips a[aria-current] {
    padding: 0;
    background: none;
    color: #000;
  }

  h2 {
    break-after: avoid;
  }
}

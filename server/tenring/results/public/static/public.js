/* global document, DOMParser, location, window */
const REFRESH_INTERVAL_MS = 10000;
const PAGE_TURN_INTERVAL_MS = 8000;
const PAGE_TURN_FRACTION = 0.8;

const root = document.documentElement;

/** Replaces the content in place, so that the scroll position stays. */
const refreshContent = async () => {
  try {
    const response = await fetch(location.href);
    if (!response.ok && response.status !== 404) {
      throw new Error(`refresh failed with status=${response.status}`);
    }
    const { body } = new DOMParser().parseFromString(await response.text(), 'text/html');
    if (body.innerHTML !== document.body.innerHTML) {
      document.body.replaceWith(body);
    }
    root.classList.remove('is-offline');
  } catch {
    root.classList.add('is-offline');
  }
};

const turnPage = () => {
  const isAtEnd = window.scrollY + window.innerHeight >= root.scrollHeight - 1;
  window.scrollTo(0, isAtEnd ? 0 : window.scrollY + window.innerHeight * PAGE_TURN_FRACTION);
};

setInterval(() => document.hidden || refreshContent(), REFRESH_INTERVAL_MS);

if (new URLSearchParams(location.search).get('display') === 'tv') {
  root.classList.add('is-tv');
  setInterval(turnPage, PAGE_TURN_INTERVAL_MS);
}

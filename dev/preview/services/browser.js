const POPUP_POLL_INTERVAL_MS = 250;

export default {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },

  /** `redirectUrl` is public/oidc-result.html, which posts its own URL to this window. */
  openAuthSession: (url, redirectUrl) =>
    new Promise(resolve => {
      const popup = window.open(url, '_blank', 'width=420,height=640');
      const closeTimer = setInterval(
        () => (!popup || popup.closed) && finishSession(null),
        POPUP_POLL_INTERVAL_MS,
      );

      const handleMessage = ({ source, data }) =>
        source === popup && String(data).startsWith(redirectUrl) && finishSession(data);

      const finishSession = resultUrl => {
        clearInterval(closeTimer);
        window.removeEventListener('message', handleMessage);
        popup?.close();
        resolve(resultUrl);
      };

      window.addEventListener('message', handleMessage);
    }),
};

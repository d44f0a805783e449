export default {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};

const { pressButton } = require('../support/phone');
const { captureScreen } = require('../support/screenshots');
const { buildEmptyTournamentOptions, buildTournamentLink } = require('../support/tournaments');

const link = buildTournamentLink('Spring Cup', '/logistics');

captureScreen('Logistics', { login: 'organizer', link, hasStates: true });
captureScreen('Logistics', {
  name: 'Logistics-empty',
  ...buildEmptyTournamentOptions('/logistics'),
});
captureScreen('LogisticsItem', {
  login: 'organizer',
  link,
  prepare: page => pressButton(page, 'Get the federation’s approval'),
});

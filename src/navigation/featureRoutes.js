import auth from '../features/auth/routes';
import bookings from '../features/bookings/routes';
import brackets from '../features/brackets/routes';
import checkIn from '../features/checkIn/routes';
import checkout from '../features/checkout/routes';
import clubs from '../features/clubs/routes';
import documents from '../features/documents/routes';
import drills from '../features/drills/routes';
import families from '../features/families/routes';
import home from '../features/home/routes';
import live from '../features/live/routes';
import logistics from '../features/logistics/routes';
import marketplace from '../features/marketplace/routes';
import members from '../features/members/routes';
import messaging from '../features/messaging/routes';
import moderation from '../features/moderation/routes';
import notifications from '../features/notifications/routes';
import payments from '../features/payments/routes';
import practice from '../features/practice/routes';
import privacy from '../features/privacy/routes';
import profile from '../features/profile/routes';
import range from '../features/range/routes';
import reports from '../features/reports/routes';
import results from '../features/results/routes';
import roster from '../features/roster/routes';
import scoring from '../features/scoring/routes';
import seller from '../features/seller/routes';
import settings from '../features/settings/routes';
import sync from '../features/sync/routes';
import tournaments from '../features/tournaments/routes';
import training from '../features/training/routes';
import waivers from '../features/waivers/routes';

const FEATURE_ROUTES = [
  auth,
  bookings,
  brackets,
  checkIn,
  checkout,
  clubs,
  documents,
  drills,
  families,
  home,
  live,
  logistics,
  marketplace,
  members,
  messaging,
  moderation,
  notifications,
  payments,
  practice,
  privacy,
  profile,
  range,
  reports,
  results,
  roster,
  scoring,
  seller,
  settings,
  sync,
  tournaments,
  training,
  waivers,
];

/**
 * Lists the `[name, {screen, linking}]` entries of one group of every feature's routes. The groups
 * are `tabs`, `club` (signed in, with a club), `account` (signed in), `signedOut` and `always`.
 */
export const listRoutes = group =>
  FEATURE_ROUTES.flatMap(routes => Object.entries(routes[group] ?? {}));

const buildPaths = (...groups) =>
  Object.fromEntries(
    groups
      .flatMap(listRoutes)
      .filter(([, { linking }]) => linking !== undefined)
      .map(([name, { linking }]) => [name, linking]),
  );

export const DEEP_LINK_SCREENS = {
  Tabs: { screens: buildPaths('tabs') },
  ...buildPaths('club', 'account', 'signedOut', 'always'),
};

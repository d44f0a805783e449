import auth from './auth.json';
import bookings from './bookings.json';
import brackets from './brackets.json';
import checkIn from './checkIn.json';
import checkout from './checkout.json';
import clubs from './clubs.json';
import common from './common.json';
import documents from './documents.json';
import drills from './drills.json';
import families from './families.json';
import home from './home.json';
import imports from './imports.json';
import live from './live.json';
import logistics from './logistics.json';
import marketplace from './marketplace.json';
import members from './members.json';
import messaging from './messaging.json';
import moderation from './moderation.json';
import notifications from './notifications.json';
import payments from './payments.json';
import practice from './practice.json';
import privacy from './privacy.json';
import profile from './profile.json';
import range from './range.json';
import reports from './reports.json';
import results from './results.json';
import roster from './roster.json';
import scoring from './scoring.json';
import seller from './seller.json';
import settings from './settings.json';
import sync from './sync.json';
import tournaments from './tournaments.json';
import training from './training.json';
import uploads from './uploads.json';
import waivers from './waivers.json';

export default {
  auth,
  bookings,
  brackets,
  checkIn,
  checkout,
  clubs,
  common,
  documents,
  drills,
  families,
  home,
  imports,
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
  uploads,
  waivers,
};

import EntryDetailScreen from './screens/EntryDetailScreen';
import EntryLinkScreen from './screens/EntryLinkScreen';
import EntryListScreen from './screens/EntryListScreen';
import LateEntryScreen from './screens/LateEntryScreen';
import RegistrationScreen from './screens/RegistrationScreen';
import ScheduleFormScreen from './screens/ScheduleFormScreen';
import TournamentDetailScreen from './screens/TournamentDetailScreen';
import TournamentFormScreen from './screens/TournamentFormScreen';
import TournamentListScreen from './screens/TournamentListScreen';
import TournamentSharingScreen from './screens/TournamentSharingScreen';

export default {
  tabs: {
    Tournaments: { screen: TournamentListScreen, linking: 'tournaments' },
  },
  club: {
    TournamentDetail: { screen: TournamentDetailScreen, linking: 'tournaments/:tournamentId' },
    TournamentForm: { screen: TournamentFormScreen, linking: 'tournament-form/:tournamentId?' },
    TournamentSharing: {
      screen: TournamentSharingScreen,
      linking: 'tournaments/:tournamentId/sharing',
    },
    Registration: { screen: RegistrationScreen, linking: 'tournaments/:tournamentId/register' },
    EntryList: { screen: EntryListScreen, linking: 'tournaments/:tournamentId/entries' },
    EntryDetail: {
      screen: EntryDetailScreen,
      linking: 'tournaments/:tournamentId/entries/:registrationId',
    },
    LateEntry: { screen: LateEntryScreen, linking: 'tournaments/:tournamentId/late-entry' },
    ScheduleForm: {
      screen: ScheduleFormScreen,
      linking: 'tournaments/:tournamentId/schedule-form',
    },
  },
  account: {
    EntryLink: { screen: EntryLinkScreen, linking: 'enter/:token' },
  },
};

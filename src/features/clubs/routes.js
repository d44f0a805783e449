import CertificationTypesScreen from './screens/CertificationTypesScreen';
import ClubFormScreen from './screens/ClubFormScreen';
import ClubSettingsScreen from './screens/ClubSettingsScreen';
import CreateClubScreen from './screens/CreateClubScreen';
import JoinClubScreen from './screens/JoinClubScreen';

export default {
  account: {
    JoinClub: { screen: JoinClubScreen, linking: 'join/:inviteCode?' },
    CreateClub: { screen: CreateClubScreen, linking: 'clubs/new' },
  },
  club: {
    ClubSettings: { screen: ClubSettingsScreen, linking: 'club-settings' },
    ClubForm: { screen: ClubFormScreen, linking: 'club-settings/details' },
    CertificationTypes: { screen: CertificationTypesScreen, linking: 'certification-types' },
  },
};

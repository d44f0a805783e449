import CreateClubScreen from './screens/CreateClubScreen';
import JoinClubScreen from './screens/JoinClubScreen';

export default {
  account: {
    JoinClub: { screen: JoinClubScreen, linking: 'join/:inviteCode?' },
    CreateClub: { screen: CreateClubScreen, linking: 'clubs/new' },
  },
};

import EditProfileScreen from './screens/EditProfileScreen';
import ProfileScreen from './screens/ProfileScreen';

export default {
  club: {
    Profile: { screen: ProfileScreen, linking: 'profile' },
  },
  account: {
    EditProfile: { screen: EditProfileScreen, linking: 'profile/edit' },
  },
};

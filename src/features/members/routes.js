import InviteMembersScreen from './screens/InviteMembersScreen';
import MemberDetailScreen from './screens/MemberDetailScreen';
import MemberImportScreen from './screens/MemberImportScreen';
import MemberListScreen from './screens/MemberListScreen';
import MembershipFormScreen from './screens/MembershipFormScreen';
import PersonFormScreen from './screens/PersonFormScreen';
import ProfileInvitationScreen from './screens/ProfileInvitationScreen';

export default {
  club: {
    MemberList: { screen: MemberListScreen, linking: 'members' },
    InviteMembers: { screen: InviteMembersScreen, linking: 'members/invite' },
    MemberImport: { screen: MemberImportScreen, linking: 'members/import' },
    PersonForm: { screen: PersonFormScreen, linking: 'members/person-form' },
    MemberDetail: { screen: MemberDetailScreen, linking: 'members/:membershipId' },
    MembershipForm: { screen: MembershipFormScreen, linking: 'members/:membershipId/edit' },
  },
  always: {
    ProfileInvitation: { screen: ProfileInvitationScreen, linking: 'invitations/:token' },
  },
};

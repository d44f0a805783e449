import AddChildScreen from './screens/AddChildScreen';
import FamilyScreen from './screens/FamilyScreen';

export default {
  club: {
    Family: { screen: FamilyScreen, linking: 'family' },
    AddChild: { screen: AddChildScreen, linking: 'family/add-child' },
  },
};

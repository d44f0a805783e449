import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsParticipant } from '../features/clubs/hooks';
import { listRoutes } from './featureRoutes';
import TabBar from './TabBar';

const TABS = [
  { name: 'Home', iconName: 'home' },
  { name: 'Lanes', iconName: 'calendar-check', isForParticipants: true },
  { name: 'Tournaments', iconName: 'trophy' },
  { name: 'Training', iconName: 'bullseye', isForParticipants: true },
  { name: 'Club', iconName: 'shield-account' },
];
const ROUTES = Object.fromEntries(listRoutes('tabs'));

const Tab = createBottomTabNavigator();

const TabNavigator = () => {
  const isParticipant = useIsParticipant();
  const tabs = TABS.filter(tab => isParticipant || !tab.isForParticipants);

  return (
    <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, iconName }) => (
        <Tab.Screen key={name} name={name} component={ROUTES[name].screen} options={{ iconName }} />
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
